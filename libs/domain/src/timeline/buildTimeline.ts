import { countBy, groupBy, orderBy, uniqBy } from 'es-toolkit';

import { getRecordType } from '../catalog';
import { toIsoDate } from '../dates/calendar';
import { HISTORY_EVENT_LABELS, type HistoryEvent } from '../entities/historyEvent';
import type { IsoDate } from '../entities/primitives';
import type { VaultRecord } from '../entities/record';
import { getDefaultTimelineDate } from '../records';

type WithDocumentCount<Entity> = Entity & { documentCount: number };

export type TimelineEntry = {
  id: string;
  date: IsoDate;
  /** The record's `typeCode` or the event's `kind`. */
  typeKey: string;
  documentCount: number;
} & ({ kind: 'record'; record: VaultRecord } | { kind: 'event'; event: HistoryEvent });

interface TimelineFilter {
  typeKey: string;
  label: string;
}

interface TimelineYear {
  year: string;
  yearEntries: TimelineEntry[];
}

function toRecordEntry(record: WithDocumentCount<VaultRecord>): TimelineEntry {
  const { id, typeCode, timelineDate, createdAt, documentCount } = record;
  const date = timelineDate ?? getDefaultTimelineDate(record) ?? toIsoDate(new Date(createdAt));
  return { kind: 'record', id, date, typeKey: typeCode, documentCount, record };
}

function toEventEntry(event: WithDocumentCount<HistoryEvent>): TimelineEntry {
  const { id, kind, startDate, documentCount } = event;
  return { kind: 'event', id, date: startDate, typeKey: kind, documentCount, event };
}

/** The flagged `records` and all `events`, newest first. Within a day, the last one given is first. */
export function buildTimeline(
  records: readonly WithDocumentCount<VaultRecord>[],
  events: readonly WithDocumentCount<HistoryEvent>[],
): TimelineEntry[] {
  const entries = [
    ...events.map(toEventEntry),
    ...records.filter(({ onTimeline }) => onTimeline).map(toRecordEntry),
  ];
  return orderBy(entries.reverse(), ['date'], ['desc']);
}

/** A null `typeKey` matches every entry. */
export function filterTimeline(
  entries: readonly TimelineEntry[],
  typeKey: string | null,
): TimelineEntry[] {
  return entries.filter((entry) => typeKey === null || entry.typeKey === typeKey);
}

/** The years are ordered newest first. */
export function groupTimelineByYear(entries: readonly TimelineEntry[]): TimelineYear[] {
  const entriesByYear = groupBy(entries, ({ date }) => date.slice(0, 'YYYY'.length));
  const years = Object.entries(entriesByYear).map(([year, yearEntries]) => ({ year, yearEntries }));
  return orderBy(years, ['year'], ['desc']);
}

/** One filter for each type among `entries`, the most frequent first. */
export function listTimelineFilters(entries: readonly TimelineEntry[]): TimelineFilter[] {
  const countsByTypeKey = countBy(entries, ({ typeKey }) => typeKey);
  const filters = uniqBy(entries, ({ typeKey }) => typeKey).map((entry) => {
    const type =
      entry.kind === 'record'
        ? getRecordType(entry.typeKey)
        : HISTORY_EVENT_LABELS[entry.event.kind];
    return { typeKey: entry.typeKey, label: type.pluralLabel };
  });
  return orderBy(filters, [({ typeKey }) => countsByTypeKey[typeKey]], ['desc']);
}
