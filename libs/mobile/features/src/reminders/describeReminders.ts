import {
  describeExpiry,
  formatDate,
  formatInteger,
  getRecordTitle,
  getRecordType,
  getReminderUrgency,
  getShortName,
  type IsoDate,
  joinDetails,
  type ReminderUrgency,
} from '@hearthfile/domain';
import type { CardListSection, Tone } from '@hearthfile/ui';
import type { ReminderSummary } from '@hearthfile/vault';
import { groupBy, lowerFirst } from 'es-toolkit';

import { URGENCY_TONES } from '../records/urgencyTones';
import type { ListedReminder } from './useReminders';

const SECTION_HEADERS = [
  { key: 'overdue', title: 'Overdue', titleColor: 'danger' },
  { key: 'dueNow', title: 'Due now' },
  { key: 'upcoming', title: 'Upcoming' },
] as const satisfies readonly { key: ReminderUrgency; title: string; titleColor?: string }[];

export function groupByUrgency(
  reminders: readonly ListedReminder[],
  today: IsoDate,
): CardListSection<ListedReminder>[] {
  const remindersByUrgency = groupBy(reminders, (reminder) => getReminderUrgency(reminder, today));
  return SECTION_HEADERS.filter(({ key }) => key in remindersByUrgency).map((header) => ({
    ...header,
    data: remindersByUrgency[header.key],
  }));
}

/** "Maya · Jan 29, 2027", with the date's label where it is not simply an expiry: "Refill by". */
export function getReminderSubtitle({ profile, typeCode, expiresOn }: ListedReminder): string {
  const { label = 'Expires' } = getRecordType(typeCode).expiry ?? {};
  const date = formatDate(expiresOn);
  return joinDetails([getShortName(profile), label === 'Expires' ? date : `${label} ${date}`]);
}

/** "Rabies certificate expired 6 days ago" */
export function describeDueReminder(reminder: ReminderSummary, today: IsoDate): string {
  const expiry = describeExpiry(getRecordType(reminder.typeCode), reminder.expiresOn, today);
  return `${getRecordTitle(reminder)} ${lowerFirst(expiry)}`;
}

/** Counts the overdue ones if there are any, and otherwise all of `dueReminders`. */
export function getDueBadge(
  dueReminders: readonly ReminderSummary[],
  today: IsoDate,
): { label: string; tone: Tone } | null {
  const overdueCount = dueReminders.filter(({ expiresOn }) => expiresOn < today).length;
  if (overdueCount > 0)
    return { label: `${formatInteger(overdueCount)} overdue`, tone: URGENCY_TONES.overdue };
  if (dueReminders.length === 0) return null;
  return { label: `${formatInteger(dueReminders.length)} due`, tone: URGENCY_TONES.dueNow };
}
