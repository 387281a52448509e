import {
  type BackupKey,
  type Crypto,
  ENCRYPTION_OVERHEAD_BYTE_COUNT,
  isDeviceError,
} from '@hearthfile/device';
import type { BackupFile, ContentDigest } from '@hearthfile/vault';
import { range, zip } from 'es-toolkit';

import { CorruptFileError } from './CorruptFileError';
import { formatChunkName } from './fileNames';

const CHUNK_BYTE_COUNT = 1024 * 1024;
const ENCRYPTION_KEY_PURPOSE = 'hearthfile/v1/backup-encryption';
const NAMING_KEY_PURPOSE = 'hearthfile/v1/backup-names';

/** The drive file that holds the bytes of a content from `startOffset` up to `endOffset`. */
export interface Chunk extends BackupFile {
  /** The SHA-256 of the whole content. */
  sha256: string;
  startOffset: number;
  endOffset: number;
}

/** Names and encrypts the files of one installation under one backup key. */
export interface BackupCipher {
  keyId: string;
  /** The chunks of each content, in order. */
  listChunks(contents: readonly ContentDigest[]): Promise<Chunk[]>;
  encryptBytes(plaintext: Uint8Array, associatedData: string): Promise<Uint8Array>;
  /** Rejects with `CorruptFileError`, which reports `fileName`. */
  decryptBytes(
    encrypted: Uint8Array,
    associatedData: string,
    fileName: string,
  ): Promise<Uint8Array>;
}

export async function createBackupCipher(
  crypto: Crypto,
  { keyId, keyBytes }: BackupKey,
  installationId: string,
): Promise<BackupCipher> {
  const encryptionKey = await crypto.deriveKey(keyBytes, ENCRYPTION_KEY_PURPOSE);
  const namingKey = await crypto.deriveKey(keyBytes, NAMING_KEY_PURPOSE);

  return {
    keyId,

    async listChunks(contents) {
      const slices = contents.flatMap(({ sha256, byteSize }) =>
        range(0, byteSize, CHUNK_BYTE_COUNT).map((startOffset, index) => {
          const endOffset = Math.min(startOffset + CHUNK_BYTE_COUNT, byteSize);
          return { sha256, index, startOffset, endOffset };
        }),
      );
      const messages = slices.map(({ sha256, index }) => `${sha256}:${index}`);
      const chunkIds = await crypto.computeHmacs(namingKey, messages);

      return zip(slices, chunkIds).map(([{ sha256, startOffset, endOffset }, chunkId]) => ({
        name: formatChunkName(installationId, chunkId),
        byteSize: endOffset - startOffset + ENCRYPTION_OVERHEAD_BYTE_COUNT,
        sha256,
        startOffset,
        endOffset,
      }));
    },

    encryptBytes(plaintext, associatedData) {
      return crypto.encryptBytes(encryptionKey, plaintext, associatedData);
    },

    async decryptBytes(encrypted, associatedData, fileName) {
      try {
        return await crypto.decryptBytes(encryptionKey, encrypted, associatedData);
      } catch (cause) {
        throw isDeviceError(cause, 'decryptionFailed')
          ? new CorruptFileError([fileName], { cause })
          : cause;
      }
    },
  };
}
