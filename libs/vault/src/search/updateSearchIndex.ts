import type { Connection } from '../database/Database';
import { selectLiveRows, selectRows } from '../database/selectRows';
import type { VaultRows } from '../database/tables';
import { generateIndexBatches, type IndexedProfile } from './generateIndexBatches';
import { storeSensitiveValues } from './sensitiveValues';

interface StoredProfile extends IndexedProfile {
  /** Null when the profile is not in the index. */
  indexedName: string | null;
}

const SELECT_PROFILES = `
  SELECT id, name, photoId, profileName AS indexedName
  FROM profiles LEFT JOIN searchEntries ON entityId = id`;

const ENTRIES_BY_ENTITY_IDS = 'searchEntries WHERE entityId IN (SELECT value FROM json_each(?))';

const DELETE_ENTRIES = [
  `DELETE FROM wordIndex WHERE rowid IN (SELECT entryId FROM ${ENTRIES_BY_ENTITY_IDS})`,
  `DELETE FROM trigramIndex WHERE rowid IN (SELECT entryId FROM ${ENTRIES_BY_ENTITY_IDS})`,
  `DELETE FROM ${ENTRIES_BY_ENTITY_IDS}`,
];

function listEntityIds({
  profiles = [],
  records = [],
  historyEvents = [],
  documents = [],
}: Partial<VaultRows>): string[] {
  return [...profiles, ...records, ...historyEvents, ...documents].map(({ id }) => id);
}

export async function removeFromSearchIndex(
  connection: Connection,
  entityIds: readonly string[],
): Promise<void> {
  const parameters = [JSON.stringify(entityIds)];
  await connection.executeBatch(DELETE_ENTRIES.map((sql) => ({ sql, parameters })));
}

async function replaceEntries(
  connection: Connection,
  rows: Partial<VaultRows>,
  profiles: readonly IndexedProfile[],
): Promise<void> {
  await removeFromSearchIndex(connection, listEntityIds(rows));
  for (const statements of generateIndexBatches(rows, profiles)) {
    await connection.executeBatch(statements);
  }
}

async function selectChildRows(
  connection: Connection,
  profileId: string,
): Promise<Partial<VaultRows>> {
  return {
    records: await selectLiveRows(connection, 'records', 'profileId', profileId),
    historyEvents: await selectLiveRows(connection, 'historyEvents', 'profileId', profileId),
    documents: await selectLiveRows(connection, 'documents', 'profileId', profileId),
  };
}

/** Call in the transaction that wrote `rows`, after the write. */
export async function updateSearchIndex(
  connection: Connection,
  rows: Partial<VaultRows>,
): Promise<void> {
  await storeSensitiveValues(connection, rows);
  if (listEntityIds(rows).length === 0) return;

  const profiles = await selectRows<StoredProfile>(connection, SELECT_PROFILES);
  const renamedProfiles = profiles.filter(
    ({ name, indexedName }) => indexedName !== null && indexedName !== name,
  );
  for (const { id } of renamedProfiles) {
    await replaceEntries(connection, await selectChildRows(connection, id), profiles);
  }
  await replaceEntries(connection, rows, profiles);
}
