import type { PasswordManager } from '@hearthfile/device';
import { signIn, signUpWithPassword } from 'react-native-credentials-manager';

import { getErrorCode } from '../getErrorCode';

// The library's patch makes each code the name of the androidx.credentials exception.
const SAVE_DECLINED_CODE = 'CreateCredentialCancellationException';
const NO_SELECTION_CODES = ['GetCredentialCancellationException', 'NoCredentialException'];

export const passwordManager: PasswordManager = {
  isAvailable: async () => true,

  async savePassword(credential) {
    try {
      await signUpWithPassword(credential);
      return true;
    } catch (error) {
      if (getErrorCode(error) === SAVE_DECLINED_CODE) return false;
      throw error;
    }
  },

  async pickPassword() {
    try {
      const { username, password } = await signIn(['password'] as const, {});
      return { username, password };
    } catch (error) {
      if (NO_SELECTION_CODES.includes(getErrorCode(error))) return null;
      throw error;
    }
  },
};
