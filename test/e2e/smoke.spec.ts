import { expect, test } from './support/fixtures';

test('opens Home after Unlock', async ({ page, phone }) => {
  await phone.services.simulator.installSampleFamily();
  await phone.launchApp();

  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('heading', { name: 'Home' }).first()).toBeVisible();
});

test('installs the sample family from the controls page', async ({ page }) => {
  const appFrame = page.frameLocator('iframe');
  await page.goto('/');

  await page.getByRole('button', { name: 'Sample family, empty drive' }).click();
  await appFrame.getByRole('button', { name: 'Unlock' }).click();

  await expect(appFrame.getByText('Rosa Rivera')).toBeVisible();
});
