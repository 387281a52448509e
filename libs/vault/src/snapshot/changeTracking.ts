import type { SqlStatement } from '@hearthfile/device';
import { uniq } from 'es-toolkit';

import type { Connection } from '../database/Database';

const SHARD_PREFIX_LENGTH = 2;

// Without a WHERE clause, SQLite would parse ON as the start of a join constraint.
const MARK_SHARDS_CHANGED = `
  INSERT INTO shards (prefix, changeCount) SELECT value, 1 FROM json_each(?) WHERE TRUE
  ON CONFLICT (prefix) DO UPDATE SET changeCount = changeCount + 1, sha256 = NULL`;

/** Execute these in the transaction that writes or removes the rows with `ids`. */
export function buildChangeStatement(ids: readonly string[]): SqlStatement {
  const prefixes = uniq(ids.map((id) => id.slice(0, SHARD_PREFIX_LENGTH)));
  return { sql: MARK_SHARDS_CHANGED, parameters: [JSON.stringify(prefixes)] };
}

/** Whether any row changed after the snapshot of the newest restore point. */
export async function hasPendingChanges(connection: Connection): Promise<boolean> {
  const rows = await connection.execute({
    sql: 'SELECT 1 FROM shards WHERE changeCount > 0 LIMIT 1',
  });
  return rows.length > 0;
}
