import type { ContentDigest } from '@hearthfile/vault';

import type { BackupContext } from '../BackupContext';
import { concatenateBytes } from '../concatenateBytes';
import type { BackupCipher } from '../format/BackupCipher';
import { CorruptFileError } from '../format/CorruptFileError';

/** Downloads a shard or document, and checks the tag of each chunk and the SHA-256 of the whole. */
export async function downloadContent(
  { services, drive }: BackupContext,
  cipher: BackupCipher,
  digest: ContentDigest,
): Promise<Uint8Array> {
  const chunks = await cipher.listChunks([digest]);
  const parts: Uint8Array[] = [];
  for (const { name, byteSize } of chunks) {
    const encrypted = await drive.getFile(name);
    if (encrypted.length !== byteSize) throw new CorruptFileError([name]);
    parts.push(await cipher.decryptBytes(encrypted, name, name));
  }

  const content = concatenateBytes(parts);
  if ((await services.crypto.computeSha256(content)) !== digest.sha256) {
    throw new CorruptFileError(chunks.map((chunk) => chunk.name));
  }
  return content;
}
