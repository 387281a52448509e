import { createKeyStore } from '@hearthfile/backup';
import type { DeviceKeyStore } from '@hearthfile/device';
import * as Keychain from 'react-native-keychain';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { quickCrypto } from './quickCrypto';

const ACCOUNT_NAME = 'Hearthfile';
const DEVICE_KEY_QUERY = { service: 'app.hearthfile.device-key' };

/**
 * When an item's Android Keystore key is lost, the library generates another, and every read of the
 * item rejects with this message. The error code is the same as that of a transient failure.
 */
const LOST_KEY_MESSAGE = 'Authentication tag verification failed';

/** A read without `cloudSync` does not find a synchronized item. Android ignores the option. */
function buildBackupKeyQuery(keyId: string): Keychain.BaseOptions {
  return { service: `app.hearthfile.backup-key.${keyId}`, cloudSync: true };
}

async function readKey(query: Keychain.BaseOptions): Promise<Uint8Array | null> {
  try {
    const item = await Keychain.getGenericPassword(query);
    return item ? toByteArray(item.password) : null;
  } catch (error) {
    if (String(error).includes(LOST_KEY_MESSAGE)) return null;
    throw error;
  }
}

async function writeKey(
  query: Keychain.BaseOptions,
  keyBytes: Uint8Array,
  accessible: Keychain.ACCESSIBLE,
): Promise<void> {
  const result = await Keychain.setGenericPassword(ACCOUNT_NAME, fromByteArray(keyBytes), {
    ...query,
    accessible,
    // A backup runs in the background, where no authentication prompt can appear.
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keychain did not store service ${query.service}`);
}

export const deviceKeyStore: DeviceKeyStore = {
  getDeviceKey: () => readKey(DEVICE_KEY_QUERY),
  saveDeviceKey: (key) =>
    writeKey(DEVICE_KEY_QUERY, key, Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY),
};

export const keyStore = createKeyStore(quickCrypto, {
  getItem: (keyId) => readKey(buildBackupKeyQuery(keyId)),
  addItem: (keyId, keyBytes) =>
    writeKey(buildBackupKeyQuery(keyId), keyBytes, Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK),
});
