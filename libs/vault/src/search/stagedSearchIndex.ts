import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { generateIndexBatches } from './generateIndexBatches';
import type { SearchableRows } from './listSearchItems';

const INDEX_TABLE_NAMES = ['searchEntries', 'wordIndex', 'trigramIndex'];
const STAGED_SUFFIX = 'Staged';

const SELECT_TABLE_DEFINITIONS =
  'SELECT name, sql FROM sqlite_schema WHERE name IN (SELECT value FROM json_each(?))';

export function dropStagedIndex(connection: Connection): Promise<void> {
  return connection.executeBatch(
    INDEX_TABLE_NAMES.map((name) => ({ sql: `DROP TABLE IF EXISTS ${name}${STAGED_SUFFIX}` })),
  );
}

async function createEmptyStagedIndex(connection: Connection): Promise<void> {
  await dropStagedIndex(connection);
  const tables = await selectRows<{ name: string; sql: string }>(
    connection,
    SELECT_TABLE_DEFINITIONS,
    [JSON.stringify(INDEX_TABLE_NAMES)],
  );
  await connection.executeBatch(
    tables.map(({ name, sql }) => ({ sql: sql.replace(name, name + STAGED_SUFFIX) })),
  );
}

/** Indexes `rows` into copies of the search tables, which no search reads. */
export async function buildStagedIndex(
  connection: Connection,
  rows: SearchableRows,
  signal: AbortSignal,
): Promise<void> {
  await createEmptyStagedIndex(connection);
  for (const statements of generateIndexBatches(rows, rows.profiles, STAGED_SUFFIX)) {
    if (signal.aborted) throw new Error('signal is aborted');
    await connection.executeBatch(statements);
  }
}

/** Replaces the search tables with the staged ones. Call in the transaction that writes their rows. */
export function activateStagedIndex(connection: Connection): Promise<void> {
  return connection.executeBatch(
    INDEX_TABLE_NAMES.flatMap((name) => [
      { sql: `DROP TABLE ${name}` },
      { sql: `ALTER TABLE ${name}${STAGED_SUFFIX} RENAME TO ${name}` },
    ]),
  );
}
