import { updateSearchIndex } from '../search/updateSearchIndex';
import { selectVaultRows } from '../snapshot/selectVaultRows';
import { VaultOpenError } from '../VaultOpenError';
import type { Database } from './Database';
import { CREATE_ENTITY_TABLES } from './migrations/001-entities';
import { CREATE_SEARCH_TABLES } from './migrations/002-search';
import { CREATE_BACKUP_TABLES } from './migrations/003-backup';

/** Migration N takes `user_version` from N - 1 to N. A released migration is never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_ENTITY_TABLES,
  CREATE_SEARCH_TABLES,
  CREATE_BACKUP_TABLES,
];

const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateSchema(database: Database): Promise<void> {
  await database.runTransaction(async (connection) => {
    const [row] = await connection.execute({ sql: 'PRAGMA user_version' });
    const storedVersion = Number(row?.user_version);
    if (storedVersion === SCHEMA_VERSION) return;
    if (storedVersion > SCHEMA_VERSION) {
      throw new VaultOpenError(
        'newerVersion',
        `user_version ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
      );
    }

    const statements = [
      ...MIGRATIONS.slice(storedVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await connection.executeBatch(statements.map((sql) => ({ sql })));
    // The index holds catalog labels too, so a release that changes them adds an empty migration.
    await updateSearchIndex(connection, await selectVaultRows(connection));
  });
}
