import { type CloudAccountStatus, DeviceError } from '@hearthfile/device';
import type { Timestamp } from '@hearthfile/domain';

import type { TransferProgress } from '../BackupContext';
import type { RestorePoint } from './RestorePointIndex';

const DEVICE_PAUSE_REASONS = [
  'unavailable',
  'refused',
  'driveFull',
  'timeout',
  'diskFull',
] as const;

export type PauseReason = (typeof DEVICE_PAUSE_REASONS)[number] | 'unexpected';

export type BackupPhase =
  | 'loading'
  | 'nothingToBackUp'
  | 'pending'
  | 'backingUp'
  | 'waitingToUpload'
  | 'backedUp'
  | 'paused';

/** The part of the status that is read from the vault and the latest listing. */
export interface StoredStatus {
  /** The phase that is derived from stored state, without the running or failed backup. */
  storedPhase: Exclude<BackupPhase, 'backingUp' | 'paused'>;
  /** The time of the newest point that is uploaded. */
  lastBackupAt: Timestamp | null;
  /** The local files that the newest point lacks because they could not be read. */
  skippedSha256s: string[];
  restorePoints: RestorePoint[];
  /** The newest point of the other phones whose offer the user has not answered. */
  restoreOffer: RestorePoint | null;
  canRemoveOtherBackups: boolean;
  /** Whether the key in use has a copy outside the keychain, or saving one was suggested. */
  keyState: 'notCreated' | 'notSaved' | 'prompted' | 'saved';
  /** True while the user has saved another key, but not the one that opens the newest point. */
  hasRecoveryCodeChanged: boolean;
}

export interface BackupStatus extends StoredStatus {
  /** Null until the first run has read it. */
  account: CloudAccountStatus | null;
  /** True where the keychain does not sync, so the key must be saved by the user. */
  hasPasswordManager: boolean;
  /** True while a run checks the drive or uploads. */
  isRunning: boolean;
  /** Set while a run uploads. */
  progress: TransferProgress | null;
  /** True unless the last run saw the newest point uploaded. A repair makes it true again. */
  isUploadPending: boolean;
  /** Why the last run failed. */
  pauseReason: PauseReason | null;
}

export const INITIAL_STATUS: BackupStatus = {
  storedPhase: 'loading',
  lastBackupAt: null,
  skippedSha256s: [],
  restorePoints: [],
  restoreOffer: null,
  canRemoveOtherBackups: false,
  keyState: 'notCreated',
  hasRecoveryCodeChanged: false,
  account: null,
  hasPasswordManager: false,
  isRunning: false,
  progress: null,
  isUploadPending: false,
  pauseReason: null,
};

export function getBackupPhase(status: BackupStatus): BackupPhase {
  if (status.pauseReason) return 'paused';
  if (status.progress) return 'backingUp';
  return status.storedPhase === 'backedUp' && status.isUploadPending
    ? 'waitingToUpload'
    : status.storedPhase;
}

export function toPauseReason(error: unknown): PauseReason {
  const code = error instanceof DeviceError ? error.code : null;
  return DEVICE_PAUSE_REASONS.find((reason) => reason === code) ?? 'unexpected';
}
