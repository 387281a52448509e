import { rmSync, truncateSync } from 'node:fs';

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
  listDriveFiles,
  listOwnPoints,
  readVaultContents,
  relaunchPhone,
  restoreOnNewPhone,
  runDuringUpload,
} from '@hearthfile/test/backup';
import { buildDocument } from '@hearthfile/test/builders';

import { getBackupPhase } from '../service/BackupStatus';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

describe('invariant 1: the manifest is written last', () => {
  it('puts the manifest only after every chunk is on the drive', async () => {
    const phone = await createFamilyPhone();
    const { put } = phone.services.cloudDrive;
    let namesBeforeManifest = [];
    jest.spyOn(phone.services.cloudDrive, 'put').mockImplementation((name, bytes) => {
      if (name.endsWith('.manifest')) namesBeforeManifest = listDriveFiles(phone);
      return put(name, bytes);
    });

    const pointId = await createPoint(phone);

    expect([...namesBeforeManifest, pointId].sort()).toEqual(listDriveFiles(phone));
  });

  it('uploads only what is missing after an interrupted backup', async () => {
    const phone = await createFamilyPhone();
    const put = jest
      .spyOn(phone.services.cloudDrive, 'put')
      .mockRejectedValueOnce(new Error('interrupted'));
    await phone.backup.backUpNow();
    const uploadedNames = listDriveFiles(phone);
    put.mockClear();

    await createPoint(phone);

    const resumedNames = put.mock.calls.map(([name]) => name);
    expect([...uploadedNames, ...resumedNames].sort()).toEqual(listDriveFiles(phone));
  });

  it('does not reuse the sequence number of an interrupted backup', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'full' });
    await phone.backup.backUpNow();
    phone.controls.cloudMode = 'normal';

    expect(await createPoint(phone)).toMatch(/\.2\.manifest$/);
  });
});

describe('invariant 2: "backed up" means uploaded', () => {
  it('reports waitingToUpload and no lastBackupAt while the files are local copies', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'uploadPending' });

    await phone.backup.backUpNow();

    expect(getBackupPhase(phone.getStatus())).toBe('waitingToUpload');
    expect(phone.getStatus().lastBackupAt).toBeNull();
  });

  it('sets lastBackupAt to the time of the snapshot once the files are uploaded', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'uploadPending' });
    await phone.backup.backUpNow();
    advanceDays(1);
    phone.controls.cloudMode = 'normal';

    await phone.backup.resumeBackup();

    expect(getBackupPhase(phone.getStatus())).toBe('backedUp');
    expect(phone.getStatus().lastBackupAt).toBe('2027-01-09T12:00:00.000Z');
  });

  it('does not count a chunk that arrived truncated', async () => {
    const phone = await createFamilyPhone();
    const { put } = phone.services.cloudDrive;
    jest
      .spyOn(phone.services.cloudDrive, 'put')
      .mockImplementationOnce((name, bytes) => put(name, bytes.subarray(1)));

    await phone.backup.backUpNow();

    expect(phone.getStatus().lastBackupAt).toBeNull();
  });

  it('reports waitingToUpload while the repair of an uploaded point is a local copy', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    rmSync(findDocumentChunkPath(phone));
    phone.controls.cloudMode = 'uploadPending';

    await phone.backup.resumeBackup();

    expect(getBackupPhase(phone.getStatus())).toBe('waitingToUpload');
  });

  it('purges nothing while the point waits', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'uploadPending' });
    await phone.vault.deletions.deleteRecord(phone.recordId);

    await phone.backup.backUpNow();

    expect((await readVaultContents(phone)).rows.records).toHaveLength(1);
  });
});

