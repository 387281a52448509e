import type { Crypto } from '@hearthfile/device';
import { hex } from '@scure/base';

const KEY_ID_PURPOSE = 'hearthfile/v1/key-id';
const KEY_ID_BYTE_COUNT = 8;

/** The id is stored in plaintext, so it comes from a subkey that has no other use. */
export async function deriveKeyId(crypto: Crypto, keyBytes: Uint8Array): Promise<string> {
  const subkey = await crypto.deriveKey(keyBytes, KEY_ID_PURPOSE);
  return hex.encode(subkey.subarray(0, KEY_ID_BYTE_COUNT));
}
