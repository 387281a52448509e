import { differenceInCalendarDays, formatISO, parseISO, setHours } from 'date-fns';

import { type IsoDate, isoDateSchema } from '../entities/primitives';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Noon exists on every day in every time zone, whereas a DST change can skip midnight. */
export function toLocalNoon(date: IsoDate): Date {
  return setHours(parseISO(date), 12);
}

export function getToday(): IsoDate {
  return toIsoDate(new Date());
}

export function isValidIsoDate(text: string): boolean {
  return isoDateSchema.safeParse(text).success;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
