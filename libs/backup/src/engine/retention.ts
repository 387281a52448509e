import { countDaysBetween, type IsoDate } from '@hearthfile/domain';
import type { LocalPoint } from '@hearthfile/vault';
import { takeWhile, uniqBy } from 'es-toolkit';

export const RECENT_POINT_COUNT = 10;

const RETENTION_DAYS = 180;
const MAX_TRUSTED_GAP_DAYS = 30;

/** A long gap since the previous day of use may mean that the clock is wrong. */
function isClockUnreliable(points: readonly LocalPoint[], today: IsoDate): boolean {
  const previousDate = points.map(({ header }) => header.localDate).find((date) => date !== today);
  return previousDate !== undefined && countDaysBetween(previousDate, today) > MAX_TRUSTED_GAP_DAYS;
}

/** Returns the points that the retention policy no longer keeps. `points` is newest first. */
export function selectExpiredPoints(points: readonly LocalPoint[], today: IsoDate): LocalPoint[] {
  const maxAgeDays = isClockUnreliable(points, today) ? Infinity : RETENTION_DAYS;
  const isWithinMaxAge = (date: IsoDate): boolean => countDaysBetween(date, today) <= maxAgeDays;

  const uploadedPoints = points.filter((point) => point.isUploaded);
  const uploadPendingPoints = takeWhile(points, (point) => !point.isUploaded);
  const recentPoints = uploadedPoints.slice(0, RECENT_POINT_COUNT);
  const dailyPoints = uniqBy(uploadedPoints, ({ header }) => header.localDate);
  const preRestorePoints = points.filter((point) => point.isPreRestore);

  const retainedPoints = new Set([
    ...uploadPendingPoints,
    ...recentPoints,
    ...dailyPoints.filter(({ header }) => isWithinMaxAge(header.localDate)),
    ...preRestorePoints.filter(({ header, replacedOn }) =>
      isWithinMaxAge(replacedOn ?? header.localDate),
    ),
  ]);
  return points.filter((point) => !retainedPoints.has(point));
}
