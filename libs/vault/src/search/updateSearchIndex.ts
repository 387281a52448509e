import type { Profile } from '@hearthfile/domain';
import { chunk } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectLiveRows, selectRows } from '../database/selectRows';
import type { VaultRows } from '../database/tables';
import { buildIndexStatements } from './buildIndexStatements';
import { listSearchItems } from './listSearchItems';
import { storeSensitiveValues } from './sensitiveValues';

/** Bounds the size of one parameter, and the time between two yields of the JavaScript thread. */
const ITEMS_PER_STATEMENT = 250;

interface IndexedProfile extends Pick<Profile, 'id' | 'name' | 'photoId'> {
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
  const profileNamesById = new Map(profiles.map(({ id, name }) => [id, name]));
  const photoIds = profiles.map(({ photoId }) => photoId);
  const items = listSearchItems(rows).filter(({ target }) => !photoIds.includes(target.id));

  await removeFromSearchIndex(connection, listEntityIds(rows));
  for (const itemBatch of chunk(items, ITEMS_PER_STATEMENT)) {
    await connection.executeBatch(buildIndexStatements(itemBatch, profileNamesById));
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

  const profiles = await selectRows<IndexedProfile>(connection, SELECT_PROFILES);
  const renamedProfiles = profiles.filter(
    ({ name, indexedName }) => indexedName !== null && indexedName !== name,
  );
  for (const { id } of renamedProfiles) {
    await replaceEntries(connection, await selectChildRows(connection, id), profiles);
  }
  await replaceEntries(connection, rows, profiles);
}
