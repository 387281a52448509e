import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { BackupContext, TransferProgress } from '../BackupContext';
import { cleanUpAfterBackup } from '../engine/cleanUpAfterBackup';
import { confirmUploads } from '../engine/confirmUploads';
import { type BackupOptions, createBackup } from '../engine/createBackup';
import { resumeRemovals } from '../engine/removeInstallation';
import { logFailure } from '../logFailure';
import { runWithThrottledProgress } from '../runWithThrottledProgress';
import { type BackupStatus, toPauseReason } from './BackupStatus';
import type { RestorePointIndex } from './RestorePointIndex';

export type RunOptions = Pick<BackupOptions, 'shouldWriteDailyPoint'>;

interface RunContext extends BackupContext {
  statusStore: StoreApi<BackupStatus>;
  pointIndex: RestorePointIndex;
  refreshStatus(): Promise<void>;
}

async function refreshAccount({ services, statusStore }: RunContext): Promise<void> {
  statusStore.setState({
    account: await services.cloudAccount.getAccountStatus(),
    hasPasswordManager: await services.passwordManager.isAvailable(),
  });
}

/** Lists, uploads, confirms and cleans up. Resolves whether the newest point is uploaded. */
async function synchronizeDrive(context: RunContext, options: RunOptions): Promise<boolean> {
  const { vault, statusStore } = context;
  // The vault is backed up even if a cleanup fails, and the next run repeats it.
  const logCleanupFailure = (error: unknown): Promise<void> => logFailure(vault, 'cleanup', error);

  await refreshAccount(context);
  const initialListing = await context.drive.listFiles();
  await context.pointIndex.loadOfferedHeaders();
  await context.refreshStatus();
  // Before the upload, which may need the space.
  await resumeRemovals(context, initialListing).catch(logCleanupFailure);

  // A retry stays paused until an upload succeeds, so the paused notice does not flicker.
  const publishProgress = (progress: TransferProgress): void =>
    statusStore.setState(
      progress.completedCount > 0 ? { progress, pauseReason: null } : { progress },
    );
  const listing = await runWithThrottledProgress(publishProgress, (onProgress) =>
    createBackup(context, initialListing, { ...options, onProgress }),
  );
  const uploadedPoint = await confirmUploads(context, listing);
  if (!uploadedPoint) return false;

  await cleanUpAfterBackup(context, listing, uploadedPoint).catch(logCleanupFailure);
  return true;
}

/** One run, with its outcome published in the status. Never rejects. */
export async function runBackup(context: RunContext, options: RunOptions): Promise<void> {
  context.statusStore.setState({ isRunning: true });
  await context.refreshStatus();

  let outcome: Partial<BackupStatus>;
  try {
    const isUploaded = await synchronizeDrive(context, options);
    outcome = { pauseReason: null, isUploadPending: !isUploaded };
  } catch (error) {
    await logFailure(context.vault, 'backup', error);
    // A failed drive call can be the first sign that consent was revoked.
    await refreshAccount(context).catch(noop);
    outcome = { pauseReason: toPauseReason(error) };
  }
  await context.refreshStatus();
  context.statusStore.setState({ ...outcome, isRunning: false, progress: null });
}
