import { DeviceError } from '@hearthfile/device';
import { buildProfile } from '@hearthfile/test/builders';
import {
  getTextbox,
  selectTab,
  tapButtons,
  waitForText,
} from '@hearthfile/test/e2e/support/actions';
import {
  backUpSampleFamily,
  type PastBackup,
} from '@hearthfile/test/e2e/support/backUpSampleFamily';
import type { BrowserPhone } from '@hearthfile/test/e2e/support/BrowserPhone';
import { openVault } from '@hearthfile/vault';
import { noop, orderBy } from 'es-toolkit';

import { deleteItems, openRestorePoints, tapNewestPoint } from '../restorePointSteps';
import type { Scene, SceneContext, Scenes } from '../Scene';

const PAST_BACKUPS: PastBackup[] = [
  ...[52_000, 43_700, 39_100, 35_600, 30_500, 26_800, 21_300, 17_250, 9_900, 3_400, 95].map(
    (ageMinutes) => ({ ageMinutes }),
  ),
  { ageMinutes: 2, changeVault: deleteItems },
];

async function openNewPhone({ page, phone, secondPhone }: SceneContext): Promise<void> {
  await backUpSampleFamily(phone, [{ ageMinutes: 1440 }]);
  await secondPhone.launchAndUnlockApp();
  await waitForText(page, 'We found your vault');
}

/** Restores on a new phone that `preparePhone` has set up, until `expectedText` appears. */
function createRestoreScene(
  preparePhone: (phone: BrowserPhone) => unknown,
  expectedText: string | RegExp,
): Scene {
  return async (context) => {
    const { page, secondPhone } = context;
    await openNewPhone(context);
    await preparePhone(secondPhone);
    await tapButtons(page, 'Restore your vault');
    await tapNewestPoint(page);
    await tapButtons(page, 'Restore everything');
    await waitForText(page, expectedText);
  };
}

/** The largest files on the drive are documents, and the smallest are shards. */
async function corruptTwoFiles(
  { services: { cloudDrive } }: BrowserPhone,
  sizeOrder: 'asc' | 'desc',
): Promise<void> {
  for (const { name, byteSize } of orderBy(
    await cloudDrive.list(),
    ['byteSize'],
    [sizeOrder],
  ).slice(0, 2)) {
    await cloudDrive.put(name, new Uint8Array(byteSize));
  }
}

async function incrementFormatVersion({ services: { cloudDrive } }: BrowserPhone): Promise<void> {
  const manifests = (await cloudDrive.list()).filter(({ name }) => name.endsWith('.manifest'));
  for (const { name } of manifests) {
    const text = Buffer.from(await cloudDrive.get(name)).toString('latin1');
    const newText = text.replace('"formatVersion":1', '"formatVersion":2');
    await cloudDrive.put(name, Buffer.from(newText, 'latin1'));
  }
}

const showMissingKey = createRestoreScene(
  (phone) => (phone.controls.isKeySynced = false),
  'This backup needs its key',
);
const showRestoredVault = createRestoreScene(noop, 'Maya Rivera');

/** Restores with the old phone's recovery code into a vault that already has its own key. */
async function showChangedCode({ page, phone, secondPhone }: SceneContext): Promise<void> {
  const recoveryCode = await backUpSampleFamily(phone, [{ ageMinutes: 1440 }]);
  secondPhone.controls.isKeySynced = false;
  const vault = await openVault(secondPhone.services);
  await vault.profiles.saveProfile(buildProfile());

  await secondPhone.launchAndUnlockApp();
  await tapButtons(page, 'Restore your vault');
  await tapNewestPoint(page);
  await tapButtons(page, 'Restore everything', 'Enter recovery code');
  await getTextbox(page, 'Recovery code').fill(recoveryCode);
  await tapButtons(page, 'Open backup');
  await waitForText(page, 'Your recovery code has changed');
  await page.getByText('Your vault is restored').waitFor({ state: 'hidden' });
}

