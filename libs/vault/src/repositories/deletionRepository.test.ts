import { buildDocument, buildEvent, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';

async function createSeededVault() {
  const { vault, profileId } = await createTestVault();
  const record = await vault.records.saveRecord(
    buildRecord(profileId, { expiresOn: '2099-01-29', attachments: [buildDocument('passport')] }),
  );
  const event = await vault.events.saveEvent(
    buildEvent(profileId, { attachments: [buildDocument('x-ray')] }),
  );
  return { vault, profileId, record, event };
}

async function countItems(vault, profileId) {
  return {
    profileCount: (await vault.profiles.listProfiles()).length,
    recordCount: (await vault.records.listRecords(profileId)).length,
    eventCount: (await vault.events.listEvents(profileId)).length,
    reminderCount: (await vault.reminders.listReminders()).length,
    documentCount: await vault.documents.countDocuments(),
  };
}

it('deletes everything of a profile with it', async () => {
  const { vault, profileId } = await createSeededVault();

  await vault.deletions.deleteProfile(profileId);

  expect(await countItems(vault, profileId)).toEqual({
    profileCount: 0,
    recordCount: 0,
    eventCount: 0,
    reminderCount: 0,
    documentCount: 0,
  });
});

it('restores everything of a profile on undo', async () => {
  const { vault, profileId } = await createSeededVault();
  const deletion = await vault.deletions.deleteProfile(profileId);

  await deletion.undoDeletion();

  expect(await countItems(vault, profileId)).toEqual({
    profileCount: 1,
    recordCount: 1,
    eventCount: 1,
    reminderCount: 1,
    documentCount: 2,
  });
});

it('does not undo an earlier deletion with a later one', async () => {
  const { vault, profileId, record } = await createSeededVault();
  await vault.deletions.deleteRecord(record.id);
  const deletion = await vault.deletions.deleteProfile(profileId);

  await deletion.undoDeletion();

  expect(await vault.records.getRecordDetail(record.id)).toBeNull();
});

it('deletes the documents of an event with it', async () => {
  const { vault, profileId, record, event } = await createSeededVault();

  await vault.deletions.deleteEvent(event.id);

  expect(await vault.documents.listAttachments(profileId)).toMatchObject([{ recordId: record.id }]);
});
