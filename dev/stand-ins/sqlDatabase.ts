import { join } from 'node:path';

import { DeviceError, type SqlDatabase, type SqlRow, type SqlStatement } from '@hearthfile/device';
import Database from 'libsql';

import { resolveWithin } from './resolveWithin';

/** These statements open a file whose path `resolveWithin` does not check. */
const OTHER_FILE_SQL_PATTERN = /\bATTACH\b|\bVACUUM\b.*\bINTO\b/is;

/** A real SQLite file with FTS5. libsql encrypts it with its own cipher instead of SQLCipher. */
export function createSqlDatabase(rootDirectory: string): SqlDatabase {
  let connection: Database.Database | null = null;
  const preparedStatements = new Map<string, Database.Statement>();

  function executeStatement({ sql, parameters = [] }: SqlStatement): SqlRow[] {
    if (!connection) throw new Error(`The connection is closed; cannot execute ${sql}`);
    if (OTHER_FILE_SQL_PATTERN.test(sql)) throw new RangeError(`sql ${sql} opens another file`);
    try {
      const statement = preparedStatements.get(sql) ?? connection.prepare(sql);
      preparedStatements.set(sql, statement);
      return statement.all([...parameters]) as SqlRow[];
    } catch (error) {
      throw toDeviceError(error);
    }
  }

  function closeConnection(): void {
    preparedStatements.clear();
    connection?.close();
    connection = null;
  }

  return {
    async open({ directory, fileName, encryptionKey }) {
      // A page reload is an app restart, which abandons the connection.
      if (connection?.inTransaction) connection.exec('ROLLBACK');
      closeConnection();
      const options = { timeout: 0, encryptionKey: Buffer.from(encryptionKey).toString('hex') };
      connection = new Database(resolveWithin(rootDirectory, join(directory, fileName)), options);
      executeStatement({ sql: 'SELECT count(*) FROM sqlite_schema' });
    },

    async execute(statement) {
      return executeStatement(statement);
    },

    async executeBatch(statements) {
      statements.forEach(executeStatement);
    },

    async close() {
      closeConnection();
    },
  };
}

function toDeviceError(error: unknown): unknown {
  const { code, message } = error as { code?: string; message: string };
  if (code === 'SQLITE_FULL') return new DeviceError('diskFull', message);
  if (code === 'SQLITE_NOTADB' || code === 'SQLITE_CORRUPT') {
    return new DeviceError('databaseUnreadable', message);
  }
  return error;
}
