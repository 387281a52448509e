import { buildDocument, buildProfile, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';
import { formatSearchResults } from '@hearthfile/test/formatSearchResults';

import { removeRows, writeRows } from '../database/writeRows';

let phone;
let vault;
let profileId;
let record;

beforeEach(async () => {
  ({ phone, vault, profileId } = await createTestVault());
  const attachments = [buildDocument('scan', { ocrText: 'Lakeside office' })];
  record = await vault.records.saveRecord(
    buildRecord(profileId, { notes: 'From Lakeside', attachments }),
  );
});

async function searchKinds(query) {
  const { groups } = await vault.search.searchVault(query);
  return groups.flatMap(({ results }) => results.map(({ kind }) => kind));
}

it('replaces the text of an edited record', async () => {
  await vault.records.saveRecord(
    buildRecord(profileId, { id: record.id, notes: 'From Hillcrest' }),
  );

  expect(await searchKinds('lakeside')).toEqual([]);
  expect(await searchKinds('hillcrest')).toEqual(['record']);
});

it('removes everything of a deleted profile', async () => {
  await vault.deletions.deleteProfile(profileId);

  expect(await searchKinds('maya')).toEqual([]);
});

it('adds the rows of an undone deletion again', async () => {
  const deletion = await vault.deletions.deleteProfile(profileId);

  await deletion.undoDeletion();

  expect(await searchKinds('maya lakeside')).toEqual(['record', 'document']);
});

it('follows a renamed profile', async () => {
  await vault.profiles.saveProfile(buildProfile({ id: profileId, name: 'Zoë Ward' }));

  expect(await searchKinds('maya')).toEqual([]);
  expect(await searchKinds('zoe lakeside')).toEqual(['record', 'document']);
});

it('follows a record that moves to another profile', async () => {
  const elena = await vault.profiles.saveProfile(buildProfile({ name: 'Elena' }));

  await vault.records.moveRecord(record.id, elena.id);

  expect(await searchKinds('elena lakeside')).toEqual(['record', 'document']);
});

it('leaves the index unchanged when the transaction fails', async () => {
  const { sqlDatabase } = phone.services;
  const { execute } = sqlDatabase;
  jest
    .spyOn(sqlDatabase, 'execute')
    .mockImplementation((statement) =>
      statement.sql === 'COMMIT' ? Promise.reject(new Error('disk full')) : execute(statement),
    );

  await expect(vault.deletions.deleteRecord(record.id)).rejects.toThrow('disk full');

  expect(await searchKinds('lakeside')).toEqual(['record', 'document']);
});

it('omits a profile photo', async () => {
  const photo = buildDocument('photo', { fileName: 'Portrait.jpg' });

  await vault.profiles.saveProfile(buildProfile({ id: profileId, photo }));

  expect(await searchKinds('portrait')).toEqual([]);
});

describe('with a record whose notes have an earlier passport number', () => {
  let detail;
  let connection;

  beforeEach(async () => {
    const input = buildRecord(profileId, {
      values: { passportNumber: 'C7XK4TR2M' },
      notes: 'Replaces C7XK4TR2M',
    });
    const { id } = await vault.records.saveRecord(input);
    await vault.records.saveRecord({ ...input, id, values: {} });
    detail = await vault.records.getRecordDetail(id);
    connection = phone.services.sqlDatabase;
    await removeRows(connection, 'recordRevisions', [detail.revisions[0].id]);
    await removeRows(connection, 'records', [id]);
  });

  it('keeps nothing of it after removeRows', async () => {
    const sql = `SELECT recordId FROM sensitiveValues
      UNION ALL SELECT rowid FROM wordIndex('replaces')
      UNION ALL SELECT rowid FROM trigramIndex('replaces')`;

    expect(await connection.execute({ sql })).toEqual([]);
  });

  it('masks the number after a restore', async () => {
    await writeRows(connection, { records: [detail.record], recordRevisions: detail.revisions });

    expect(formatSearchResults(await vault.search.searchVault('replaces'))).toMatchObject([
      { snippet: '[Replaces] •••• TR2M' },
    ]);
  });
});
