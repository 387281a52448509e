import { getSamplePath } from '@hearthfile/dev/samples/getSamplePath';

import { getControl, getTextbox, selectTab, tapButtons, waitForText } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchAndUnlockApp();
  await tapButtons(page, 'Get started', 'Add first profile');
  await getTextbox(page, 'Name').fill('Elena Rivera');
  await tapButtons(page, 'Save');
  await selectTab(page, 'Scan');
  await phone.pickFiles(
    getControl(page, 'button', 'Choose from photos'),
    getSamplePath('drivers-license-front.jpg'),
  );
  await tapButtons(page, 'Review details');
});

test('acceptance check 3: a scanned license fills in the name, number and expiry', async ({
  page,
}) => {
  await expect(getTextbox(page, 'Full name')).toHaveValue('Elena Rivera');
  await expect(getTextbox(page, 'License number')).toHaveValue('D4820917');
  await expect(getControl(page, 'button', 'Expires, Aug 14, 2027')).toBeVisible();
});

test('acceptance check 3: after a restart, the original leads to its record', async ({
  page,
  phone,
}) => {
  await tapButtons(page, 'Save');
  await waitForText(page, 'Change history');

  await phone.launchAndUnlockApp();
  await selectTab(page, 'Home');
  await tapButtons(page, 'Document vault', 'Driver’s license', 'Open record');

  await expect(page.getByText('•••• 0917')).toBeVisible();
});
