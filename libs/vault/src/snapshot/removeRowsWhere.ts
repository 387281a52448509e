import type { SqlValue } from '@hearthfile/device';

import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import type { TableName } from '../database/tables';
import { removeRows } from '../database/writeRows';

export async function removeRowsWhere(
  connection: Connection,
  tableName: TableName,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<void> {
  const sql = `SELECT id FROM ${tableName} WHERE ${condition}`;
  const ids = (await selectRows<{ id: string }>(connection, sql, parameters)).map(({ id }) => id);
  if (ids.length > 0) await removeRows(connection, tableName, ids);
}
