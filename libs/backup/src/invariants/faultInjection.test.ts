import {
  addRecord,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  injectFault,
  listDriveFiles,
  listOwnPoints,
  readPointContents,
  readVaultContents,
  relaunchPhone,
  saveCheckpoint,
} from '@hearthfile/test/backup';
import { buildDocument } from '@hearthfile/test/builders';

import { getBackupPhase } from '../service/BackupStatus';

const FAULT_MODES = ['single', 'kill', 'lostResponse'];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

/**
 * Runs `operation` from the same initial state once for each call that it makes, failing that
 * call, and passes the relaunched phone and the operation's result to `verify`.
 */
async function failEachCall(initialPhone, mode, operation, verify) {
  const restoreCheckpoint = await saveCheckpoint(initialPhone);
  for (let callIndex = 0; ; callIndex++) {
    const phone = await restoreCheckpoint();
    const fault = injectFault(phone.services, callIndex, mode);
    const [result] = await Promise.allSettled([operation(phone)]);
    fault.removeFault();
    if (!fault.wasTriggered()) return callIndex;
    await verify(await relaunchPhone(phone), result);
  }
}

it.each(FAULT_MODES)(
  'invariant 1: a backup loses nothing when any call fails (%s)',
  async (mode) => {
    // The next backup uploads a document, purges another, and prunes the oldest of 10 points.
    const initialPhone = await createFamilyPhone();
    const contentsByPointId = new Map();
    for (let index = 0; index < 10; index++) {
      await initialPhone.vault.reminders.setDismissed(initialPhone.recordId, index > 0);
      contentsByPointId.set(await createPoint(initialPhone), await readVaultContents(initialPhone));
    }
    await addRecord(initialPhone, { attachments: [buildDocument('visa scan')] });
    const deletedRecord = await addRecord(initialPhone, {
      attachments: [buildDocument('old visa')],
    });
    const expectedContents = await readVaultContents(initialPhone);
    await initialPhone.vault.deletions.deleteRecord(deletedRecord.id);
    const [oldestPointId, secondPointId] = contentsByPointId.keys();

    const callCount = await failEachCall(
      initialPhone,
      mode,
      (phone) => phone.backup.backUpNow(),
      async (phone) => {
        const oldestListedId = listDriveFiles(phone).includes(oldestPointId)
          ? oldestPointId
          : secondPointId;
        expect(await readPointContents(phone, oldestListedId)).toEqual(
          contentsByPointId.get(oldestListedId),
        );

        await phone.backup.resumeBackup();
        expect(getBackupPhase(phone.getStatus())).toBe('backedUp');

        const newPoints = listOwnPoints(phone).filter(({ id }) => !contentsByPointId.has(id));
        const newPhone = await createBackupPhone({ sameAccountAs: phone });
        await newPhone.backup.restoreVault(newPoints[0].id);
        for (const { id } of newPoints) {
          const deletedItems = await newPhone.backup.listDeletedItems(id);
          await deletedItems.recoverDeletedItems([deletedRecord.id]);
        }
        expect(await readVaultContents(newPhone)).toEqual(expectedContents);
      },
    );

    expect(callCount).toBeGreaterThan(15);
  },
);

it.each(FAULT_MODES)(
  'invariant 9: a restore loses nothing when any call fails (%s)',
  async (mode) => {
    // The restore downloads the passport scan, backs up the visa scan, and then removes it.
    const initialPhone = await createFamilyPhone();
    const pointContents = await readVaultContents(initialPhone);
    const pointId = await createPoint(initialPhone);
    await initialPhone.vault.deletions.deleteRecord(initialPhone.recordId);
    await createPoint(initialPhone);
    await addRecord(initialPhone, { attachments: [buildDocument('visa scan')] });
    const initialContents = await readVaultContents(initialPhone);

    const callCount = await failEachCall(
      initialPhone,
      mode,
      (phone) => phone.backup.restoreVault(pointId),
      async (phone, { status }) => {
        expect(await readVaultContents(phone)).toEqual(
          status === 'rejected' ? initialContents : pointContents,
        );

        await phone.backup.restoreVault(pointId);
        expect(await readVaultContents(phone)).toEqual(pointContents);

        const preRestorePoint = listOwnPoints(phone)
          .filter((point) => point.isPreRestore)
          .at(-1);
        expect(await readPointContents(phone, preRestorePoint.id)).toEqual(initialContents);
      },
    );

    expect(callCount).toBeGreaterThan(25);
  },
);
