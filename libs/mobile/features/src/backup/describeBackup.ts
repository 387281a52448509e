import {
  countDaysBetween,
  formatCount,
  formatMonthDay,
  formatShortDate,
  formatTime,
  type IsoDate,
  type Timestamp,
  toIsoDate,
} from '@hearthfile/domain';
import type { VaultCounts } from '@hearthfile/vault';
import { parseISO } from 'date-fns';

/** "Today", "Yesterday", "Jan 6", or "Dec 28, 2026" in another year. */
export function formatBackupDay(createdAt: Timestamp, today: IsoDate): string {
  const date = toIsoDate(parseISO(createdAt));
  if (date === today) return 'Today';
  if (countDaysBetween(date, today) === 1) return 'Yesterday';
  return formatShortDate(date, today);
}

/** "Dec 28, 6:47 PM" */
export function formatBackupTime(createdAt: Timestamp): string {
  return `${formatMonthDay(createdAt)}, ${formatTime(createdAt)}`;
}

export function describeLastBackup(lastBackupAt: Timestamp | null): string {
  return lastBackupAt ? `Last backup: ${formatBackupTime(lastBackupAt)}` : 'No backup yet';
}

/** ["6 profiles", "38 documents"] */
export function formatVaultCounts({ profileCount, documentCount }: VaultCounts): string[] {
  return [formatCount(profileCount, 'profile'), formatCount(documentCount, 'document')];
}
