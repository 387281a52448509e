import { DeviceError } from '@hearthfile/device';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile, buildRecord } from '../builders';
import { chooseDate, enterText, pressButton, pressButtons, pressControl } from './support/actions';
import { openAppWithVault } from './support/app';

const POLICY = {
  typeCode: 'vehicleInsurance',
  values: { insurer: 'Harbor Mutual', policyNumber: 'HM-220417', claimsPhone: '(555) 010-0142' },
  expiresOn: '2099-06-01',
};

async function seedVault(vault) {
  const { id } = await vault.profiles.saveProfile(buildProfile({ name: 'Elena Rivera' }));
  await vault.profiles.saveProfile(buildProfile({ name: 'Daniel Rivera' }));
  await vault.records.saveRecord(buildRecord(id, POLICY));
}

async function openPolicy() {
  const phone = await openAppWithVault(seedVault);
  await pressButtons('Elena Rivera', 'Insurance', /Harbor Mutual/);
  await screen.findByText('Change history');
  return phone;
}

async function openNewRecordForm(typeLabel) {
  await openAppWithVault(seedVault);
  await pressButtons('Elena Rivera', 'Add record');
  await enterText('Search record types', typeLabel);
  await pressButton(typeLabel);
}

it('acceptance check 6: the change history shows the previous policy number', async () => {
  await openPolicy();

  await pressButton('Edit');
  await enterText('Policy number', 'HM-318852');
  await pressButtons('Save', 'Change history');
  await screen.findByText('Record added');
  await pressButton('Show Policy number');

  expect(await screen.findByText('HM-220417 → HM-318852')).toBeVisible();
});

it('masks a sensitive number', async () => {
  await openPolicy();

  expect(screen.getByText('•••• 0417')).toBeVisible();
});

it('reveals a sensitive number on request', async () => {
  await openPolicy();

  await pressButton('Show Policy number');

  expect(screen.getByText('HM-220417')).toBeVisible();
});

it('calls a phone number', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue();
  await openPolicy();

  await pressButton('Call (555) 010-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100142');
});

it('blocks a save until the required field is filled', async () => {
  await openNewRecordForm('Allergy');

  await pressButton('Save');

  expect(await screen.findByText(/^Enter /)).toBeVisible();
});

it('stores a weight typed with a decimal comma', async () => {
  await openNewRecordForm('Height and weight');

  await chooseDate('Date measured', '2027-01-02');
  await enterText('Weight', ' 93,5 ');
  await pressButtons('Save', 'Medical');

  expect(await screen.findByText(/93\.5/)).toBeVisible();
});

it('keeps the form and shows the cause when the disk is full', async () => {
  const phone = await openPolicy();
  await pressButton('Edit');
  await enterText('Insurer', 'Northgate');
  jest
    .spyOn(phone.services.sqlDatabase, 'executeBatch')
    .mockRejectedValue(new DeviceError('diskFull', 'SQLITE_FULL'));

  await pressButton('Save');

  await screen.findByText('This phone is out of space. Free some up, then try again.');
  expect(screen.getByLabelText('Insurer')).toHaveDisplayValue('Northgate');
});

it('changes the lead time from the record', async () => {
  await openPolicy();

  await pressButton('Remind me');
  await enterText('Days before', '45');
  await pressButton('Done');

  expect(await screen.findByText('45 days before')).toBeVisible();
});

it('copies a record to another profile', async () => {
  await openPolicy();

  await pressButton('Copy to another profile');
  await pressControl('checkbox', 'Daniel Rivera');
  await pressButtons(
    'Copy record',
    'Back to Insurance',
    'Back to Elena',
    'Back to Home',
    'Daniel Rivera',
    'Insurance',
  );

  expect(await screen.findByText(/Harbor Mutual/)).toBeVisible();
});

it('moves a record to another profile', async () => {
  await openPolicy();

  await pressButton('Move to another profile');
  await pressControl('radio', 'Daniel Rivera');
  await pressButtons('Move record', 'Back to Insurance');

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});

it('restores a deleted record with Undo', async () => {
  await openPolicy();
  await pressButtons('Delete', 'Delete record');
  await screen.findByText('Nothing here yet');

  await pressButton('Undo');

  expect(await screen.findByText(/Harbor Mutual/)).toBeVisible();
});
