import { BackupService, type BackupStatus, type HiddenCategoriesSetting } from '@hearthfile/backup';
import { openVault, type Vault } from '@hearthfile/vault';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../createTestPhone';
import { createHiddenCategoriesSetting } from './createHiddenCategoriesSetting';

/** A phone with an open vault and a backup service whose schedule is not started. */
export interface BackupPhone extends TestPhone {
  vault: Vault;
  backup: BackupService;
  settings: HiddenCategoriesSetting;
  getStatus(): BackupStatus;
}

/** Reopens the vault as after process termination, with no in-memory state. */
export async function relaunchPhone<Phone extends TestPhone & Pick<BackupPhone, 'settings'>>(
  phone: Phone,
): Promise<Phone & BackupPhone> {
  const vault = await openVault(phone.services);
  // No test simulates a power loss, and fsync would dominate the run time.
  await phone.services.sqlDatabase.execute({ sql: 'PRAGMA synchronous = OFF' });
  const backup = new BackupService(phone.services, vault, phone.settings);
  return { ...phone, vault, backup, getStatus: () => backup.statusStore.getState() };
}

export function createBackupPhone(options?: TestPhoneOptions): Promise<BackupPhone> {
  return relaunchPhone({ ...createTestPhone(options), settings: createHiddenCategoriesSetting() });
}
