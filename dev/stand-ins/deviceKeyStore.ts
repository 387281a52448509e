import type { DeviceKeyStore } from '@hearthfile/device';
import { hex } from '@scure/base';

import { createKeyValueFile } from './keyValueFile';

const ITEM_KEY = 'deviceKey';

export function createDeviceKeyStore(path: string): DeviceKeyStore {
  const file = createKeyValueFile(path);

  return {
    async getDeviceKey() {
      const keyHex = await file.getItem(ITEM_KEY);
      return keyHex === null ? null : hex.decode(keyHex);
    },

    async saveDeviceKey(key) {
      await file.setItem(ITEM_KEY, hex.encode(key));
    },
  };
}
