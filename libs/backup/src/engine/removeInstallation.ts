import { union, without } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { deleteInstallationFiles } from '../drive/deleteInstallationFiles';
import type { Listing } from '../drive/listing';
import { parseManifestName } from '../format/fileNames';

async function markRemovalFinished(
  { vault }: BackupContext,
  installationId: string,
): Promise<void> {
  await vault.backupState.updateState(({ pendingRemovalIds }) => ({
    pendingRemovalIds: without(pendingRemovalIds, installationId),
  }));
}

/** Deletes every file of another phone. */
export async function removeInstallation(
  context: BackupContext,
  listing: Listing,
  installationId: string,
): Promise<void> {
  await context.vault.backupState.updateState(({ pendingRemovalIds }) => ({
    pendingRemovalIds: union(pendingRemovalIds, [installationId]),
  }));
  await deleteInstallationFiles(context.drive, listing, installationId, new Set());
  await markRemovalFinished(context, installationId);
}

/**
 * Deletes the chunks that an interrupted removal left, which no screen shows. A phone that has a
 * manifest may have backed up since, so only the user can remove it again.
 */
export async function resumeRemovals(context: BackupContext, listing: Listing): Promise<void> {
  const { pendingRemovalIds } = await context.vault.backupState.getState();
  for (const installationId of pendingRemovalIds) {
    const hasManifest = [...listing.keys()].some(
      (name) => parseManifestName(name)?.installationId === installationId,
    );
    if (hasManifest) await markRemovalFinished(context, installationId);
    else await removeInstallation(context, listing, installationId);
  }
}
