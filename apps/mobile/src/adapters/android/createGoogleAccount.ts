import { type CloudAccount, DeviceError } from '@hearthfile/device';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { getErrorCode } from '../getErrorCode';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** The patched `getTokens` rejects with this code instead of opening the consent screen. */
const CONSENT_REQUIRED_CODE = 'CONSENT_REQUIRED';

interface GoogleAccount extends CloudAccount {
  getAccessToken(): Promise<string>;
  discardAccessToken(token: string): Promise<void>;
}

/** The consent screen lets the user sign in and leave the Drive scope unchecked. */
function hasDriveScope(): boolean {
  return GoogleSignin.getCurrentUser()?.scopes.includes(DRIVE_SCOPE) ?? false;
}

function throwUnavailable(cause: unknown): never {
  const message = `Google Sign-In failed with code ${getErrorCode(cause)}`;
  throw new DeviceError('unavailable', message, { cause });
}

export function createGoogleAccount(): GoogleAccount {
  GoogleSignin.configure({ scopes: [DRIVE_SCOPE] });

  // The library's cached user outlives a revoked consent and a removed account.
  let isSignInRequired = false;

  return {
    async getAccountStatus() {
      return { provider: 'googleDrive', isConsentRequired: isSignInRequired || !hasDriveScope() };
    },

    async requestConsent() {
      await GoogleSignin.hasPlayServices().catch(throwUnavailable);
      // With a cached user, signIn shows neither the account chooser nor the consent screen.
      await GoogleSignin.signOut().catch(throwUnavailable);
      const response = await GoogleSignin.signIn().catch(throwUnavailable);
      isSignInRequired = response.type !== 'success';
      return !isSignInRequired && hasDriveScope();
    },

    async getAccessToken() {
      if (!hasDriveScope()) throw new DeviceError('unavailable', `${DRIVE_SCOPE} is not granted`);

      // getTokens has no error code for an account that was removed from the phone.
      const response = await GoogleSignin.signInSilently().catch(throwUnavailable);
      if (response.type !== 'success') {
        isSignInRequired = true;
        throw new DeviceError('unavailable', `signInSilently returned ${response.type}`);
      }

      // signInSilently succeeds from its cache after a revocation, so only a token proves consent.
      try {
        const { accessToken } = await GoogleSignin.getTokens();
        isSignInRequired = false;
        return accessToken;
      } catch (error) {
        if (getErrorCode(error) === CONSENT_REQUIRED_CODE) isSignInRequired = true;
        throwUnavailable(error);
      }
    },

    async discardAccessToken(token) {
      await GoogleSignin.clearCachedAccessToken(token).catch(throwUnavailable);
    },
  };
}
