import { DeviceError, type DeviceErrorCode } from '@hearthfile/device';
import type { VaultItem } from '@hearthfile/vault';

import { CorruptFileError } from '../format/CorruptFileError';
import { NewerVersionError } from '../format/manifest';

/** `skipped` means that the file was already unreadable on the phone that wrote the point. */
export type UnavailabilityReason = 'corrupt' | 'notSynced' | 'skipped';

export interface UnavailableDocument {
  id: string;
  fileName: string;
  profileName: string;
  /** The record or history event that the document is attached to. Null for a profile photo. */
  parent: VaultItem | null;
  reason: UnavailabilityReason;
}

type SimpleFailureCode =
  | 'canceled'
  /** The manifest or a shard failed a check. */
  | 'corrupt'
  /** The manifest or a shard is not on this phone's view of the drive. */
  | 'notSynced'
  | 'newerVersion'
  /** The current state could not be backed up, so the restore could not be undone. */
  | 'backupFailed'
  | 'timeout'
  | 'driveUnavailable'
  | 'diskFull'
  | 'unexpected';

/** Why a restore stopped. The vault is unchanged in every case. */
export type RestoreFailure =
  | { code: SimpleFailureCode }
  | { code: 'keyMissing'; keyId: string }
  | { code: 'documentsUnavailable'; documents: UnavailableDocument[] };

export class RestoreError extends Error {
  readonly failure: RestoreFailure;

  constructor(failure: RestoreFailure, options?: ErrorOptions) {
    super(`restore failed with code ${failure.code}`, options);
    this.name = 'RestoreError';
    this.failure = failure;
  }
}

const FAILURE_CODES: Partial<Record<DeviceErrorCode, SimpleFailureCode>> = {
  notFound: 'notSynced',
  timeout: 'timeout',
  unavailable: 'driveUnavailable',
  refused: 'driveUnavailable',
  driveFull: 'driveUnavailable',
  diskFull: 'diskFull',
};

export function toRestoreFailure(error: unknown): RestoreFailure {
  if (error instanceof RestoreError) return error.failure;
  if (error instanceof CorruptFileError) return { code: 'corrupt' };
  if (error instanceof NewerVersionError) return { code: 'newerVersion' };
  if (error instanceof DeviceError) return { code: FAILURE_CODES[error.code] ?? 'unexpected' };
  return { code: 'unexpected' };
}
