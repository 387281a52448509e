import { countDaysBetween, getToday } from '@hearthfile/domain';
import type { LocalPoint } from '@hearthfile/vault';

import type { BackupContext } from '../BackupContext';
import { deleteInstallationFiles } from '../drive/deleteInstallationFiles';
import type { Listing } from '../drive/listing';
import { createBackupCipher } from '../format/BackupCipher';
import { formatManifestName } from '../format/fileNames';
import { listUnsavedFiles } from './listUnsavedFiles';
import { selectExpiredPoints } from './retention';

const STAGED_DATA_RETENTION_DAYS = 7;

/** The chunk names of the vault's documents, or none if `newestPoint` references them all. */
async function listVaultChunkNames(
  { services, vault, keys }: BackupContext,
  newestPoint: LocalPoint,
): Promise<string[]> {
  const hasPendingChanges = await vault.snapshots.hasPendingChanges();
  if (!hasPendingChanges && newestPoint.skippedSha256s.length === 0) return [];

  const { installationId } = await vault.backupState.getState();
  const key = await keys.loadCurrentKey();
  const cipher = await createBackupCipher(services.crypto, key, installationId);
  const chunks = await cipher.listChunks(await vault.snapshots.listFiles());
  return chunks.map((chunk) => chunk.name);
}

/** Removes the points from the database first, so a later run completes an interrupted deletion. */
async function prunePoints(
  context: BackupContext,
  listing: Listing,
  newestPoint: LocalPoint,
): Promise<void> {
  const { vault, drive } = context;
  const { installationId, stagedPointId } = await vault.backupState.getState();
  const expiredSequences = selectExpiredPoints(await vault.backupPoints.listPoints(), getToday())
    .map((point) => point.sequence)
    .filter((sequence) => formatManifestName(installationId, sequence) !== stagedPointId);
  await vault.backupPoints.removePoints(expiredSequences);

  const keptNames = new Set([
    ...(await vault.backupPoints.listReferencedFileNames()),
    ...(await listVaultChunkNames(context, newestPoint)),
  ]);
  await deleteInstallationFiles(drive, listing, installationId, keptNames);
}

export async function deleteStagedData({ vault }: BackupContext): Promise<void> {
  await vault.restores.deleteUnusedData();
  await vault.backupState.updateState(() => ({ stagedOn: null, stagedPointId: null }));
}

/** Purges and prunes. `listing` must show every file of `newestPoint` uploaded. */
export async function cleanUpAfterBackup(
  context: BackupContext,
  listing: Listing,
  newestPoint: LocalPoint,
): Promise<void> {
  await context.vault.snapshots.purgeDeletedRows(await listUnsavedFiles(context, newestPoint));
  await prunePoints(context, listing, newestPoint);

  const { stagedOn } = await context.vault.backupState.getState();
  if (stagedOn && countDaysBetween(stagedOn, getToday()) > STAGED_DATA_RETENTION_DAYS) {
    await deleteStagedData(context);
  }
}
