import { differenceInMinutes, differenceInMonths, format, isSameYear, parseISO } from 'date-fns';

import type { IsoDate, Timestamp } from '../entities/primitives';
import { formatCount } from '../text/phrases';
import { countDaysBetween, toIsoDate, toLocalNoon } from './calendar';

/** "Jan 9, 2027" */
export function formatDate(date: IsoDate | Timestamp): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** "Jan 9" */
export function formatMonthDay(date: IsoDate | Timestamp): string {
  return format(parseISO(date), 'MMM d');
}

/** "Jan 6" in the year of `today`, and "Dec 28, 2026" in any other year. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return isSameYear(parseISO(date), parseISO(today)) ? formatMonthDay(date) : formatDate(date);
}

/** "7:14 PM" */
export function formatTime(timestamp: Timestamp): string {
  return format(parseISO(timestamp), 'h:mm a');
}

/** "78 years", or months below 2 years, or days below 1 month. */
export function formatAge(birthDate: IsoDate, today: IsoDate): string {
  const monthCount = differenceInMonths(toLocalNoon(today), toLocalNoon(birthDate));
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), 'year');
  if (monthCount >= 1) return formatCount(monthCount, 'month');
  return formatCount(Math.max(0, countDaysBetween(birthDate, today)), 'day');
}

/** "just now", "2 minutes ago", "5 hours ago", "yesterday" or "3 days ago". */
export function formatElapsedTime(timestamp: Timestamp, now: Date): string {
  const instant = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;

  const dayCount = countDaysBetween(toIsoDate(instant), toIsoDate(now));
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
