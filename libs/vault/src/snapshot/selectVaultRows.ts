import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { TABLE_NAMES, type VaultRows } from '../database/tables';

/** The rows of every entity table whose id starts with `idPrefix`, soft-deleted ones included. */
export async function selectVaultRows(connection: Connection, idPrefix = ''): Promise<VaultRows> {
  const rows: Record<string, unknown[]> = {};
  for (const tableName of TABLE_NAMES) {
    // `~` sorts after every character of a UUID, and a range uses the primary key's index.
    const sql = `SELECT * FROM ${tableName} WHERE id BETWEEN ? AND ? ORDER BY id`;
    rows[tableName] = await selectRows(connection, sql, [idPrefix, `${idPrefix}~`]);
  }
  return rows as VaultRows;
}
