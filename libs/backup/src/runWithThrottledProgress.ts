import { throttle } from 'es-toolkit';

import type { TransferProgress } from './BackupContext';

const PROGRESS_INTERVAL_MS = 100;

/** Limits the calls of `onProgress`, because a render for each small file slows the transfer. */
export async function runWithThrottledProgress<Progress extends TransferProgress, Result>(
  onProgress: (progress: Progress) => void,
  operation: (reportProgress: (progress: Progress) => void) => Promise<Result>,
): Promise<Result> {
  const throttledCallback = throttle(onProgress, PROGRESS_INTERVAL_MS);
  try {
    return await operation((progress) => {
      throttledCallback(progress);
      // The start of a step is never delayed: it can be one that the user must not cancel.
      if (progress.completedCount === 0) throttledCallback.flush();
    });
  } finally {
    throttledCallback.cancel();
  }
}
