import { getTextbox, tapButtons } from '@hearthfile/test/e2e/support/actions';
import type { BrowserPhone } from '@hearthfile/test/e2e/support/BrowserPhone';
import type { Page } from '@playwright/test';

/** Adds the person "Sample Child" on a fresh install, which ends on that profile. */
export async function openEmptyProfile(page: Page, phone: BrowserPhone): Promise<void> {
  await phone.launchAndUnlockApp();
  await tapButtons(page, 'Get started', 'Add first profile');
  await getTextbox(page, 'Name').fill('Sample Child');
  await tapButtons(page, 'Save');
}
