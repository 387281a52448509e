import { DeviceError } from '@hearthfile/device';
import { getToday } from '@hearthfile/domain';
import type { LocalPoint } from '@hearthfile/vault';
import { delay } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import type { Listing } from '../drive/listing';
import { confirmUploads } from '../engine/confirmUploads';
import { createBackup } from '../engine/createBackup';
import { listUnsavedFiles } from '../engine/listUnsavedFiles';
import { logFailure } from '../logFailure';
import { RestoreError } from './RestoreFailure';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';

const UPLOAD_POLL_INTERVAL_MS = 2_000;
const UPLOAD_TIMEOUT_MS = 30_000;

/** Polls, because iCloud uploads a file some time after its `put` resolves. */
async function waitForUpload(
  context: BackupContext,
  initialListing: Listing,
  options: RestoreOptions,
): Promise<LocalPoint> {
  const timeoutMs = options.canProceedWithoutBackup ? 0 : UPLOAD_TIMEOUT_MS;
  let point = await confirmUploads(context, initialListing);
  for (let elapsedMs = 0; !point && elapsedMs < timeoutMs; elapsedMs += UPLOAD_POLL_INTERVAL_MS) {
    await delay(UPLOAD_POLL_INTERVAL_MS);
    reportProgressOrCancel(options, { step: 'backingUp', completedCount: 0, totalCount: 0 });
    point = await confirmUploads(context, await context.drive.listFiles());
  }
  if (!point) throw new DeviceError('timeout', `the point was not uploaded in ${timeoutMs} ms`);
  return point;
}

async function createCompleteBackup(
  context: BackupContext,
  options: RestoreOptions,
): Promise<void> {
  reportProgressOrCancel(options, { step: 'backingUp', completedCount: 0, totalCount: 0 });
  const listing = await createBackup(context, await context.drive.listFiles(), {
    shouldWriteDailyPoint: false,
    onProgress: (progress) => reportProgressOrCancel(options, { step: 'backingUp', ...progress }),
  });

  const unsavedSha256s = await listUnsavedFiles(
    context,
    await waitForUpload(context, listing, options),
  );
  if (unsavedSha256s.length > 0) {
    throw new Error(`the point lacks ${unsavedSha256s.length} files that could not be read`);
  }
}

/** Backs up without pruning or purging, and makes retention keep the newest point. */
export async function backUpBeforeRestore(
  context: BackupContext,
  options: RestoreOptions,
): Promise<void> {
  const { vault } = context;
  try {
    await createCompleteBackup(context, options);
  } catch (cause) {
    if (cause instanceof RestoreError) throw cause;
    await logFailure(vault, 'backup', cause);
    if (!options.canProceedWithoutBackup)
      throw new RestoreError({ code: 'backupFailed' }, { cause });
  }

  // After a failed backup, the newest point is still the closest one to the replaced state.
  const [newestPoint] = await vault.backupPoints.listPoints();
  if (!newestPoint) return;
  await vault.backupPoints.updatePoint({
    ...newestPoint,
    isPreRestore: true,
    replacedOn: getToday(),
  });
}
