import type { IsoDate, Timestamp } from '@hearthfile/domain';

import type { Connection } from '../database/Database';
import type { VaultContext } from '../repositories/VaultContext';

export interface BackupFailure {
  occurredAt: Timestamp;
  operation: 'backup' | 'cleanup' | 'restore';
  code: string;
  /** Technical English. Never holds record content. */
  message: string;
}

export interface BackupState {
  installationId: string;
  /** The highest sequence number that was reserved, whether or not its point was written. */
  lastSequence: number;
  /** The key that encrypts new points. */
  keyId: string | null;
  /** Keys that are in the password manager, or that the user kept as a recovery code. */
  savedKeyIds: string[];
  /** Keys that the app has already suggested saving. */
  promptedKeyIds: string[];
  /** Other phones whose restore offer the user has answered. */
  answeredInstallationIds: string[];
  /** Other phones whose backups the user removed, until every file of theirs is deleted. */
  pendingRemovalIds: string[];
  corruptPointIds: string[];
  /** This installation's drive files that failed verification and were not uploaded again. */
  corruptFileNames: string[];
  hasCompletedRestore: boolean;
  /** The day of the last attempt of an unfinished restore. */
  stagedOn: IsoDate | null;
  /** The point of that attempt. Pruning keeps it for a retry. */
  stagedPointId: string | null;
  /** Oldest first. */
  failures: BackupFailure[];
}

/** This installation's identity and backup state. */
export interface BackupStateRepository {
  getState(): Promise<BackupState>;
  /** Applies the changes in one transaction, and resolves the new state. */
  updateState(getChanges: (state: BackupState) => Partial<BackupState>): Promise<BackupState>;
}

const DEFAULT_STATE: Omit<BackupState, 'installationId'> = {
  lastSequence: 0,
  keyId: null,
  savedKeyIds: [],
  promptedKeyIds: [],
  answeredInstallationIds: [],
  pendingRemovalIds: [],
  corruptPointIds: [],
  corruptFileNames: [],
  hasCompletedRestore: false,
  stagedOn: null,
  stagedPointId: null,
  failures: [],
};

async function writeState(connection: Connection, state: BackupState): Promise<BackupState> {
  const sql = 'REPLACE INTO backupState (id, json) VALUES (1, ?)';
  await connection.execute({ sql, parameters: [JSON.stringify(state)] });
  return state;
}

export function createBackupStateRepository({
  services,
  database,
}: VaultContext): BackupStateRepository {
  async function readOrCreateState(connection: Connection): Promise<BackupState> {
    const [row] = await connection.execute({ sql: 'SELECT json FROM backupState' });
    if (row) return { ...DEFAULT_STATE, ...(JSON.parse(String(row.json)) as BackupState) };
    const installationId = await services.crypto.generateUuid();
    return writeState(connection, { ...DEFAULT_STATE, installationId });
  }

  return {
    // The first read inserts one row, which needs no transaction.
    getState: () => database.runRead(readOrCreateState),

    updateState(getChanges) {
      return database.runTransaction(async (connection) => {
        const state = await readOrCreateState(connection);
        return writeState(connection, { ...state, ...getChanges(state) });
      });
    },
  };
}
