import type { LocalPoint } from '@hearthfile/vault';

import type { BackupContext } from '../BackupContext';
import { isFileUploaded, type Listing } from '../drive/listing';
import { formatManifestName } from '../format/fileNames';

/**
 * Records each waiting point that `listing` shows uploaded.
 * Resolves the newest point if `listing` shows it uploaded, and null otherwise.
 */
export async function confirmUploads(
  { vault }: BackupContext,
  listing: Listing,
): Promise<LocalPoint | null> {
  const { installationId } = await vault.backupState.getState();

  async function confirmPoint(point: LocalPoint): Promise<LocalPoint | null> {
    // While the phone is offline, this check avoids reading the file list of each waiting point.
    if (!listing.get(formatManifestName(installationId, point.sequence))?.isUploaded) return null;
    const files = await vault.backupPoints.listPointFiles(point.sequence);
    if (!files.every((file) => isFileUploaded(listing, file))) return null;

    const uploadedPoint = { ...point, isUploaded: true };
    if (!point.isUploaded) await vault.backupPoints.updatePoint(uploadedPoint);
    return uploadedPoint;
  }

  const [newestPoint, ...olderPoints] = await vault.backupPoints.listPoints();
  for (const point of olderPoints) {
    if (!point.isUploaded) await confirmPoint(point);
  }
  return newestPoint ? confirmPoint(newestPoint) : null;
}
