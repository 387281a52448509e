import { type CloudAccount, DeviceError } from '@hearthfile/device';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { getErrorCode } from '../getErrorCode';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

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

      // Without this check, getTokens would open a consent screen in the middle of a backup.
      const response = await GoogleSignin.signInSilently().catch(throwUnavailable);
      isSignInRequired = response.type !== 'success';
      if (isSignInRequired) {
        throw new DeviceError('unavailable', `signInSilently returned ${response.type}`);
      }

      const { accessToken } = await GoogleSignin.getTokens().catch(throwUnavailable);
      return accessToken;
    },

    async discardAccessToken(token) {
      await GoogleSignin.clearCachedAccessToken(token).catch(throwUnavailable);
    },
  };
}
