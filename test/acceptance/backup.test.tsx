import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import {
  addRecord,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  flipLastBit,
  getDrivePath,
  getOriginalPath,
  readVaultContents,
  relaunchPhone,
} from '../backup';
import { createTestPhone } from '../createTestPhone';
import { createFakeKeyStore } from '../fakes/keyStore';
import { enterText, pressButton, pressButtons, pressControl, selectTab } from './support/actions';
import { launchApp, openApp, setAppState } from './support/app';

const PAUSED_MESSAGE = 'Backups paused: sign in and turn on the cloud drive';
const MISSING_KEY_MESSAGE =
  "Your backup key isn't available on this device yet; make sure keychain sync is on";
const UNSAVED_KEY_MESSAGE = /^A new phone could not open these backups/;
const POINT_ROW_NAME = '1 profile · 1 document';
const GOOGLE_ACCOUNT = { cloudProvider: 'googleDrive', hasDriveConsent: true };

async function createBackedUpPhone(options) {
  const phone = await createFamilyPhone(options);
  return { ...phone, pointId: await createPoint(phone) };
}

async function openSettings(phone) {
  await openApp(phone);
  await selectTab('Settings');
}

async function startRestoreOnNewPhone(oldPhone, serviceOverrides = {}) {
  const newPhone = createTestPhone({ sameAccountAs: oldPhone });
  Object.assign(newPhone.services, serviceOverrides);
  await launchApp(newPhone);
  await pressButtons('Unlock', 'Restore your vault', POINT_ROW_NAME, 'Restore everything');
  return newPhone;
}

async function backgroundAndResumeApp() {
  await setAppState('background');
  await setAppState('active');
}

it('acceptance check 10: backups pause when signed out, and write a point after signing in', async () => {
  const phone = await createBackedUpPhone();
  await openApp(phone);
  await screen.findByText(/Backed up/);

  phone.controls.cloudMode = 'signedOut';
  await pressButtons('Maya Rivera', 'Add record');
  await enterText('Search record types', 'Passport');
  await pressButton('Passport');
  await enterText('Surname', 'Rivera');
  await pressButton('Save');
  await selectTab('Settings');
  await screen.findByText('Backing up soon');
  await backgroundAndResumeApp();
  expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();

  phone.controls.cloudMode = 'normal';
  await backgroundAndResumeApp();
  await screen.findByText(/^Backed up/);
  await pressButton('Restore points');
  expect(await screen.findAllByText(POINT_ROW_NAME)).toHaveLength(2);
});

describe('acceptance check 11: a new phone restores the offered point', () => {
  it('restores all profiles, and each document byte for byte', async () => {
    const oldPhone = await createBackedUpPhone();

    const newPhone = await startRestoreOnNewPhone(oldPhone);

    expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
    screen.unmount();
    expect(await readVaultContents(await relaunchPhone({ ...oldPhone, ...newPhone }))).toEqual(
      await readVaultContents(oldPhone),
    );
  });

  it('finds the restored record and its document in Search', async () => {
    await startRestoreOnNewPhone(await createBackedUpPhone());

    await selectTab('Search');
    await enterText('Search everything', 'maya passport');

    expect(await screen.findAllByRole('button', { name: /^Passport/ })).toHaveLength(2);
  });

  it('schedules the restored reminders', async () => {
    const oldPhone = await createFamilyPhone();
    const record = await addRecord(oldPhone, { expiresOn: '2099-06-01' });
    await createPoint(oldPhone);

    const { notificationScheduler } = await startRestoreOnNewPhone(oldPhone);

    await waitFor(() =>
      expect(notificationScheduler.pendingNotifications).toContainEqual(
        expect.objectContaining({ recordId: record.id }),
      ),
    );
  });
});

it('backs up a change when the app goes to the background', async () => {
  await openSettings(await createBackedUpPhone());
  await pressButton('Hidden sections');
  await pressControl('switch', /School/);

  await backgroundAndResumeApp();

  await pressButtons('Back to Settings', 'Restore points');
  await waitFor(() => expect(screen.getAllByText(POINT_ROW_NAME)).toHaveLength(2));
});

it('shows a backup that is only a local copy as waiting', async () => {
  await openSettings(await createFamilyPhone({ cloudMode: 'uploadPending' }));

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
});

it('adds the cause to the paused notice on Home when the drive is full', async () => {
  await openApp(await createFamilyPhone({ cloudMode: 'full' }));

  expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/Your iCloud Drive is full/)).toBeOnTheScreen();
});

it('names a damaged local document in Settings', async () => {
  const phone = await createFamilyPhone();
  flipLastBit(getOriginalPath(phone));

  await openSettings(phone);

  expect(await screen.findByText(/can’t read Passport \(Maya Rivera\)/)).toBeOnTheScreen();
});

describe('after an earlier point is restored', () => {
  beforeEach(async () => {
    const phone = await createBackedUpPhone();
    await phone.vault.deletions.deleteRecord(phone.recordId);
    await createPoint(phone);
    await openSettings(phone);
    await pressButtons('Restore points', POINT_ROW_NAME, 'Restore everything');
  });

  it('shows the records of that point', async () => {
    expect(await screen.findByText('1 record')).toBeOnTheScreen();
  });

  it('lists the replaced state as a restore point', async () => {
    await selectTab('Settings');
    await pressButton('Restore points');

    expect(await screen.findByText(/0 documents\sSaved before a restore/)).toBeOnTheScreen();
  });
});

