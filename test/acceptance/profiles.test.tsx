import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { buildProfile } from '../builders';
import { chooseDate, enterText, pressButton, pressButtons, pressControl } from './support/actions';
import { launchApp, openApp, openAppWithVault } from './support/app';

const addMaya = (vault) => vault.profiles.saveProfile(buildProfile());

it('acceptance check 1: a fresh install leads from the lock gate to an empty Home', async () => {
  await launchApp();

  await pressButtons('Unlock', 'Get started');

  expect(await screen.findByText('No profiles yet')).toBeVisible();
});

it('acceptance check 2: a new person appears under People', async () => {
  await openApp();

  await pressButton('Add first profile');
  await enterText('Name', 'Sample Child');
  await pressButtons('Save', 'Back to Home');

  expect(await screen.findByRole('heading', { name: 'People' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sample Child' })).toBeVisible();
});

it('saves a birth date before 1970', async () => {
  await openApp();

  await pressButton('Add first profile');
  await enterText('Name', 'Rosa Rivera');
  await chooseDate('Birth date', '1941-05-22');
  await pressButton('Save');

  expect(await screen.findByText(/Born May 22, 1941/)).toBeVisible();
});

it('saves a species that is not in the list', async () => {
  await openApp();

  await pressButton('Add first profile');
  await pressControl('radio', 'Pet');
  await enterText('Name', 'Sheldon');
  await pressControl('radio', 'Other');
  await enterText('What kind of animal?', 'Tortoise');
  await pressButtons('Save', 'Back to Home');

  expect(await screen.findByText('Tortoise · 0 records')).toBeVisible();
});

it('keeps a photo from the library', async () => {
  const phone = await openAppWithVault(addMaya);
  const bytes = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  phone.filePicker.enqueueFiles({ fileName: 'maya.png', bytes });

  await pressButtons('Maya Rivera', 'More', 'Edit profile', 'Add photo', 'Choose from photos');
  await screen.findByText('Change photo');
  await pressButtons('Save', 'More', 'Edit profile');

  expect(await screen.findByText('Change photo')).toBeVisible();
});

it('asks before discarding a changed form', async () => {
  await openApp();

  await pressButton('Add first profile');
  await enterText('Name', 'Sam');
  await pressButtons('Cancel', 'Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sam');
});

it('deletes a profile after confirmation', async () => {
  await openAppWithVault(addMaya);

  await pressButtons('Maya Rivera', 'More', 'Delete profile', 'Delete profile');

  expect(await screen.findByText('No profiles yet')).toBeVisible();
});

it('restores a deleted profile with Undo', async () => {
  await openAppWithVault(addMaya);
  await pressButtons('Maya Rivera', 'More', 'Delete profile', 'Delete profile');
  await screen.findByText('No profiles yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Maya Rivera' })).toBeVisible();
});
