import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildDocument, buildRecord } from '@hearthfile/test/builders';
import { corruptTable } from '@hearthfile/test/corruptTable';
import { createTestPhone } from '@hearthfile/test/createTestPhone';
import { createTestVault } from '@hearthfile/test/createTestVault';

import { archiveUnreadableVault, openVault } from './openVault';

function readAllFiles(directory) {
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => readFileSync(join(file.parentPath, file.name))));
}

it('keeps a profile across a restart', async () => {
  const { phone, vault } = await createTestVault();
  await vault.close();

  const reopenedVault = await openVault(phone.services);

  expect(await reopenedVault.profiles.listProfiles()).toMatchObject([{ name: 'Maya Rivera' }]);
});

it('stores no plaintext name, value or document', async () => {
  const { phone, vault, profileId } = await createTestVault();
  const attachments = [buildDocument('scanned pixels')];

  await vault.records.saveRecord(buildRecord(profileId, { attachments }));

  expect(readAllFiles(phone.rootDirectory).toString('latin1')).not.toMatch(/Rivera|scanned pixels/);
});

it('opens an attachment after the root directory moved', async () => {
  const { phone, vault, profileId } = await createTestVault();
  const draft = buildDocument('front');
  await vault.records.saveRecord(buildRecord(profileId, { attachments: [draft] }));
  await vault.close();
  const movedPhone = createTestPhone();
  cpSync(join(phone.rootDirectory, 'data'), join(movedPhone.rootDirectory, 'data'), {
    recursive: true,
  });
  rmSync(join(phone.rootDirectory, 'data/vault'), { recursive: true });

  const movedVault = await openVault({
    ...movedPhone.services,
    deviceKeyStore: phone.services.deviceKeyStore,
  });

  const [document] = await movedVault.documents.listAttachments(profileId);
  expect(await movedVault.documents.readOriginal(document)).toEqual(draft.bytes);
});

it('reports a corrupt page when a statement reads it', async () => {
  const { phone, vault } = await createTestVault();
  const listener = jest.fn();
  await corruptTable(phone, 'profiles');
  await vault.close();
  const reopenedVault = await openVault(phone.services);
  reopenedVault.subscribeToCorruption(listener);

  await expect(reopenedVault.profiles.listProfiles()).rejects.toMatchObject({
    code: 'databaseUnreadable',
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('when the device key is missing', () => {
  async function createServicesWithoutKey() {
    const { phone, vault } = await createTestVault();
    await vault.close();
    return { ...phone.services, deviceKeyStore: createTestPhone().services.deviceKeyStore };
  }

  it('rejects with keyUnavailable', async () => {
    const services = await createServicesWithoutKey();

    await expect(openVault(services)).rejects.toMatchObject({ code: 'keyUnavailable' });
  });

  it('creates no replacement key', async () => {
    const services = await createServicesWithoutKey();

    await Promise.allSettled([openVault(services)]);

    expect(await services.deviceKeyStore.getDeviceKey()).toBeNull();
  });

  it('keeps the archived vault beside a new one', async () => {
    const services = await createServicesWithoutKey();

    await archiveUnreadableVault(services);
    await openVault(services);

    const { dataDirectory } = await services.fileSystem.getDirectories();
    expect(readdirSync(dataDirectory)).toEqual(
      expect.arrayContaining(['vault', expect.stringMatching(/^vault-unreadable-/)]),
    );
  });
});

it('rejects with keyUnavailable when the keychain cannot be read', async () => {
  const { services } = createTestPhone();
  jest
    .spyOn(services.deviceKeyStore, 'getDeviceKey')
    .mockRejectedValue(new Error('Keychain locked'));

  await expect(openVault(services)).rejects.toMatchObject({ code: 'keyUnavailable' });
});

it('rejects a corrupt database with databaseUnreadable', async () => {
  const { services, rootDirectory } = createTestPhone();
  await services.deviceKeyStore.saveDeviceKey(new Uint8Array(32));
  await services.fileSystem.createDirectory(join(rootDirectory, 'data/vault'));
  writeFileSync(join(rootDirectory, 'data/vault/vault.db'), Buffer.alloc(8192, 1));

  await expect(openVault(services)).rejects.toMatchObject({ code: 'databaseUnreadable' });
});

it('rejects a database of a newer app version', async () => {
  const { phone, vault } = await createTestVault();
  await phone.services.sqlDatabase.execute({ sql: 'PRAGMA user_version = 999' });
  await vault.close();

  await expect(openVault(phone.services)).rejects.toMatchObject({ code: 'newerVersion' });
});