export const scenes: Scenes = {
  'first-run-offer': openNewPhone,

  'home-offer': async ({ page, phone, secondPhone }) => {
    await backUpSampleFamily(phone);
    const releaseListing = secondPhone.holdCalls('cloudDrive.list');
    await secondPhone.launchAndUnlockApp();
    await tapButtons(page, 'Get started');
    releaseListing();
    await waitForText(page, 'We found your vault');
  },

  points: (context) => openRestorePoints(context, PAST_BACKUPS),

  'points-empty': async ({ page, phone }) => {
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Look for my backup');
    await waitForText(page, 'No backups found yet');
  },

  'points-empty-android': async ({ page, phone }) => {
    phone.controls.cloudProvider = 'googleDrive';
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Connect Google Drive', 'Look for my backup');
    await waitForText(page, 'No backups found yet');
  },

  'points-error-android': async ({ page, phone }) => {
    Object.assign(phone.controls, { cloudProvider: 'googleDrive', cloudMode: 'refuse' });
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Connect Google Drive', 'Look for my backup');
    await waitForText(page, 'Can’t reach your Google Drive');
  },

  'points-error': async ({ page, phone }) => {
    phone.controls.cloudMode = 'signedOut';
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Look for my backup');
    await waitForText(page, 'Can’t reach your iCloud Drive');
  },

  confirmation: async (context) => {
    await openRestorePoints(context, PAST_BACKUPS);
    await context.page.getByText('Daily').first().click();
    await waitForText(context.page, 'Bring back only deleted items');
  },

  'cannot-undo': async ({ page, phone }) => {
    await backUpSampleFamily(phone);
    const vault = await openVault(phone.services);
    await vault.profiles.saveProfile(buildProfile());
    phone.controls.cloudMode = 'full';
    await phone.launchAndUnlockApp();
    await selectTab(page, 'Settings');
    await tapButtons(page, 'Restore points');
    await tapNewestPoint(page);
    await tapButtons(page, 'Restore everything');
    await waitForText(page, 'Restore anyway');
  },

  progress: createRestoreScene(
    (phone) => phone.holdCalls('fileSystem.writeFile', /staging\/[0-3]/),
    /^[1-9]\d* of \d+ documents/,
  ),
  done: showRestoredVault,
  damaged: createRestoreScene((phone) => corruptTwoFiles(phone, 'asc'), 'This backup is damaged'),
  'damaged-documents': createRestoreScene(
    (phone) => corruptTwoFiles(phone, 'desc'),
    'Restore everything else',
  ),
  'not-synced': createRestoreScene(
    (phone) =>
      phone.failCalls('cloudDrive.get', new DeviceError('notFound', 'not synced'), /\.chunk/),
    /hasn’t arrived yet/,
  ),
  timeout: createRestoreScene(
    (phone) =>
      phone.failCalls('cloudDrive.get', new DeviceError('timeout', 'no response'), /\.chunk/),
    'The download has stalled',
  ),
  'drive-unavailable': createRestoreScene(
    (phone) =>
      phone.failCalls('cloudDrive.get', new DeviceError('unavailable', 'offline'), /\.chunk/),
    'Can’t reach your cloud drive',
  ),
  'disk-full': createRestoreScene(
    (phone) => phone.failCalls('fileSystem.writeFile', new DeviceError('diskFull', 'ENOSPC')),
    'This phone is out of space',
  ),
  'newer-version': createRestoreScene(incrementFormatVersion, 'Update Hearthfile first'),
  'missing-key': showMissingKey,

  'code-entry': async (context) => {
    await showMissingKey(context);
    await tapButtons(context.page, 'Enter recovery code');
    await getTextbox(context.page, 'Recovery code').fill('000G-40R4-0M30-E209-185G-R38E-1W81-24GK');
    await tapButtons(context.page, 'Open backup');
    await waitForText(context.page, /This has 32/);
  },

  'code-changed': showChangedCode,

  'code-changed-on-removal': async (context) => {
    await showChangedCode(context);
    await selectTab(context.page, 'Settings');
    await tapButtons(context.page, 'Restore points', 'Remove other phone’s backups');
    await waitForText(context.page, 'Remove 1 backup');
  },

  'remove-other-phone': async (context) => {
    const { page } = context;
    await showRestoredVault(context);
    await selectTab(page, 'Settings');
    await tapButtons(page, 'Back up now');
    await waitForText(page, 'Your vault is backed up');
    await page.getByText('Your vault is backed up').waitFor({ state: 'hidden' });
    await tapButtons(page, 'Restore points', 'Remove other phone’s backups');
    await waitForText(page, 'Remove 1 backup');
  },
};