describe('invariant 4: every backup repairs', () => {
  it.each([
    ['a missing document chunk', (phone) => rmSync(findDocumentChunkPath(phone))],
    ['a truncated document chunk', (phone) => truncateSync(findDocumentChunkPath(phone), 10)],
    ['a missing chunk of an unchanged shard', (phone) => rmSync(findShardChunkPath(phone))],
  ])('uploads %s again on activation, without a new point', async (_title, damageDrive) => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    damageDrive(phone);

    await phone.backup.resumeBackup();

    expect(listOwnPoints(phone)).toHaveLength(1);
    expect(await readVaultContents(await restoreOnNewPhone(phone, pointId))).toEqual(
      await readVaultContents(phone),
    );
  });

  it('uploads the whole vault again after the drive was emptied', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    rmSync(phone.driveDirectory, { recursive: true });

    await phone.backup.resumeBackup();

    const newPhone = await restoreOnNewPhone(phone, listOwnPoints(phone)[0].id);
    expect(await readVaultContents(newPhone)).toEqual(await readVaultContents(phone));
  });

  it('replaces a chunk of the right size once a restore has found it corrupt', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    flipLastBit(findShardChunkPath(phone));
    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('corrupt');

    await phone.backup.resumeBackup();

    expect(await countRecords(await restoreOnNewPhone(phone, pointId))).toBe(1);
  });

  it('makes a backup pending when a restore finds the newest point corrupt', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    flipLastBit(findShardChunkPath(phone));

    await expect(phone.backup.restoreVault(pointId)).rejects.toThrow('corrupt');

    expect(getBackupPhase(phone.getStatus())).toBe('pending');
  });
});

describe('invariant 5: no pending change is lost', () => {
  it('backs up a change on the first activation after a kill', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    await addRecord(phone);
    const relaunchedPhone = await relaunchPhone(phone);

    await relaunchedPhone.backup.resumeBackup();

    expect(listOwnPoints(relaunchedPhone)).toHaveLength(2);
  });

  it('backs up a change of the hidden categories after a kill', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    phone.settings.setHiddenCategories(['school']);
    const relaunchedPhone = await relaunchPhone(phone);

    await relaunchedPhone.backup.resumeBackup();

    const newPhone = await restoreOnNewPhone(phone, listOwnPoints(relaunchedPhone)[0].id);
    expect(newPhone.settings.getHiddenCategories()).toEqual(['school']);
  });

  it('keeps an edit pending that was made while its shard was uploading', async () => {
    const phone = await createFamilyPhone();
    runDuringUpload(phone, () => phone.vault.reminders.setDismissed(phone.recordId, true));

    await phone.backup.backUpNow();

    expect(getBackupPhase(phone.getStatus())).toBe('pending');
  });

  it('starts no backup until a running restore has ended', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);
    const events = [];
    phone.backup.statusStore.subscribe(({ isRunning }) => isRunning && events.push('backup'));

    await Promise.all([
      phone.backup.restoreVault(pointId, { onProgress: () => events.push('restore') }),
      phone.backup.backUpNow(),
    ]);

    expect(events.join(' ')).toMatch(/^(restore )+(backup ?)+$/);
  });

  it('runs concurrent requests one at a time', async () => {
    const phone = await createFamilyPhone();

    await Promise.all([phone.backup.backUpNow(), phone.backup.backUpNow()]);

    expect(listOwnPoints(phone)).toHaveLength(1);
  });

  it('uploads the manifest, a new document and at most two shards for a new record', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    await addRecord(phone, { attachments: [buildDocument('visa scan')] });
    const put = jest.spyOn(phone.services.cloudDrive, 'put');

    await createPoint(phone);

    expect(put.mock.calls.length).toBeLessThanOrEqual(4);
  });
});

describe('invariant 6: idle triggers do not evict history', () => {
  it('writes no point without a change when the day has one', async () => {
    const phone = await createFamilyPhone();
    const pointId = await createPoint(phone);

    expect(await createPoint(phone)).toBe(pointId);
  });

  it('writes one point without a change when the day has none', async () => {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    advanceDays(1);

    await createPoint(phone);
    await createPoint(phone);

    expect(listOwnPoints(phone)).toHaveLength(2);
  });

  it('does not count a purge as a change', async () => {
    const phone = await createFamilyPhone();
    await phone.vault.deletions.deleteRecord(phone.recordId);
    const pointId = await createPoint(phone);

    expect(await createPoint(phone)).toBe(pointId);
  });

  it('does not back up a vault that never held anything', async () => {
    const phone = await createBackupPhone();
    phone.settings.setHiddenCategories(['school']);

    await phone.backup.backUpNow();

    expect(listDriveFiles(phone)).toEqual([]);
  });
});
