import type { BackupKey, DeviceServices } from '@hearthfile/device';
import type { Vault } from '@hearthfile/vault';
import { union } from 'es-toolkit';
import pLimit from 'p-limit';

import { deriveKeyId } from './deriveKeyId';
import { formatRecoveryCode, parseRecoveryCode, type RecoveryCodeResult } from './recoveryCode';

export type KeyImportResult =
  | { status: 'imported' }
  /** The code is well-formed, but is not the code of the expected key. */
  | { status: 'wrongKey' }
  | Exclude<RecoveryCodeResult, { status: 'valid' }>;

/** Loads, exports and imports the key that encrypts new points. */
export interface KeyManager {
  /** Creates a key when the keychain has none, but never when reading the keychain fails. */
  loadCurrentKey(): Promise<BackupKey>;
  getRecoveryCode(): Promise<string>;
  markKeySaved(): Promise<void>;
  markKeyPrompted(): Promise<void>;
  /** Resolves false when the user declines. */
  saveKeyToPasswordManager(): Promise<boolean>;
  importRecoveryCode(code: string, expectedKeyId: string): Promise<KeyImportResult>;
  /** Resolves null when the user picks nothing. */
  importFromPasswordManager(expectedKeyId: string): Promise<KeyImportResult | null>;
}

export function createKeyManager(
  {
    crypto,
    keyStore,
    passwordManager,
  }: Pick<DeviceServices, 'crypto' | 'keyStore' | 'passwordManager'>,
  { backupState }: Vault,
  onStateChange: () => Promise<void>,
): KeyManager {
  // Two concurrent first calls would each create a key.
  const runExclusive = pLimit(1);

  function loadCurrentKey(): Promise<BackupKey> {
    return runExclusive(async () => {
      const { keyId } = await backupState.getState();
      const storedKey = keyId ? await keyStore.get(keyId) : null;
      if (storedKey) return storedKey;

      const newKey = await keyStore.create();
      await backupState.updateState(() => ({ keyId: newKey.keyId }));
      return newKey;
    });
  }

  async function addKeyId(
    listName: 'savedKeyIds' | 'promptedKeyIds',
    { keyId }: BackupKey,
  ): Promise<void> {
    await backupState.updateState((state) => ({ [listName]: union(state[listName], [keyId]) }));
    await onStateChange();
  }

  async function importRecoveryCode(code: string, expectedKeyId: string): Promise<KeyImportResult> {
    const result = parseRecoveryCode(code);
    if (result.status !== 'valid') return result;
    if ((await deriveKeyId(crypto, result.keyBytes)) !== expectedKeyId)
      return { status: 'wrongKey' };

    await addKeyId('savedKeyIds', await keyStore.importKey(result.keyBytes));
    return { status: 'imported' };
  }

  return {
    loadCurrentKey,
    getRecoveryCode: async () => formatRecoveryCode((await loadCurrentKey()).keyBytes),
    markKeySaved: async () => addKeyId('savedKeyIds', await loadCurrentKey()),
    markKeyPrompted: async () => addKeyId('promptedKeyIds', await loadCurrentKey()),

    async saveKeyToPasswordManager() {
      const key = await loadCurrentKey();
      const password = formatRecoveryCode(key.keyBytes);
      const isSaved = await passwordManager.savePassword({ username: key.keyId, password });
      if (isSaved) await addKeyId('savedKeyIds', key);
      return isSaved;
    },

    importRecoveryCode,

    async importFromPasswordManager(expectedKeyId) {
      const credential = await passwordManager.pickPassword();
      return credential && importRecoveryCode(credential.password, expectedKeyId);
    },
  };
}
