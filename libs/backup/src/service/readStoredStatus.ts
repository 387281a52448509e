import type { BackupState, LocalPoint } from '@hearthfile/vault';
import { orderBy, uniqBy } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { isBackupPending } from '../engine/createBackup';
import type { StoredStatus } from './BackupStatus';
import type { RestorePoint, RestorePointIndex } from './RestorePointIndex';

async function getStoredPhase(
  context: BackupContext,
  newestPoint: LocalPoint | undefined,
): Promise<StoredStatus['storedPhase']> {
  if (await isBackupPending(context, newestPoint)) return 'pending';
  if (!newestPoint) return 'nothingToBackUp';
  return newestPoint.isUploaded ? 'backedUp' : 'waitingToUpload';
}

function getKeyState({
  keyId,
  savedKeyIds,
  promptedKeyIds,
}: BackupState): StoredStatus['keyState'] {
  if (!keyId) return 'notCreated';
  if (savedKeyIds.includes(keyId)) return 'saved';
  return promptedKeyIds.includes(keyId) ? 'prompted' : 'notSaved';
}

function hasRecoveryCodeChanged(
  { savedKeyIds }: BackupState,
  newestPoint: LocalPoint | undefined,
): boolean {
  if (!newestPoint || savedKeyIds.length === 0) return false;
  return !savedKeyIds.includes(newestPoint.header.keyId);
}

function findRestoreOffer(
  points: readonly RestorePoint[],
  { answeredInstallationIds }: BackupState,
): RestorePoint | null {
  const offers = uniqBy(points, (point) => point.installationId).filter(
    (point) => !point.isFromThisPhone && !answeredInstallationIds.includes(point.installationId),
  );
  return orderBy(offers, [(point) => point.header?.createdAt ?? ''], ['desc'])[0] ?? null;
}

export async function readStoredStatus(
  context: BackupContext,
  pointIndex: RestorePointIndex,
): Promise<StoredStatus> {
  const state = await context.vault.backupState.getState();
  const localPoints = await context.vault.backupPoints.listPoints();
  const [newestPoint] = localPoints;
  const restorePoints = pointIndex.listPoints(state, localPoints);
  // An uploaded point is no longer listed after the drive was emptied or the account was switched.
  const listedSequences = restorePoints
    .filter((point) => point.isFromThisPhone)
    .map((point) => point.sequence);
  const newestUploadedPoint = localPoints.find(
    (point) => point.isUploaded && listedSequences.includes(point.sequence),
  );

  return {
    storedPhase: await getStoredPhase(context, newestPoint),
    lastBackupAt: newestUploadedPoint?.header.createdAt ?? null,
    skippedSha256s: newestPoint?.skippedSha256s ?? [],
    restorePoints,
    restoreOffer: findRestoreOffer(restorePoints, state),
    canRemoveOtherBackups: newestUploadedPoint !== undefined || state.hasCompletedRestore,
    keyState: getKeyState(state),
    hasRecoveryCodeChanged: hasRecoveryCodeChanged(state, newestPoint),
  };
}
