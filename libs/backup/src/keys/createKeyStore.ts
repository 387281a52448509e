import type { BackupKey, Crypto, KeyStore } from '@hearthfile/device';

import { deriveKeyId } from './deriveKeyId';

const KEY_BYTE_COUNT = 32;

export interface Keychain {
  /** Resolves null when the item is absent, and rejects when the keychain cannot be read. */
  getItem(keyId: string): Promise<Uint8Array | null>;
  addItem(keyId: string, keyBytes: Uint8Array): Promise<void>;
}

export function createKeyStore(crypto: Crypto, keychain: Keychain): KeyStore {
  async function getKey(keyId: string): Promise<BackupKey | null> {
    const keyBytes = await keychain.getItem(keyId);
    if (!keyBytes) return null;

    const derivedKeyId = await deriveKeyId(crypto, keyBytes);
    if (derivedKeyId !== keyId) {
      throw new Error(`keychain item ${keyId} holds a key whose keyId is ${derivedKeyId}`);
    }
    return { keyId, keyBytes };
  }

  async function importKey(keyBytes: Uint8Array): Promise<BackupKey> {
    if (keyBytes.length !== KEY_BYTE_COUNT) {
      throw new RangeError(
        `keyBytes.length ${keyBytes.length} is not KEY_BYTE_COUNT ${KEY_BYTE_COUNT}`,
      );
    }
    const keyId = await deriveKeyId(crypto, keyBytes);
    // A keychain write first deletes the existing item, on every synchronized device.
    const existingKey = await getKey(keyId);
    if (!existingKey) await keychain.addItem(keyId, keyBytes);
    return { keyId, keyBytes };
  }

  async function createKey(): Promise<BackupKey> {
    return importKey(await crypto.generateRandomBytes(KEY_BYTE_COUNT));
  }

  return { get: getKey, create: createKey, importKey };
}
