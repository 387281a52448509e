import cryptoModule from 'node:crypto';

import { createCrypto, type Crypto } from '@hearthfile/device';

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export const nodeCrypto: Crypto = createCrypto(cryptoModule, {
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  decodeUtf8: (bytes) => toBuffer(bytes).toString('utf8'),
});
