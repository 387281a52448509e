import { nodeCrypto } from '@hearthfile/dev/stand-ins/nodeCrypto';

import { encodeUtf8 } from './createCrypto';

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = encodeUtf8('Policy HO-220417');

it('decrypts what it encrypted', async () => {
  const encrypted = await nodeCrypto.encryptBytes(KEY, PLAINTEXT, 'a.chunk');

  expect(await nodeCrypto.decryptBytes(KEY, encrypted, 'a.chunk')).toEqual(PLAINTEXT);
});

it('uses a new nonce for each encryption', async () => {
  const first = await nodeCrypto.encryptBytes(KEY, PLAINTEXT, 'a.chunk');
  const second = await nodeCrypto.encryptBytes(KEY, PLAINTEXT, 'a.chunk');

  expect(first.subarray(0, 12)).not.toEqual(second.subarray(0, 12));
});

it('rejects different associated data', async () => {
  const encrypted = await nodeCrypto.encryptBytes(KEY, PLAINTEXT, 'a.chunk');

  await expect(nodeCrypto.decryptBytes(KEY, encrypted, 'b.chunk')).rejects.toMatchObject({
    code: 'decryptionFailed',
  });
});

it('rejects input shorter than a nonce and a tag', async () => {
  await expect(nodeCrypto.decryptBytes(KEY, new Uint8Array(27), 'a.chunk')).rejects.toMatchObject({
    code: 'decryptionFailed',
  });
});

it('derives the key of RFC 5869 test case 3', async () => {
  const derivedKey = await nodeCrypto.deriveKey(new Uint8Array(22).fill(0x0b), '');

  expect(Buffer.from(derivedKey).toString('hex')).toBe(
    '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
  );
});
