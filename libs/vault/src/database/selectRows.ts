import type { SqlValue } from '@hearthfile/device';

import type { Connection } from './Database';
import { decodeRow, type Entity, type TableName } from './tables';

export type SoftDeleteTableName = 'profiles' | 'records' | 'documents' | 'historyEvents';

export async function selectRows<Row>(
  connection: Connection,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const rows = await connection.execute({ sql, parameters });
  return rows.map(decodeRow<Row>);
}

/** Includes soft-deleted rows, and omits ids that have no row. */
export function selectRowsByIds<Name extends TableName>(
  connection: Connection,
  tableName: Name,
  ids: readonly string[],
): Promise<Entity<Name>[]> {
  const sql = `SELECT * FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`;
  return selectRows(connection, sql, [JSON.stringify(ids)]);
}

/** The rows that are not soft-deleted and have `value` in `column`. */
export function selectLiveRows<Name extends SoftDeleteTableName>(
  connection: Connection,
  tableName: Name,
  column: 'id' | 'profileId' | 'recordId',
  value: string,
): Promise<Entity<Name>[]> {
  const sql = `SELECT * FROM ${tableName} WHERE ${column} = ? AND deletedAt IS NULL`;
  return selectRows(connection, sql, [value]);
}

export async function requireLiveRow<Name extends SoftDeleteTableName>(
  connection: Connection,
  tableName: Name,
  id: string,
): Promise<Entity<Name>> {
  const [row] = await selectLiveRows(connection, tableName, 'id', id);
  if (!row) throw new RangeError(`id ${id} is not a live row of ${tableName}`);
  return row;
}
