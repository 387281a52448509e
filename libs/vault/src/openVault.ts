import { isDeviceError } from '@hearthfile/device';
import { noop } from 'es-toolkit';

import { Database } from './database/Database';
import { migrateSchema } from './database/migrateSchema';
import { EncryptedDirectory } from './files/EncryptedDirectory';
import { FileStore } from './files/FileStore';
import type { VaultServices } from './repositories/VaultContext';
import { createVault, type Vault } from './Vault';
import { VaultOpenError } from './VaultOpenError';

const DATABASE_FILE_NAME = 'vault.db';
const DEVICE_KEY_BYTE_COUNT = 32;

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA temp_store = MEMORY',
  // Up to 32 MiB of decrypted pages, so that a repeated query decrypts nothing.
  'PRAGMA cache_size = -32768',
];

async function getVaultDirectory({ fileSystem }: VaultServices): Promise<string> {
  const { dataDirectory } = await fileSystem.getDirectories();
  return `${dataDirectory}/vault`;
}

/** Creates a key only when there is no database that an earlier key encrypted. */
async function loadDeviceKey(
  { crypto, deviceKeyStore, fileSystem }: VaultServices,
  directory: string,
): Promise<Uint8Array> {
  const storedKey = await deviceKeyStore.getDeviceKey().catch((cause: unknown) => {
    throw new VaultOpenError('keyUnavailable', 'getDeviceKey rejected', { cause });
  });
  if (storedKey) return storedKey;

  if (await fileSystem.pathExists(`${directory}/${DATABASE_FILE_NAME}`)) {
    throw new VaultOpenError(
      'keyUnavailable',
      `${DATABASE_FILE_NAME} exists but the device key does not`,
    );
  }
  const newKey = await crypto.generateRandomBytes(DEVICE_KEY_BYTE_COUNT);
  await deviceKeyStore.saveDeviceKey(newKey);
  return newKey;
}

async function openDatabase(
  { sqlDatabase }: VaultServices,
  directory: string,
  encryptionKey: Uint8Array,
): Promise<Database> {
  async function openConnection(): Promise<void> {
    await sqlDatabase.open({ directory, fileName: DATABASE_FILE_NAME, encryptionKey });
    await sqlDatabase.executeBatch(CONNECTION_PRAGMAS.map((sql) => ({ sql })));
  }

  try {
    await openConnection();
    const database = new Database(sqlDatabase, openConnection);
    await migrateSchema(database);
    return database;
  } catch (cause) {
    await sqlDatabase.close().catch(noop);
    if (!isDeviceError(cause, 'databaseUnreadable')) throw cause;
    throw new VaultOpenError(
      'databaseUnreadable',
      `${DATABASE_FILE_NAME} is corrupt or has another key`,
      { cause },
    );
  }
}

/** Opens the vault, creating it on first use. Rejects with `VaultOpenError` rather than replace it. */
export async function openVault(services: VaultServices): Promise<Vault> {
  const { crypto, fileSystem } = services;
  const directory = await getVaultDirectory(services);
  const deviceKey = await loadDeviceKey(services, directory);

  const fileKey = await crypto.deriveKey(deviceKey, 'hearthfile/v1/files');
  const originals = new EncryptedDirectory(services, fileKey, `${directory}/originals`);
  const thumbnails = new EncryptedDirectory(services, fileKey, `${directory}/thumbnails`);
  await fileSystem.createDirectory(originals.directory);
  await fileSystem.createDirectory(thumbnails.directory);

  const databaseKey = await crypto.deriveKey(deviceKey, 'hearthfile/v1/database');
  const database = await openDatabase(services, directory, databaseKey);
  return createVault({
    services,
    database,
    fileStore: new FileStore(database, originals, thumbnails),
  });
}

/** Renames a vault that cannot be opened, so that `openVault` starts an empty one beside it. */
export async function archiveUnreadableVault(services: VaultServices): Promise<void> {
  const directory = await getVaultDirectory(services);
  // Without a readable keychain the new vault could not be opened either.
  await services.deviceKeyStore.getDeviceKey();
  await services.fileSystem.movePath(directory, `${directory}-unreadable-${Date.now()}`);
}
