import {
  buildTimeline,
  describeProfile,
  describeTimelineEntry,
  filterTimeline,
  getRecordStatus,
  getRecordType,
  groupTimelineByYear,
  type IsoDate,
  joinDetails,
  listTimelineFilters,
  type TimelineEntry,
  type VaultRecord,
} from '@hearthfile/domain';

import { listRecordDetails } from './listRecordDetails';
import type { Detail, Printout, Row, TableBlock } from './Printout';
import type { ProfileContent } from './ProfileContent';

const COLUMNS = { widthPercentages: [20, 80] };

/** The stored status of a medication is stale once its `endDate` has passed. */
function listEntryDetails(record: VaultRecord, today: IsoDate): Detail[] {
  const { titleKeys } = getRecordType(record.typeCode);
  const statusLabel = getRecordStatus(record, today)?.label;
  return listRecordDetails(record, { today, isRevealed: false })
    .filter(({ key }) => !titleKeys.includes(key))
    .map(({ key, label, text }) => ({
      label,
      text: key === 'status' ? (statusLabel ?? text) : text,
    }));
}

function buildEntryRow(entry: TimelineEntry, today: IsoDate): Row {
  const { dateLabel, title, qualifier, description } = describeTimelineEntry(entry);
  const eventDetails = description ? [{ label: 'Notes', text: description }] : [];
  return {
    sourceId: entry.id,
    title: dateLabel,
    cells: [joinDetails([title, qualifier])],
    details: entry.kind === 'record' ? listEntryDetails(entry.record, today) : eventDetails,
  };
}

function buildYearTables(entries: readonly TimelineEntry[], today: IsoDate): TableBlock[] {
  return groupTimelineByYear(entries).map(({ year, yearEntries }) => ({
    kind: 'table',
    heading: { text: year, icon: 'activity' },
    columns: COLUMNS,
    rows: yearEntries.map((entry) => buildEntryRow(entry, today)),
  }));
}

/** `typeKey` is the timeline's current filter, or null for every entry. */
export function buildTimelinePrintout(
  { profile, records, events }: ProfileContent,
  typeKey: string | null,
  today: IsoDate,
): Printout {
  const entries = filterTimeline(buildTimeline(records, events), typeKey);
  const filter = listTimelineFilters(entries).find((candidate) => candidate.typeKey === typeKey);
  return {
    title: 'Timeline',
    profile,
    subtitle: joinDetails([
      describeProfile(profile, today),
      filter && `Includes only: ${filter.label}`,
    ]),
    blocks:
      entries.length > 0
        ? buildYearTables(entries, today)
        : [{ kind: 'text', text: 'Nothing is on the timeline yet.' }],
  };
}
