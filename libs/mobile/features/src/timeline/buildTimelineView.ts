import {
  filterTimeline,
  groupTimelineByYear,
  listTimelineFilters,
  type TimelineEntry,
} from '@hearthfile/domain';
import type { Option } from '@hearthfile/ui';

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
  const years = groupTimelineByYear(filterTimeline(entries, typeKey));

  return {
    filterOptions: [
      { value: null, label: 'All' },
      ...filters.map(({ typeKey: value, label }) => ({ value, label })),
    ],
    typeKey,
    sections: years.map(({ year, yearEntries }) => ({ key: year, data: yearEntries })),
  };
}
