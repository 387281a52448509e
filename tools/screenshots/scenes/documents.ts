import { DeviceError } from '@hearthfile/device';
import { getControl, waitForText } from '@hearthfile/test/e2e/support/actions';

import { createSampleScene } from '../createSampleScene';
import type { Scenes } from '../Scene';

const showVault = createSampleScene(['Document vault'], 'PDF, 4 pages');

export const scenes: Scenes = {
  vault: async (context) => {
    await showVault(context);
    await context.page.locator('img').nth(9).waitFor({ state: 'attached' });
  },

  'vault-empty': async (context) => {
    await showVault(context);
    await getControl(context.page, 'radio', 'Alder Street').click();
    await waitForText(context.page, 'No documents yet');
  },

  image: createSampleScene(['Document vault', 'Passport'], 'Open record'),

  pdf: async (context) => {
    await createSampleScene(['Document vault', 'Hospital stay'], 'Open event')(context);
    await context.page.locator('canvas').first().waitFor();
  },

  damaged: async (context) => {
    context.phone.failCalls(
      'fileSystem.readFile',
      new DeviceError('notFound', 'ENOENT'),
      /originals/,
    );
    await createSampleScene(['Document vault', 'Passport'], 'Couldn’t open this document')(context);
  },
};
