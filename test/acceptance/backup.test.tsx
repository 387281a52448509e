import { screen, waitFor } from '@testing-library/react-native';
import { difference } from 'es-toolkit';

import {
  addRecord,
  createFamilyPhone,
  flipLastBit,
  getOriginalPath,
  listDriveFiles,
} from '../backup';
import { createTestPhone } from '../createTestPhone';
import { enterText, pressButton, pressButtons, pressControl, selectTab } from './support/actions';
import { launchApp, openApp, setAppState } from './support/app';
import {
  createBackedUpPhone,
  GOOGLE_ACCOUNT,
  openSettings,
  POINT_ROW_NAME,
} from './support/backup';

const PAUSED_MESSAGE = 'Backups paused: sign in and turn on the cloud drive';
const OFFLINE_DETAIL = /^Can’t reach Google Drive\. Check that you’re online\./;

async function backgroundAndResumeApp() {
  await setAppState('background');
  await setAppState('active');
}

/** The user of `phone` picks the account of `otherPhone` in the next consent prompt. */
function pickAccountOnConsent({ services }, otherPhone) {
  services.cloudAccount.requestConsent = async () => {
    Object.assign(services.cloudDrive, otherPhone.services.cloudDrive);
    return true;
  };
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

it('backs up a change when the app goes to the background', async () => {
  await openSettings(await createBackedUpPhone());
  await pressButton('Hidden sections');
  await pressControl('switch', /School/);

  await backgroundAndResumeApp();

  await pressButtons('Back to Settings', 'Restore points');
  // Not `toHaveLength`: formatting the elements on each poll starves the backup's I/O callbacks.
  const countPointRows = () => screen.queryAllByText(POINT_ROW_NAME).length;
  await waitFor(() => expect(countPointRows()).toBe(2));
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

it('says that space on a full drive must be freed outside the app', async () => {
  await openApp(await createFamilyPhone({ cloudMode: 'full' }));

  expect(await screen.findByText(/deleting things in Hearthfile won’t help/)).toBeOnTheScreen();
});

it.each(['signedOut', 'refuse'])(
  'adds the offline detail when a connected Google Drive is in cloudMode %s',
  async (cloudMode) => {
    await openApp(await createFamilyPhone({ ...GOOGLE_ACCOUNT, cloudMode }));

    expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_DETAIL)).toBeOnTheScreen();
  },
);

it('omits the offline detail while Google Drive requires consent', async () => {
  await openApp(await createFamilyPhone({ cloudProvider: 'googleDrive' }));

  await screen.findByText(PAUSED_MESSAGE);
  expect(screen.queryByText(OFFLINE_DETAIL)).toBeNull();
});

it('names a damaged local document in Settings', async () => {
  const phone = await createFamilyPhone();
  flipLastBit(getOriginalPath(phone));

  await openSettings(phone);

  expect(await screen.findByText(/can’t read Passport \(Maya Rivera\)/)).toBeOnTheScreen();
});

it('removes only the other phone’s backups after the confirmation', async () => {
  const oldPhone = await createBackedUpPhone();
  const oldFileNames = listDriveFiles(oldPhone);
  const phone = await createBackedUpPhone({ sameAccountAs: oldPhone });
  const expectedFileNames = difference(listDriveFiles(phone), oldFileNames);
  await openSettings(phone);

  await pressButtons('Restore points', 'Remove other phone’s backups', 'Remove 1 backup');

  await screen.findByText('Backups removed');
  expect(listDriveFiles(phone)).toEqual(expectedFileNames);
});

it('warns before removing the other phone’s backups while a change is not backed up', async () => {
  const phone = await createBackedUpPhone({ sameAccountAs: await createBackedUpPhone() });
  await addRecord(phone);
  phone.controls.cloudMode = 'uploadPending';
  await openSettings(phone);

  await pressButtons('Restore points', 'Remove other phone’s backups');

  expect(await screen.findByText(/^This phone hasn’t backed up what it has now/)).toBeOnTheScreen();
});

describe('"Use another Google account"', () => {
  it('lists the points of the chosen account in place of the empty state', async () => {
    const phone = createTestPhone(GOOGLE_ACCOUNT);
    pickAccountOnConsent(phone, await createBackedUpPhone(GOOGLE_ACCOUNT));
    await launchApp(phone);

    await pressButtons('Unlock', 'Look for my backup', 'Use another Google account');

    expect(await screen.findByText(POINT_ROW_NAME)).toBeOnTheScreen();
  });

  it('backs up to the account that is chosen in Settings', async () => {
    const phone = await createBackedUpPhone(GOOGLE_ACCOUNT);
    const otherPhone = createTestPhone(GOOGLE_ACCOUNT);
    pickAccountOnConsent(phone, otherPhone);
    await openSettings(phone);

    await pressButtons('Use another Google account', 'Choose account');

    await waitFor(() =>
      expect(listDriveFiles(otherPhone)).toContainEqual(expect.stringMatching(/\.manifest$/)),
    );
  });

  it('shows backups as paused after the account chooser is canceled', async () => {
    await openSettings(
      await createBackedUpPhone({ ...GOOGLE_ACCOUNT, shouldAcceptPrompts: false }),
    );

    await pressButtons('Use another Google account', 'Choose account');

    expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect Google Drive' })).toBeOnTheScreen();
  });

  it('is not offered for iCloud Drive', async () => {
    await openSettings(await createBackedUpPhone());

    await screen.findByText('Encrypted in your iCloud Drive');
    expect(screen.queryByText('Use another Google account')).toBeNull();
  });
});
