import { tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import type { Scene } from './Scene';

/** Opens the sample family, taps `buttonNames` in order, and waits for `expectedText`. */
export function createSampleScene(buttonNames: string[], expectedText: string): Scene {
  return async ({ page, phone }) => {
    await phone.openSampleFamily();
    await tapButtons(page, ...buttonNames);
    await waitForText(page, expectedText);
  };
}
