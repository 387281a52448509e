import { buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';

async function listDueExpiries(vault) {
  const reminders = await vault.reminders.listDueReminders('2027-01-09');
  return reminders.map(({ expiresOn }) => expiresOn);
}

it('lists a reminder as due from the first day of its lead time', async () => {
  const { vault, profileId } = await createTestVault();
  const expiries = ['2027-02-09', '2027-02-08', '2027-01-03'];

  await vault.records.saveRecords(
    expiries.map((expiresOn) => buildRecord(profileId, { expiresOn })),
  );

  expect(await listDueExpiries(vault)).toEqual(['2027-01-03', '2027-02-08']);
});

it('does not list a dismissed reminder as due', async () => {
  const { vault, profileId } = await createTestVault();
  const { id } = await vault.records.saveRecord(
    buildRecord(profileId, { expiresOn: '2027-01-03' }),
  );

  await vault.reminders.setDismissed(id, true);

  expect(await listDueExpiries(vault)).toEqual([]);
});

it('does not list a stopped medication as due', async () => {
  const { vault, profileId } = await createTestVault();
  const values = { medicationName: 'Amoxicillin', status: 'stopped' };

  await vault.records.saveRecord(
    buildRecord(profileId, { typeCode: 'medication', values, expiresOn: '2027-01-03' }),
  );

  expect(await listDueExpiries(vault)).toEqual([]);
});
