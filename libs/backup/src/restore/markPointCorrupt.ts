import { union } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import type { CorruptFileError } from '../format/CorruptFileError';
import { getInstallationId } from '../format/fileNames';

/**
 * Marks the point corrupt. A listing cannot reveal a corrupt file of the right size, so this also
 * records the file, and the next backup uploads it again if the vault still needs it.
 */
export async function markPointCorrupt(
  { vault }: BackupContext,
  pointId: string,
  { fileNames }: CorruptFileError,
): Promise<void> {
  await vault.backupState.updateState(({ installationId, corruptPointIds, corruptFileNames }) => {
    const ownFileNames = fileNames.filter((name) => getInstallationId(name) === installationId);
    return {
      corruptPointIds: union(corruptPointIds, [pointId]),
      corruptFileNames: union(corruptFileNames, ownFileNames),
    };
  });
}
