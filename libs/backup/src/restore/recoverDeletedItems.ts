import type { BackupContext } from '../BackupContext';
import type { OpenedPoint } from './openPoint';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';
import { stageDocuments } from './stageDocuments';

/** Recovers the items with their files, revisions and missing parents. Nothing else changes. */
export async function recoverDeletedItems(
  context: BackupContext,
  point: OpenedPoint,
  itemIds: readonly string[],
  options: RestoreOptions,
): Promise<number> {
  const { restores } = context.vault;
  const { documents } = await restores.planRecovery(point.rows, itemIds);
  const skippedSha256s = await stageDocuments(context, point, documents, options);

  reportProgressOrCancel(options, { step: 'writingRows', completedCount: 0, totalCount: 0 });
  return restores.recoverItems(point.rows, itemIds, skippedSha256s);
}
