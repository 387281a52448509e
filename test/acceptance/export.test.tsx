import { readdirSync } from 'node:fs';

import { DeviceError } from '@hearthfile/device';
import { screen, waitFor } from '@testing-library/react-native';

import { buildEvent, buildProfile, buildRecord } from '../builders';
import { buildPdfAttachment } from '../pdf/buildAttachments';
import { hideSection, pressButton, pressButtons, pressControl, selectTab } from './support/actions';
import { openAppWithVault, setAppState } from './support/app';
import { getPrintedText } from './support/getPrintedText';

async function seedVault(vault) {
  const { id } = await vault.profiles.saveProfile(buildProfile({ name: 'Sample Child' }));
  await vault.profiles.saveProfile(buildProfile({ name: 'New Baby' }));
  const passwordProtectedPdf = { ...(await buildPdfAttachment('Scan.pdf', [0])), pageCount: null };
  const records = [
    { typeCode: 'allergy', values: { allergen: 'Peanuts' } },
    { typeCode: 'medication', values: { medicationName: 'Cetirizine', status: 'current' } },
    { typeCode: 'medication', values: { medicationName: 'Albuterol', status: 'asNeeded' } },
    {
      typeCode: 'condition',
      values: { conditionName: 'Asthma' },
      onTimeline: true,
      timelineDate: '2024-05-01',
    },
    { typeCode: 'schoolEnrollment', values: { schoolName: 'Alder Elementary' } },
    {
      typeCode: 'passport',
      values: { surname: 'Child', passportNumber: 'X00054821' },
      attachments: [passwordProtectedPdf],
    },
  ];
  await vault.records.saveRecords(records.map((record) => buildRecord(id, record)));
  await vault.events.saveEvent(buildEvent(id));
}

async function openExport() {
  const phone = await openAppWithVault(seedVault);
  await pressButtons('Sample Child', 'Share');
  return phone;
}

async function chooseMedicalSections(...labels) {
  await pressControl('radio', 'Choose parts');
  await pressButton(/^Choose from Medical/);
  for (const label of labels) await pressControl('checkbox', label);
}

async function openPreview(buttonName = 'Preview') {
  await pressButton(buttonName);
  await screen.findByTestId('pdfViewer');
}

/** Presses Share PDF and holds its first conversion. Resolves the function that resumes it. */
async function shareWithPendingConversion({ htmlToPdfConverter }) {
  const { convertHtml } = htmlToPdfConverter;
  let resumeConversion;
  jest.spyOn(htmlToPdfConverter, 'convertHtml').mockImplementationOnce(async (html, layout) => {
    await new Promise((resolve) => (resumeConversion = resolve));
    return convertHtml(html, layout);
  });
  await pressButton('Share PDF');
  await waitFor(() => expect(resumeConversion).toBeDefined());
  return resumeConversion;
}

function listCacheEntries(phone) {
  return readdirSync(`${phone.rootDirectory}/cache`);
}

it('acceptance check 9: a PDF of only Allergies and Medications goes to the share sheet', async () => {
  const phone = await openExport();

  await chooseMedicalSections('Allergies', 'Medications');
  await pressButton('Share PDF');

  await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
  expect(getPrintedText(phone)).toBe(
    'SC Records Sample Child Includes: Allergies, Medications ' +
      'Allergies Allergen Severity Reaction Peanuts ' +
      'Current medications Medication Dose When For Cetirizine Albuterol As needed',
  );
});

it('exports one record of a section', async () => {
  const phone = await openExport();
  await chooseMedicalSections();

  await pressButton(/^Choose from Medications/);
  await pressControl('checkbox', 'Albuterol');
  await openPreview();

  expect(getPrintedText(phone).match(/Albuterol|Cetirizine/g)).toEqual(['Albuterol']);
});

