import {
  getControl,
  getTextbox,
  tapButtons,
  waitForText,
} from '@hearthfile/test/e2e/support/actions';

import { createSampleScene } from '../createSampleScene';
import type { SceneContext, Scenes } from '../Scene';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad Rivera';

async function openNewProfile({ page, phone }: SceneContext): Promise<void> {
  await phone.launchAndUnlockApp();
  await tapButtons(page, 'Get started', 'Add first profile');
}

export const scenes: Scenes = {
  home: createSampleScene([], 'Backed up'),

  'home-empty': async ({ page, phone }) => {
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Get started');
    await waitForText(page, 'No profiles yet');
  },

  'home-loading': async ({ page, phone }) => {
    await phone.services.simulator.installSampleFamily();
    phone.holdCalls('sqlDatabase.execute', /AS recordCount/);
    await phone.launchAndUnlockApp();
    await page.getByRole('progressbar').waitFor();
  },

  'home-error': async ({ page, phone }) => {
    phone.failCalls('sqlDatabase.execute', new Error('SQLITE_IOERR'), /AS recordCount/);
    await phone.openSampleFamily();
    await waitForText(page, 'Couldn’t load this');
  },

  editor: async (context) => {
    await openNewProfile(context);
    await getControl(context.page, 'radio', 'Pet').click();
    await getTextbox(context.page, 'Name').fill('Biscuit');
    await getControl(context.page, 'radio', 'Dog').click();
  },

  'editor-date': createSampleScene(['Rosa', 'More', 'Edit profile', 'Birth date'], 'Done'),

  'editor-discard': async (context) => {
    await openNewProfile(context);
    await getTextbox(context.page, 'Name').fill('Sam');
    await tapButtons(context.page, 'Cancel');
    await waitForText(context.page, 'Discard your changes?');
  },

  detail: createSampleScene(['Rosa'], 'Add record'),

  'detail-new-with-long-name': async (context) => {
    await openNewProfile(context);
    await getTextbox(context.page, 'Name').fill(LONG_NAME);
    await tapButtons(context.page, 'Save');
    await waitForText(context.page, 'Start with');
  },

  menu: createSampleScene(['Biscuit', 'More'], 'Edit profile'),
  deletion: createSampleScene(['Alder Street', 'More', 'Delete profile'], 'Delete Alder Street?'),
};
