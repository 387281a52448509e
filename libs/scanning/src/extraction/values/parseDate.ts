import { type IsoDate, isValidIsoDate } from '@hearthfile/domain';
import { getDaysInMonth } from 'date-fns';
import { compact, uniq } from 'es-toolkit';

import { lowerConfidence, type Reading } from '../Reading';
import { findDates, type PrintedDate } from './findDates';

/** Some licenses last until the holder turns 65. */
const MAX_VALIDITY_YEARS = 50;

export type DateOrder = 'monthFirst' | 'dayFirst';

/** A `past` date is not after today. An `expiry` without a day is the last of its month. */
export type DateRole = 'past' | 'expiry' | 'any';

export interface DateContext {
  today: IsoDate;
  /** Undefined when the document's origin is unknown. */
  dateOrder: DateOrder | undefined;
}

function getLatestPlausibleDate(role: DateRole, today: IsoDate): IsoDate {
  return role === 'past' ? today : `${Number(today.slice(0, 4)) + MAX_VALIDITY_YEARS}-12-31`;
}

/** Returns undefined for a date that does not exist. `role` decides a two-digit year's century. */
export function buildIsoDate(
  year: string,
  month: number,
  day: number,
  role: DateRole,
  today: IsoDate,
): IsoDate | undefined {
  let date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  if (year.length === 2)
    date = `${`20${date}` <= getLatestPlausibleDate(role, today) ? 20 : 19}${date}`;
  return isValidIsoDate(date) ? date : undefined;
}

/** Lists the calendar dates that `printedDate` can mean, the likelier first. */
function listInterpretations(
  { year, month, day, canSwapDayAndMonth }: PrintedDate,
  role: DateRole,
  { today, dateOrder }: DateContext,
): IsoDate[] {
  if (day === undefined) {
    const lastDay = getDaysInMonth(new Date(Number(year), month - 1));
    return role === 'expiry' ? compact([buildIsoDate(year, month, lastDay, role, today)]) : [];
  }
  const dates = [buildIsoDate(year, month, day, role, today)];
  if (canSwapDayAndMonth) dates.push(buildIsoDate(year, day, month, role, today));
  return uniq(compact(dateOrder === 'dayFirst' ? dates.reverse() : dates));
}

export function resolveDate(
  printedDate: PrintedDate,
  role: DateRole,
  context: DateContext,
): Reading | undefined {
  const [value, alternative] = listInterpretations(printedDate, role, context);
  if (!value) return undefined;
  const latestDate = getLatestPlausibleDate(role, context.today);
  if (!alternative || context.dateOrder) return { value, isConfident: value <= latestDate };

  const readings: [IsoDate, IsoDate] =
    value > latestDate && alternative <= latestDate ? [alternative, value] : [value, alternative];
  return {
    value: readings[0],
    isConfident: false,
    ambiguousDate: { printedText: printedDate.text, readings },
  };
}

export function parseDate(
  text: string,
  context: DateContext,
  role: DateRole = 'any',
): Reading | undefined {
  const [printedDate] = findDates(text);
  if (printedDate) return resolveDate(printedDate, role, context);
  // In narrow type, a slash is read as 1 or 7, or not at all.
  const [repairedDate] = findDates(
    text.replace(/^(\d\d)[/17 .]?(\d\d)[/17 .]?((?:19|20)\d\d)\b/, '$1/$2/$3'),
  );
  return repairedDate && lowerConfidence(resolveDate(repairedDate, role, context));
}

export function parsePastDate(text: string, context: DateContext): Reading | undefined {
  return parseDate(text, context, 'past');
}

/** Reads the second date of "03/01/2027 to 09/01/2027". */
export function parsePeriodEnd(text: string, context: DateContext): Reading | undefined {
  const [startDate, endDate] = findDates(text);
  if (!startDate || !endDate) return undefined;
  const isPeriod = /[-–—]|\b(to|through|thru|until|au|bis|al)\b/i.test(
    text.slice(startDate.end, endDate.start),
  );
  return isPeriod ? resolveDate(endDate, 'expiry', context) : undefined;
}

/** Also reads the end of a period, and a card's "09/28". */
export function parseExpiryDate(text: string, context: DateContext): Reading | undefined {
  return (
    parsePeriodEnd(text, context) ??
    parseDate(text.replace(/^(\d\d) ?\/ ?(\d\d)$/, '$1/20$2'), context, 'expiry')
  );
}
