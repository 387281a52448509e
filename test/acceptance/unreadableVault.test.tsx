import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createFamilyPhone } from '../backup';
import { corruptTable } from '../corruptTable';
import { enterText, pressButton, pressButtons, selectTab } from './support/actions';
import { launchApp, openApp } from './support/app';
import { createBackedUpPhone, holdDriveCalls, POINT_ROW_NAME } from './support/backup';

const CORRUPTION_TITLE = 'Part of your vault is damaged';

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

describe('with a damaged page in a database that opens', () => {
  async function unlockDamagedVault(tableName) {
    const phone = await createBackedUpPhone();
    await phone.services.settingsStore.setItem('settings', '{"isFirstRunComplete":true}');
    await corruptTable(phone, tableName);
    await phone.vault.close();
    await launchApp(phone);
    await pressButton('Unlock');
    return phone;
  }

  function archiveVault() {
    return pressButtons('See how to fix it', 'Restore from a backup', 'Set it aside and continue');
  }

  async function searchVault() {
    await selectTab('Search');
    await enterText('Search everything', 'passport');
  }

  it('shows the notice on a screen that reads the page', async () => {
    await unlockDamagedVault('wordIndex_data');

    await searchVault();

    expect(await screen.findByText(CORRUPTION_TITLE)).toBeOnTheScreen();
  });

  it('keeps the text of a form whose save reads the page', async () => {
    await unlockDamagedVault('wordIndex_data');
    await pressButtons('Maya Rivera', 'IDs', 'Passport', 'Edit');
    await enterText('Notes', 'In the desk drawer');

    await pressButton('Save');

    await screen.findByText(/^Couldn’t save/);
    expect(screen.getByDisplayValue('In the desk drawer')).toBeOnTheScreen();
  });

  it('restores the backup into a new vault', async () => {
    await unlockDamagedVault('records');

    await archiveVault();
    await pressButtons('Restore your vault', POINT_ROW_NAME, 'Restore everything');

    expect(await screen.findByText('1 record')).toBeOnTheScreen();
    expect(screen.queryByText(CORRUPTION_TITLE)).toBeNull();
  });

  it('closes the database before it archives the vault', async () => {
    const { services } = await unlockDamagedVault('records');
    const closeSpy = jest.spyOn(services.sqlDatabase, 'close');
    const moveSpy = jest.spyOn(services.fileSystem, 'movePath');

    await archiveVault();

    await screen.findByText('We found your vault');
    expect(closeSpy.mock.invocationCallOrder[0]).toBeLessThan(moveSpy.mock.invocationCallOrder[0]);
  });

  it('lets a running backup finish before it archives the vault', async () => {
    const phone = await createFamilyPhone();
    await corruptTable(phone, 'wordIndex_data');
    const releaseUploads = holdDriveCalls(phone, 'put');
    await openApp(phone);
    await searchVault();
    await archiveVault();
    await screen.findByRole('button', { name: 'Restore from a backup', busy: true });

    releaseUploads();

    expect(await screen.findByText('Today · 1 profile · 1 document')).toBeOnTheScreen();
  });

  it('shows no cached profile of the archived vault in a new one', async () => {
    await unlockDamagedVault('wordIndex_data');
    await searchVault();

    await archiveVault();
    await pressButton('Start a new vault');

    expect(await screen.findByText('No profiles yet')).toBeOnTheScreen();
  });

  it('keeps the rest usable, although background reads fail', async () => {
    await unlockDamagedVault('backupPoints');
    await screen.findByText(/^Backups paused/);

    await pressButtons('Maya Rivera', 'IDs', 'Passport');

    expect(await screen.findByText('Surname')).toBeOnTheScreen();
  });

  it('returns to the vault after "Try again"', async () => {
    await unlockDamagedVault('backupPoints');

    await pressButtons('See how to fix it', 'Try again');

    expect(await screen.findByText('Maya Rivera')).toBeOnTheScreen();
  });
});
