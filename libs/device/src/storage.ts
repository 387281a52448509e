export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  /** Values for the positional `?` placeholders of `sql`. */
  parameters?: readonly SqlValue[];
}

export interface SqlOpenOptions {
  directory: string;
  fileName: string;
  encryptionKey: Uint8Array;
}

/** One SQLite connection. It starts no transaction of its own. */
export interface SqlDatabase {
  /** Creates a missing file. Rejects with `databaseUnreadable` for a wrong key or a corrupt file. */
  open(options: SqlOpenOptions): Promise<void>;
  execute(statement: SqlStatement): Promise<SqlRow[]>;
  /** Executes `statements` in order and stops at the first failure. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface AppDirectories {
  /** Persistent and excluded from the OS backup. Its path can change between launches. */
  dataDirectory: string;
  /** Holds every plaintext copy. Only this app writes there, and it is emptied at launch. */
  cacheDirectory: string;
}

/** Every path, in all device interfaces, is absolute and has no `file://` scheme. */
export interface FileSystem {
  /** Both directories exist when this resolves. */
  getDirectories(): Promise<AppDirectories>;
  pathExists(path: string): Promise<boolean>;
  /** Rejects with `notFound`. */
  getFileSize(path: string): Promise<number>;
  /** Rejects with `notFound`. */
  readFile(path: string): Promise<Uint8Array>;
  /** Replaces an existing file. Not atomic. Rejects with `diskFull`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, not paths. */
  listDirectory(path: string): Promise<string[]>;
}

/** Unencrypted key-value storage. It never holds record content. */
export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
