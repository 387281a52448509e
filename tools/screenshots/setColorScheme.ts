import type { ColorScheme } from '@hearthfile/design-tokens';
import { expect, type Page } from '@playwright/test';

export const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

/** Reanimated animates from JavaScript, so the browser reports no end to wait for. */
const ANIMATION_DELAY_MS = 400;

/** Resolves when PDF pages are drawn and animations have ended. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('[role="document"][aria-busy="true"]')).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}
