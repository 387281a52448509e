import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildDocument, buildProfile, buildRecord } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { enterText, pressButton, pressButtons, pressControl, selectTab } from './support/actions';
import { launchApp, openApp, openAppWithVault, setAppState } from './support/app';

const LOCKED_TEXT = 'Your vault is locked';
const PASSCODE_MESSAGE = 'Set up a device passcode to open your vault';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function attemptUnlock(result) {
  const phone = await launchApp();
  phone.authenticator.setNextResult(result);
  await pressButton('Unlock');
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
}

async function setImmediateAutoLock() {
  await selectTab('Settings');
  await pressButton('Auto-lock');
  await pressControl('radio', 'Immediately');
  await selectTab('Home');
}

async function resumeAppAfter(elapsedSeconds) {
  await setAppState('background');
  const { now } = Date;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + elapsedSeconds * 1000);
  await setAppState('active');
  clock.mockRestore();
}

it('acceptance check 12: stays locked with the setup message when no passcode is set', async () => {
  await launchApp(createTestPhone({ lockMethod: 'unavailable' }));

  await pressButton('Unlock');

  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(screen.getByText(PASSCODE_MESSAGE)).toBeVisible();
});

it.each([
  ['an error', new Error('Sensor failure')],
  ['an unknown result', undefined],
])('stays locked with the setup message after %s', async (_title, result) => {
  await attemptUnlock(result);

  expect(screen.getByText(PASSCODE_MESSAGE)).toBeVisible();
});

it('stays locked without a message after a cancellation', async () => {
  await attemptUnlock('canceled');

  expect(screen.queryByText(PASSCODE_MESSAGE)).toBeNull();
});

it('does not open the database before the first unlock', async () => {
  const phone = createTestPhone();
  const openDatabase = jest.spyOn(phone.services.sqlDatabase, 'open');

  await launchApp(phone);

  expect(openDatabase).not.toHaveBeenCalled();
});

it('stays unlocked after 30 s in the background', async () => {
  await openApp();

  await resumeAppAfter(30);

  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
});

it.each([61, -3600])(
  'locks when the clock moved by %d s in the background',
  async (elapsedSeconds) => {
    await openApp();

    await resumeAppAfter(elapsedSeconds);

    expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  },
);

it('keeps a half-filled form across a lock', async () => {
  await openApp();
  await setImmediateAutoLock();
  await pressButton('Add first profile');
  await enterText('Name', 'Sam');

  await resumeAppAfter(0);
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sam');
});

it('does not lock for the camera that a scan opened', async () => {
  const phone = await openApp();
  await setImmediateAutoLock();
  jest.spyOn(phone.filePicker, 'pickFiles').mockReturnValue(new Promise(() => {}));
  await selectTab('Scan');

  await pressButton('Take a photo');
  await setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
  await setAppState('active');

  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
});

it('hides an open sheet when it locks', async () => {
  await openApp();
  await selectTab('Settings');
  await pressButton('Auto-lock');
  await screen.findByText('After 5 minutes');

  await resumeAppAfter(61);

  expect(screen.queryByText('After 5 minutes')).toBeNull();
});

it('hides the PDF viewer when it locks', async () => {
  await openAppWithVault(async (vault) => {
    const { id } = await vault.profiles.saveProfile(buildProfile());
    await vault.records.saveRecord(
      buildRecord(id, { attachments: [buildDocument('%PDF', { mime: 'application/pdf' })] }),
    );
  });
  await pressButtons('Document vault', 'Passport');
  const viewer = await screen.findByTestId('pdfViewer');

  await pressButton('Lock');

  expect(viewer).not.toBeVisible();
});

it('opens the last tab after a cold start', async () => {
  const phone = await openApp();
  await selectTab('Settings');
  await screen.findByText('Auto-lock');
  screen.unmount();

  await openApp(phone);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

it.each([
  ['faceId', 'Protected by Face ID'],
  ['passcode', 'Protected by device passcode'],
])('names lockMethod %s in Settings', async (lockMethod, expectedText) => {
  await openApp(createTestPhone({ lockMethod }));

  await selectTab('Settings');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
