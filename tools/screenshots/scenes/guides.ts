import { getTextbox, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import { createSampleScene } from '../createSampleScene';
import { openEmptyProfile } from '../openEmptyProfile';
import type { Scenes } from '../Scene';

export const scenes: Scenes = {
  'builder-pet': createSampleScene(['Biscuit', 'Print guide'], 'Sections'),

  'builder-note': async ({ page, phone }) => {
    await phone.openSampleFamily();
    await tapButtons(page, 'Rosa Rivera', 'Print guide');
    await getTextbox(page, 'Note for the caregiver').fill('We are back Sunday evening.');
  },

  'builder-empty': async ({ page, phone }) => {
    await openEmptyProfile(page, phone);
    await tapButtons(page, 'Print guide');
    await waitForText(page, 'Nothing recorded yet');
  },

  preview: createSampleScene(['Biscuit', 'Print guide', 'Preview guide'], '.pdf'),

  emergency: createSampleScene(['Rosa Rivera', 'Emergency'], 'Current medications'),

  'emergency-empty': async ({ page, phone }) => {
    await openEmptyProfile(page, phone);
    await tapButtons(page, 'Emergency');
    await waitForText(page, 'Not recorded');
  },
};
