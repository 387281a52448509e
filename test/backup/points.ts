import type { RestorePoint } from '@hearthfile/backup';

import { type BackupPhone, createBackupPhone } from './createBackupPhone';
import { readVaultContents, type VaultContents } from './readVaultContents';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Newest first. */
export function listOwnPoints(phone: BackupPhone): RestorePoint[] {
  return phone.getStatus().restorePoints.filter((point) => point.isFromThisPhone);
}

/** Runs "Back up now", and resolves the id of the newest point. */
export async function createPoint(phone: BackupPhone): Promise<string> {
  await phone.backup.backUpNow();
  const [newestPoint] = listOwnPoints(phone);
  const { pauseReason } = phone.getStatus();
  if (pauseReason || !newestPoint)
    throw new Error(`no point was written; pauseReason is ${pauseReason}`);
  return newestPoint.id;
}

export async function restoreOnNewPhone(
  sameAccountAs: BackupPhone,
  pointId: string,
): Promise<BackupPhone> {
  const newPhone = await createBackupPhone({ sameAccountAs });
  await newPhone.backup.resumeBackup();
  await newPhone.backup.restoreVault(pointId);
  return newPhone;
}

export async function readPointContents(
  sameAccountAs: BackupPhone,
  pointId: string,
): Promise<VaultContents> {
  const newPhone = await createBackupPhone({ sameAccountAs });
  await newPhone.backup.restoreVault(pointId);
  const contents = await readVaultContents(newPhone);
  await newPhone.vault.close();
  return contents;
}

/** Moves Jest's fake clock without running timers. */
export function advanceDays(dayCount: number): void {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}
