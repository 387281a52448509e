import { chunk } from 'es-toolkit';

import { removeFromSearchIndex, updateSearchIndex } from '../search/updateSearchIndex';
import { buildChangeStatement } from '../snapshot/changeTracking';
import type { Connection } from './Database';
import {
  buildUpsertStatement,
  type Entity,
  TABLE_NAMES,
  type TableName,
  type VaultRows,
} from './tables';

/** On a phone, each statement is compiled anew and costs a round trip to the database thread. */
const ROWS_PER_STATEMENT = 100;

/** Like `writeRows`, but the caller updates the search index. */
export async function upsertRows(connection: Connection, rows: Partial<VaultRows>): Promise<void> {
  const upserts = TABLE_NAMES.flatMap((tableName) =>
    chunk<Entity<TableName>>(rows[tableName] ?? [], ROWS_PER_STATEMENT).map((entities) =>
      buildUpsertStatement(tableName, entities),
    ),
  );
  const ids = Object.values(rows).flatMap((entities) => entities.map(({ id }) => id));
  await connection.executeBatch([...upserts, buildChangeStatement(ids)]);
}

/** Inserts or updates entities. Every change to the user's data goes through this file. */
export async function writeRows(connection: Connection, rows: Partial<VaultRows>): Promise<void> {
  await upsertRows(connection, rows);
  await updateSearchIndex(connection, rows);
}

/** Removes rows permanently, unlike a soft delete. */
export async function removeRows(
  connection: Connection,
  tableName: TableName,
  ids: readonly string[],
): Promise<void> {
  const sql = `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`;
  await connection.executeBatch([
    { sql, parameters: [JSON.stringify(ids)] },
    buildChangeStatement(ids),
  ]);
  await removeFromSearchIndex(connection, ids);
}
