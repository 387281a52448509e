import { createTestPhone } from './createTestPhone';

const CREDENTIAL = { username: 'key-1', password: 'ABCD-EFGH' };

describe('a second phone on the same account', () => {
  it('lists the files that the first phone uploaded', async () => {
    const firstPhone = createTestPhone();
    await firstPhone.services.cloudDrive.put('a.chunk', new Uint8Array(3));

    const { cloudDrive } = createTestPhone({ sameAccountAs: firstPhone }).services;

    expect(await cloudDrive.list()).toEqual([{ name: 'a.chunk', byteSize: 3, isUploaded: true }]);
  });

  it('has the backup key when isKeySynced is true', async () => {
    const firstPhone = createTestPhone();
    const key = await firstPhone.services.keyStore.create();

    const { keyStore } = createTestPhone({ sameAccountAs: firstPhone, isKeySynced: true }).services;

    expect(await keyStore.get(key.keyId)).toEqual(key);
  });

  it('lacks the backup key when isKeySynced is false', async () => {
    const firstPhone = createTestPhone();
    const key = await firstPhone.services.keyStore.create();

    const { keyStore } = createTestPhone({
      sameAccountAs: firstPhone,
      isKeySynced: false,
    }).services;

    expect(await keyStore.get(key.keyId)).toBeNull();
  });

  it('picks the password that the first phone saved', async () => {
    const firstPhone = createTestPhone({ cloudProvider: 'googleDrive' });
    await firstPhone.services.passwordManager.savePassword(CREDENTIAL);

    const { passwordManager } = createTestPhone({ sameAccountAs: firstPhone }).services;

    expect(await passwordManager.pickPassword()).toEqual(CREDENTIAL);
  });

  it('lacks the device key', async () => {
    const firstPhone = createTestPhone();
    await firstPhone.services.deviceKeyStore.saveDeviceKey(new Uint8Array(32));

    const { deviceKeyStore } = createTestPhone({ sameAccountAs: firstPhone }).services;

    expect(await deviceKeyStore.getDeviceKey()).toBeNull();
  });
});

it('rejects Google Drive calls before consent', async () => {
  const { cloudDrive } = createTestPhone({ cloudProvider: 'googleDrive' }).services;

  await expect(cloudDrive.list()).rejects.toMatchObject({ code: 'unavailable' });
});

it('rejects a notification whose fireAt is in the past', async () => {
  const { notificationScheduler } = createTestPhone();
  const notification = {
    id: 'a',
    recordId: 'b',
    title: '',
    body: '',
    fireAt: '2020-01-01T09:00:00Z',
  };

  await expect(notificationScheduler.scheduleNotification(notification)).rejects.toThrow(
    'fireAt 2020-01-01T09:00:00Z is not in the future',
  );
});

it('copies a picked file into the cache directory', async () => {
  const { filePicker, rootDirectory } = createTestPhone();
  filePicker.enqueueFiles({ fileName: 'card.jpg', bytes: new Uint8Array(3) });

  expect(await filePicker.pickFiles('photoLibrary', 1)).toEqual([
    { fileName: 'card.jpg', path: expect.stringContaining(`${rootDirectory}/cache/`) },
  ]);
});
