import { encodeUtf8 } from '@hearthfile/device';
import {
  type SavedShard,
  type ShardDigest,
  type Snapshot,
  SNAPSHOT_SCHEMA_VERSION,
} from '@hearthfile/vault';
import { groupBy, uniqBy, without } from 'es-toolkit';

import type { BackupContext, TransferProgress } from '../BackupContext';
import { isFileStored, type Listing } from '../drive/listing';
import type { BackupCipher, Chunk } from '../format/BackupCipher';

export interface UploadedSnapshot {
  snapshot: Snapshot;
  /** The digests of `snapshot.serializedShards`. */
  savedShards: SavedShard[];
  /** Every chunk of the snapshot, except those of `skippedSha256s`. */
  chunks: Chunk[];
  /** The documents whose local file could not be read. */
  skippedSha256s: string[];
}

/** The unchanged shards that the drive still has, so their rows need not be read. */
async function listReusableShards(
  { vault }: BackupContext,
  cipher: BackupCipher,
  listing: Listing,
): Promise<ShardDigest[]> {
  const [newestPoint] = await vault.backupPoints.listPoints();
  if (newestPoint?.header.schemaVersion !== SNAPSHOT_SCHEMA_VERSION) return [];

  const shards = await vault.snapshots.listUnchangedShards();
  const missingChunks = (await cipher.listChunks(shards)).filter(
    (chunk) => !isFileStored(listing, chunk),
  );
  const missingSha256s = new Set(missingChunks.map((chunk) => chunk.sha256));
  return shards.filter((shard) => !missingSha256s.has(shard.sha256));
}

async function encodeShards(
  { services }: BackupContext,
  snapshot: Snapshot,
): Promise<(SavedShard & { bytes: Uint8Array })[]> {
  return Promise.all(
    snapshot.serializedShards.map(async ({ prefix, changeCount, json }) => {
      const bytes = encodeUtf8(json);
      const sha256 = await services.crypto.computeSha256(bytes);
      return { prefix, changeCount, sha256, byteSize: bytes.length, bytes };
    }),
  );
}

/** Reads a snapshot and uploads each of its chunks that `listing` lacks or has at a wrong size. */
export async function uploadSnapshot(
  context: BackupContext,
  cipher: BackupCipher,
  listing: Listing,
  onProgress: (progress: TransferProgress) => void,
): Promise<UploadedSnapshot> {
  const { vault, drive } = context;
  const { corruptFileNames } = await vault.backupState.getState();
  const snapshot = await vault.snapshots.readSnapshot(
    await listReusableShards(context, cipher, listing),
  );
  const savedShards = await encodeShards(context, snapshot);
  const shardBytesBySha256 = new Map(savedShards.map(({ sha256, bytes }) => [sha256, bytes]));
  const skippedSha256s = new Set<string>();

  async function uploadChunk(
    { name, startOffset, endOffset }: Chunk,
    content: Uint8Array,
  ): Promise<void> {
    await drive.putFile(
      name,
      await cipher.encryptBytes(content.subarray(startOffset, endOffset), name),
    );
    if (corruptFileNames.includes(name)) {
      await vault.backupState.updateState((state) => ({
        corruptFileNames: without(state.corruptFileNames, name),
      }));
    }
  }

  async function uploadContent(sha256: string, missingChunks: readonly Chunk[]): Promise<void> {
    // A read failure skips this document instead of failing the backup.
    const content =
      shardBytesBySha256.get(sha256) ?? (await vault.snapshots.readFile(sha256).catch(() => null));
    if (!content) {
      skippedSha256s.add(sha256);
      return;
    }
    for (const chunk of missingChunks) await uploadChunk(chunk, content);
  }

  const contents = [...snapshot.files, ...snapshot.reusedShards, ...savedShards];
  const chunks = await cipher.listChunks(uniqBy(contents, (content) => content.sha256));
  const missingChunks = chunks.filter((chunk) => !isFileStored(listing, chunk));
  const uploads = Object.entries(groupBy(missingChunks, (chunk) => chunk.sha256));

  let completedCount = 0;
  onProgress({ completedCount, totalCount: uploads.length });
  await drive.runTransfers(uploads, async ([sha256, contentChunks]) => {
    await uploadContent(sha256, contentChunks);
    completedCount += 1;
    onProgress({ completedCount, totalCount: uploads.length });
  });

  return {
    snapshot,
    savedShards,
    chunks: chunks.filter((chunk) => !skippedSha256s.has(chunk.sha256)),
    skippedSha256s: [...skippedSha256s],
  };
}
