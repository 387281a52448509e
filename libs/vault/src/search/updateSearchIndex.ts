import type { SqlStatement } from '@hearthfile/device';
import type { Profile } from '@hearthfile/domain';
import { chunk, keyBy } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectLiveRows, selectRows } from '../database/selectRows';
import type { VaultRows } from '../database/tables';
import { listSearchItems, type SearchItem } from './listSearchItems';
import { storeSensitiveValues } from './sensitiveValues';
import { toIndexedText } from './toIndexedText';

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

const INSERT_ENTRIES = `
  INSERT INTO searchEntries (entityId, profileName) SELECT value ->> 0, value ->> 1 FROM json_each(?)`;

const INSERT_TEXT = `
  INSERT INTO searchIndex (rowid, profileName, title, keywords, details, recognizedText)
  SELECT entryId, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
  FROM json_each(?) CROSS JOIN searchEntries ON entityId = value ->> 0`;

function listColumnTexts({
  target,
  title,
  keywords,
  passages,
  recognizedText,
}: SearchItem): string[] {
  // A file name counts as a detail, so that "Passport.jpg" ranks below the passport itself.
  if (target.kind === 'document') return ['', '', title, recognizedText ?? ''];
  const details = passages.flatMap(({ label = '', text }) => [label, text]);
  return [title, keywords.join('\n'), details.join('\n'), ''];
}

function buildInsertStatements(
  items: readonly SearchItem[],
  profilesById: Record<string, IndexedProfile>,
): SqlStatement[] {
  const getProfileName = (item: SearchItem): string =>
    profilesById[item.target.profileId]?.name ?? '';
  const entryRows = items.map((item) => [item.target.id, getProfileName(item)]);
  const textRows = items.map((item) => [
    item.target.id,
    ...[getProfileName(item), ...listColumnTexts(item)].map(toIndexedText),
  ]);
  return [
    { sql: INSERT_ENTRIES, parameters: [JSON.stringify(entryRows)] },
    { sql: INSERT_TEXT, parameters: [JSON.stringify(textRows)] },
  ];
}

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
  await connection.executeBatch([
    {
      sql: `DELETE FROM searchIndex WHERE rowid IN (SELECT entryId FROM ${ENTRIES_BY_ENTITY_IDS})`,
      parameters,
    },
    { sql: `DELETE FROM ${ENTRIES_BY_ENTITY_IDS}`, parameters },
  ]);
}

async function replaceEntries(
  connection: Connection,
  rows: Partial<VaultRows>,
  profiles: readonly IndexedProfile[],
): Promise<void> {
  const profilesById = keyBy(profiles, ({ id }) => id);
  const photoIds = profiles.map(({ photoId }) => photoId);
  const items = listSearchItems(rows).filter(({ target }) => !photoIds.includes(target.id));

  await removeFromSearchIndex(connection, listEntityIds(rows));
  for (const itemBatch of chunk(items, ITEMS_PER_STATEMENT)) {
    await connection.executeBatch(buildInsertStatements(itemBatch, profilesById));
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
