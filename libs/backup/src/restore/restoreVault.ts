import { without } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { deleteStagedData } from '../engine/cleanUpAfterBackup';
import { logFailure } from '../logFailure';
import { backUpBeforeRestore } from './backUpBeforeRestore';
import { type OpenedPoint, openPoint } from './openPoint';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';
import { stageDocuments } from './stageDocuments';

/** Resolves the SHA-256 of each file that was unavailable, whose documents are omitted. */
async function replaceVaultContents(
  context: BackupContext,
  point: OpenedPoint,
  options: RestoreOptions,
): Promise<Set<string>> {
  const { vault } = context;
  const replacement = vault.restores.beginReplacement(point.rows);
  try {
    const skippedSha256s = await stageDocuments(context, point, point.rows.documents, options);

    const isVaultEmpty = await vault.snapshots.isEmpty();
    if (isVaultEmpty) {
      // Adopting the key keeps a printed recovery code valid on this phone.
      await vault.backupState.updateState(() => ({ keyId: point.cipher.keyId }));
    } else {
      await backUpBeforeRestore(context, options);
    }

    reportProgressOrCancel(options, { step: 'writingRows', completedCount: 0, totalCount: 0 });
    const isBackupRequired = !isVaultEmpty && !options.canProceedWithoutBackup;
    await replacement.commit({ skippedSha256s, isBackupRequired });
    return skippedSha256s;
  } catch (error) {
    await replacement.abort();
    throw error;
  }
}

/** Replaces the vault with a point. A rejection always means that the vault is unchanged. */
export async function restoreVault(
  context: BackupContext,
  pointId: string,
  options: RestoreOptions,
): Promise<void> {
  const { vault, settings } = context;
  const point = await openPoint(context, pointId, options);
  const skippedSha256s = await replaceVaultContents(context, point, options);

  settings.setHiddenCategories(point.hiddenCategories);
  try {
    await vault.backupState.updateState(({ corruptPointIds }) => ({
      hasCompletedRestore: true,
      corruptPointIds:
        skippedSha256s.size === 0 ? without(corruptPointIds, pointId) : corruptPointIds,
    }));
    await deleteStagedData(context);
  } catch (error) {
    await logFailure(vault, 'cleanup', error);
  }
}
