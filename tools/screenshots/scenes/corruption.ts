import { corruptTable } from '@hearthfile/test/corruptTable';
import { tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';
import { backUpSampleFamily } from '@hearthfile/test/e2e/support/backUpSampleFamily';
import { openVault } from '@hearthfile/vault';

import type { Scene, SceneContext, Scenes } from '../Scene';

/** `tableName` must be a table that the app reads at launch. */
async function showCorruption({ page, phone }: SceneContext, tableName: string): Promise<void> {
  await backUpSampleFamily(phone);
  await openVault(phone.services);
  await corruptTable(phone, tableName);
  await phone.launchAndUnlockApp();
  await waitForText(page, 'Restore from a backup');
}

function createRetryScene(tableName: string): Scene {
  return async (context) => {
    await showCorruption(context, tableName);
    await tapButtons(context.page, 'Try again');
    await waitForText(context.page, 'See how to fix it');
  };
}

export const scenes: Scenes = {
  detected: (context) => showCorruption(context, 'reminders'),
  'home-banner': createRetryScene('reminders'),
  'unreadable-screen': createRetryScene('profiles'),
};
