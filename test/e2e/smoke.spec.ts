import { expect, test } from './support/fixtures';

test('opens Home after Unlock', async ({ page, phone }) => {
  await phone.services.simulator.installSampleFamily();
  await phone.launchApp();

  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('heading', { name: 'Home' }).first()).toBeVisible();
});
