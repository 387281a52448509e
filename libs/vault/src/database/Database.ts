import { isDeviceError, type SqlDatabase } from '@hearthfile/device';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';

export type Connection = Pick<SqlDatabase, 'execute' | 'executeBatch'>;

type Operation<Result> = (connection: Connection) => Promise<Result>;
type Listener = () => void;

/** Returns the function that removes `listener`. */
function addListener(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/**
 * Serializes all access to the one connection.
 * An operation must not call back into `Database`: it would wait for itself.
 */
export class Database {
  private readonly enqueueOperation = pLimit(1);
  private readonly changeListeners = new Set<Listener>();
  private readonly corruptionListeners = new Set<Listener>();
  private readonly connection: SqlDatabase;
  private readonly reopenConnection: () => Promise<void>;

  constructor(connection: SqlDatabase, reopenConnection: () => Promise<void>) {
    this.connection = connection;
    this.reopenConnection = reopenConnection;
  }

  /** No write runs between the queries of `operation`. */
  runRead<Result>(operation: Operation<Result>): Promise<Result> {
    return this.runExclusive(() => operation(this.connection));
  }

  /** A transaction that emits no change event, for data that the user did not enter. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      await this.connection.execute({ sql: 'BEGIN IMMEDIATE' });
      try {
        const result = await operation(this.connection);
        await this.connection.execute({ sql: 'COMMIT' });
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and ROLLBACK fails.
        await this.connection.execute({ sql: 'ROLLBACK' }).catch(noop);
        throw error;
      }
    });
  }

  /** A transaction followed by the change event. */
  async commitChange<Result>(operation: Operation<Result>): Promise<Result> {
    const result = await this.runTransaction(operation);
    this.changeListeners.forEach((listener) => listener());
    return result;
  }

  subscribeToChanges(listener: Listener): () => void {
    return addListener(this.changeListeners, listener);
  }

  subscribeToCorruption(listener: Listener): () => void {
    return addListener(this.corruptionListeners, listener);
  }

  close(): Promise<void> {
    return this.runExclusive(() => this.connection.close());
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(async () => {
      try {
        return await operation();
      } catch (error) {
        if (isDeviceError(error, 'databaseUnreadable')) await this.handleCorruption();
        throw error;
      }
    });
  }

  private async handleCorruption(): Promise<void> {
    // After one page fails to decrypt, SQLCipher fails every other page of that connection.
    await this.reopenConnection().catch(noop);
    this.corruptionListeners.forEach((listener) => listener());
  }
}
