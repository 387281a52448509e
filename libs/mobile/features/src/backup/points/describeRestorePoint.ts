import type { RestorePoint, RestorePointState } from '@hearthfile/backup';
import { formatTime, type IsoDate, joinDetails } from '@hearthfile/domain';
import type { Tone } from '@hearthfile/ui';

import { formatBackupTime, formatVaultCounts } from '../describeBackup';
import { isFromToday } from './groupRestorePoints';

interface PointBadge {
  label: string;
  tone: Tone;
}

const KIND_BADGES = {
  recent: { label: 'Recent', tone: 'accent' },
  daily: { label: 'Daily', tone: 'neutral' },
} satisfies Record<RestorePoint['kind'], PointBadge>;

const STATE_TEXTS: Partial<Record<RestorePointState, { badge: PointBadge; subtitle: string }>> = {
  waitingToUpload: { badge: { label: 'Waiting', tone: 'warning' }, subtitle: 'Not uploaded yet' },
  corrupt: {
    badge: { label: 'Damaged', tone: 'danger' },
    subtitle: 'Some of its files are damaged',
  },
  notSynced: {
    badge: { label: 'Syncing', tone: 'warning' },
    subtitle: 'Hasn’t reached this phone yet',
  },
  newerVersion: {
    badge: { label: 'Newer', tone: 'warning' },
    subtitle: 'Update Hearthfile to open it',
  },
};

function getTitle(point: RestorePoint, today: IsoDate): string {
  if (!point.header) return `Backup ${point.sequence}`;
  const { createdAt } = point.header;
  return isFromToday(point, today) ? formatTime(createdAt) : formatBackupTime(createdAt);
}

export function describeRestorePoint(
  point: RestorePoint,
  today: IsoDate,
): { title: string; subtitle: string; badge: PointBadge } {
  const counts = point.header ? joinDetails(formatVaultCounts(point.header)) : '';
  return {
    title: getTitle(point, today),
    subtitle: point.isPreRestore ? `${counts}\nSaved before a restore` : counts,
    badge: KIND_BADGES[point.kind],
    ...STATE_TEXTS[point.state],
  };
}
