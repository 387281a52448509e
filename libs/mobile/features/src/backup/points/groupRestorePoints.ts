import type { RestorePoint } from '@hearthfile/backup';
import { type IsoDate, joinDetails, toIsoDate } from '@hearthfile/domain';
import type { CardListSection } from '@hearthfile/ui';
import { format, parseISO } from 'date-fns';
import { groupBy, orderBy, uniqBy } from 'es-toolkit';

export interface PhoneBackups {
  installationId: string;
  isThisPhone: boolean;
  /** "This phone", "Other phone", or "Other phone 2" when there are several. */
  label: string;
  /** Newest first. */
  points: RestorePoint[];
}

export function isFromToday({ header }: RestorePoint, today: IsoDate): boolean {
  return header !== null && toIsoDate(parseISO(header.createdAt)) === today;
}

/** The phone of an open restore offer comes first, then this phone, then the most recent. */
export function groupByPhone(
  points: readonly RestorePoint[],
  offer: RestorePoint | null,
): PhoneBackups[] {
  const newestPoints = orderBy(
    uniqBy(points, (point) => point.installationId),
    [
      (point) => point.installationId === offer?.installationId,
      'isFromThisPhone',
      (point) => point.header?.createdAt ?? '',
    ],
    ['desc'],
  );
  const otherPhonesPoints = newestPoints.filter((point) => !point.isFromThisPhone);

  function getLabel(point: RestorePoint): string {
    if (point.isFromThisPhone) return 'This phone';
    return otherPhonesPoints.length > 1
      ? `Other phone ${otherPhonesPoints.indexOf(point) + 1}`
      : 'Other phone';
  }

  return newestPoints.map((newestPoint) => ({
    installationId: newestPoint.installationId,
    isThisPhone: newestPoint.isFromThisPhone,
    label: getLabel(newestPoint),
    points: points.filter((point) => point.installationId === newestPoint.installationId),
  }));
}

function getPeriodLabel(point: RestorePoint, today: IsoDate): string {
  if (!point.header) return 'Date unknown';
  return isFromToday(point, today)
    ? 'Today'
    : format(parseISO(point.header.createdAt), 'MMMM yyyy');
}

/** One section for today and one per month. A title names its phone only when there are several. */
export function groupByPeriod(
  phones: readonly PhoneBackups[],
  today: IsoDate,
): CardListSection<RestorePoint>[] {
  return phones.flatMap(({ installationId, label, points }) =>
    Object.entries(groupBy(points, (point) => getPeriodLabel(point, today))).map(
      ([period, data]) => ({
        key: `${installationId} ${period}`,
        title: joinDetails([phones.length > 1 && label, period]),
        data,
      }),
    ),
  );
}
