import {
  addRecord,
  advanceDays,
  countRecords,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  flipLastBit,
  PASSPORT_SCAN,
  readVaultContents,
} from '@hearthfile/test/backup';
import { buildDocument, buildEvent, buildProfile } from '@hearthfile/test/builders';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

async function recoverItems(phone, pointId, itemIds, options) {
  const deletedItems = await phone.backup.listDeletedItems(pointId);
  return deletedItems.recoverDeletedItems(itemIds, options);
}

async function listItemKinds(phone, pointId) {
  return (await phone.backup.listDeletedItems(pointId)).items.map((item) => item.kind);
}

async function editPassport({ vault, recordId }, changes) {
  const { record, documents } = await vault.records.getRecordDetail(recordId);
  await vault.records.saveRecord({ ...record, attachments: documents, ...changes });
}

it('offers nothing when the vault shows everything that the point holds', async () => {
  const phone = await createFamilyPhone();

  expect(await listItemKinds(phone, await createPoint(phone))).toEqual([]);
});

it('does not offer a replaced profile photo', async () => {
  const phone = await createFamilyPhone();
  for (const content of ['old photo', 'new photo']) {
    await phone.vault.profiles.saveProfile(
      buildProfile({ id: phone.profileId, photo: buildDocument(content) }),
    );
  }

  expect(await listItemKinds(phone, await createPoint(phone))).toEqual([]);
});

it.each([
  ['live', 0],
  ['soft-deleted', 1],
])('recovers a whole profile that the point holds %s', async (_title, pointIndex) => {
  const phone = await createFamilyPhone();
  await phone.vault.profiles.saveProfile(
    buildProfile({ id: phone.profileId, photo: buildDocument('photo') }),
  );
  await phone.vault.events.saveEvent(
    buildEvent(phone.profileId, { attachments: [buildDocument('x-ray')] }),
  );
  await editPassport(phone, { notes: 'In the safe' });
  await phone.vault.reminders.setDismissed(phone.recordId, true);
  const expectedContents = await readVaultContents(phone);
  const pointIds = [await createPoint(phone)];
  await phone.vault.deletions.deleteProfile(phone.profileId);
  pointIds.push(await createPoint(phone));

  await recoverItems(phone, pointIds[pointIndex], [phone.profileId]);

  expect(await readVaultContents(phone)).toEqual(expectedContents);
});

it('recovers the missing profile of a record, but not its other records', async () => {
  const phone = await createFamilyPhone();
  await addRecord(phone);
  await phone.vault.deletions.deleteProfile(phone.profileId);

  await recoverItems(phone, await createPoint(phone), [phone.recordId]);

  expect(await phone.vault.profiles.listProfiles()).toMatchObject([
    { name: 'Maya Rivera', recordCount: 1 },
  ]);
});

it('omits a record that was deleted before its profile', async () => {
  const phone = await createFamilyPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  advanceDays(1);
  await phone.vault.deletions.deleteProfile(phone.profileId);

  await recoverItems(phone, await createPoint(phone), [phone.profileId]);

  expect(await phone.vault.profiles.listProfiles()).toMatchObject([{ recordCount: 0 }]);
});

it('keeps the changes made after the point', async () => {
  const phone = await createFamilyPhone();
  const pointId = await createPoint(phone);
  await phone.vault.profiles.saveProfile(buildProfile({ id: phone.profileId, name: 'Maya R.' }));
  await addRecord(phone);
  const expectedContents = await readVaultContents(phone);
  await phone.vault.deletions.deleteRecord(phone.recordId);
  await createPoint(phone);

  await recoverItems(phone, pointId, [phone.recordId]);

  expect(await readVaultContents(phone)).toEqual(expectedContents);
});

it('keeps an edit that only the soft-deleted row holds', async () => {
  const phone = await createFamilyPhone();
  const pointId = await createPoint(phone);
  await editPassport(phone, { notes: 'In the safe' });
  const expectedContents = await readVaultContents(phone);
  await phone.vault.deletions.deleteRecord(phone.recordId);

  await recoverItems(phone, pointId, [phone.recordId]);

  expect(await readVaultContents(phone)).toEqual(expectedContents);
});

it('recovers a soft-deleted profile with a record that was added after the point', async () => {
  const phone = await createFamilyPhone();
  const pointId = await createPoint(phone);
  await addRecord(phone, { typeCode: 'allergy', values: { allergen: 'Peanuts' } });
  await phone.vault.deletions.deleteProfile(phone.profileId);

  await recoverItems(phone, pointId, [phone.profileId]);

  expect(await countRecords(phone)).toBe(2);
});

it('returns a document to the profile that its record has moved to', async () => {
  const phone = await createFamilyPhone();
  const [document] = await phone.vault.documents.listAttachments(phone.profileId);
  await phone.vault.deletions.deleteDocument(document.id);
  const pointId = await createPoint(phone);
  const sister = await phone.vault.profiles.saveProfile(buildProfile({ name: 'Ana Rivera' }));
  await phone.vault.records.moveRecord(phone.recordId, sister.id);

  await recoverItems(phone, pointId, [document.id]);

  expect(await phone.vault.documents.listAttachments(sister.id)).toMatchObject([
    { sha256: PASSPORT_SCAN.sha256 },
  ]);
});

it('attaches a document to a history event that a restore took back to before it', async () => {
  const phone = await createFamilyPhone();
  const event = await phone.vault.events.saveEvent(buildEvent(phone.profileId));
  const earlierPointId = await createPoint(phone);
  const { documentIds } = await phone.vault.events.saveEvent({
    ...event,
    attachments: [buildDocument('x-ray')],
  });
  const laterPointId = await createPoint(phone);
  await phone.backup.restoreVault(earlierPointId);

  await recoverItems(phone, laterPointId, documentIds);

  expect((await phone.vault.events.getEventDetail(event.id)).documents).toHaveLength(1);
});

it('changes nothing when a file of the item is damaged', async () => {
  const phone = await createFamilyPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  const pointId = await createPoint(phone);
  flipLastBit(findDocumentChunkPath(phone));

  await expect(recoverItems(phone, pointId, [phone.recordId])).rejects.toThrow(
    'documentsUnavailable',
  );

  expect(await countRecords(phone)).toBe(0);
});

it('recovers a record without its damaged file on request', async () => {
  const phone = await createFamilyPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  const pointId = await createPoint(phone);
  flipLastBit(findDocumentChunkPath(phone));

  await recoverItems(phone, pointId, [phone.recordId], { shouldSkipUnavailableDocuments: true });

  expect((await phone.vault.records.getRecordDetail(phone.recordId)).documents).toEqual([]);
});

it('does not count a skipped document as recovered', async () => {
  const phone = await createFamilyPhone();
  const { documents } = await phone.vault.records.getRecordDetail(phone.recordId);
  await phone.vault.deletions.deleteRecord(phone.recordId);
  const pointId = await createPoint(phone);
  flipLastBit(findDocumentChunkPath(phone));

  const recoveredCount = await recoverItems(phone, pointId, [phone.recordId, documents[0].id], {
    shouldSkipUnavailableDocuments: true,
  });

  expect(recoveredCount).toBe(1);
});
