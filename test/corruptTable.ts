import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DeviceServices } from '@hearthfile/device';

const SELECT_ROOT_PAGE =
  'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?';

interface Phone {
  services: Pick<DeviceServices, 'sqlDatabase'>;
  rootDirectory: string;
}

/** Overwrites the table's first page in the open vault's file. Takes effect when it is reopened. */
export async function corruptTable(
  { services: { sqlDatabase }, rootDirectory }: Phone,
  tableName: string,
): Promise<void> {
  await sqlDatabase.execute({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
  const [row] = await sqlDatabase.execute({ sql: SELECT_ROOT_PAGE, parameters: [tableName] });
  if (!row) throw new RangeError(`tableName ${tableName} is not in sqlite_schema`);

  const pageByteCount = Number(row.page_size);
  const endOffset = Number(row.rootpage) * pageByteCount;
  const path = join(rootDirectory, 'data/vault/vault.db');
  writeFileSync(path, readFileSync(path).fill(0, endOffset - pageByteCount, endOffset));
}
