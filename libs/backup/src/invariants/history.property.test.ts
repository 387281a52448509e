import {
  advanceDays,
  createBackupPhone,
  listOwnPoints,
  readPointContents,
  readVaultContents,
  relaunchPhone,
} from '@hearthfile/test/backup';
import { buildDocument, buildEvent, buildProfile, buildRecord } from '@hearthfile/test/builders';
import fc from 'fast-check';

import { formatManifestName } from '../format/fileNames';

const CLOUD_MODES = ['normal', 'normal', 'normal', 'signedOut', 'refuse', 'full', 'uploadPending'];
const DAY_COUNTS = [1, 1, 29, 30, 170];

/** Any index selects an item. Returns undefined for an empty list. */
function pickItem(items, index) {
  return items[index % items.length];
}

/** Few distinct files, so that records and points share chunks. */
function buildAttachments(index) {
  return [buildDocument(`scan ${index % 5}`)];
}

async function pickProfile({ vault }, index) {
  return (
    pickItem(await vault.profiles.listProfiles(), index) ??
    vault.profiles.saveProfile(buildProfile())
  );
}

async function addRecord(phone, index) {
  const { id } = await pickProfile(phone, index);
  return phone.vault.records.saveRecord(
    buildRecord(id, { expiresOn: '2099-01-01', attachments: buildAttachments(index) }),
  );
}

async function pickRecord(phone, index) {
  const { id } = await pickProfile(phone, index);
  return pickItem(await phone.vault.records.listRecords(id), index) ?? addRecord(phone, index);
}

const ACTIONS = {
  addRecord,
  addEvent: async (phone, index) =>
    phone.vault.events.saveEvent(
      buildEvent((await pickProfile(phone, index)).id, { attachments: buildAttachments(index) }),
    ),
  editRecord: async (phone, index) =>
    phone.vault.records.saveRecord({
      ...(await pickRecord(phone, index)),
      notes: `note ${index}`,
      attachments: buildAttachments(index),
    }),
  deleteRecord: async (phone, index) =>
    phone.vault.deletions.deleteRecord((await pickRecord(phone, index)).id),
  deleteProfile: async (phone, index) =>
    phone.vault.deletions.deleteProfile((await pickProfile(phone, index)).id),
  hideCategory: (phone, index) =>
    phone.settings.setHiddenCategories([pickItem(['school', 'travel'], index)]),
  setCloudMode: (phone, index) => (phone.controls.cloudMode = pickItem(CLOUD_MODES, index)),
  advanceClock: (_phone, index) => advanceDays(pickItem(DAY_COUNTS, index)),
  relaunchApp: async (phone) => Object.assign(phone, await relaunchPhone(phone)),
  async restorePoint(phone, index) {
    const isOutage = ['signedOut', 'refuse'].includes(phone.controls.cloudMode);
    if (!isOutage) await phone.backup.loadRestorePoints();
    const point = pickItem(phone.getStatus().restorePoints, index);
    if (!point) return;
    const restore = phone.backup.restoreVault(point.id, { canProceedWithoutBackup: true });
    await (isOutage ? expect(restore).rejects.toThrow('driveUnavailable') : restore);
  },
};

const stepArbitrary = fc.record({
  // The first phone takes most steps, so that it has enough points to prune.
  phoneIndex: fc.constantFrom(0, 0, 0, 1),
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.noBias(fc.nat(999)),
  shouldBackUp: fc.constantFrom(true, true, false),
});

/** Runs `operation`, and records the vault's prior contents for each point that it writes. */
async function trackPoints(contentsByPointId, phone, operation) {
  const contents = await readVaultContents(phone);
  await operation();
  const { installationId } = await phone.vault.backupState.getState();
  for (const { sequence } of await phone.vault.backupPoints.listPoints()) {
    const pointId = formatManifestName(installationId, sequence);
    if (!contentsByPointId.has(pointId)) contentsByPointId.set(pointId, contents);
  }
}

it('restores every retained point exactly after edits, deletes, outages and days on two phones', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }),
    async (steps) => {
      jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
      const firstPhone = await createBackupPhone();
      const phones = [firstPhone, await createBackupPhone({ sameAccountAs: firstPhone })];
      const contentsByPointId = new Map();

      for (const { phoneIndex, actionName, index, shouldBackUp } of steps) {
        const phone = phones[phoneIndex];
        await trackPoints(contentsByPointId, phone, () => ACTIONS[actionName](phone, index));
        if (shouldBackUp)
          await trackPoints(contentsByPointId, phone, () => phone.backup.backUpNow());
      }

      for (const phone of phones) {
        phone.controls.cloudMode = 'normal';
        await addRecord(phone, 0);
        await trackPoints(contentsByPointId, phone, () => phone.backup.backUpNow());
        expect(listOwnPoints(phone)).not.toEqual([]);
      }
      for (const { id } of phones.flatMap(listOwnPoints)) {
        expect(await readPointContents(firstPhone, id)).toEqual(contentsByPointId.get(id));
      }
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 5, endOnFailure: true });
});
