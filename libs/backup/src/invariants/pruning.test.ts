import { existsSync, rmSync } from 'node:fs';

import {
  addRecord,
  advanceDays,
  countRecords,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  getOriginalPath,
  listDriveFiles,
  listOwnPoints,
  PASSPORT_SCAN,
  readVaultContents,
  restoreOnNewPhone,
  runDuringUpload,
} from '@hearthfile/test/backup';

import { getBackupPhase } from '../service/BackupStatus';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

async function createPoints(phone, pointCount) {
  for (let index = 0; index < pointCount; index++) {
    await addRecord(phone);
    await createPoint(phone);
  }
}

/** The next point evicts the only one that holds the passport scan. */
async function createPhoneAboutToPruneScan() {
  const phone = await createFamilyPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  await createPoints(phone, 10);
  return { phone, chunkPath: findDocumentChunkPath(phone) };
}

describe('invariant 3: only files that no point and no row needs are deleted', () => {
  it('deletes a chunk with the last point that needs it', async () => {
    const { phone, chunkPath } = await createPhoneAboutToPruneScan();

    await createPoints(phone, 1);

    expect(existsSync(chunkPath)).toBe(false);
  });

  it('keeps a chunk that only the vault needs', async () => {
    const { phone, chunkPath } = await createPhoneAboutToPruneScan();
    runDuringUpload(phone, () => addRecord(phone, { attachments: [PASSPORT_SCAN] }));

    await createPoints(phone, 1);

    expect(existsSync(chunkPath)).toBe(true);
  });

  it('deletes no chunk before its manifest is deleted', async () => {
    const { phone } = await createPhoneAboutToPruneScan();
    const deleteFile = jest
      .spyOn(phone.services.cloudDrive, 'delete')
      .mockRejectedValue(new Error('refused'));

    await createPoints(phone, 1);

    expect(deleteFile.mock.calls).toEqual([[expect.stringMatching(/\.1\.manifest$/)]]);
  });

  it('finishes an interrupted pruning in the next run', async () => {
    const { phone, chunkPath } = await createPhoneAboutToPruneScan();
    jest.spyOn(phone.services.cloudDrive, 'delete').mockRejectedValueOnce(new Error('refused'));
    await createPoints(phone, 1);

    await phone.backup.resumeBackup();

    expect(existsSync(chunkPath)).toBe(false);
  });
});

describe('invariant 7: retention counts only uploaded points', () => {
  it('leaves 10 manifests and the last one of the previous day on the drive', async () => {
    const phone = await createFamilyPhone();
    await createPoints(phone, 2);
    advanceDays(1);

    await createPoints(phone, 11);

    expect(listOwnPoints(phone).map((point) => point.sequence)).toEqual([
      13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 2,
    ]);
    expect(listDriveFiles(phone).filter((name) => name.endsWith('.manifest'))).toHaveLength(11);
  });

  it('prunes nothing while the newest point waits to upload', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    phone.controls.cloudMode = 'uploadPending';

    await createPoints(phone, 11);

    expect(await countRecords(await restoreOnNewPhone(phone, pointId))).toBe(1);
  });

  it('keeps the state before a restore for 180 days from that restore', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    advanceDays(170);
    await phone.backup.restoreVault(pointId);
    await createPoint(phone);
    advanceDays(20);

    await createPoints(phone, 10);

    expect(listDriveFiles(phone)).toContain(pointId);
  });
});

describe('the oldest of 10 points, after a restore from it failed', () => {
  async function failRestore() {
    const { phone } = await createPhoneAboutToPruneScan();
    const pointId = listOwnPoints(phone).at(-1).id;
    jest.spyOn(phone.services.cloudDrive, 'get').mockRejectedValueOnce(new Error('offline'));
    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('unexpected');
    return { phone, pointId };
  }

  it('is kept for a retry', async () => {
    const { phone, pointId } = await failRestore();

    await createPoints(phone, 1);

    await expect(phone.backup.restoreVault(pointId)).resolves.toBeUndefined();
  });

  it('is pruned after a week without a retry', async () => {
    const { phone, pointId } = await failRestore();
    advanceDays(8);

    await createPoints(phone, 2);

    expect(listDriveFiles(phone)).not.toContain(pointId);
  });
});

describe('invariant 8: a deleted item is in an uploaded point before it is purged', () => {
  it('includes soft-deleted rows and their files in the point', async () => {
    const phone = await createFamilyPhone();
    await phone.vault.deletions.deleteProfile(phone.profileId);
    const expectedContents = await readVaultContents(phone);

    const newPhone = await restoreOnNewPhone(phone, await createPoint(phone));

    expect(await readVaultContents(newPhone)).toEqual(expectedContents);
  });

  it('purges the rows and the file once the point is uploaded', async () => {
    const phone = await createFamilyPhone();
    await phone.vault.deletions.deleteProfile(phone.profileId);

    await createPoint(phone);

    expect(Object.values((await readVaultContents(phone)).rows).flat()).toEqual([]);
    expect(existsSync(getOriginalPath(phone))).toBe(false);
  });

  it('keeps a record whose deletion was undone during the upload', async () => {
    const phone = await createFamilyPhone();
    const expectedContents = await readVaultContents(phone);
    const deletion = await phone.vault.deletions.deleteRecord(phone.recordId);
    runDuringUpload(phone, () => deletion.undoDeletion());

    await createPoint(phone);

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });

  it('keeps a record that was added and deleted during the upload', async () => {
    const phone = await createFamilyPhone();
    runDuringUpload(phone, async () =>
      phone.vault.deletions.deleteRecord((await addRecord(phone)).id),
    );

    await createPoint(phone);

    expect((await readVaultContents(phone)).rows.records).toHaveLength(2);
  });

  it('keeps a file that is imported again while the purge removes files', async () => {
    const phone = await createFamilyPhone();
    await phone.vault.deletions.deleteRecord(phone.recordId);
    const { listDirectory } = phone.services.fileSystem;
    let pendingImport;
    jest.spyOn(phone.services.fileSystem, 'listDirectory').mockImplementationOnce((path) => {
      pendingImport = addRecord(phone, { attachments: [PASSPORT_SCAN] });
      return listDirectory(path);
    });

    await createPoint(phone);
    await pendingImport;

    expect(existsSync(getOriginalPath(phone))).toBe(true);
  });

  it('keeps a deleted document that the point lacks after a transient read failure', async () => {
    const phone = await createFamilyPhone();
    await phone.vault.deletions.deleteProfile(phone.profileId);
    const expectedContents = await readVaultContents(phone);
    jest.spyOn(phone.services.fileSystem, 'readFile').mockRejectedValueOnce(new Error('EIO'));

    await createPoint(phone);

    expect(await readVaultContents(phone)).toEqual(expectedContents);
  });

  it('purges a deleted document whose file is lost', async () => {
    const phone = await createFamilyPhone();
    rmSync(getOriginalPath(phone));
    await phone.vault.deletions.deleteRecord(phone.recordId);

    await createPoint(phone);

    expect((await readVaultContents(phone)).rows.documents).toEqual([]);
    expect(getBackupPhase(phone.getStatus())).toBe('backedUp');
  });
});
