import {
  type BackupStatus,
  getBackupPhase,
  type PauseReason,
  type TransferProgress,
} from '@hearthfile/backup';
import { formatCount, formatElapsedTime, formatInteger } from '@hearthfile/domain';

import { describeLastBackup } from '../describeBackup';

export interface StatusTexts {
  title: string;
  detail: string;
}

const SIGN_IN_TITLE = 'Backups paused: sign in and turn on the cloud drive';

function describeUpload(progress: TransferProgress | null): string {
  if (!progress || progress.completedCount === progress.totalCount) return 'Almost done';
  return `${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'file')}`;
}

export function describeStatus(status: BackupStatus, driveName: string, now: Date): StatusTexts {
  const { lastBackupAt, progress } = status;
  const detail = describeLastBackup(lastBackupAt);
  switch (getBackupPhase(status)) {
    case 'loading':
      return { title: 'Checking backups', detail: `Looking in your ${driveName}` };
    case 'nothingToBackUp':
      return { title: 'Nothing to back up yet', detail: `Backups will go to your ${driveName}` };
    case 'pending':
      return { title: 'Backing up soon', detail };
    case 'backingUp':
      return { title: 'Backing up…', detail: describeUpload(progress) };
    case 'waitingToUpload':
      return { title: 'Waiting to upload', detail };
    case 'paused':
      return { title: 'Backups paused', detail };
    case 'backedUp':
      return {
        title: lastBackupAt ? `Backed up ${formatElapsedTime(lastBackupAt, now)}` : 'Backed up',
        detail: `Encrypted in your ${driveName}`,
      };
  }
}

/** "Backed up 2 min ago", for a narrow row. */
export function abbreviateMinutes(title: string): string {
  return title.replace(/minutes?/, 'min');
}

/** `detail` is empty when `title` needs no explanation. */
export function describePause(
  reason: PauseReason,
  driveName: string,
  isGoogleDriveConnected: boolean,
): StatusTexts {
  // Google Drive also reports these reasons when offline, after a 5xx status and on a rate limit.
  const offlineDetail = isGoogleDriveConnected
    ? `Can’t reach ${driveName}. Check that you’re online.`
    : '';
  const textsByReason = {
    unavailable: { title: SIGN_IN_TITLE, detail: offlineDetail },
    refused: { title: SIGN_IN_TITLE, detail: offlineDetail },
    driveFull: {
      title: SIGN_IN_TITLE,
      detail: `Your ${driveName} is full. Make room there: deleting things in Hearthfile won’t help.`,
    },
    timeout: {
      title: `Backups paused: ${driveName} isn’t responding`,
      detail: 'We’ll keep trying.',
    },
    diskFull: {
      title: 'Backups paused: this phone is out of space',
      detail: 'Free some up, and backups start again.',
    },
    unexpected: { title: 'Backups paused: something went wrong', detail: 'We’ll keep trying.' },
  } satisfies Record<PauseReason, StatusTexts>;
  return textsByReason[reason];
}
