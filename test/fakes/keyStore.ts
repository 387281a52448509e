import { createKeyStore, type Keychain } from '@hearthfile/backup';
import { nodeCrypto } from '@hearthfile/dev/stand-ins/nodeCrypto';
import type { KeyStore } from '@hearthfile/device';

interface FakeKeychain extends Keychain {
  /** Key bytes by keyId. */
  readonly items: Map<string, Uint8Array>;
  /** While true, every call rejects, as on a phone that was not unlocked since it started. */
  isLocked: boolean;
}

export function createFakeKeychain(): FakeKeychain {
  const keychain: FakeKeychain = {
    items: new Map(),
    isLocked: false,

    async getItem(keyId) {
      if (keychain.isLocked) throw new Error(`cannot read keyId ${keyId}: isLocked is true`);
      return keychain.items.get(keyId) ?? null;
    },

    async addItem(keyId, keyBytes) {
      if (keychain.isLocked) throw new Error(`cannot add keyId ${keyId}: isLocked is true`);
      keychain.items.set(keyId, keyBytes);
    },
  };
  return keychain;
}

/** With the default `keychain`, which is empty, `get` resolves null for the key of any other phone. */
export function createFakeKeyStore(keychain: Keychain = createFakeKeychain()): KeyStore {
  return createKeyStore(nodeCrypto, keychain);
}
