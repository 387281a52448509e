import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';

import { createSqlDatabase } from './createSqlDatabase';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));

const OPTIONS = {
  directory: '/data',
  fileName: 'vault.db',
  encryptionKey: new Uint8Array(32).fill(0xab),
};

let connection;

beforeEach(() => {
  connection = { execute: jest.fn(async () => ({ rowsAffected: 0, rows: [] })), close: jest.fn() };
  open.mockReturnValue(connection);
  isSQLCipher.mockReturnValue(true);
});

async function openDatabase() {
  const database = createSqlDatabase();
  await database.open(OPTIONS);
  connection.execute.mockClear();
  return database;
}

it('passes the key in the raw key notation of SQLCipher', async () => {
  await openDatabase();

  expect(open).toHaveBeenLastCalledWith({
    name: 'vault.db',
    location: '/data',
    encryptionKey: `x'${'ab'.repeat(32)}'`,
  });
});

it('rejects a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(openDatabase()).rejects.toThrow('without SQLCipher');
});

it('rejects a wrong key with databaseUnreadable', async () => {
  connection.execute.mockRejectedValue(createNativeError(26, 'file is not a database'));

  await expect(openDatabase()).rejects.toMatchObject({ code: 'databaseUnreadable' });
});

it('closes the connection to an unreadable file', async () => {
  connection.execute.mockRejectedValue(createNativeError(11, 'database disk image is malformed'));

  await expect(openDatabase()).rejects.toThrow();

  expect(connection.close).toHaveBeenCalledTimes(1);
});

it('maps SQLITE_FULL to diskFull', async () => {
  const database = await openDatabase();
  connection.execute.mockRejectedValue(createNativeError(13, 'database or disk is full'));

  await expect(database.execute({ sql: 'COMMIT' })).rejects.toMatchObject({ code: 'diskFull' });
});

it('resolves the rows of a query', async () => {
  const database = await openDatabase();
  connection.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ name: 'Maya' }] });

  expect(await database.execute({ sql: 'SELECT name FROM profiles' })).toEqual([{ name: 'Maya' }]);
});

it('executes a batch in order without a transaction of its own', async () => {
  const database = await openDatabase();

  await database.executeBatch([{ sql: 'SELECT ?', parameters: [1] }, { sql: 'SELECT 2' }]);

  expect(connection.execute.mock.calls).toEqual([
    ['SELECT ?', [1]],
    ['SELECT 2', []],
  ]);
});

it('stops a batch at its first failure', async () => {
  const database = await openDatabase();
  connection.execute.mockRejectedValueOnce(createNativeError(19, 'UNIQUE constraint failed'));

  await expect(database.executeBatch([{ sql: 'SELECT 1' }, { sql: 'SELECT 2' }])).rejects.toThrow();

  expect(connection.execute).toHaveBeenCalledTimes(1);
});
