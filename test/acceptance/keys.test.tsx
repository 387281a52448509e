import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestPhone } from '../createTestPhone';
import { createFakeKeyStore } from '../fakes/keyStore';
import { enterText, pressButton, pressButtons, selectTab } from './support/actions';
import { launchApp, openApp } from './support/app';
import {
  createBackedUpPhone,
  GOOGLE_ACCOUNT,
  openSettings,
  POINT_ROW_NAME,
  startRestoreOnNewPhone,
} from './support/backup';

const MISSING_KEY_MESSAGE =
  "Your backup key isn't available on this device yet; make sure keychain sync is on";
const UNSAVED_KEY_MESSAGE = /^A new phone could not open these backups/;
const SUGGESTION_TITLE = 'Keep a recovery code';
const CHANGED_CODE_TITLE = 'Your recovery code has changed';
const PRINT_PREVIEW_HINT = /^Close the print preview/;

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

it('says to close the print preview where there is a password manager', async () => {
  await openSettings(await createBackedUpPhone(GOOGLE_ACCOUNT));

  await pressButtons('Recovery code', 'Show recovery code');

  expect(await screen.findByText(PRINT_PREVIEW_HINT)).toBeOnTheScreen();
});

it('omits the print preview hint where there is no password manager', async () => {
  await openSettings(await createBackedUpPhone());
  await screen.findByText('Encrypted in your iCloud Drive');

  await pressButtons('Recovery code', 'Show recovery code');

  await screen.findByText('Print');
  expect(screen.queryByText(PRINT_PREVIEW_HINT)).toBeNull();
});

it('keeps the recovery code hidden when authentication fails', async () => {
  const phone = await createBackedUpPhone();
  await openSettings(phone);
  phone.authenticator.setNextResult(new Error('locked out'));

  await pressButtons('Recovery code', 'Show recovery code');

  await screen.findByText(/Couldn’t show your code/);
  expect(screen.queryByTestId('recoveryCode')).toBeNull();
});

it('leads from "Get my code" on Home to the recovery code', async () => {
  const phone = await createBackedUpPhone();
  const code = await phone.backup.keys.getRecoveryCode();
  await openApp(phone);

  await pressButtons('Get my code', 'Show recovery code');

  expect(await screen.findByTestId('recoveryCode')).toHaveTextContent(code.replaceAll('-', ''));
});

it('keeps the recovery code suggestion dismissed after a restart', async () => {
  const phone = await openApp(await createBackedUpPhone());
  await screen.findByText(SUGGESTION_TITLE);

  await pressButton('Dismiss');
  await waitFor(() => expect(screen.queryByText(SUGGESTION_TITLE)).not.toBeOnTheScreen());
  screen.unmount();
  await openApp(phone);

  await screen.findByText(/Backed up/);
  expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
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

it('stores the key in the password manager on "Save backup key"', async () => {
  const phone = await createBackedUpPhone(GOOGLE_ACCOUNT);
  const code = await phone.backup.keys.getRecoveryCode();
  await phone.backup.keys.markKeyPrompted();
  await openApp(phone);

  await pressButton('Save backup key');

  await screen.findByText('Backup key saved');
  expect(await phone.services.passwordManager.pickPassword()).toMatchObject({ password: code });
  expect(screen.queryByText(UNSAVED_KEY_MESSAGE)).toBeNull();
});

describe('after a restore with another key’s code into a vault that is not empty', () => {
  async function restoreWithRecoveryCode(options) {
    const oldPhone = await createBackedUpPhone(options);
    await openApp(
      await createBackedUpPhone({ ...options, sameAccountAs: oldPhone, isKeySynced: false }),
    );
    await pressButton('Restore your vault');
    await screen.findByText('Remove other phone’s backups');
    // The offered phone's points are listed first.
    fireEvent.press(screen.getAllByRole('button', { name: POINT_ROW_NAME })[0]);
    await pressButtons('Restore everything', 'Enter recovery code');
    await enterText('Recovery code', await oldPhone.backup.keys.getRecoveryCode());
    await pressButton('Open backup');
    await screen.findByText('Your vault is restored');
  }

  it('shows the changed-code notice in place of the suggestion', async () => {
    await restoreWithRecoveryCode();

    expect(await screen.findByText(CHANGED_CODE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });

  it('shows the changed-code notice in place of the unsaved-key banner', async () => {
    await restoreWithRecoveryCode({ ...GOOGLE_ACCOUNT, shouldAcceptPrompts: false });

    expect(await screen.findByText(CHANGED_CODE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(UNSAVED_KEY_MESSAGE)).toBeNull();
  });

  it('keeps the notice when the new code is only viewed', async () => {
    await restoreWithRecoveryCode();

    await pressButtons('Get my new code', 'Show recovery code');
    await screen.findByTestId('recoveryCode');
    await pressButton('Back to Home');

    expect(await screen.findByText(CHANGED_CODE_TITLE)).toBeOnTheScreen();
  });

  it('removes the notice when the new code is saved', async () => {
    await restoreWithRecoveryCode();

    await pressButtons('Get my new code', 'Show recovery code', 'I’ve saved it');

    await screen.findByText('Maya Rivera');
    expect(screen.queryByText(CHANGED_CODE_TITLE)).toBeNull();
  });

  it('repeats the notice before the other phone’s backups are removed', async () => {
    await restoreWithRecoveryCode();

    await selectTab('Settings');
    await pressButtons('Restore points', 'Remove other phone’s backups');

    const sheet = await screen.findByLabelText('Remove other phone’s backups?');
    expect(within(sheet).getByText(CHANGED_CODE_TITLE)).toBeOnTheScreen();
  });
});
