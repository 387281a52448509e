import { formatCount, MAX_REMINDER_DAYS, parseNumberInput, recordSchema } from '@hearthfile/domain';

export const LEAD_TIME_ERROR = `Enter a whole number from 0 to ${MAX_REMINDER_DAYS}`;

export function describeLeadTime(reminderDays: number): string {
  return reminderDays === 0 ? 'On the day' : `${formatCount(reminderDays, 'day')} before`;
}

/** Null when `text` is not a valid number of days. */
export function parseLeadTime(text: string): number | null {
  return recordSchema.shape.reminderDays.safeParse(parseNumberInput(text)).data ?? null;
}
