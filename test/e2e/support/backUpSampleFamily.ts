import { BackupService } from '@hearthfile/backup';
import { openVault, type Vault } from '@hearthfile/vault';
import { subMinutes } from 'date-fns';

import { createHiddenCategoriesSetting } from '../../backup/createHiddenCategoriesSetting';
import { runAtTime } from '../../backup/runAtTime';
import type { BrowserPhone } from './BrowserPhone';

export interface PastBackup {
  ageMinutes: number;
  /** Runs before the backup. */
  changeVault?: (vault: Vault) => Promise<unknown>;
}

/** Installs the sample family with past backups, oldest first. Resolves their recovery code. */
export async function backUpSampleFamily(
  phone: BrowserPhone,
  pastBackups: readonly PastBackup[] = [{ ageMinutes: 2 }],
): Promise<string> {
  await phone.services.simulator.installSampleFamily();
  const vault = await openVault(phone.services);
  const backup = new BackupService(phone.services, vault, createHiddenCategoriesSetting());

  for (const { ageMinutes, changeVault } of pastBackups) {
    await runAtTime(subMinutes(new Date(), ageMinutes), async () => {
      await changeVault?.(vault);
      await backup.backUpNow();
    });
  }
  const recoveryCode = await backup.keys.getRecoveryCode();
  await vault.close();
  return recoveryCode;
}
