import type { Authenticator } from '@hearthfile/device';

import type { PhoneControls } from './phoneControls';

export function createAuthenticator(controls: PhoneControls): Authenticator {
  return {
    async getLockMethod() {
      return controls.lockMethod;
    },

    async authenticateUser() {
      if (controls.lockMethod === 'unavailable') throw new Error('lockMethod is unavailable');
      if (controls.authenticationResult === 'error')
        throw new Error('authenticationResult is error');
      return controls.authenticationResult;
    },
  };
}
