import type { SqlValue } from '@hearthfile/device';

import type { Connection } from './Database';

/**
 * Parses the `json` column of the one row that `sql` returns. For thousands of rows, one
 * aggregated string is several times faster than the driver's conversion of each cell.
 */
export async function selectJson<Result>(
  connection: Connection,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Result> {
  const [row] = await connection.execute({ sql, parameters });
  return JSON.parse(String(row?.json));
}
