import { DeviceError } from '@hearthfile/device';
import {
  addRecord,
  advanceDays,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  findShardChunkPath,
  flipLastBit,
  listOwnPoints,
  runDuringUpload,
} from '@hearthfile/test/backup';
import { waitForIdleDatabase } from '@hearthfile/test/waitForIdleDatabase';
import { noop } from 'es-toolkit';

import { getBackupPhase } from './BackupStatus';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

/** Advances the clock, then waits for the run that a timer started, if any. */
async function advanceSeconds(phone, secondCount) {
  await waitForIdleDatabase(phone);
  await jest.advanceTimersByTimeAsync(secondCount * 1000);
  if (!phone.getStatus().isRunning) return;
  await new Promise((resolve) =>
    phone.backup.statusStore.subscribe(({ isRunning }) => isRunning || resolve()),
  );
}

/** Has one point and a running schedule. */
async function createStartedPhone() {
  const phone = await createFamilyPhone();
  await phone.backup.start();
  return phone;
}

describe('the schedule', () => {
  it('backs up 60 s after the last change', async () => {
    const phone = await createStartedPhone();
    await addRecord(phone);
    await advanceSeconds(phone, 30);
    await addRecord(phone);

    await advanceSeconds(phone, 59);
    expect(getBackupPhase(phone.getStatus())).toBe('pending');
    await advanceSeconds(phone, 1);

    expect(getBackupPhase(phone.getStatus())).toBe('backedUp');
  });

  it('backs up 60 s after a category is hidden', async () => {
    const phone = await createStartedPhone();
    phone.settings.setHiddenCategories(['school']);

    await advanceSeconds(phone, 60);

    expect(listOwnPoints(phone)).toHaveLength(2);
  });

  it('backs up at once on going to the background', async () => {
    const phone = await createStartedPhone();
    await addRecord(phone);

    await phone.backup.schedule.handleBackground();

    expect(listOwnPoints(phone)).toHaveLength(2);
  });

  it('writes no point on activation when no work is pending', async () => {
    const phone = await createStartedPhone();
    advanceDays(1);

    await phone.backup.schedule.handleActivation();

    expect(listOwnPoints(phone)).toHaveLength(1);
  });

  it.each(['signedOut', 'uploadPending'])(
    'invariant 5: retries 30 s after a run in mode %s',
    async (cloudMode) => {
      const phone = await createFamilyPhone({ cloudMode });
      await phone.backup.start();
      phone.controls.cloudMode = 'normal';

      await advanceSeconds(phone, 30);

      expect(getBackupPhase(phone.getStatus())).toBe('backedUp');
    },
  );

  it('invariant 5: backs up again 60 s after a change during a backup', async () => {
    const phone = await createFamilyPhone();
    runDuringUpload(phone, () => addRecord(phone));
    await phone.backup.start();

    await advanceSeconds(phone, 60);

    expect(listOwnPoints(phone)).toHaveLength(2);
  });

  it('invariant 4: writes a point 30 s after a restore found the newest one corrupt', async () => {
    const phone = await createStartedPhone();
    flipLastBit(findShardChunkPath(phone));
    await expect(phone.backup.restoreVault(listOwnPoints(phone)[0].id)).rejects.toThrow('corrupt');

    await advanceSeconds(phone, 30);

    expect(listOwnPoints(phone).map((point) => point.state)).toEqual(['available', 'corrupt']);
  });

  it('does not retry in the background', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'signedOut' });
    await phone.backup.start();

    await phone.backup.schedule.handleBackground();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('invariant 13: lists the drive again every 30 s while the vault is empty', async () => {
    const oldPhone = await createFamilyPhone();
    const newPhone = await createBackupPhone({ sameAccountAs: oldPhone });
    await newPhone.backup.start();
    const pointId = await createPoint(oldPhone);

    await advanceSeconds(newPhone, 30);

    expect(newPhone.getStatus().restoreOffer.id).toBe(pointId);
  });
});

describe('the status', () => {
  it.each([
    ['signedOut', 'unavailable'],
    ['refuse', 'refused'],
    ['full', 'driveFull'],
  ])('pauses in mode %s with the reason %s', async (cloudMode, pauseReason) => {
    const phone = await createFamilyPhone({ cloudMode });

    await phone.backup.backUpNow();

    expect(phone.getStatus().pauseReason).toBe(pauseReason);
  });

  it('pauses when a drive call never settles', async () => {
    const phone = await createFamilyPhone();
    jest.spyOn(phone.services.cloudDrive, 'list').mockReturnValue(new Promise(noop));

    await Promise.all([phone.backup.backUpNow(), advanceSeconds(phone, 30)]);

    expect(phone.getStatus().pauseReason).toBe('timeout');
  });

  it('requires consent after the run whose drive call found it revoked', async () => {
    const phone = await createFamilyPhone({ cloudProvider: 'googleDrive', hasDriveConsent: true });
    jest.spyOn(phone.services.cloudDrive, 'list').mockImplementation(async () => {
      phone.controls.hasDriveConsent = false;
      throw new DeviceError('unavailable', 'status 401');
    });

    await phone.backup.backUpNow();

    expect(phone.getStatus().account.isConsentRequired).toBe(true);
  });

  it('stays paused throughout a retry that fails', async () => {
    const phone = await createFamilyPhone({ cloudMode: 'full' });
    await phone.backup.backUpNow();
    const phases = new Set();
    phone.backup.statusStore.subscribe((status) => phases.add(getBackupPhase(status)));

    await phone.backup.resumeBackup();

    expect([...phases]).toEqual(['paused']);
  });

  it('labels the 10 newest points recent and an older one daily', async () => {
    const phone = await createFamilyPhone();
    for (let index = 0; index < 11; index++) {
      advanceDays(1);
      await createPoint(phone);
    }

    expect(listOwnPoints(phone).map((point) => point.kind)).toEqual([
      ...Array(10).fill('recent'),
      'daily',
    ]);
  });
});

describe('the failure log', () => {
  async function logFailures(errors) {
    const phone = await createFamilyPhone();
    for (const error of errors) {
      jest.spyOn(phone.services.cloudDrive, 'list').mockRejectedValueOnce(error);
      await phone.backup.backUpNow();
    }
    return (await phone.vault.backupState.getState()).failures;
  }

  it('holds one entry for a repeated failure', async () => {
    const error = new DeviceError('refused', 'status 403');

    expect(await logFailures([error, error])).toEqual([
      {
        occurredAt: '2027-01-09T12:00:00.000Z',
        operation: 'backup',
        code: 'refused',
        message: 'status 403',
      },
    ]);
  });

  it('holds at most 50 entries', async () => {
    const errors = Array(30)
      .fill([new DeviceError('refused', ''), new DeviceError('unavailable', '')])
      .flat();

    expect(await logFailures(errors)).toHaveLength(50);
  });

  it('omits the message of an error that may quote a record', async () => {
    expect(await logFailures([new SyntaxError('"Maya Rivera" is not valid JSON')])).toMatchObject([
      { message: 'SyntaxError' },
    ]);
  });
});
