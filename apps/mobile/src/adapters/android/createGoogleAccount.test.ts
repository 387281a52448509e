import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleAccount } from './createGoogleAccount';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    getCurrentUser: jest.fn(),
    getTokens: async () => ({ idToken: null, accessToken: 'token-1' }),
    hasPlayServices: async () => true,
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    signOut: async () => null,
  },
}));

const USER = { scopes: ['email', 'https://www.googleapis.com/auth/drive.appdata'] };
const USER_WITHOUT_DRIVE = { scopes: ['email'] };

function mockSignedInUser(user) {
  GoogleSignin.getCurrentUser.mockReturnValue(user);
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: user });
  GoogleSignin.signInSilently.mockResolvedValue({ type: 'success', data: user });
}

beforeEach(() => {
  GoogleSignin.getCurrentUser.mockReturnValue(null);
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
