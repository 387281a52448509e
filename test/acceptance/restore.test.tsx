import { DeviceError } from '@hearthfile/device';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addRecord,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  flipLastBit,
  getDrivePath,
  readVaultContents,
  relaunchPhone,
  replaceInHeader,
} from '../backup';
import { createTestPhone } from '../createTestPhone';
import { enterText, pressButton, pressButtons, selectTab } from './support/actions';
import { launchApp, openApp, setAppState } from './support/app';
import {
  createBackedUpPhone,
  holdDriveCalls,
  openSettings,
  POINT_ROW_NAME,
  selectPointOnNewPhone,
  startRestoreOnNewPhone,
} from './support/backup';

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

it('offers a restore on Home when the backups appear after the first run', async () => {
  const oldPhone = await createFamilyPhone();
  await openApp(createTestPhone({ sameAccountAs: oldPhone }));
  await createPoint(oldPhone);

  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Restore your vault' })).toBeOnTheScreen();
});

it('opens an empty Home without the restore offer after "Start a new vault"', async () => {
  await launchApp(createTestPhone({ sameAccountAs: await createBackedUpPhone() }));

  await pressButtons('Unlock', 'Start a new vault');

  expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
  expect(screen.queryByText('We found your vault')).toBeNull();
});

it('removes the restore offer from Home after "Dismiss"', async () => {
  const oldPhone = await createFamilyPhone();
  await openApp(createTestPhone({ sameAccountAs: oldPhone }));
  await createPoint(oldPhone);
  await setAppState('active');
  await screen.findByText('We found your vault');

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('We found your vault')).not.toBeOnTheScreen());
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

it.each([
  ['timeout', 'cloudDrive', 'get', 'The download has stalled'],
  ['unavailable', 'cloudDrive', 'get', 'Can’t reach your cloud drive'],
  ['diskFull', 'fileSystem', 'writeFile', 'This phone is out of space'],
])(
  'explains error code %s from %s.%s, and restores on a retry',
  async (code, serviceName, methodName, expectedTitle) => {
    const { services } = await selectPointOnNewPhone(await createBackedUpPhone());
    const spy = jest.spyOn(services[serviceName], methodName);
    spy.mockRejectedValue(new DeviceError(code, 'injected fault'));

    await pressButton('Restore everything');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();

    spy.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
  },
);

it('asks for an app update when the point has a newer formatVersion', async () => {
  const oldPhone = await createBackedUpPhone();
  const manifestPath = getDrivePath(oldPhone, oldPhone.pointId);
  replaceInHeader(manifestPath, '"formatVersion":1', '"formatVersion":2');
  await launchApp(createTestPhone({ sameAccountAs: oldPhone }));

  await pressButtons('Unlock', 'Restore your vault', 'Backup 1', 'Restore everything');

  expect(await screen.findByText('Update Hearthfile first')).toBeOnTheScreen();
});

describe('during a restore', () => {
  let phone;
  let releaseDownloads;

  beforeEach(async () => {
    phone = await selectPointOnNewPhone(await createBackedUpPhone());
    releaseDownloads = holdDriveCalls(phone, 'get');
    await pressButton('Restore everything');
    await screen.findByText('Checking your records');
  });

  afterEach(() => releaseDownloads());

  it('asks the user to keep the app open', () => {
    expect(screen.getByText(/^Keep Hearthfile open/)).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    await waitFor(() => expect(phone.systemSettings.isScreenKeptOn).toBe(true));
  });

  it('restores the screen timeout on success', async () => {
    releaseDownloads();

    await screen.findByText('Maya Rivera');
    expect(phone.systemSettings.isScreenKeptOn).toBe(false);
  });

  it('restores the screen timeout on failure', async () => {
    phone.controls.cloudMode = 'signedOut';
    releaseDownloads();

    await screen.findByText('Can’t reach your cloud drive');
    expect(phone.systemSettings.isScreenKeptOn).toBe(false);
  });

  it('restores the screen timeout on cancellation', async () => {
    await pressButton('Cancel');

    await screen.findByText(POINT_ROW_NAME);
    expect(phone.systemSettings.isScreenKeptOn).toBe(false);
  });
});
