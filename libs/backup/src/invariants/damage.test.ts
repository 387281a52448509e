import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { DeviceError } from '@hearthfile/device';
import {
  addRecord,
  countRecords,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  findShardChunkPath,
  flipLastBit,
  getDrivePath,
  getOriginalPath,
  listOwnPoints,
  PASSPORT_SCAN,
  readVaultContents,
  replaceInHeader,
  restoreOnNewPhone,
} from '@hearthfile/test/backup';
import { buildDocument, buildProfile } from '@hearthfile/test/builders';

import { createBackupCipher } from '../format/BackupCipher';
import { getInstallationId } from '../format/fileNames';
import { getBackupPhase } from '../service/BackupStatus';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

async function createNewPhone(oldPhone) {
  const pointId = await createPoint(oldPhone);
  return { phone: await createBackupPhone({ sameAccountAs: oldPhone }), pointId };
}

async function listCorruptPointIds(phone) {
  return (await phone.vault.backupState.getState()).corruptPointIds;
}

describe('invariant 11: only a failed check marks a point corrupt', () => {
  it.each([
    ['a modified shard', (phone) => flipLastBit(findShardChunkPath(phone))],
    ['a truncated shard', (phone) => truncateSync(findShardChunkPath(phone), 5)],
    ['a modified manifest body', (_phone, path) => flipLastBit(path)],
    [
      'a modified header',
      (_phone, path) => replaceInHeader(path, '"profileCount":1', '"profileCount":2'),
    ],
    ['a header that is not JSON', (_phone, path) => replaceInHeader(path, '{', '<')],
    ['an empty manifest', (_phone, path) => truncateSync(path)],
  ])('marks the point for %s', async (_title, damageDrive) => {
    const { phone, pointId } = await createNewPhone(await createFamilyPhone());
    damageDrive(phone, getDrivePath(phone, pointId));

    await expect(phone.backup.restoreVault(pointId)).rejects.toMatchObject({
      failure: { code: 'corrupt' },
    });

    expect(await listCorruptPointIds(phone)).toEqual([pointId]);
  });

  it.each([
    ['keyMissing', (phone) => (phone.controls.isKeySynced = false)],
    ['driveUnavailable', (phone) => (phone.controls.cloudMode = 'signedOut')],
    [
      'timeout',
      (phone) =>
        jest
          .spyOn(phone.services.cloudDrive, 'get')
          .mockRejectedValue(new DeviceError('timeout', 'get')),
    ],
    [
      'diskFull',
      (phone) =>
        jest
          .spyOn(phone.services.fileSystem, 'writeFile')
          .mockRejectedValue(new DeviceError('diskFull', 'ENOSPC')),
    ],
    ['notSynced', (phone) => rmSync(findShardChunkPath(phone))],
    [
      'newerVersion',
      (_phone, path) => replaceInHeader(path, '"formatVersion":1', '"formatVersion":2'),
    ],
    [
      'newerVersion',
      (_phone, path) => replaceInHeader(path, '"schemaVersion":', '"schemaVersion":9'),
    ],
  ])('reports %s and does not mark the point (case %#)', async (code, causeFailure) => {
    const { phone, pointId } = await createNewPhone(await createFamilyPhone());
    causeFailure(phone, getDrivePath(phone, pointId));

    await expect(phone.backup.restoreVault(pointId)).rejects.toMatchObject({ failure: { code } });

    expect(await listCorruptPointIds(phone)).toEqual([]);
  });

  it('clears the mark when a retry verifies the point', async () => {
    const { phone, pointId } = await createNewPhone(await createFamilyPhone());
    flipLastBit(getDrivePath(phone, pointId));
    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('corrupt');
    flipLastBit(getDrivePath(phone, pointId));

    await phone.backup.restoreVault(pointId);

    expect(await listCorruptPointIds(phone)).toEqual([]);
  });
});

