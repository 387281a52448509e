import type { PasswordManager } from '@hearthfile/device';

import { createKeyValueFile } from './keyValueFile';
import type { PhoneControls } from './phoneControls';

const ITEM_KEY = 'latestCredential';

/** The simulated user picks the credential that was saved last. */
export function createPasswordManager(path: string, controls: PhoneControls): PasswordManager {
  const file = createKeyValueFile(path);

  return {
    async isAvailable() {
      return controls.cloudProvider === 'googleDrive';
    },

    async savePassword(credential) {
      if (!controls.shouldAcceptPrompts) return false;
      await file.setItem(ITEM_KEY, JSON.stringify(credential));
      return true;
    },

    async pickPassword() {
      if (!controls.shouldAcceptPrompts) return null;
      const credentialJson = await file.getItem(ITEM_KEY);
      return credentialJson === null ? null : JSON.parse(credentialJson);
    },
  };
}
