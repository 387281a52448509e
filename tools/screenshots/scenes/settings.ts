import { selectTab, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import type { Scene, Scenes } from '../Scene';

function createSettingsScene(buttonName: string, expectedText: string): Scene {
  return async ({ page, phone }) => {
    await phone.openSampleFamily();
    await selectTab(page, 'Settings');
    await tapButtons(page, buttonName);
    await waitForText(page, expectedText);
  };
}

export const scenes: Scenes = {
  'auto-lock': createSettingsScene('Auto-lock', 'Immediately'),
  'hidden-sections': createSettingsScene('Hidden sections', 'Pet care'),
  'data-protection': createSettingsScene('How your data', 'Read on this phone'),
};
