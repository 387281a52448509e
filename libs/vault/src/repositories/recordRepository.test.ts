import { readdirSync } from 'node:fs';

import { DeviceError } from '@hearthfile/device';
import { RECORD_TYPES } from '@hearthfile/domain';
import { buildDocument, buildProfile, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';

import { openVault } from '../openVault';

const SAMPLE_VALUES = {
  text: '007 O’Brien "%"',
  multiline: 'a\nb',
  date: '2015-03-01',
  number: 93.5,
};

function buildValues(recordType) {
  return Object.fromEntries(
    recordType.fields.map((field) => [
      field.key,
      field.options?.[0].code ?? SAMPLE_VALUES[field.type],
    ]),
  );
}

async function saveAndEdit(original, edit) {
  const { vault, profileId } = await createTestVault();
  const record = await vault.records.saveRecord(buildRecord(profileId, original));
  await vault.records.saveRecord(buildRecord(profileId, { ...original, ...edit, id: record.id }));
  return vault.records.getRecordDetail(record.id);
}

it('saves and reopens one record of every type', async () => {
  const { phone, vault, profileId } = await createTestVault();
  const contents = RECORD_TYPES.map((type) => ({ typeCode: type.code, values: buildValues(type) }));
  await vault.records.saveRecords(contents.map((content) => buildRecord(profileId, content)));
  await vault.close();

  const reopenedVault = await openVault(phone.services);

  expect(await reopenedVault.records.listRecords(profileId)).toMatchObject(contents);
});

it('emits one change event for a save', async () => {
  const { vault, profileId } = await createTestVault();
  const listener = jest.fn();
  vault.subscribeToChanges(listener);

  await vault.records.saveRecord(buildRecord(profileId));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('lists only the requested types', async () => {
  const { vault, profileId } = await createTestVault();
  const allergy = { typeCode: 'allergy', values: { allergen: 'Peanuts' } };
  await vault.records.saveRecords([buildRecord(profileId), buildRecord(profileId, allergy)]);

  expect(await vault.records.listRecords(profileId, ['allergy'])).toMatchObject([allergy]);
});

describe('revisions', () => {
  it.each([
    ['values', { surname: 'Rivera' }, { surname: 'Osei' }],
    ['notes', 'In the safe', 'In the desk'],
    ['expiresOn', '2027-01-29', '2037-01-29'],
  ])('keeps the previous %s', async (key, previousValue, nextValue) => {
    const { revisions } = await saveAndEdit({ [key]: previousValue }, { [key]: nextValue });

    expect(revisions).toMatchObject([{ [key]: previousValue }]);
  });

  it('writes none for a save without a change', async () => {
    const { revisions } = await saveAndEdit(
      { values: { surname: 'Rivera', givenNames: 'Maya' } },
      { values: { givenNames: 'Maya', surname: 'Rivera' } },
    );

    expect(revisions).toEqual([]);
  });
});

describe('reminder', () => {
  it('is removed with the expiry', async () => {
    const { reminder } = await saveAndEdit({ expiresOn: '2099-01-29' }, { expiresOn: null });

    expect(reminder).toBeNull();
  });

  it.each([
    ['stays dismissed after another edit', { notes: 'Renewal sent' }, 'dismissed'],
    ['returns with a new expiry', { expiresOn: '2099-01-29' }, 'scheduled'],
  ])('%s', async (_title, edit, expectedState) => {
    const { vault, profileId } = await createTestVault();
    const record = await vault.records.saveRecord(
      buildRecord(profileId, { expiresOn: '2020-01-29' }),
    );
    await vault.reminders.setDismissed(record.id, true);

    await vault.records.saveRecord({ ...record, ...edit, attachments: [] });

    expect(await vault.records.getRecordDetail(record.id)).toMatchObject({
      reminder: { state: expectedState },
    });
  });
});

describe('attachments', () => {
  const front = buildDocument('front', { fileName: 'front.jpg' });
  const back = buildDocument('back', { fileName: 'back.jpg' });

  it('keeps their order', async () => {
    const { documents } = await saveAndEdit({ attachments: [front, back] }, {});

    expect(documents.map((document) => document.fileName)).toEqual(['front.jpg', 'back.jpg']);
  });

  it('attaches a repeated file once', async () => {
    const { documents } = await saveAndEdit({ attachments: [front, front] }, {});

    expect(documents).toHaveLength(1);
  });

  it('deletes one that the input omits', async () => {
    const { documents } = await saveAndEdit(
      { attachments: [front, back] },
      { attachments: [back] },
    );

    expect(documents).toMatchObject([{ fileName: 'back.jpg' }]);
  });
});

describe('when the disk fills during a save', () => {
  async function failSecondRecord() {
    const testVault = await createTestVault();
    const { sqlDatabase } = testVault.phone.services;
    const { executeBatch } = sqlDatabase;
    jest
      .spyOn(sqlDatabase, 'executeBatch')
      .mockImplementationOnce(executeBatch)
      .mockRejectedValueOnce(new DeviceError('diskFull', 'SQLITE_FULL'));
    const input = buildRecord(testVault.profileId, { attachments: [buildDocument('front')] });
    await Promise.allSettled([testVault.vault.records.saveRecords([input, input])]);
    return testVault;
  }

  it('stores no record', async () => {
    const { vault, profileId } = await failSecondRecord();

    expect(await vault.records.listRecords(profileId)).toEqual([]);
  });

  it('leaves no file', async () => {
    const { phone } = await failSecondRecord();

    expect(readdirSync(`${phone.rootDirectory}/data/vault/originals`)).toEqual([]);
  });
});

describe('transfer to another profile', () => {
  async function createRecordAndSibling() {
    const { vault, profileId } = await createTestVault();
    const sibling = await vault.profiles.saveProfile(buildProfile({ name: 'Leo Rivera' }));
    const record = await vault.records.saveRecord(
      buildRecord(profileId, { attachments: [buildDocument('card')] }),
    );
    return { vault, profileId, siblingId: sibling.id, recordId: record.id };
  }

  it('moves the documents with the record', async () => {
    const { vault, siblingId, recordId } = await createRecordAndSibling();

    await vault.records.moveRecord(recordId, siblingId);

    expect(await vault.records.getRecordDetail(recordId)).toMatchObject({
      record: { profileId: siblingId },
      documents: [{ profileId: siblingId }],
    });
  });

  it('opens the document of a copy after the first profile is deleted', async () => {
    const { vault, profileId, siblingId, recordId } = await createRecordAndSibling();
    await vault.records.copyRecord(recordId, siblingId);

    await vault.deletions.deleteProfile(profileId);

    const [document] = await vault.documents.listAttachments(siblingId);
    expect(Buffer.from(await vault.documents.readOriginal(document)).toString()).toBe('card');
  });
});

it('keeps the notes that follow a NUL character', async () => {
  const { vault, profileId } = await createTestVault();
  const { id } = await vault.records.saveRecord(buildRecord(profileId, { notes: 'No\0nuts' }));

  const { record } = await vault.records.getRecordDetail(id);

  expect(record.notes).toBe('No nuts');
});