it('disables sharing while no part is chosen', async () => {
  await openExport();

  await pressControl('radio', 'Choose parts');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('masks ID numbers by default', async () => {
  const phone = await openExport();

  await openPreview();

  expect(getPrintedText(phone)).toContain('Passport number •••• 4821');
});

it('prints full ID numbers when their switch is on', async () => {
  const phone = await openExport();

  await pressControl('switch', 'Show full ID numbers');
  await openPreview();

  expect(getPrintedText(phone)).toContain('Passport number X00054821');
});

it('names a hidden section that the export includes', async () => {
  await openAppWithVault(seedVault);
  await hideSection(/School/);

  await selectTab('Home');
  await pressButtons('Sample Child', 'Share');

  expect(
    await screen.findByText(
      'Includes 6 records and 1 event. Hidden sections are included: School.',
    ),
  ).toBeVisible();
});

it('names an omitted attachment instead of opening the share sheet', async () => {
  const phone = await openExport();

  await pressControl('switch', 'Include attachments');
  await openPreview('Share PDF');

  expect(screen.getByText('Scan.pdf needs a password.')).toBeVisible();
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

it('deletes a PDF that was only previewed', async () => {
  const phone = await openExport();
  await openPreview();

  await pressButton('Close');

  await waitFor(() => expect(listCacheEntries(phone)).toEqual([]));
});

it('keeps a shared PDF for the receiving app', async () => {
  const phone = await openExport();
  await openPreview();
  const deletePath = jest.spyOn(phone.services.fileSystem, 'deletePath');

  await pressButtons('Share', 'Close');
  await screen.findByText('Whole profile');

  expect(deletePath).not.toHaveBeenCalled();
});

it('does not open the share sheet when the app locked while the PDF was made', async () => {
  const phone = await openExport();
  const resumeConversion = await shareWithPendingConversion(phone);

  await setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  await setAppState('active');
  clock.mockRestore();
  resumeConversion();
  await screen.findByTestId('pdfViewer', { includeHiddenElements: true });

  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

describe('after a failure', () => {
  async function failAllergyExport() {
    const phone = await openExport();
    await chooseMedicalSections('Allergies');
    jest
      .spyOn(phone.htmlToPdfConverter, 'convertHtml')
      .mockRejectedValueOnce(new DeviceError('diskFull', 'ENOSPC'));
    await pressButton('Share PDF');
    await screen.findByText('This phone is out of space. Free some up, then try again.');
    return phone;
  }

  it('shares the PDF on retry', async () => {
    const phone = await failAllergyExport();

    await pressButton('Try again');

    await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
  });

  it('keeps the selection', async () => {
    await failAllergyExport();

    await pressButton('Close');

    expect(await screen.findByRole('checkbox', { name: 'Allergies' })).toBeChecked();
  });
});

it('shares a single record from its detail screen', async () => {
  const phone = await openAppWithVault(seedVault);

  await pressButtons('Sample Child', 'IDs', /Passport/, 'Share record');
  await openPreview('Share PDF');

  expect(getPrintedText(phone)).toBe(
    'SC Passport Sample Child Includes: Passports Passports Surname Child Passport number •••• 4821',
  );
});

it('exports the timeline with its current filter', async () => {
  const phone = await openAppWithVault(seedVault);
  await pressButtons('Sample Child', 'Timeline');

  await pressControl('radio', 'Falls');
  await openPreview('Export timeline');

  expect(getPrintedText(phone)).toBe(
    'SC Timeline Sample Child Includes only: Falls 2026 Oct 3 Fall',
  );
});

it('converts no footers after Cancel', async () => {
  const phone = await openExport();
  const resumeConversion = await shareWithPendingConversion(phone);

  await pressButton('Cancel');
  resumeConversion();
  await openPreview();

  // The body of the canceled PDF, then the body and the footers of the second one.
  expect(phone.htmlToPdfConverter.conversions).toHaveLength(3);
});

it('offers to add a record when a profile has nothing to share', async () => {
  await openAppWithVault(seedVault);

  await pressButtons('New Baby', 'Share');

  expect(await screen.findByText('Nothing to share yet')).toBeVisible();
});
