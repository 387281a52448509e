import { getTextbox, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import { openEmptyProfile } from '../openEmptyProfile';
import type { Scenes } from '../Scene';

export const scenes: Scenes = {
  'builder-pet': async ({ page, phone }) => {
    await phone.openSampleFamily();
    await tapButtons(page, 'Biscuit', 'Print guide');
    await waitForText(page, 'Sections');
  },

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

  preview: async ({ page, phone }) => {
    await phone.openSampleFamily();
    await tapButtons(page, 'Biscuit', 'Print guide', 'Preview guide');
    await waitForText(page, /\d pages?/);
  },

  emergency: async ({ page, phone }) => {
    await phone.openSampleFamily();
    await tapButtons(page, 'Rosa Rivera', 'Emergency');
    await waitForText(page, 'Current medications');
  },

  'emergency-empty': async ({ page, phone }) => {
    await openEmptyProfile(page, phone);
    await tapButtons(page, 'Emergency');
    await waitForText(page, 'Not recorded');
  },
};
