import { getSamplePath } from '@hearthfile/dev/samples/getSamplePath';
import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument, buildProfile, buildRecord } from '../builders';
import { pressButton, pressButtons, pressControl } from './support/actions';
import { openAppWithVault } from './support/app';

const PASSPORT_PHOTO = buildDocument('passport pixels');

async function seedVault(vault) {
  const { id } = await vault.profiles.saveProfile(buildProfile());
  await vault.profiles.saveProfile(buildProfile({ name: 'Daniel Rivera' }));
  await vault.records.saveRecord(buildRecord(id, { attachments: [PASSPORT_PHOTO] }));
}

it('filters the Document vault by profile', async () => {
  await openAppWithVault(seedVault);
  await pressButton('Document vault');

  await pressControl('radio', 'Daniel');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('shares the original under the name of its profile and record type', async () => {
  const phone = await openAppWithVault(seedVault);

  await pressButtons('Document vault', 'Passport', 'Share original');

  await waitFor(() =>
    expect(phone.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Maya - Passport.jpg' }]),
  );
});

it('attaches a photo from the record', async () => {
  const phone = await openAppWithVault(seedVault);
  phone.filePicker.enqueueFiles(getSamplePath('blank-photo.jpg'));

  await pressButtons('Maya Rivera', 'IDs', 'Passport', 'Add a document', 'Take a photo');

  expect(await screen.findByRole('button', { name: 'Open blank-photo.jpg' })).toBeVisible();
});

it('removes an attachment in the editor', async () => {
  await openAppWithVault(seedVault);
  await pressButtons('Maya Rivera', 'IDs', 'Passport', 'Edit');
  await screen.findByLabelText('Surname');

  await pressButtons(
    'Open Scan.jpg',
    'Remove',
    'Save',
    'Back to IDs',
    'Back to Maya',
    'Back to Home',
  );

  expect(await screen.findByText(/^0 documents/)).toBeVisible();
});

it('deletes a document from the viewer', async () => {
  await openAppWithVault(seedVault);

  await pressButtons('Document vault', 'Passport', 'Delete document', 'Delete document');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});
