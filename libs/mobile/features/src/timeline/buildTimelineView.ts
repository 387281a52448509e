import { listTimelineFilters, type TimelineEntry } from '@hearthfile/domain';
import type { Option } from '@hearthfile/ui';
import { groupBy, orderBy } from 'es-toolkit';

const YEAR_LENGTH = 4;

interface TimelineView {
  filterOptions: Option<string | null>[];
  /** Null shows every type. */
  typeKey: string | null;
  sections: { key: string; data: TimelineEntry[] }[];
}

/** Filters `entries` and groups them by year. A `selectedTypeKey` that no entry has is ignored. */
export function buildTimelineView(
  entries: readonly TimelineEntry[],
  selectedTypeKey: string | null,
): TimelineView {
  const filters = listTimelineFilters(entries);
  const typeKey = filters.find((filter) => filter.typeKey === selectedTypeKey)?.typeKey ?? null;
  const visibleEntries = entries.filter((entry) => typeKey === null || entry.typeKey === typeKey);
  const entriesByYear = groupBy(visibleEntries, ({ date }) => date.slice(0, YEAR_LENGTH));
  const sections = Object.entries(entriesByYear).map(([key, data]) => ({ key, data }));

  return {
    filterOptions: [
      { value: null, label: 'All' },
      ...filters.map(({ typeKey: value, label }) => ({ value, label })),
    ],
    typeKey,
    sections: orderBy(sections, ['key'], ['desc']),
  };
}
