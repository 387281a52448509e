import {
  createDeletionRepository,
  type DeletionRepository,
} from './repositories/deletionRepository';
import {
  createDocumentRepository,
  type DocumentRepository,
} from './repositories/documentRepository';
import {
  createHistoryEventRepository,
  type HistoryEventRepository,
} from './repositories/historyEventRepository';
import { createProfileRepository, type ProfileRepository } from './repositories/profileRepository';
import { createRecordRepository, type RecordRepository } from './repositories/recordRepository';
import {
  createReminderRepository,
  type ReminderRepository,
} from './repositories/reminderRepository';
import type { VaultContext } from './repositories/VaultContext';
import { createSearchRepository, type SearchRepository } from './search/searchRepository';
import {
  type BackupPointRepository,
  createBackupPointRepository,
} from './snapshot/backupPointRepository';
import {
  type BackupStateRepository,
  createBackupStateRepository,
} from './snapshot/backupStateRepository';
import { createRestoreRepository, type RestoreRepository } from './snapshot/restoreRepository';
import { createSnapshotRepository, type SnapshotRepository } from './snapshot/snapshotRepository';

export interface Vault {
  profiles: ProfileRepository;
  records: RecordRepository;
  documents: DocumentRepository;
  events: HistoryEventRepository;
  reminders: ReminderRepository;
  search: SearchRepository;
  deletions: DeletionRepository;
  snapshots: SnapshotRepository;
  restores: RestoreRepository;
  backupState: BackupStateRepository;
  backupPoints: BackupPointRepository;
  /** `listener` runs after each committed change. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  /** `listener` runs each time a statement reads a corrupt page, which opening does not detect. */
  subscribeToCorruption(listener: () => void): () => void;
  close(): Promise<void>;
}

export function createVault(context: VaultContext): Vault {
  return {
    profiles: createProfileRepository(context),
    records: createRecordRepository(context),
    documents: createDocumentRepository(context),
    events: createHistoryEventRepository(context),
    reminders: createReminderRepository(context),
    search: createSearchRepository(context),
    deletions: createDeletionRepository(context),
    snapshots: createSnapshotRepository(context),
    restores: createRestoreRepository(context),
    backupState: createBackupStateRepository(context),
    backupPoints: createBackupPointRepository(context),
    subscribeToChanges: (listener) => context.database.subscribeToChanges(listener),
    subscribeToCorruption: (listener) => context.database.subscribeToCorruption(listener),
    close: () => context.database.close(),
  };
}
