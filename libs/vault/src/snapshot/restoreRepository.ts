import { uniq } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { TABLE_NAMES } from '../database/tables';
import { writeRows } from '../database/writeRows';
import type { EncryptedDirectory } from '../files/EncryptedDirectory';
import type { VaultContext } from '../repositories/VaultContext';
import { hasPendingChanges } from './changeTracking';
import { planRecovery } from './planRecovery';
import { listRecoverableItems, type RecoverableItem } from './recoverableItems';
import { removeRowsWhere } from './removeRowsWhere';
import { selectVaultRows } from './selectVaultRows';
import { omitDocuments, type SnapshotRows, toSnapshotRows, toVaultRows } from './snapshotRows';

export interface StagingArea {
  /** Whether the vault, or an earlier attempt, has an intact copy that needs no download. */
  hasIntactFile(sha256: string): Promise<boolean>;
  stageFile(sha256: string, bytes: Uint8Array): Promise<void>;
}

/** Files are written to a staging directory, so the vault changes only in the final transaction. */
export interface RestoreRepository {
  openStagingArea(): Promise<StagingArea>;
  /** Deletes staged files, and stored files that no row references. */
  deleteUnusedFiles(): Promise<void>;
  /**
   * Replaces every row. The file of each document must be stored or staged.
   * With `isBackupRequired`, rejects if the vault has a change that no restore point holds.
   */
  replaceRows(rows: SnapshotRows, options: { isBackupRequired: boolean }): Promise<void>;
  /** The items of `pointRows`, soft-deleted or not, that are not live in the vault. */
  listRecoverableItems(pointRows: SnapshotRows): Promise<RecoverableItem[]>;
  /** The rows that `recoverItems` would write. */
  planRecovery(pointRows: SnapshotRows, itemIds: readonly string[]): Promise<SnapshotRows>;
  /** The file of each planned document must be stored, staged or in `skippedSha256s`. */
  recoverItems(
    pointRows: SnapshotRows,
    itemIds: readonly string[],
    skippedSha256s: ReadonlySet<string>,
  ): Promise<void>;
}

async function selectStoredRows(connection: Connection): Promise<SnapshotRows> {
  return toSnapshotRows(await selectVaultRows(connection));
}

export function createRestoreRepository({
  services: { fileSystem },
  database,
  fileStore,
}: VaultContext): RestoreRepository {
  const { originals } = fileStore;
  const staging = originals.withDirectory(`${originals.directory}-staging`);

  async function listFileNames({ directory }: EncryptedDirectory): Promise<Set<string>> {
    return new Set(await fileSystem.listDirectory(directory));
  }

  /** Never replaces an intact file. Rejects with `notFound` unless every document has its file. */
  async function moveStagedFiles({ documents }: SnapshotRows): Promise<void> {
    const storedNames = await listFileNames(originals);
    const stagedNames = await listFileNames(staging);

    for (const name of uniq(documents.map((document) => document.sha256))) {
      if (storedNames.has(name)) {
        if (!stagedNames.has(name) || (await originals.readFileIfIntact(name))) continue;
        await fileSystem.deletePath(originals.getPath(name));
      }
      await fileSystem.movePath(staging.getPath(name), originals.getPath(name));
    }
  }

  function commitWithFileLock(operation: (connection: Connection) => Promise<void>): Promise<void> {
    return fileStore.runWithFileLock(() => database.commitChange(operation));
  }

  return {
    async openStagingArea() {
      await fileSystem.createDirectory(staging.directory);
      const existingNames = new Set([
        ...(await listFileNames(originals)),
        ...(await listFileNames(staging)),
      ]);
      return {
        async hasIntactFile(sha256) {
          if (!existingNames.has(sha256)) return false;
          const bytes =
            (await originals.readFileIfIntact(sha256)) ?? (await staging.readFileIfIntact(sha256));
          return bytes !== null;
        },
        stageFile: (sha256, bytes) => staging.writeFile(sha256, bytes),
      };
    },

    async deleteUnusedFiles() {
      await fileSystem.deletePath(staging.directory);
      await fileStore.removeUnreferencedFiles();
    },

    replaceRows(rows, { isBackupRequired }) {
      return commitWithFileLock(async (connection) => {
        if (isBackupRequired && (await hasPendingChanges(connection))) {
          throw new Error('isBackupRequired is true, but the vault changed after its last backup');
        }
        await moveStagedFiles(rows);
        for (const tableName of TABLE_NAMES.toReversed()) {
          await removeRowsWhere(connection, tableName, 'TRUE');
        }
        await writeRows(connection, toVaultRows(rows));
      });
    },

    async listRecoverableItems(pointRows) {
      return listRecoverableItems(pointRows, await database.runRead(selectStoredRows));
    },

    async planRecovery(pointRows, itemIds) {
      return planRecovery(pointRows, await database.runRead(selectStoredRows), itemIds);
    },

    recoverItems(pointRows, itemIds, skippedSha256s) {
      return commitWithFileLock(async (connection) => {
        // Planned again inside the transaction, so an edit made during the download is kept.
        const plannedRows = planRecovery(pointRows, await selectStoredRows(connection), itemIds);
        const rows = omitDocuments(plannedRows, skippedSha256s);
        await moveStagedFiles(rows);
        await writeRows(connection, toVaultRows(rows));
      });
    },
  };
}
