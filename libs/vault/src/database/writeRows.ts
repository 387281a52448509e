import { removeFromSearchIndex, updateSearchIndex } from '../search/updateSearchIndex';
import { buildChangeStatements } from '../snapshot/changeTracking';
import type { Connection } from './Database';
import { buildUpsertStatement, TABLE_NAMES, type TableName, type VaultRows } from './tables';

/** Inserts or updates entities. Every change to the user's data goes through this file. */
export async function writeRows(connection: Connection, rows: Partial<VaultRows>): Promise<void> {
  const upserts = TABLE_NAMES.flatMap((tableName) =>
    (rows[tableName] ?? []).map((entity) => buildUpsertStatement(tableName, entity)),
  );
  const ids = Object.values(rows).flatMap((entities) => entities.map(({ id }) => id));
  await connection.executeBatch([...upserts, ...buildChangeStatements(ids)]);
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
    ...buildChangeStatements(ids),
  ]);
  await removeFromSearchIndex(connection, ids);
}
