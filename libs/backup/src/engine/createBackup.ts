import { getToday } from '@hearthfile/domain';
import type { BackupFile, LocalPoint } from '@hearthfile/vault';
import { differenceBy, xor } from 'es-toolkit';

import type { BackupContext, TransferProgress } from '../BackupContext';
import { isFileStored, type Listing, omitEntries } from '../drive/listing';
import { createBackupCipher } from '../format/BackupCipher';
import { formatManifestName } from '../format/fileNames';
import { uploadSnapshot } from './uploadSnapshot';
import { reservePoint, writePoint } from './writePoint';

export interface BackupOptions {
  /** Whether to write a point for an unchanged vault if the day has none. */
  shouldWriteDailyPoint: boolean;
  onProgress(progress: TransferProgress): void;
}

/** Whether `newestPoint` is corrupt, or its rows or hidden categories differ from the vault's. */
export async function isBackupPending(
  { vault, settings }: BackupContext,
  newestPoint: LocalPoint | undefined,
): Promise<boolean> {
  if (await vault.snapshots.hasPendingChanges()) return true;
  if (!newestPoint) return false;
  if (xor(newestPoint.hiddenCategories, settings.getHiddenCategories()).length > 0) return true;
  const { installationId, corruptPointIds } = await vault.backupState.getState();
  return corruptPointIds.includes(formatManifestName(installationId, newestPoint.sequence));
}

async function isNewPointDue(
  context: BackupContext,
  points: readonly LocalPoint[],
  keyId: string,
  shouldWriteDailyPoint: boolean,
): Promise<boolean> {
  const [newestPoint] = points;
  if (await isBackupPending(context, newestPoint)) return true;
  // With no change and no point, the vault never held anything.
  if (!newestPoint) return false;
  if (newestPoint.header.keyId !== keyId) return true;
  return shouldWriteDailyPoint && !points.some(({ header }) => header.localDate === getToday());
}

async function listMissingFiles(
  { vault }: BackupContext,
  point: LocalPoint | undefined,
  listing: Listing,
): Promise<BackupFile[]> {
  const files = point ? await vault.backupPoints.listPointFiles(point.sequence) : [];
  return files.filter((file) => !isFileStored(listing, file));
}

/**
 * Makes the newest point hold the vault's current state, by writing a point or by uploading the
 * missing files. Resolves a listing from after the last upload. Deletes nothing.
 */
export async function createBackup(
  context: BackupContext,
  listing: Listing,
  { shouldWriteDailyPoint, onProgress }: BackupOptions,
): Promise<Listing> {
  const { services, vault, drive, keys } = context;
  const key = await keys.loadCurrentKey();
  const { installationId, corruptFileNames } = await vault.backupState.getState();
  const intactListing = omitEntries(listing, corruptFileNames);

  const points = await vault.backupPoints.listPoints();
  const [newestPoint] = points;
  const isDue = await isNewPointDue(context, points, key.keyId, shouldWriteDailyPoint);
  const missingFiles = await listMissingFiles(context, newestPoint, intactListing);
  const skippedSha256s = newestPoint?.skippedSha256s ?? [];
  if (!isDue && missingFiles.length === 0 && skippedSha256s.length === 0) return listing;

  const cipher = await createBackupCipher(services.crypto, key, installationId);
  const reservation = await reservePoint(context);
  const upload = await uploadSnapshot(context, cipher, intactListing, onProgress);

  const isRepaired = differenceBy(missingFiles, upload.chunks, (file) => file.name).length === 0;
  const hasUploadedSkippedFile = upload.chunks.some((chunk) =>
    skippedSha256s.includes(chunk.sha256),
  );
  if (isDue || !isRepaired || hasUploadedSkippedFile)
    await writePoint(context, cipher, reservation, upload);
  return drive.listFiles();
}
