import { omitDocuments } from '@hearthfile/vault';
import { without } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { deleteStagedFiles } from '../engine/cleanUpAfterBackup';
import { logFailure } from '../logFailure';
import { backUpBeforeRestore } from './backUpBeforeRestore';
import { openPoint } from './openPoint';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';
import { stageDocuments } from './stageDocuments';

/** Replaces the vault with a point. A rejection always means that the vault is unchanged. */
export async function restoreVault(
  context: BackupContext,
  pointId: string,
  options: RestoreOptions,
): Promise<void> {
  const { vault, settings } = context;
  const point = await openPoint(context, pointId, options);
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
  await vault.restores.replaceRows(omitDocuments(point.rows, skippedSha256s), { isBackupRequired });

  settings.setHiddenCategories(point.hiddenCategories);
  try {
    await vault.backupState.updateState(({ corruptPointIds }) => ({
      hasCompletedRestore: true,
      corruptPointIds:
        skippedSha256s.size === 0 ? without(corruptPointIds, pointId) : corruptPointIds,
    }));
    await deleteStagedFiles(context);
  } catch (error) {
    await logFailure(vault, 'cleanup', error);
  }
}
