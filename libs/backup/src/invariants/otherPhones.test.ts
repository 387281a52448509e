import { rmSync } from 'node:fs';

import { DeviceError } from '@hearthfile/device';
import {
  addRecord,
  advanceDays,
  countRecords,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  getDrivePath,
  listDriveFiles,
  relaunchPhone,
  restoreOnNewPhone,
} from '@hearthfile/test/backup';

import { getInstallationId } from '../format/fileNames';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

async function createOldPhone() {
  const oldPhone = await createFamilyPhone();
  const pointId = await createPoint(oldPhone);
  return { oldPhone, pointId, oldInstallationId: getInstallationId(pointId) };
}

describe('invariant 3: an installation deletes only files with its own id', () => {
  it('keeps every file of another phone at any age', async () => {
    const { oldPhone } = await createOldPhone();
    const oldNames = listDriveFiles(oldPhone);
    advanceDays(400);
    const newPhone = await createFamilyPhone({ sameAccountAs: oldPhone });

    for (let index = 0; index < 12; index++) {
      await addRecord(newPhone);
      await createPoint(newPhone);
    }

    expect(listDriveFiles(oldPhone)).toEqual(expect.arrayContaining(oldNames));
  });

  it('refuses to remove the backups of another phone before an upload or a restore', async () => {
    const { oldPhone, oldInstallationId } = await createOldPhone();
    const newPhone = await createFamilyPhone({
      sameAccountAs: oldPhone,
      cloudMode: 'uploadPending',
    });
    await createPoint(newPhone);

    await expect(newPhone.backup.removeOtherBackups(oldInstallationId)).rejects.toThrow(
      'canRemoveOtherBackups is false',
    );
  });

  it('offers the removal after a completed restore', async () => {
    const { oldPhone, pointId } = await createOldPhone();

    const newPhone = await restoreOnNewPhone(oldPhone, pointId);

    expect(newPhone.getStatus().canRemoveOtherBackups).toBe(true);
  });

  it('removes every file of the other phone on request', async () => {
    const { oldPhone, pointId, oldInstallationId } = await createOldPhone();
    const newPhone = await restoreOnNewPhone(oldPhone, pointId);
    await createPoint(newPhone);

    await newPhone.backup.removeOtherBackups(oldInstallationId);

    expect(listDriveFiles(newPhone).map(getInstallationId)).not.toContain(oldInstallationId);
  });

  it('keeps its own files when it removes those of the other phone', async () => {
    const { oldPhone, pointId, oldInstallationId } = await createOldPhone();
    const newPhone = await restoreOnNewPhone(oldPhone, pointId);
    const newPointId = await createPoint(newPhone);

    await newPhone.backup.removeOtherBackups(oldInstallationId);

    expect(await countRecords(await restoreOnNewPhone(newPhone, newPointId))).toBe(1);
  });

  describe('after a removal that was interrupted between the manifests and the chunks', () => {
    async function interruptRemoval() {
      const { oldPhone, pointId, oldInstallationId } = await createOldPhone();
      const newPhone = await restoreOnNewPhone(oldPhone, pointId);
      const { delete: deleteFile } = newPhone.services.cloudDrive;
      jest
        .spyOn(newPhone.services.cloudDrive, 'delete')
        .mockImplementationOnce(deleteFile)
        .mockRejectedValueOnce(new DeviceError('timeout', 'delete'));
      await expect(newPhone.backup.removeOtherBackups(oldInstallationId)).rejects.toThrow('delete');
      return { oldPhone, oldInstallationId, newPhone: await relaunchPhone(newPhone) };
    }

    it('deletes the remaining chunks in the next run', async () => {
      const { newPhone, oldInstallationId } = await interruptRemoval();

      await newPhone.backup.resumeBackup();

      expect(listDriveFiles(newPhone).map(getInstallationId)).not.toContain(oldInstallationId);
    });

    it('keeps a point that the other phone has written since', async () => {
      const { oldPhone, newPhone } = await interruptRemoval();
      const pointId = await createPoint(oldPhone);

      await newPhone.backup.resumeBackup();

      expect(await countRecords(await restoreOnNewPhone(oldPhone, pointId))).toBe(1);
    });
  });

  it('refuses to remove its own backups', async () => {
    const { oldPhone, oldInstallationId } = await createOldPhone();

    await expect(oldPhone.backup.removeOtherBackups(oldInstallationId)).rejects.toThrow(
      'is this installation',
    );
  });
});

