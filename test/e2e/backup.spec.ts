import { openVault } from '@hearthfile/vault';

import { getControl, getTextbox, selectTab, tapButtons, waitForText } from './support/actions';
import { backUpSampleFamily } from './support/backUpSampleFamily';
import { expect, test } from './support/fixtures';

/** The SHA-256 of the bytes of each stored document, by id. Call it while the app is closed. */
async function hashDocuments({ services }) {
  const vault = await openVault(services);
  const hashesById = {};
  for (const profile of await vault.profiles.listProfiles()) {
    for (const document of await vault.documents.listAttachments(profile.id)) {
      const bytes = await vault.documents.readOriginal(document);
      hashesById[document.id] = await services.crypto.computeSha256(bytes);
    }
  }
  return hashesById;
}

test('acceptance check 10: backups pause when signed out, and resume within 2 minutes of signing in', async ({
  page,
  phone,
}) => {
  await backUpSampleFamily(phone);
  await page.clock.install();
  await phone.launchAndUnlockApp();
  await waitForText(page, /Backed up/);

  phone.controls.cloudMode = 'signedOut';
  await tapButtons(page, 'Daniel Rivera', 'Add record');
  await page.getByLabel('Search record types').fill('Passport');
  await tapButtons(page, 'Passport');
  await getTextbox(page, 'Surname').fill('Rivera');
  await tapButtons(page, 'Save');
  await selectTab(page, 'Settings');
  await page.clock.fastForward('01:00');
  await waitForText(page, 'Backups paused: sign in and turn on the cloud drive');
  await expect(getControl(page, 'button', 'Restore points')).toHaveText(/1$/);

  phone.controls.cloudMode = 'normal';
  await page.clock.fastForward('00:30');
  await waitForText(page, /^Backed up just now/);
  await expect(getControl(page, 'button', 'Restore points')).toHaveText(/2$/);
});

test('acceptance check 11: a new phone offers the backup and restores all of it', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.openSampleFamily();
  await waitForText(page, /Backed up just now/);

  await secondPhone.launchAndUnlockApp();
  await tapButtons(page, 'Restore your vault');
  await page.getByRole('button', { name: /6 profiles/ }).click();
  await tapButtons(page, 'Restore everything');
  await waitForText(page, 'Your vault is restored');

  for (const name of [
    'Elena Rivera',
    'Daniel Rivera',
    'Maya Rivera',
    'Rosa Rivera',
    'Biscuit',
    'Alder Street',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }

  await selectTab(page, 'Search');
  await page.getByRole('searchbox').fill('carprofen');
  await expect(getControl(page, 'button', 'Carprofen')).toBeVisible();
  await expect
    .poll(() => secondPhone.services.notificationScheduler.listPendingNotifications())
    .not.toEqual([]);

  await page.goto('about:blank');
  const expectedHashes = await hashDocuments(phone);
  expect(expectedHashes).not.toEqual({});
  expect(await hashDocuments(secondPhone)).toEqual(expectedHashes);
});
