/** Snapshots omit these tables, and a restore does not replace them. */
export const CREATE_BACKUP_TABLES = [
  // `changeCount` counts writes since the last restore point. `sha256` is null while it is stale.
  `CREATE TABLE shards (
    prefix TEXT PRIMARY KEY,
    changeCount INTEGER NOT NULL,
    sha256 TEXT,
    byteSize INTEGER
  ) STRICT, WITHOUT ROWID`,

  'CREATE TABLE backupState (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT',

  'CREATE TABLE backupPoints (sequence INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT',

  // Every point in the sequence range needs the file. A null `lastSequence` includes the newest.
  `CREATE TABLE backupFiles (
    name TEXT NOT NULL,
    byteSize INTEGER NOT NULL,
    firstSequence INTEGER NOT NULL,
    lastSequence INTEGER
  ) STRICT`,
];
