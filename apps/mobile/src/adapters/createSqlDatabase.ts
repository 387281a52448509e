import {
  DeviceError,
  type DeviceErrorCode,
  type SqlDatabase,
  type SqlRow,
  type SqlStatement,
} from '@hearthfile/device';
import { type DB, isSQLCipher, open } from '@op-engineering/op-sqlite';
import { hex } from '@scure/base';

import { getErrorCode } from './getErrorCode';

const SQLITE_CORRUPT = 11;
const SQLITE_FULL = 13;
const SQLITE_NOTADB = 26;

const DEVICE_ERROR_CODES: Partial<Record<string, DeviceErrorCode>> = {
  [SQLITE_CORRUPT]: 'databaseUnreadable',
  [SQLITE_FULL]: 'diskFull',
  [SQLITE_NOTADB]: 'databaseUnreadable',
};

/** SQLCipher takes a key in this notation as it is, and skips its 256,000 PBKDF2 iterations. */
function formatRawKey(key: Uint8Array): string {
  return `x'${hex.encode(key)}'`;
}

export function createSqlDatabase(): SqlDatabase {
  let connection: DB | null = null;

  async function executeStatement({ sql, parameters = [] }: SqlStatement): Promise<SqlRow[]> {
    if (!connection) throw new Error(`The connection is closed; cannot execute ${sql}`);
    try {
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows as SqlRow[];
    } catch (cause) {
      const code = DEVICE_ERROR_CODES[getErrorCode(cause)];
      throw code ? new DeviceError(code, String(cause), { cause }) : cause;
    }
  }

  function closeConnection(): void {
    connection?.close();
    connection = null;
  }

  return {
    async open({ directory, fileName, encryptionKey }) {
      if (!isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher and would ignore encryptionKey');
      }
      closeConnection();
      connection = open({
        name: fileName,
        location: directory,
        encryptionKey: formatRawKey(encryptionKey),
      });
      try {
        // SQLCipher checks the key on the first read.
        await executeStatement({ sql: 'SELECT count(*) FROM sqlite_schema' });
      } catch (error) {
        closeConnection();
        throw error;
      }
    },

    execute: executeStatement,

    // op-sqlite's executeBatch begins a transaction, which fails inside the caller's.
    async executeBatch(statements) {
      for (const statement of statements) await executeStatement(statement);
    },

    async close() {
      closeConnection();
    },
  };
}
