import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleAccount } from './createGoogleAccount';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    getCurrentUser: jest.fn(),
    getTokens: jest.fn(),
    hasPlayServices: async () => true,
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    signOut: jest.fn(),
  },
}));

const USER = { scopes: ['email', 'https://www.googleapis.com/auth/drive.appdata'] };
const USER_WITHOUT_DRIVE = { scopes: ['email'] };

function mockSignedInUser(user) {
  GoogleSignin.getCurrentUser.mockReturnValue(user);
  GoogleSignin.signIn.mockImplementation(async () => {
    GoogleSignin.getCurrentUser.mockReturnValue(user);
    return { type: 'success', data: user };
  });
  GoogleSignin.signInSilently.mockResolvedValue({ type: 'success', data: user });
}

/** Returns an account whose token request failed although the cached sign-in succeeded. */
async function createRevokedAccount() {
  const account = createGoogleAccount();
  mockSignedInUser(USER);
  GoogleSignin.getTokens.mockRejectedValueOnce(createNativeError('CONSENT_REQUIRED'));
  await expect(account.getAccessToken()).rejects.toMatchObject({ code: 'unavailable' });
  return account;
}

beforeEach(() => {
  GoogleSignin.getCurrentUser.mockReturnValue(null);
  GoogleSignin.getTokens.mockResolvedValue({ idToken: null, accessToken: 'token-1' });
  GoogleSignin.signOut.mockImplementation(async () => {
    GoogleSignin.getCurrentUser.mockReturnValue(null);
  });
});

it('requires consent before the first sign-in', async () => {
  expect(await createGoogleAccount().getAccountStatus()).toEqual({
    provider: 'googleDrive',
    isConsentRequired: true,
  });
});

it('resolves true when the user grants the Drive scope', async () => {
  mockSignedInUser(USER);

  expect(await createGoogleAccount().requestConsent()).toBe(true);
});

it('resolves false when the user signs in without the Drive scope', async () => {
  mockSignedInUser(USER_WITHOUT_DRIVE);

  expect(await createGoogleAccount().requestConsent()).toBe(false);
});

it('resolves false when the user cancels the sign-in', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await createGoogleAccount().requestConsent()).toBe(false);
});

it('resolves the access token', async () => {
  mockSignedInUser(USER);

  expect(await createGoogleAccount().getAccessToken()).toBe('token-1');
});

it('rejects a token request before consent with unavailable', async () => {
  await expect(createGoogleAccount().getAccessToken()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('maps a network error to unavailable', async () => {
  mockSignedInUser(USER);
  GoogleSignin.signInSilently.mockRejectedValue(createNativeError('7', 'NETWORK_ERROR'));

  await expect(createGoogleAccount().getAccessToken()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('requires consent again after it is revoked', async () => {
  const account = createGoogleAccount();
  mockSignedInUser(USER);
  GoogleSignin.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

  await expect(account.getAccessToken()).rejects.toThrow();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: true });
});

it('requires consent when only the token request detects the revocation', async () => {
  const account = await createRevokedAccount();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: true });
});

it('still requires a revoked consent after a token request fails offline', async () => {
  const account = await createRevokedAccount();
  GoogleSignin.getTokens.mockRejectedValue(createNativeError('getTokens', 'NetworkError'));

  await expect(account.getAccessToken()).rejects.toThrow();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: true });
});

it('does not require consent because a token request fails offline', async () => {
  const account = createGoogleAccount();
  mockSignedInUser(USER);
  GoogleSignin.getTokens.mockRejectedValue(createNativeError('getTokens', 'NetworkError'));

  await expect(account.getAccessToken()).rejects.toThrow();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: false });
});

it('stops requiring a revoked consent once the user grants it', async () => {
  const account = await createRevokedAccount();

  await account.requestConsent();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: false });
});

it('stops requiring consent once a token request succeeds', async () => {
  const account = await createRevokedAccount();

  await account.getAccessToken();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: false });
});

it('signs a connected user out before signIn, so that the account chooser opens', async () => {
  mockSignedInUser(USER);
  let userAtSignIn;
  GoogleSignin.signIn.mockImplementation(async () => {
    userAtSignIn = GoogleSignin.getCurrentUser();
    return { type: 'success', data: USER };
  });

  await createGoogleAccount().requestConsent();

  expect(userAtSignIn).toBeNull();
});

it('requires consent after a connected user cancels the account chooser', async () => {
  const account = createGoogleAccount();
  mockSignedInUser(USER);
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  await account.requestConsent();

  expect(await account.getAccountStatus()).toMatchObject({ isConsentRequired: true });
});
