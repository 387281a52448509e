import { readdirSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import { getSamplePath } from '@hearthfile/dev/samples/getSamplePath';
import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile, buildRecord } from '../builders';
import { pressButton, pressButtons, pressControl, selectTab } from './support/actions';
import { openAppWithVault } from './support/app';

const LICENSE_PATH = getSamplePath('drivers-license-front.jpg');

async function openScanTab({ name = 'Elena Rivera', record = undefined } = {}) {
  const phone = await openAppWithVault(async (vault) => {
    const { id } = await vault.profiles.saveProfile(buildProfile({ name }));
    if (record) await vault.records.saveRecord(buildRecord(id, record));
  });
  await selectTab('Scan');
  return phone;
}

async function scanFile(file, vaultContent = undefined) {
  const phone = await openScanTab(vaultContent);
  phone.filePicker.enqueueFiles(file);
  await pressButton('Choose from photos');
  return phone;
}

async function buildPdf({ pageCount = 1, userPassword = undefined }) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) pdf.addPage();
  if (userPassword) pdf.encrypt({ userPassword });
  return { fileName: 'statement.pdf', bytes: await pdf.save() };
}

describe('acceptance check 3: a scanned license', () => {
  it('fills in the name, number and expiry', async () => {
    await scanFile(LICENSE_PATH);

    await pressButton('Review details');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Elena Rivera');
    expect(screen.getByLabelText('License number')).toHaveDisplayValue('D4820917');
    expect(screen.getByLabelText('Expires, Aug 14, 2027')).toBeVisible();
  });

  it('is listed in the Document vault and linked to its record', async () => {
    await scanFile(LICENSE_PATH);
    await pressButtons('Review details', 'Save');

    await selectTab('Home');
    await pressButtons('Document vault', 'Driver’s license', 'Open record');

    expect(await screen.findByText('•••• 0917')).toBeVisible();
  });
});

it('acceptance check 4: a blank photo gives an empty editor with the attachment and a message', async () => {
  await scanFile(getSamplePath('blank-photo.jpg'));

  await pressButton('Review details');

  expect(await screen.findByText("Couldn't read details; fill them in")).toBeVisible();
  expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Open blank-photo.jpg' })).toBeVisible();
});

it('leaves no plaintext copy after a save', async () => {
  const phone = await scanFile(LICENSE_PATH);

  await pressButtons('Review details', 'Save');

  await screen.findByText('Change history');
  await waitFor(() => expect(readdirSync(`${phone.rootDirectory}/cache`)).toEqual([]));
});

it('warns when the document is someone else’s', async () => {
  await scanFile(LICENSE_PATH, { name: 'Maya Rivera' });

  await pressButton('Review details');

  expect(await screen.findByText(/The name on it is Elena Rivera/)).toBeVisible();
});

it('starts a new profile from the holder of the document', async () => {
  await scanFile(LICENSE_PATH, { name: 'Maya Rivera' });

  await pressButtons('Someone new', 'Save');

  expect(await screen.findByRole('radio', { name: 'Elena Rivera' })).toBeChecked();
});

it('keeps the old values in the history of an updated license', async () => {
  const values = { fullName: 'Elena Rivera', licenseNumber: 'D4820917' };
  await scanFile(LICENSE_PATH, {
    record: { typeCode: 'driversLicense', values, expiresOn: '2022-08-14' },
  });

  await pressButtons('Review details', 'Update it', 'Save', 'Change history');

  expect(await screen.findByText('Aug 14, 2022 → Aug 14, 2027')).toBeVisible();
});

it('offers the existing record for a file that is added twice', async () => {
  const phone = await scanFile(LICENSE_PATH);
  await pressButtons('Review details', 'Save', 'Back to Scan');
  phone.filePicker.enqueueFiles(LICENSE_PATH);

  await pressButtons('Choose from photos', 'Open its record', 'Discard');

  expect(await screen.findByText('•••• 0917')).toBeVisible();
});

it('offers both readings of an ambiguous date', async () => {
  await scanFile(getSamplePath('membership-card.jpg'));
  await pressButton('Review details');

  await pressControl('radio', 'Apr 3, 2031');

  expect(await screen.findByLabelText('Expires, Apr 3, 2031')).toBeVisible();
});

it('saves the doses of a vaccination record that are not saved yet', async () => {
  const record = {
    typeCode: 'vaccination',
    values: { vaccineName: 'Influenza', administrationDate: '2026-10-20' },
  };
  await scanFile(getSamplePath('vaccination-record.jpg'), { name: 'Maya Rivera', record });

  await pressButtons('Review details', 'Save 4 vaccinations');

  await screen.findByRole('heading', { name: 'Medical' });
  expect(screen.getAllByText(/^Given /)).toHaveLength(5);
});

it('adds a scanned prescription to Medications', async () => {
  await scanFile(getSamplePath('prescription-label.jpg'), { name: 'Rosa Rivera' });

  await pressButtons('Review details', 'Save', 'Add to Medications');

  await selectTab('Home');
  await pressButton('Rosa Rivera');
  expect(await screen.findByText('Medication, prescription')).toBeVisible();
});

it('does not offer a prescription that predates the medication', async () => {
  const values = {
    medicationName: 'Apixaban',
    status: 'current',
    strength: '5 mg',
    startDate: '2027-01-04',
  };
  await scanFile(getSamplePath('prescription-label.jpg'), {
    name: 'Rosa Rivera',
    record: { typeCode: 'medication', values },
  });

  await pressButtons('Review details', 'Save');

  expect(await screen.findByText('Prescription saved')).toBeVisible();
});

it('refuses a PDF of 51 pages with the cause', async () => {
  await scanFile(await buildPdf({ pageCount: 51 }));

  expect(await screen.findByText('This PDF has 51 pages. The limit is 50.')).toBeVisible();
});

it('explains why a password-protected PDF was not read', async () => {
  await scanFile(await buildPdf({ userPassword: 'secret' }));

  expect(await screen.findByText(/This PDF needs a password/)).toBeVisible();
});

it('offers the system settings when the camera is denied', async () => {
  const phone = await openScanTab();
  phone.controls.isCameraDenied = true;

  await pressButtons('Take a photo', 'Open settings');

  expect(phone.systemSettings.openCount).toBe(1);
});
