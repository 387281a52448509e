import type { Connection } from '../database/Database';
import { writeRows } from '../database/writeRows';
import { type StagingArea, StagingDirectory } from '../files/StagingDirectory';
import type { VaultContext } from '../repositories/VaultContext';
import { dropStagedIndex } from '../search/stagedSearchIndex';
import { beginReplacement, type RowReplacement } from './beginReplacement';
import { buildItemTree } from './itemTree';
import { planRecovery } from './planRecovery';
import { listRecoverableItems, type RecoverableItem } from './recoverableItems';
import { selectVaultRows } from './selectVaultRows';
import { omitDocuments, type SnapshotRows, toSnapshotRows, toVaultRows } from './snapshotRows';

/** Files and the search index are staged, so the vault changes only in the final transaction. */
export interface RestoreRepository {
  openStagingArea(): Promise<StagingArea>;
  /** Deletes staged files, the staged index, and stored files that no row references. */
  deleteUnusedData(): Promise<void>;
  /** Starts to index `pointRows`, which continues while the caller stages their files. */
  beginReplacement(pointRows: SnapshotRows): RowReplacement;
  /** The items of `pointRows`, soft-deleted or not, that are not live in the vault. */
  listRecoverableItems(pointRows: SnapshotRows): Promise<RecoverableItem[]>;
  /** The rows that `recoverItems` would write. */
  planRecovery(pointRows: SnapshotRows, itemIds: readonly string[]): Promise<SnapshotRows>;
  /**
   * The file of each planned document must be stored, staged or in `skippedSha256s`.
   * Resolves how many of `itemIds` were recovered.
   */
  recoverItems(
    pointRows: SnapshotRows,
    itemIds: readonly string[],
    skippedSha256s: ReadonlySet<string>,
  ): Promise<number>;
}

async function selectStoredRows(connection: Connection): Promise<SnapshotRows> {
  return toSnapshotRows(await selectVaultRows(connection));
}

export function createRestoreRepository(context: VaultContext): RestoreRepository {
  const { services, database, fileStore } = context;
  const stagingDirectory = new StagingDirectory(services.fileSystem, fileStore.originals);

  return {
    openStagingArea: () => stagingDirectory.openArea(),

    async deleteUnusedData() {
      await stagingDirectory.deleteFiles();
      await database.runTransaction(dropStagedIndex);
      await fileStore.removeUnreferencedFiles();
    },

    beginReplacement: (pointRows) => beginReplacement(context, stagingDirectory, pointRows),

    async listRecoverableItems(pointRows) {
      return listRecoverableItems(pointRows, await database.runRead(selectStoredRows));
    },

    async planRecovery(pointRows, itemIds) {
      return planRecovery(pointRows, await database.runRead(selectStoredRows), itemIds);
    },

    recoverItems(pointRows, itemIds, skippedSha256s) {
      return fileStore.commitWithFileLock(async (connection) => {
        // Planned again inside the transaction, so an edit made during the download is kept.
        const plannedRows = planRecovery(pointRows, await selectStoredRows(connection), itemIds);
        const rows = omitDocuments(plannedRows, skippedSha256s);
        await stagingDirectory.moveToOriginals(rows.documents);
        await writeRows(connection, toVaultRows(rows));
        const recoveredItems = buildItemTree(rows);
        return itemIds.filter((id) => recoveredItems.has(id)).length;
      });
    },
  };
}
