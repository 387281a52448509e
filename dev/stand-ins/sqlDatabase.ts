import { join } from 'node:path';

import {
  DeviceError,
  isDeviceError,
  type SqlDatabase,
  type SqlOpenOptions,
  type SqlRow,
  type SqlStatement,
  type SqlValue,
} from '@hearthfile/device';
import Database from 'libsql/promise';
import pLimit from 'p-limit';

import { resolveWithin } from './resolveWithin';

/** These statements open a file whose path `resolveWithin` does not check. */
const OTHER_FILE_SQL_PATTERN = /\bATTACH\b|\bVACUUM\b.*\bINTO\b/is;

/** The type declarations of `libsql/promise` omit these members. */
interface Connection extends Database {
  inTransaction: boolean;
  prepare(sql: string): Promise<PreparedStatement>;
}

interface PreparedStatement {
  all(parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}

/**
 * A real SQLite file with FTS5. libsql encrypts it with its own cipher instead of SQLCipher.
 * As in op-sqlite, statements run in order and off the JavaScript thread.
 */
export function createSqlDatabase(rootDirectory: string): SqlDatabase {
  let connection: Connection | null = null;
  // As in SQLCipher, a corrupt page fails every later statement of the connection.
  let corruptionError: unknown = null;
  const preparedStatements = new Map<string, PreparedStatement>();
  const runExclusive = pLimit(1);

  async function executeStatement({ sql, parameters = [] }: SqlStatement): Promise<SqlRow[]> {
    if (!connection) throw new Error(`The connection is closed; cannot execute ${sql}`);
    if (corruptionError) throw corruptionError;
    if (OTHER_FILE_SQL_PATTERN.test(sql)) throw new RangeError(`sql ${sql} opens another file`);
    try {
      const statement = preparedStatements.get(sql) ?? (await connection.prepare(sql));
      preparedStatements.set(sql, statement);
      return await statement.all(parameters);
    } catch (error) {
      const deviceError = toDeviceError(error);
      if (isDeviceError(deviceError, 'databaseUnreadable')) corruptionError = deviceError;
      throw deviceError;
    }
  }

  async function executeStatements(statements: readonly SqlStatement[]): Promise<void> {
    for (const statement of statements) await executeStatement(statement);
  }

  function closeConnection(): void {
    preparedStatements.clear();
    connection?.close();
    connection = null;
    corruptionError = null;
  }

  async function openConnection({
    directory,
    fileName,
    encryptionKey,
  }: SqlOpenOptions): Promise<void> {
    // A page reload is an app restart, which abandons the connection.
    if (connection?.inTransaction) await connection.exec('ROLLBACK');
    closeConnection();
    const path = resolveWithin(rootDirectory, join(directory, fileName));
    const options = { timeout: 0, encryptionKey: Buffer.from(encryptionKey).toString('hex') };
    connection = new Database(path, options) as Connection;
    await executeStatement({ sql: 'SELECT count(*) FROM sqlite_schema' });
  }

  return {
    open: (options) => runExclusive(openConnection, options),
    execute: (statement) => runExclusive(executeStatement, statement),
    executeBatch: (statements) => runExclusive(executeStatements, statements),
    close: () => runExclusive(closeConnection),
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
