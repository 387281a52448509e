import { hex } from '@scure/base';

import { DeviceError } from './DeviceError';
import type { Crypto } from './security';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The number of bytes that `encryptBytes` adds to its plaintext. */
export const ENCRYPTION_OVERHEAD_BYTE_COUNT = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;

interface Hmac {
  update(data: Uint8Array): { digest(encoding: 'hex'): string };
}

interface Cipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of Node's `crypto` API that react-native-quick-crypto has too. */
interface CryptoModule {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  subtle: { digest(algorithm: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer> };
  createHmac(algorithm: 'sha256', key: Uint8Array): Hmac;
  hkdfSync(
    digest: 'sha256',
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
}

interface TextCodec {
  encodeBase64(bytes: Uint8Array): string;
  decodeUtf8(bytes: Uint8Array): string;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Drops the Buffer subclass without copying, so results compare equal to a plain Uint8Array. */
function toUint8Array(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createCrypto(module: CryptoModule, codec: TextCodec): Crypto {
  return {
    async generateRandomBytes(byteCount) {
      return new Uint8Array(module.randomBytes(byteCount));
    },

    async generateUuid() {
      return module.randomUUID();
    },

    async computeSha256(bytes) {
      return hex.encode(new Uint8Array(await module.subtle.digest('SHA-256', bytes)));
    },

    async computeHmacs(key, messages) {
      return messages.map((message) =>
        module.createHmac('sha256', key).update(encodeUtf8(message)).digest('hex'),
      );
    },

    async deriveKey(masterKey, purpose) {
      // RFC 5869 defines an empty salt as 32 zero bytes.
      const salt = new Uint8Array(KEY_BYTE_COUNT);
      return new Uint8Array(
        module.hkdfSync('sha256', masterKey, salt, encodeUtf8(purpose), KEY_BYTE_COUNT),
      );
    },

    async encryptBytes(key, plaintext, associatedData) {
      const nonce = module.randomBytes(NONCE_BYTE_COUNT);
      const cipher = module.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(encodeUtf8(associatedData));
      const ciphertext = cipher.update(plaintext);
      cipher.final();

      const encrypted = new Uint8Array(plaintext.length + ENCRYPTION_OVERHEAD_BYTE_COUNT);
      encrypted.set(nonce);
      encrypted.set(ciphertext, NONCE_BYTE_COUNT);
      encrypted.set(cipher.getAuthTag(), NONCE_BYTE_COUNT + plaintext.length);
      return encrypted;
    },

    async decryptBytes(key, encrypted, associatedData) {
      // setAuthTag accepts a truncated tag, so the length is checked here.
      if (encrypted.length < ENCRYPTION_OVERHEAD_BYTE_COUNT) {
        throw new DeviceError(
          'decryptionFailed',
          `encrypted.length ${encrypted.length} is less than the minimum ${ENCRYPTION_OVERHEAD_BYTE_COUNT}`,
        );
      }
      const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
      const decipher = module.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(encodeUtf8(associatedData));
      decipher.setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
      try {
        decipher.final();
      } catch (cause) {
        throw new DeviceError('decryptionFailed', 'AES-GCM tag verification failed', { cause });
      }
      return toUint8Array(plaintext);
    },

    async encodeBase64(bytes) {
      return codec.encodeBase64(bytes);
    },

    async decodeUtf8(bytes) {
      return codec.decodeUtf8(bytes);
    },
  };
}
