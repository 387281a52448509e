import { readPdfPages } from '../pdf/readPdfPages';
import { getControl, getTextbox, selectTab, tapButtons, waitForText } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchAndUnlockApp();
  await tapButtons(page, 'Get started');
});

async function photographDocument(page, phone, cameraSample) {
  phone.controls.cameraSample = cameraSample;
  await selectTab(page, 'Scan');
  await tapButtons(page, 'Take a photo');
}

async function waitForSharedFile({ services: { shareSheet } }) {
  await expect.poll(() => shareSheet.sharedFiles.length).toBe(1);
  return shareSheet.sharedFiles[0];
}

test('a parent of two fills in a camp health form and sends the insurance card', async ({
  page,
  phone,
}) => {
  await test.step('adds the first child', async () => {
    await tapButtons(page, 'Add first profile');
    await getTextbox(page, 'Name').fill('Leo Rivera');
    await tapButtons(page, 'Save');
  });

  await test.step('adds the second child by scanning her vaccinations', async () => {
    await photographDocument(page, phone, 'vaccination-record.jpg');
    await tapButtons(page, 'Someone new', 'Save', 'Review details', 'Save 5 vaccinations');
  });

  await test.step('scans the insurance card once for both', async () => {
    await photographDocument(page, phone, 'insurance-card.jpg');
    await getControl(page, 'radio', 'Leo').click();
    await tapButtons(page, 'Review details', 'Save', 'Copy to');
    await getControl(page, 'checkbox', 'Maya').click();
    await tapButtons(page, 'Copy record');
  });

  await test.step('looks up a vaccination date', async () => {
    await selectTab(page, 'Search');
    await page.getByRole('searchbox').fill('maya mmr');
    await expect(getControl(page, 'button', 'MMR')).toContainText('Jun 12, 2022');
  });

  await test.step('looks up the member ID', async () => {
    await page.getByRole('searchbox').fill('maya insurance');
    await tapButtons(page, 'Health insurance', 'Show Member ID');
    await expect(page.getByText('EVH482915506')).toBeVisible();
  });

  await test.step('sends the card', async () => {
    await tapButtons(page, 'Open insurance-card', 'Share original');
    expect(await waitForSharedFile(phone)).toMatchObject({
      fileName: 'Maya - Health insurance.jpg',
    });
  });
});

test('a caregiver answers an emergency room’s questions and hands over a guide', async ({
  page,
  phone,
}) => {
  await test.step('adds the person and her medication by scanning its label', async () => {
    await photographDocument(page, phone, 'prescription-label.jpg');
    await tapButtons(page, 'Someone new', 'Save', 'Review details', 'Save', 'Add to Medications');
  });

  await test.step('adds an allergy from the emergency summary', async () => {
    await selectTab(page, 'Home');
    await tapButtons(page, 'Rosa Rivera', 'Emergency', 'Add allergy');
    await page.getByRole('textbox').first().fill('Penicillin');
    await tapButtons(page, 'Save');
  });

  await test.step('reads the answers from one screen', async () => {
    await expect(page.getByText(/Allergic to penicillin/i)).toBeVisible();
    await expect(page.getByText('Apixaban 2.5 mg')).toBeVisible();
  });

  await test.step('prints the guide', async () => {
    await tapButtons(page, 'Back', 'Print guide', 'Preview guide', 'Print');
    const { printJobs } = phone.services.printer;
    await expect.poll(() => printJobs.length).toBe(1);
    const [firstPage] = await readPdfPages(printJobs[0].bytes);
    expect(firstPage.bodyText).toMatch(/Rosa Rivera.*penicillin.*Apixaban 2\.5 mg/i);
  });
});

test('someone whose phone was stolen gets a passport copy back on a new one', async ({
  page,
  phone,
  secondPhone,
}) => {
  await test.step('scans the passport and leaves the app', async () => {
    await photographDocument(page, phone, 'passport.jpg');
    await tapButtons(page, 'Someone new', 'Save', 'Review details', 'Save');
    await waitForText(page, 'Change history');
    await tapButtons(page, 'Open passport', 'Share original');
    await phone.setAppState('background');
    await expect
      .poll(() => phone.services.cloudDrive.list())
      .toContainEqual(expect.objectContaining({ name: expect.stringMatching(/\.manifest$/) }));
  });

  await test.step('restores on the new phone and shares the same file', async () => {
    const originalFile = await waitForSharedFile(phone);
    await secondPhone.launchAndUnlockApp();
    await tapButtons(page, 'Restore your vault');
    await page.getByRole('button', { name: /1 profile · 1 document/ }).click();
    await tapButtons(page, 'Restore everything', 'Document vault', 'Passport', 'Share original');
    const restoredFile = await waitForSharedFile(secondPhone);
    expect(restoredFile.bytes).toEqual(originalFile.bytes);
  });
});
