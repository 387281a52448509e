import { DeviceError } from '@hearthfile/device';
import { selectTab, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';
import { backUpSampleFamily } from '@hearthfile/test/e2e/support/backUpSampleFamily';
import type { Vault } from '@hearthfile/vault';
import { compact } from 'es-toolkit';

import type { SceneContext, Scenes } from '../Scene';

const GOOGLE_ACCOUNT = { cloudProvider: 'googleDrive', hasDriveConsent: true } as const;

async function openSettings({ page, phone }: SceneContext): Promise<void> {
  await phone.launchAndUnlockApp();
  await selectTab(page, 'Settings');
}

/** Opens Settings on a vault that has no backup yet, and waits for `expectedText`. */
async function showFirstBackup(
  context: SceneContext,
  expectedText: string | RegExp,
): Promise<void> {
  await context.phone.services.simulator.installSampleFamily();
  await openSettings(context);
  await waitForText(context.page, expectedText);
}

async function openRecoveryCode(context: SceneContext): Promise<void> {
  await backUpSampleFamily(context.phone);
  await openSettings(context);
  await tapButtons(context.page, 'Recovery code');
  await waitForText(context.page, 'For your eyes only');
}

async function showRecoveryCode(context: SceneContext): Promise<void> {
  await openRecoveryCode(context);
  await tapButtons(context.page, 'Show recovery code');
  await waitForText(context.page, 'I’ve saved it');
}

async function openGoogleSettings(context: SceneContext): Promise<void> {
  Object.assign(context.phone.controls, GOOGLE_ACCOUNT);
  await backUpSampleFamily(context.phone, [{ ageMinutes: 2, changeVault: markKeySaved }]);
  await openSettings(context);
  await waitForText(context.page, 'Encrypted in your Google Drive');
}

function markKeySaved({ backupState }: Vault): Promise<unknown> {
  return backupState.updateState(({ keyId }) => ({ savedKeyIds: compact([keyId]) }));
}

export const scenes: Scenes = {
  'backed-up': async (context) => {
    await backUpSampleFamily(context.phone);
    await openSettings(context);
    await waitForText(context.page, 'Encrypted in your iCloud Drive');
  },

  'nothing-yet': async ({ page, phone }) => {
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Get started');
    await selectTab(page, 'Settings');
    await waitForText(page, 'Nothing to back up yet');
  },

  'in-progress': async (context) => {
    context.phone.holdCalls('cloudDrive.put', /[01]\.chunk/);
    await showFirstBackup(context, /\d+ of \d+ files/);
  },

  waiting: async (context) => {
    context.phone.controls.cloudMode = 'uploadPending';
    await showFirstBackup(context, /^Waiting to upload/);
  },

  paused: async (context) => {
    await backUpSampleFamily(context.phone, [{ ageMinutes: 4200 }]);
    context.phone.controls.cloudMode = 'signedOut';
    await openSettings(context);
    await waitForText(context.page, 'Open iPhone Settings');
  },

  'drive-full-on-home': async ({ page, phone }) => {
    phone.controls.cloudMode = 'full';
    await phone.openSampleFamily();
    await waitForText(page, /iCloud Drive is full/);
  },

  'not-connected': async (context) => {
    context.phone.controls.cloudProvider = 'googleDrive';
    await showFirstBackup(context, 'Connect Google Drive');
  },

  'google-connected': openGoogleSettings,

  'google-switch-account': async (context) => {
    await openGoogleSettings(context);
    await tapButtons(context.page, 'Use another Google account');
    await waitForText(context.page, 'Choose account');
  },

  'google-offline': async (context) => {
    await openGoogleSettings(context);
    context.phone.controls.cloudMode = 'signedOut';
    await context.phone.setAppState('active');
    await waitForText(context.page, /Check that you’re online/);
  },

  'skipped-documents': async (context) => {
    context.phone.failCalls(
      'fileSystem.readFile',
      new DeviceError('notFound', 'ENOENT'),
      /originals\/[0-3]/,
    );
    await showFirstBackup(context, /couldn’t be backed up/);
  },

  'key-not-saved': async ({ page, phone }) => {
    Object.assign(phone.controls, GOOGLE_ACCOUNT, { shouldAcceptPrompts: false });
    await backUpSampleFamily(phone);
    await phone.launchAndUnlockApp();
    await waitForText(page, 'Save backup key');
  },

  'code-suggestion': async ({ page, phone }) => {
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Get started', 'Add first profile');
    await page.getByRole('textbox', { name: 'Name' }).fill('Maya Rivera');
    await tapButtons(page, 'Save');
    await selectTab(page, 'Home');
    await phone.setAppState('background');
    await phone.setAppState('active');
    await waitForText(page, 'Keep a recovery code');
  },

  'code-hidden': openRecoveryCode,

  'code-shown': showRecoveryCode,

  'code-shown-android': async (context) => {
    Object.assign(context.phone.controls, GOOGLE_ACCOUNT);
    await showRecoveryCode(context);
  },

  'first-run-android': async ({ page, phone }) => {
    phone.controls.cloudProvider = 'googleDrive';
    await phone.launchAndUnlockApp();
    await waitForText(page, 'Connect Google Drive');
  },

  'unreadable-vault': async ({ page, phone }) => {
    phone.failCalls('sqlDatabase.open', new DeviceError('databaseUnreadable', 'SQLITE_NOTADB'));
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Restore from a backup');
    await waitForText(page, 'Set it aside and continue');
  },
};
