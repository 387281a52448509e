import {
  countRecords,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  listOwnPoints,
  restoreOnNewPhone,
} from '@hearthfile/test/backup';

async function createPhones(options) {
  const oldPhone = await createFamilyPhone(options);
  const pointId = await createPoint(oldPhone);
  const { keyId } = await oldPhone.backup.keys.loadCurrentKey();
  const newPhone = await createBackupPhone({
    ...options,
    sameAccountAs: oldPhone,
    isKeySynced: false,
  });
  return { oldPhone, newPhone, pointId, keyId };
}

const GOOGLE_ACCOUNT = { cloudProvider: 'googleDrive', hasDriveConsent: true };

it('restores with a recovery code typed in lower case with spaces', async () => {
  const { oldPhone, newPhone, pointId, keyId } = await createPhones();
  const code = await oldPhone.backup.keys.getRecoveryCode();

  await newPhone.backup.keys.importRecoveryCode(code.toLowerCase().replaceAll('-', ' '), keyId);
  await newPhone.backup.restoreVault(pointId);

  expect(await countRecords(newPhone)).toBe(1);
});

it('rejects the recovery code of another key', async () => {
  const { newPhone, keyId } = await createPhones();

  expect(await newPhone.backup.keys.importRecoveryCode('0'.repeat(52), keyId)).toEqual({
    status: 'wrongKey',
  });
});

it('transfers the key to a new Android phone through the password manager', async () => {
  const { oldPhone, newPhone, pointId, keyId } = await createPhones(GOOGLE_ACCOUNT);
  await oldPhone.backup.keys.saveKeyToPasswordManager();

  await newPhone.backup.keys.importFromPasswordManager(keyId);
  await newPhone.backup.restoreVault(pointId);

  expect(newPhone.getStatus().keyState).toBe('saved');
});

it('does not count the key as saved when the user declines the prompt', async () => {
  const phone = await createFamilyPhone({ ...GOOGLE_ACCOUNT, shouldAcceptPrompts: false });
  await createPoint(phone);

  await phone.backup.keys.saveKeyToPasswordManager();

  expect(phone.getStatus().keyState).toBe('notSaved');
});

it('adopts the key of a point that is restored into an empty vault', async () => {
  const oldPhone = await createFamilyPhone();

  const newPhone = await restoreOnNewPhone(oldPhone, await createPoint(oldPhone));

  expect(await newPhone.backup.keys.getRecoveryCode()).toBe(
    await oldPhone.backup.keys.getRecoveryCode(),
  );
});

it('keeps its own key when a point replaces a vault with content', async () => {
  const oldPhone = await createFamilyPhone();
  const newPhone = await createFamilyPhone({ sameAccountAs: oldPhone });
  const expectedCode = await newPhone.backup.keys.getRecoveryCode();

  await newPhone.backup.restoreVault(await createPoint(oldPhone));

  expect(await newPhone.backup.keys.getRecoveryCode()).toBe(expectedCode);
});

describe('hasRecoveryCodeChanged after a restore with a recovery code', () => {
  async function restoreWithCode(createPhone) {
    const { oldPhone, pointId, keyId } = await createPhones();
    const phone = await createPhone({ sameAccountAs: oldPhone, isKeySynced: false });
    await phone.backup.keys.importRecoveryCode(await oldPhone.backup.keys.getRecoveryCode(), keyId);
    await phone.backup.restoreVault(pointId);
    await createPoint(phone);
    return phone;
  }

  it('is false when the vault was empty', async () => {
    const phone = await restoreWithCode(createBackupPhone);

    expect(phone.getStatus().hasRecoveryCodeChanged).toBe(false);
  });

  it('is true when the vault had content', async () => {
    const phone = await restoreWithCode(createFamilyPhone);

    expect(phone.getStatus().hasRecoveryCodeChanged).toBe(true);
  });

  it('becomes false when the new code is saved', async () => {
    const phone = await restoreWithCode(createFamilyPhone);

    await phone.backup.keys.markKeySaved();

    expect(phone.getStatus().hasRecoveryCodeChanged).toBe(false);
  });
});

it('creates no key when the keychain cannot be read', async () => {
  const phone = await createFamilyPhone();
  await createPoint(phone);
  jest.spyOn(phone.services.keyStore, 'get').mockRejectedValue(new Error('keychain is locked'));
  const createKey = jest.spyOn(phone.services.keyStore, 'create');

  await phone.backup.backUpNow();

  expect(createKey).not.toHaveBeenCalled();
});

it('backs up under a new key when the keychain lost the old one, and keeps the old point', async () => {
  const phone = await createFamilyPhone();
  await createPoint(phone);
  jest.spyOn(phone.services.keyStore, 'get').mockResolvedValueOnce(null);

  await phone.backup.resumeBackup();

  const newPhones = await Promise.all(
    listOwnPoints(phone).map(({ id }) => restoreOnNewPhone(phone, id)),
  );
  expect(await Promise.all(newPhones.map(countRecords))).toEqual([1, 1]);
});