it('asks before a restore that could not be undone', async () => {
  const phone = await createBackedUpPhone();
  await addRecord(phone);
  phone.controls.cloudMode = 'full';
  await openSettings(phone);

  await pressButtons('Restore points', POINT_ROW_NAME, 'Restore everything', 'Restore anyway');

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
});

it('recovers a deleted record and keeps a newer one', async () => {
  const phone = await createBackedUpPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  await addRecord(phone);
  await createPoint(phone);
  await openSettings(phone);

  await pressButtons('Restore points', POINT_ROW_NAME, 'Bring back only deleted items');
  await pressControl('checkbox', 'Passport');
  await pressButton('Bring back 1 item');

  expect(await screen.findByText('2 records')).toBeOnTheScreen();
});

it('marks a point damaged when its tag fails', async () => {
  const oldPhone = await createBackedUpPhone();
  flipLastBit(getDrivePath(oldPhone, oldPhone.pointId));
  await startRestoreOnNewPhone(oldPhone);
  await screen.findByText('This backup is damaged');

  await pressButton('Choose another backup');

  expect(await screen.findByText('Some of its files are damaged')).toBeOnTheScreen();
});

it('names a damaged document, and restores everything else on request', async () => {
  const oldPhone = await createBackedUpPhone();
  flipLastBit(findDocumentChunkPath(oldPhone));
  await startRestoreOnNewPhone(oldPhone);
  await screen.findByText('Maya Rivera · Passport.jpg');

  await pressButton('Restore everything else');

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
});

it('shows the missing-key message when the KeyStore lacks the backup key', async () => {
  const oldPhone = await createBackedUpPhone();

  await startRestoreOnNewPhone(oldPhone, { keyStore: createFakeKeyStore() });

  expect(await screen.findByText(MISSING_KEY_MESSAGE)).toBeOnTheScreen();
});

it('accepts the recovery code when the KeyStore lacks the backup key', async () => {
  const oldPhone = await createBackedUpPhone();
  await startRestoreOnNewPhone(oldPhone, { keyStore: createFakeKeyStore() });
  await screen.findByText(MISSING_KEY_MESSAGE);

  await pressButton('Enter recovery code');
  await enterText('Recovery code', (await oldPhone.backup.keys.getRecoveryCode()).toLowerCase());
  await pressButton('Open backup');

  expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
});

it('prints the recovery code after device authentication', async () => {
  const phone = await createBackedUpPhone();
  const code = await phone.backup.keys.getRecoveryCode();
  await openSettings(phone);

  await pressButtons('Recovery code', 'Show recovery code', 'Print');

  await waitFor(() => expect(phone.printer.printJobs).toHaveLength(1));
  expect(phone.htmlToPdfConverter.conversions[0].html).toContain(code);
});

it('keeps the recovery code hidden when authentication fails', async () => {
  const phone = await createBackedUpPhone();
  await openSettings(phone);
  phone.authenticator.setNextResult(new Error('locked out'));

  await pressButtons('Recovery code', 'Show recovery code');

  await screen.findByText(/Couldn’t show your code/);
  expect(screen.queryByTestId('recoveryCode')).toBeNull();
});

it('transfers the key to a new phone through Google Drive and the password manager', async () => {
  const oldPhone = await openApp(await createBackedUpPhone(GOOGLE_ACCOUNT));
  await screen.findByText('Backup key saved');
  screen.unmount();

  await launchApp(createTestPhone({ sameAccountAs: oldPhone }));
  await pressButtons(
    'Unlock',
    'Connect Google Drive',
    'Restore your vault',
    POINT_ROW_NAME,
    'Restore everything',
    'Get key from password manager',
  );

  expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
  expect(screen.queryByText(UNSAVED_KEY_MESSAGE)).toBeNull();
});

it('warns until a key that the password manager lacks is kept as a recovery code', async () => {
  await openSettings(await createBackedUpPhone({ ...GOOGLE_ACCOUNT, shouldAcceptPrompts: false }));
  await screen.findByText(UNSAVED_KEY_MESSAGE);

  await pressButtons('Recovery code', 'Show recovery code', 'I’ve saved it');

  await screen.findByText('Back up now');
  expect(screen.queryByText(UNSAVED_KEY_MESSAGE)).toBeNull();
});

it('offers a restore on Home when the backups appear after the first run', async () => {
  const oldPhone = await createFamilyPhone();
  await openApp(createTestPhone({ sameAccountAs: oldPhone }));
  await createPoint(oldPhone);

  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Restore your vault' })).toBeOnTheScreen();
});

it('archives an unreadable vault and restores its backup', async () => {
  const phone = await createBackedUpPhone();
  await phone.vault.close();
  rmSync(join(phone.rootDirectory, 'device-key.json'));
  await launchApp(phone);

  await pressButtons(
    'Unlock',
    'Restore from a backup',
    'Set it aside and continue',
    'Restore your vault',
    POINT_ROW_NAME,
    'Restore everything',
  );

  expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
  expect(readdirSync(join(phone.rootDirectory, 'data'))).toHaveLength(2);
});
