import type { SqlStatement } from '@hearthfile/device';
import type { CategoryCode, IsoDate, Timestamp } from '@hearthfile/domain';

import { selectRows } from '../database/selectRows';
import type { VaultContext } from '../repositories/VaultContext';
import type { ShardDigest, VaultCounts } from './snapshotRepository';

/** The plaintext part of a manifest. */
export interface PointHeader extends VaultCounts {
  formatVersion: number;
  schemaVersion: number;
  keyId: string;
  createdAt: Timestamp;
  localDate: IsoDate;
  /** The total size of the point's shards and documents before encryption. */
  byteSize: number;
}

/** A restore point that this installation wrote. */
export interface LocalPoint {
  sequence: number;
  header: PointHeader;
  hiddenCategories: CategoryCode[];
  /** The local files that could not be read, and that the point therefore lacks. */
  skippedSha256s: string[];
  /** True once a listing has shown every file of the point uploaded. */
  isUploaded: boolean;
  /** Whether the point holds a state that a restore replaced. */
  isPreRestore: boolean;
  /** The day of that restore, which can be later than `header.localDate`. */
  replacedOn?: IsoDate;
}

/** A file on the drive. */
export interface BackupFile {
  name: string;
  byteSize: number;
}

export interface SavedShard extends ShardDigest {
  changeCount: number;
}

/** This installation's record of its points, so that pruning never depends on a listing or a key. */
export interface BackupPointRepository {
  /** Newest first. */
  listPoints(): Promise<LocalPoint[]>;
  listPointFiles(sequence: number): Promise<BackupFile[]>;
  /** The names of the files that any point needs. */
  listReferencedFileNames(): Promise<string[]>;
  /** Adds the newest point. Each of `savedShards` stays pending if it changed after it was read. */
  addPoint(
    point: LocalPoint,
    files: readonly BackupFile[],
    savedShards: readonly SavedShard[],
  ): Promise<void>;
  updatePoint(point: LocalPoint): Promise<void>;
  removePoints(sequences: readonly number[]): Promise<void>;
}

const CLOSE_FILE_RANGES = `
  UPDATE backupFiles SET lastSequence = ?1 - 1
  WHERE lastSequence IS NULL AND name NOT IN (SELECT key FROM json_each(?2))`;

const OPEN_FILE_RANGES = `
  INSERT INTO backupFiles (name, byteSize, firstSequence)
  SELECT key, value, ?1 FROM json_each(?2)
  WHERE key NOT IN (SELECT name FROM backupFiles WHERE lastSequence IS NULL)`;

const SELECT_POINT_FILES = `
  SELECT name, byteSize FROM backupFiles WHERE ?1 BETWEEN firstSequence AND ifnull(lastSequence, ?1)`;

const DELETE_POINTS = 'DELETE FROM backupPoints WHERE sequence IN (SELECT value FROM json_each(?))';

const DELETE_UNREFERENCED_FILES = `
  DELETE FROM backupFiles WHERE lastSequence IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM backupPoints WHERE sequence BETWEEN firstSequence AND lastSequence)`;

function buildPointStatement(point: LocalPoint): SqlStatement {
  return {
    sql: 'REPLACE INTO backupPoints (sequence, json) VALUES (?, ?)',
    parameters: [point.sequence, JSON.stringify(point)],
  };
}

function buildShardStatement({ prefix, changeCount, sha256, byteSize }: SavedShard): SqlStatement {
  return {
    sql: 'UPDATE shards SET changeCount = 0, sha256 = ?, byteSize = ? WHERE prefix = ? AND changeCount = ?',
    parameters: [sha256, byteSize, prefix, changeCount],
  };
}

export function createBackupPointRepository({ database }: VaultContext): BackupPointRepository {
  function commitStatements(statements: readonly SqlStatement[]): Promise<void> {
    return database.runTransaction((connection) => connection.executeBatch(statements));
  }

  return {
    async listPoints() {
      const sql = 'SELECT json FROM backupPoints ORDER BY sequence DESC';
      const rows = await database.runRead((connection) => connection.execute({ sql }));
      return rows.map((row) => JSON.parse(String(row.json)) as LocalPoint);
    },

    listPointFiles(sequence) {
      return database.runRead((connection) =>
        selectRows(connection, SELECT_POINT_FILES, [sequence]),
      );
    },

    async listReferencedFileNames() {
      const sql = 'SELECT name FROM backupFiles';
      const rows = await database.runRead((connection) => connection.execute({ sql }));
      return rows.map((row) => String(row.name));
    },

    addPoint(point, files, savedShards) {
      const sizesByName = Object.fromEntries(files.map(({ name, byteSize }) => [name, byteSize]));
      const parameters = [point.sequence, JSON.stringify(sizesByName)];
      return commitStatements([
        buildPointStatement(point),
        { sql: CLOSE_FILE_RANGES, parameters },
        { sql: OPEN_FILE_RANGES, parameters },
        ...savedShards.map(buildShardStatement),
      ]);
    },

    updatePoint: (point) => commitStatements([buildPointStatement(point)]),

    removePoints(sequences) {
      return commitStatements([
        { sql: DELETE_POINTS, parameters: [JSON.stringify(sequences)] },
        { sql: DELETE_UNREFERENCED_FILES },
      ]);
    },
  };
}
