import type { Keychain } from '@hearthfile/backup';
import { hex } from '@scure/base';

import { createKeyValueFile } from './keyValueFile';
import type { PhoneControls } from './phoneControls';

/** `phonePath` holds this phone's items, and `accountPath` those of every phone of the account. */
export function createKeychain(
  phonePath: string,
  accountPath: string,
  controls: PhoneControls,
): Keychain {
  const phoneFile = createKeyValueFile(phonePath);
  const accountFile = createKeyValueFile(accountPath);

  return {
    async getItem(keyId) {
      const isSynced = controls.isKeySynced && controls.cloudProvider === 'iCloudDrive';
      const keyHex = await (isSynced ? accountFile : phoneFile).getItem(keyId);
      return keyHex === null ? null : hex.decode(keyHex);
    },

    async addItem(keyId, keyBytes) {
      await phoneFile.setItem(keyId, hex.encode(keyBytes));
      await accountFile.setItem(keyId, hex.encode(keyBytes));
    },
  };
}
