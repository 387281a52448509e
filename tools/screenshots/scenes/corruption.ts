import { corruptTable } from '@hearthfile/test/corruptTable';
import { tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';
import { backUpSampleFamily } from '@hearthfile/test/e2e/support/backUpSampleFamily';
import { openVault } from '@hearthfile/vault';

import type { SceneContext, Scenes } from '../Scene';

/** `tableName` must be a table that the app reads at launch. */
async function showCorruption({ page, phone }: SceneContext, tableName: string): Promise<void> {
  await backUpSampleFamily(phone);
  await openVault(phone.services);
  await corruptTable(phone, tableName);
  await phone.launchAndUnlockApp();
  await waitForText(page, 'See how to fix it');
}

export const scenes: Scenes = {
  'home-banner': (context) => showCorruption(context, 'reminders'),
  'unreadable-screen': (context) => showCorruption(context, 'profiles'),
  async options(context) {
    await showCorruption(context, 'reminders');
    await tapButtons(context.page, 'See how to fix it');
    await waitForText(context.page, 'Restore from a backup');
  },
};
