import type { StoreApi } from 'zustand/vanilla';

import type { BackupContext, TransferProgress } from '../BackupContext';
import { cleanUpAfterBackup } from '../engine/cleanUpAfterBackup';
import { confirmUploads } from '../engine/confirmUploads';
import { type BackupOptions, createBackup } from '../engine/createBackup';
import { logFailure } from '../logFailure';
import { type BackupStatus, toPauseReason } from './BackupStatus';
import type { RestorePointIndex } from './RestorePointIndex';

export type RunOptions = Pick<BackupOptions, 'shouldWriteDailyPoint'>;

interface RunContext extends BackupContext {
  statusStore: StoreApi<BackupStatus>;
  pointIndex: RestorePointIndex;
  refreshStatus(): Promise<void>;
}

/** Lists, uploads, confirms and cleans up. Resolves whether the newest point is uploaded. */
async function synchronizeDrive(context: RunContext, options: RunOptions): Promise<boolean> {
  const { services, statusStore } = context;
  statusStore.setState({
    account: await services.cloudAccount.getAccountStatus(),
    hasPasswordManager: await services.passwordManager.isAvailable(),
  });

  const initialListing = await context.drive.listFiles();
  await context.pointIndex.loadOfferedHeaders();
  await context.refreshStatus();

  // A retry stays paused until an upload succeeds, so the paused notice does not flicker.
  const onProgress = (progress: TransferProgress): void =>
    statusStore.setState(
      progress.completedCount > 0 ? { progress, pauseReason: null } : { progress },
    );
  const listing = await createBackup(context, initialListing, { ...options, onProgress });
  const uploadedPoint = await confirmUploads(context, listing);
  if (!uploadedPoint) return false;

  // The vault is backed up even if this fails, and the next run repeats it.
  await cleanUpAfterBackup(context, listing, uploadedPoint).catch((error: unknown) =>
    logFailure(context.vault, 'cleanup', error),
  );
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
    outcome = { pauseReason: toPauseReason(error) };
  }
  await context.refreshStatus();
  context.statusStore.setState({ ...outcome, isRunning: false, progress: null });
}
