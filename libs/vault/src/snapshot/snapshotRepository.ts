import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { countDocuments } from '../repositories/documentRepository';
import type { VaultContext } from '../repositories/VaultContext';
import { hasPendingChanges } from './changeTracking';
import { purgeDeletedRows } from './purgeDeletedRows';
import { selectVaultRows } from './selectVaultRows';
import { serializeShard } from './snapshotRows';

/** Identifies the content of a shard or of a document's file. */
export interface ContentDigest {
  sha256: string;
  byteSize: number;
}

export interface ShardDigest extends ContentDigest {
  prefix: string;
}

export interface SerializedShard {
  prefix: string;
  /** The shard's count when it was read. A higher stored count means a later change. */
  changeCount: number;
  json: string;
}

/** What the user sees, without soft-deleted rows and profile photos. */
export interface VaultCounts {
  profileCount: number;
  documentCount: number;
}

export interface Snapshot extends VaultCounts {
  /** The given `reusableShards` that are still current. */
  reusedShards: ShardDigest[];
  /** Every other shard. */
  serializedShards: SerializedShard[];
  files: ContentDigest[];
}

export interface SnapshotRepository {
  /** Whether any row changed after the snapshot of the newest restore point. */
  hasPendingChanges(): Promise<boolean>;
  /** False while a soft-deleted row remains. */
  isEmpty(): Promise<boolean>;
  countContents(): Promise<VaultCounts>;
  /** The shards whose rows are as the newest restore point holds them. */
  listUnchangedShards(): Promise<ShardDigest[]>;
  /** The file of every document, soft-deleted ones and profile photos included. */
  listFiles(): Promise<ContentDigest[]>;
  /** Resolves null for a missing or damaged file. */
  readFile(sha256: string): Promise<Uint8Array | null>;
  /** Reads a consistent state of the vault, skipping the rows of `reusableShards`. */
  readSnapshot(reusableShards: readonly ShardDigest[]): Promise<Snapshot>;
  /** Call only when the newest point is uploaded. The documents of `keptSha256s` are not purged. */
  purgeDeletedRows(keptSha256s: readonly string[]): Promise<void>;
}

interface ShardRow {
  prefix: string;
  changeCount: number;
  sha256: string | null;
}

const SELECT_UNCHANGED_SHARDS =
  'SELECT prefix, sha256, byteSize FROM shards WHERE sha256 IS NOT NULL';

function selectFiles(connection: Connection): Promise<ContentDigest[]> {
  return selectRows(connection, 'SELECT DISTINCT sha256, sizeBytes AS byteSize FROM documents');
}

async function countContents(connection: Connection): Promise<VaultCounts> {
  const profiles = await selectRows(connection, 'SELECT id FROM profiles WHERE deletedAt IS NULL');
  return { profileCount: profiles.length, documentCount: await countDocuments(connection) };
}

async function readSnapshot(
  connection: Connection,
  reusableShards: readonly ShardDigest[],
): Promise<Snapshot> {
  const reusableShardsByPrefix = new Map(reusableShards.map((shard) => [shard.prefix, shard]));
  const reusedShards: ShardDigest[] = [];
  const serializedShards: SerializedShard[] = [];

  const shardRows = await selectRows<ShardRow>(connection, 'SELECT * FROM shards');
  for (const { prefix, changeCount, sha256 } of shardRows) {
    const reusableShard = reusableShardsByPrefix.get(prefix);
    if (reusableShard?.sha256 === sha256) {
      reusedShards.push(reusableShard);
    } else {
      const json = serializeShard(await selectVaultRows(connection, prefix));
      serializedShards.push({ prefix, changeCount, json });
    }
  }
  const files = await selectFiles(connection);
  return { reusedShards, serializedShards, files, ...(await countContents(connection)) };
}

export function createSnapshotRepository(context: VaultContext): SnapshotRepository {
  const { database, fileStore } = context;
  return {
    hasPendingChanges: () => database.runRead(hasPendingChanges),

    async isEmpty() {
      // Every other row references a profile.
      const rows = await database.runRead((connection) =>
        selectRows(connection, 'SELECT 1 FROM profiles LIMIT 1'),
      );
      return rows.length === 0;
    },

    countContents: () => database.runRead(countContents),
    listUnchangedShards: () =>
      database.runRead((connection) => selectRows(connection, SELECT_UNCHANGED_SHARDS)),
    listFiles: () => database.runRead(selectFiles),
    readFile: (sha256) => fileStore.originals.readFileIfIntact(sha256),
    readSnapshot: (reusableShards) =>
      database.runRead((connection) => readSnapshot(connection, reusableShards)),
    purgeDeletedRows: (keptSha256s) => purgeDeletedRows(context, keptSha256s),
  };
}
