import type { TransferProgress } from '../BackupContext';
import { RestoreError } from './RestoreFailure';

export interface RestoreProgress extends TransferProgress {
  /** In order. `writingRows` cannot be canceled. */
  step: 'downloadingRows' | 'downloadingDocuments' | 'backingUp' | 'writingRows';
}

export interface RestoreOptions {
  /** Omits the documents that cannot be downloaded or verified, instead of stopping. */
  shouldSkipUnavailableDocuments?: boolean;
  /** The user accepts that the restore cannot be undone if the backup before it fails. */
  canProceedWithoutBackup?: boolean;
  signal?: AbortSignal;
  onProgress?(progress: RestoreProgress): void;
}

/** Throws `RestoreError` with the code `canceled` when `signal` is aborted. */
export function reportProgressOrCancel(
  { signal, onProgress }: RestoreOptions,
  progress: RestoreProgress,
): void {
  if (signal?.aborted) throw new RestoreError({ code: 'canceled' });
  onProgress?.(progress);
}