describe('invariant 12: one damaged document blocks no other data', () => {
  it.each([
    ['corrupt', flipLastBit, 1],
    ['notSynced', rmSync, 0],
  ])('stops and names a document that is %s', async (reason, damageFile, corruptPointCount) => {
    const { phone, pointId } = await createNewPhone(await createFamilyPhone());
    damageFile(findDocumentChunkPath(phone));

    await expect(phone.backup.restoreVault(pointId)).rejects.toMatchObject({
      failure: {
        code: 'documentsUnavailable',
        documents: [{ fileName: 'Passport.jpg', profileName: 'Maya Rivera', reason }],
      },
    });
    expect(await countRecords(phone)).toBe(0);
    expect(await listCorruptPointIds(phone)).toHaveLength(corruptPointCount);
  });

  it('stops for a chunk with a valid tag and the wrong SHA-256', async () => {
    const oldPhone = await createFamilyPhone();
    const { phone, pointId } = await createNewPhone(oldPhone);
    const key = await oldPhone.backup.keys.loadCurrentKey();
    const cipher = await createBackupCipher(phone.services.crypto, key, getInstallationId(pointId));
    const chunkPath = findDocumentChunkPath(phone);
    const otherBytes = new Uint8Array(PASSPORT_SCAN.bytes.length);
    writeFileSync(chunkPath, await cipher.encryptBytes(otherBytes, basename(chunkPath)));

    await expect(phone.backup.restoreVault(pointId)).rejects.toMatchObject({
      failure: { documents: [{ reason: 'corrupt' }] },
    });
  });

  it('restores everything else on request', async () => {
    const oldPhone = await createFamilyPhone();
    const visaScan = buildDocument('visa scan');
    await addRecord(oldPhone, { attachments: [visaScan] });
    const { phone, pointId } = await createNewPhone(oldPhone);
    flipLastBit(findDocumentChunkPath(phone));

    await phone.backup.restoreVault(pointId, { shouldSkipUnavailableDocuments: true });

    expect(await countRecords(phone)).toBe(2);
    expect(Object.values((await readVaultContents(phone)).fileHashes)).toEqual([visaScan.sha256]);
  });

  it('restores a profile without its damaged photo', async () => {
    const oldPhone = await createBackupPhone();
    await oldPhone.vault.profiles.saveProfile(buildProfile({ photo: PASSPORT_SCAN }));
    const { phone, pointId } = await createNewPhone(oldPhone);
    flipLastBit(findDocumentChunkPath(phone));

    await phone.backup.restoreVault(pointId, { shouldSkipUnavailableDocuments: true });

    expect(await phone.vault.profiles.listProfiles()).toMatchObject([
      { name: 'Maya Rivera', photoId: null },
    ]);
  });

  it('does not stop for a damaged document that the user had deleted', async () => {
    const oldPhone = await createFamilyPhone();
    await oldPhone.vault.deletions.deleteRecord(oldPhone.recordId);
    const { phone, pointId } = await createNewPhone(oldPhone);
    flipLastBit(findDocumentChunkPath(phone));

    await phone.backup.restoreVault(pointId);

    expect(await phone.vault.profiles.listProfiles()).toHaveLength(1);
  });

  it('skips a damaged local file and names it in the status', async () => {
    const phone = await createFamilyPhone();
    flipLastBit(getOriginalPath(phone));

    await phone.backup.backUpNow();

    expect(getBackupPhase(phone.getStatus())).toBe('backedUp');
    expect(phone.getStatus().skippedSha256s).toEqual([PASSPORT_SCAN.sha256]);
  });

  it('writes no further point for a file that stays damaged', async () => {
    const phone = await createFamilyPhone();
    flipLastBit(getOriginalPath(phone));
    await createPoint(phone);

    await createPoint(phone);

    expect(listOwnPoints(phone)).toHaveLength(1);
  });

  it('backs up a skipped file once it can be read again', async () => {
    const phone = await createFamilyPhone();
    jest.spyOn(phone.services.fileSystem, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    await createPoint(phone);

    await phone.backup.resumeBackup();

    expect(phone.getStatus().skippedSha256s).toEqual([]);
  });

  it('keeps the uploaded copy of a local file that was damaged later', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    flipLastBit(getOriginalPath(phone));
    await addRecord(phone);

    const newPhone = await restoreOnNewPhone(phone, await createPoint(phone));

    expect(Object.values((await readVaultContents(newPhone)).fileHashes)).toEqual([
      PASSPORT_SCAN.sha256,
    ]);
  });

  it('distinguishes a skipped document from one that has not synced', async () => {
    const oldPhone = await createFamilyPhone();
    flipLastBit(getOriginalPath(oldPhone));
    const { phone, pointId } = await createNewPhone(oldPhone);

    await expect(phone.backup.restoreVault(pointId)).rejects.toMatchObject({
      failure: { documents: [{ reason: 'skipped' }] },
    });
  });
});
