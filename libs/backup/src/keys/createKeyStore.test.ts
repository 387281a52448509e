import { nodeCrypto } from '@hearthfile/dev/stand-ins/nodeCrypto';
import { createFakeKeychain } from '@hearthfile/test/fakes/keyStore';

import { createKeyStore } from './createKeyStore';

const KEY_BYTES = Uint8Array.from({ length: 32 }, (_, index) => index);
const KEY_ID = '8658a645131637c5';

let keychain;
let keyStore;

beforeEach(() => {
  keychain = createFakeKeychain();
  keyStore = createKeyStore(nodeCrypto, keychain);
});

describe('get', () => {
  it('resolves null for an absent key', async () => {
    expect(await keyStore.get(KEY_ID)).toBeNull();
  });

  it('rejects when the keychain cannot be read', async () => {
    keychain.isLocked = true;

    await expect(keyStore.get(KEY_ID)).rejects.toThrow('isLocked is true');
  });

  it('rejects an item whose bytes do not match its keyId', async () => {
    keychain.items.set('0123456789abcdef', KEY_BYTES);

    await expect(keyStore.get('0123456789abcdef')).rejects.toThrow(
      `keychain item 0123456789abcdef holds a key whose keyId is ${KEY_ID}`,
    );
  });
});

describe('create', () => {
  it('stores a 256-bit key under its keyId', async () => {
    const { keyId } = await keyStore.create();

    expect((await keyStore.get(keyId)).keyBytes).toHaveLength(32);
  });

  it('keeps the previous key', async () => {
    await keyStore.create();
    await keyStore.create();

    expect(keychain.items.size).toBe(2);
  });

  it('rejects when the key cannot be stored', async () => {
    jest.spyOn(keychain, 'addItem').mockRejectedValue(new Error('write failed'));

    await expect(keyStore.create()).rejects.toThrow('write failed');
  });
});

describe('importKey', () => {
  it('stores the key under the keyId derived from it', async () => {
    await keyStore.importKey(KEY_BYTES);

    expect(await keyStore.get(KEY_ID)).toEqual({ keyId: KEY_ID, keyBytes: KEY_BYTES });
  });

  it('does not overwrite an existing item', async () => {
    keychain.items.set(KEY_ID, KEY_BYTES);
    const addItem = jest.spyOn(keychain, 'addItem');

    await keyStore.importKey(KEY_BYTES);

    expect(addItem).not.toHaveBeenCalled();
  });

  it('writes nothing when the read is rejected', async () => {
    jest.spyOn(keychain, 'getItem').mockRejectedValue(new Error('read failed'));

    await expect(keyStore.importKey(KEY_BYTES)).rejects.toThrow('read failed');
    expect(keychain.items.size).toBe(0);
  });

  it('rejects a key that is not 256 bits', async () => {
    await expect(keyStore.importKey(new Uint8Array(16))).rejects.toThrow(
      'keyBytes.length 16 is not KEY_BYTE_COUNT 32',
    );
  });
});
