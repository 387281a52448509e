import { cpSync, rmSync } from 'node:fs';

import { type BackupPhone, relaunchPhone } from './createBackupPhone';

/** Copies the phone's files and its drive. The returned function restores both and relaunches the app. */
export async function saveCheckpoint(phone: BackupPhone): Promise<() => Promise<BackupPhone>> {
  const directories = [phone.rootDirectory, phone.driveDirectory];
  await phone.services.sqlDatabase.execute({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
  for (const directory of directories) {
    cpSync(directory, `${directory}.checkpoint`, { recursive: true });
  }

  return async function restoreCheckpoint() {
    await phone.services.sqlDatabase.close();
    for (const directory of directories) {
      rmSync(directory, { recursive: true });
      cpSync(`${directory}.checkpoint`, directory, { recursive: true });
    }
    return relaunchPhone(phone);
  };
}
