import { difference, noop } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { TABLE_NAMES, type VaultRows } from '../database/tables';
import { upsertRows } from '../database/writeRows';
import type { StagingDirectory } from '../files/StagingDirectory';
import type { VaultContext } from '../repositories/VaultContext';
import { storeSensitiveValues } from '../search/sensitiveValues';
import {
  activateStagedIndex,
  buildStagedIndex,
  dropStagedIndex,
} from '../search/stagedSearchIndex';
import { removeFromSearchIndex } from '../search/updateSearchIndex';
import { hasPendingChanges } from './changeTracking';
import { removeRowsWhere } from './removeRowsWhere';
import { omitDocuments, type SnapshotRows, toVaultRows } from './snapshotRows';

interface CommitOptions {
  /** The documents of these files are omitted. Every other file must be stored or staged. */
  skippedSha256s: ReadonlySet<string>;
  /** Makes `commit` reject if the vault has a change that no restore point holds. */
  isBackupRequired: boolean;
}

export interface RowReplacement {
  /** Replaces every row and the search index in one transaction. */
  commit(options: CommitOptions): Promise<void>;
  /** Stops the indexing and discards its result. Never rejects. */
  abort(): Promise<void>;
}

/** The staged index must hold `rows`. */
async function replaceRows(connection: Connection, rows: VaultRows): Promise<void> {
  for (const tableName of TABLE_NAMES.toReversed()) {
    await removeRowsWhere(connection, tableName, 'TRUE');
  }
  await upsertRows(connection, rows);
  await storeSensitiveValues(connection, rows);
  await activateStagedIndex(connection);
}

export function beginReplacement(
  { database, fileStore }: VaultContext,
  stagingDirectory: StagingDirectory,
  pointRows: SnapshotRows,
): RowReplacement {
  const controller = new AbortController();
  const indexing = database.runTransaction((connection) =>
    buildStagedIndex(connection, pointRows, controller.signal),
  );
  // Prevents an unhandled rejection before `commit` awaits it.
  indexing.catch(noop);

  async function writeReplacement(
    connection: Connection,
    { skippedSha256s, isBackupRequired }: CommitOptions,
  ): Promise<void> {
    if (isBackupRequired && (await hasPendingChanges(connection))) {
      throw new Error('isBackupRequired is true, but the vault changed after its last backup');
    }
    const rows = omitDocuments(pointRows, skippedSha256s);
    await stagingDirectory.moveToOriginals(rows.documents);
    await replaceRows(connection, toVaultRows(rows));
    const skippedIds = difference(pointRows.documents, rows.documents).map(({ id }) => id);
    await removeFromSearchIndex(connection, skippedIds);
  }

  return {
    async commit(options) {
      await indexing;
      await fileStore.commitWithFileLock((connection) => writeReplacement(connection, options));
    },

    async abort() {
      controller.abort();
      await database.runTransaction(dropStagedIndex).catch(noop);
    },
  };
}