describe('invariant 13: an empty listing proves nothing', () => {
  it('offers the newest point of another phone when a later listing first shows it', async () => {
    const oldPhone = await createFamilyPhone();
    const newPhone = await createFamilyPhone({ sameAccountAs: oldPhone });
    await newPhone.backup.resumeBackup();
    await newPhone.backup.dismissRestoreOffer();
    await createPoint(oldPhone);
    await addRecord(oldPhone);
    const pointId = await createPoint(oldPhone);

    await newPhone.backup.resumeBackup();

    expect(newPhone.getStatus().restoreOffer).toMatchObject({
      id: pointId,
      header: { profileCount: 1, documentCount: 1 },
    });
  });

  it('makes no offer when the listing fails', async () => {
    const { oldPhone } = await createOldPhone();
    const newPhone = await createBackupPhone({ sameAccountAs: oldPhone, cloudMode: 'signedOut' });

    await newPhone.backup.resumeBackup();

    expect(newPhone.getStatus().restoreOffer).toBeNull();
  });

  it('makes the offer without details when the manifest cannot be downloaded', async () => {
    const { oldPhone, pointId } = await createOldPhone();
    const newPhone = await createBackupPhone({ sameAccountAs: oldPhone });
    jest.spyOn(newPhone.services.cloudDrive, 'get').mockRejectedValue(new Error('offline'));

    await newPhone.backup.resumeBackup();

    expect(newPhone.getStatus().restoreOffer).toMatchObject({ id: pointId, header: null });
  });

  it('loads the earlier points when the newest manifest times out', async () => {
    const { oldPhone, pointId } = await createOldPhone();
    await addRecord(oldPhone);
    const newestPointId = await createPoint(oldPhone);
    const newPhone = await createBackupPhone({ sameAccountAs: oldPhone });
    const { get } = newPhone.services.cloudDrive;
    jest
      .spyOn(newPhone.services.cloudDrive, 'get')
      .mockImplementation((name) =>
        name === newestPointId ? Promise.reject(new DeviceError('timeout', 'get')) : get(name),
      );
    await newPhone.backup.resumeBackup();

    await expect(newPhone.backup.loadRestorePoints()).rejects.toThrow('get');

    expect(newPhone.getStatus().restorePoints[1]).toMatchObject({
      id: pointId,
      state: 'available',
    });
  });

  it('remembers a declined offer after a relaunch, and still lists the points', async () => {
    const { oldPhone, pointId } = await createOldPhone();
    const newPhone = await createBackupPhone({ sameAccountAs: oldPhone });
    await newPhone.backup.resumeBackup();
    await newPhone.backup.dismissRestoreOffer();
    const relaunchedPhone = await relaunchPhone(newPhone);

    await relaunchedPhone.backup.loadRestorePoints();

    expect(relaunchedPhone.getStatus()).toMatchObject({
      restoreOffer: null,
      restorePoints: [{ id: pointId, state: 'available' }],
    });
  });

  it('ends the offer after a restore', async () => {
    const { oldPhone, pointId } = await createOldPhone();

    const newPhone = await restoreOnNewPhone(oldPhone, pointId);

    expect(newPhone.getStatus().restoreOffer).toBeNull();
  });
});

describe('invariant 2: a point that the drive no longer has is not a backup', () => {
  /** As after a switch to another account, whose drive is full. */
  async function createPhoneWithEmptiedDrive() {
    const phone = await createFamilyPhone();
    await createPoint(phone);
    listDriveFiles(phone).forEach((name) => rmSync(getDrivePath(phone, name)));
    jest
      .spyOn(phone.services.cloudDrive, 'put')
      .mockRejectedValue(new DeviceError('driveFull', 'quota exceeded'));
    await phone.backup.resumeBackup();
    return phone;
  }

  it('reports no lastBackupAt', async () => {
    const phone = await createPhoneWithEmptiedDrive();

    expect(phone.getStatus().lastBackupAt).toBeNull();
  });

  it('does not offer to remove the backups of another phone', async () => {
    const phone = await createPhoneWithEmptiedDrive();

    expect(phone.getStatus().canRemoveOtherBackups).toBe(false);
  });
});
