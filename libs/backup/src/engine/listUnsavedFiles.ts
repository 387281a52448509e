import type { LocalPoint } from '@hearthfile/vault';

import type { BackupContext } from '../BackupContext';

/**
 * The files that `point` skipped and that are not known to be missing or damaged. Their read may
 * have failed only temporarily, so the local copy is the only one and must not be removed.
 */
export async function listUnsavedFiles(
  { vault }: BackupContext,
  point: LocalPoint,
): Promise<string[]> {
  const sha256s: string[] = [];
  for (const sha256 of point.skippedSha256s) {
    const isMissingOrDamaged = await vault.snapshots.readFile(sha256).then(
      (bytes) => bytes === null,
      () => false,
    );
    if (!isMissingOrDamaged) sha256s.push(sha256);
  }
  return sha256s;
}
