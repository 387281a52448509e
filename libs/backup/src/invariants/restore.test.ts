import { mkdirSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { basename, join } from 'node:path';

import {
  addRecord,
  advanceDays,
  countRecords,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  findShardChunkPath,
  flipLastBit,
  getOriginalPath,
  listOwnPoints,
  readVaultContents,
  relaunchPhone,
  restoreOnNewPhone,
  runDuringUpload,
} from '@hearthfile/test/backup';
import { buildDocument } from '@hearthfile/test/builders';
import { archiveUnreadableVault } from '@hearthfile/vault';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));
afterEach(() => jest.restoreAllMocks());

/** The point holds one record, and the vault two. */
async function createPhoneWithUnsavedRecord() {
  const phone = await createFamilyPhone();
  const pointId = await createPoint(phone);
  await addRecord(phone, { attachments: [buildDocument('visa scan')] });
  return { phone, pointId };
}

/** Cancels once every document is staged. */
function restoreUntilDownloaded(phone, pointId) {
  const controller = new AbortController();
  return phone.backup.restoreVault(pointId, {
    signal: controller.signal,
    onProgress({ step, completedCount, totalCount }) {
      if (step === 'downloadingDocuments' && completedCount === totalCount) controller.abort();
    },
  });
}

describe('invariant 9: a restore changes nothing until all is verified', () => {
  it('restores a document of several chunks byte for byte', async () => {
    const phone = await createFamilyPhone();
    const bytes = await phone.services.crypto.generateRandomBytes(2 * 1024 * 1024 + 1);
    await addRecord(phone, { attachments: [buildDocument(bytes)] });

    const newPhone = await restoreOnNewPhone(phone, await createPoint(phone));

    expect(await readVaultContents(newPhone)).toEqual(await readVaultContents(phone));
  });

  it('leaves the vault unchanged when a tag fails', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    const expectedContents = await readVaultContents(phone);
    flipLastBit(findShardChunkPath(phone));

    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('corrupt');

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });

  it('leaves the vault unchanged when the user cancels', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();

    await expect(restoreUntilDownloaded(phone, pointId)).rejects.toThrow('canceled');

    expect(await countRecords(phone)).toBe(2);
  });

  it('does not download a document again that an earlier attempt verified', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    const newPhone = await createBackupPhone({ sameAccountAs: phone });
    await expect(restoreUntilDownloaded(newPhone, pointId)).rejects.toThrow('canceled');
    const get = jest.spyOn(newPhone.services.cloudDrive, 'get');

    await (await relaunchPhone(newPhone)).backup.restoreVault(pointId);

    expect(get).not.toHaveBeenCalledWith(basename(findDocumentChunkPath(phone)));
  });

  it('downloads a document again that an earlier attempt wrote partially', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    const newPhone = await createBackupPhone({ sameAccountAs: phone });
    await expect(restoreUntilDownloaded(newPhone, pointId)).rejects.toThrow('canceled');
    truncateSync(getOriginalPath(newPhone).replace('originals', 'originals-staging'), 1000);

    await newPhone.backup.restoreVault(pointId);

    expect(await readVaultContents(newPhone)).toEqual(await readVaultContents(phone));
  });

  it('deletes the files of an abandoned attempt after a week', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    flipLastBit(getOriginalPath(phone));
    await expect(restoreUntilDownloaded(phone, pointId)).rejects.toThrow('canceled');
    const vaultDirectory = join(phone.rootDirectory, 'data/vault');
    expect(readdirSync(vaultDirectory)).toContain('originals-staging');
    advanceDays(8);

    await createPoint(phone);

    expect(readdirSync(vaultDirectory)).not.toContain('originals-staging');
  });

  it('replaces a local file that is damaged', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    const expectedContents = await readVaultContents(phone);
    flipLastBit(getOriginalPath(phone));

    await phone.backup.restoreVault(pointId);

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });

  it('replaces a local file that cannot be read', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    const expectedContents = await readVaultContents(phone);
    // Reading a directory rejects with EISDIR.
    rmSync(getOriginalPath(phone));
    mkdirSync(getOriginalPath(phone));

    await phone.backup.restoreVault(pointId);

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });
});

describe('invariant 10: the current state is backed up first, without pruning', () => {
  it('can undo a restore', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    const expectedContents = await readVaultContents(phone);
    await phone.backup.restoreVault(pointId);

    await phone.backup.restoreVault(listOwnPoints(phone).find((point) => point.isPreRestore).id);

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });

  it('does not prune the oldest of 10 points to make room', async () => {
    const phone = await createFamilyPhone();
    for (let index = 0; index < 10; index++) {
      await createPoint(phone);
      await addRecord(phone);
    }

    await phone.backup.restoreVault(listOwnPoints(phone).at(-1).id);

    expect(listOwnPoints(phone)).toHaveLength(11);
  });

  it('needs no upload when the point of an earlier day holds the current state', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    await createPoint(phone);
    advanceDays(1);
    phone.controls.cloudMode = 'full';

    await phone.backup.restoreVault(pointId);

    expect(await countRecords(phone)).toBe(1);
  });

  it('does not back up an empty vault', async () => {
    const phone = await createFamilyPhone();

    const newPhone = await restoreOnNewPhone(phone, await createPoint(phone));

    expect(listOwnPoints(newPhone)).toEqual([]);
  });

  it('keeps an unreadable vault beside the restored one', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    await phone.vault.close();
    rmSync(join(phone.rootDirectory, 'device-key.json'));
    await archiveUnreadableVault(phone.services);
    const relaunchedPhone = await relaunchPhone(phone);

    await relaunchedPhone.backup.restoreVault(pointId);

    expect(await countRecords(relaunchedPhone)).toBe(1);
    expect(readdirSync(join(phone.rootDirectory, 'data'))).toEqual([
      'vault',
      expect.stringMatching(/^vault-unreadable-/),
    ]);
  });

  it('stops when the backup fails', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    phone.controls.cloudMode = 'full';

    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('backupFailed');

    expect(await countRecords(phone)).toBe(2);
  });

  it('stops when the backup is not uploaded within 30 s', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    phone.controls.cloudMode = 'uploadPending';
    const { setTimeout: setFakeTimeout } = globalThis;
    // Skips the waits between polls, and leaves the timeouts of drive calls to the fake clock.
    jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((callback, delayMs) =>
        delayMs === 2_000 ? callback() : setFakeTimeout(callback, delayMs),
      );

    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('backupFailed');
  });

  it('continues after a failed backup when the user accepts that', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    phone.controls.cloudMode = 'full';

    await phone.backup.restoreVault(pointId, { canProceedWithoutBackup: true });

    expect(await countRecords(phone)).toBe(1);
  });

  it('stops when the vault changes after its backup', async () => {
    const { phone, pointId } = await createPhoneWithUnsavedRecord();
    runDuringUpload(phone, () => addRecord(phone));

    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('unexpected');

    expect(await countRecords(phone)).toBe(3);
  });
});
