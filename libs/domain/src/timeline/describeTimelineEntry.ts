import { getDate, isSameMonth, isSameYear, parseISO } from 'date-fns';

import { getRecordType } from '../catalog';
import { countDaysBetween } from '../dates/calendar';
import { formatDate, formatMonthDay } from '../dates/formatting';
import { HISTORY_EVENT_LABELS, type HistoryEvent } from '../entities/historyEvent';
import type { IsoDate } from '../entities/primitives';
import type { VaultRecord } from '../entities/record';
import { getRecordSubtitle, getRecordTitle } from '../records';
import { formatCount } from '../text/phrases';
import type { TimelineEntry } from './buildTimeline';

interface TimelineEntryText {
  /** "Oct 3" or "Oct 3 – 7". The section heading shows the start year. */
  dateLabel: string;
  /** The type of a record, or the length of a hospital stay. */
  qualifier: string | null;
  title: string;
  description: string;
}

function formatDateRange(startDate: IsoDate, endDate: IsoDate | null): string {
  const startLabel = formatMonthDay(startDate);
  if (!endDate || endDate === startDate) return startLabel;

  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (isSameMonth(start, end)) return `${startLabel} – ${getDate(end)}`;
  return `${startLabel} – ${isSameYear(start, end) ? formatMonthDay(endDate) : formatDate(endDate)}`;
}

function describeEvent({ kind, startDate, endDate, notes }: HistoryEvent): TimelineEntryText {
  const nightCount = kind === 'hospitalStay' && endDate ? countDaysBetween(startDate, endDate) : 0;
  return {
    dateLabel: formatDateRange(startDate, endDate),
    qualifier: nightCount > 0 ? formatCount(nightCount, 'night') : null,
    title: HISTORY_EVENT_LABELS[kind].label,
    description: notes,
  };
}

function describeRecord(record: VaultRecord, date: IsoDate): TimelineEntryText {
  const { label } = getRecordType(record.typeCode);
  const title = getRecordTitle(record);
  const valuesWithoutDate = Object.fromEntries(
    Object.entries(record.values).filter(([key, value]) => value !== date || key === 'endDate'),
  );
  return {
    dateLabel: formatMonthDay(date),
    qualifier: title === label ? null : label,
    title,
    description: getRecordSubtitle({ typeCode: record.typeCode, values: valuesWithoutDate }),
  };
}

/** Contains no sensitive field. */
export function describeTimelineEntry(entry: TimelineEntry): TimelineEntryText {
  return entry.kind === 'record'
    ? describeRecord(entry.record, entry.date)
    : describeEvent(entry.event);
}
