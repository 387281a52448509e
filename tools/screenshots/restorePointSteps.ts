import { selectTab, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';
import {
  backUpSampleFamily,
  type PastBackup,
} from '@hearthfile/test/e2e/support/backUpSampleFamily';
import type { Vault } from '@hearthfile/vault';
import type { Page } from '@playwright/test';

import type { SceneContext } from './Scene';

export async function deleteItems(vault: Vault): Promise<void> {
  for (const { id, name } of await vault.profiles.listProfiles()) {
    const [passport] = await vault.records.listRecords(id, ['passport']);
    if (passport && name === 'Maya Rivera') await vault.deletions.deleteRecord(passport.id);
    if (name === 'Biscuit') await vault.deletions.deleteProfile(id);
  }
}

export function tapNewestPoint(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /\d profiles/ })
    .first()
    .click();
}

export async function openRestorePoints(
  { page, phone }: SceneContext,
  pastBackups: readonly PastBackup[],
): Promise<void> {
  await backUpSampleFamily(phone, pastBackups);
  await phone.launchAndUnlockApp();
  await selectTab(page, 'Settings');
  await tapButtons(page, 'Restore points');
  await waitForText(page, 'Recent');
}
