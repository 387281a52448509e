import {
  getDefaultTimelineDate,
  getField,
  getRecordType,
  HISTORY_EVENT_LABELS,
  type HistoryEvent,
  type RecordType,
  type VaultRecord,
} from '@hearthfile/domain';
import { orderBy, uniq } from 'es-toolkit';

import { buildFieldTable, buildTable, getTypeHeading } from '../buildTable';
import { groupMedications, MEDICATION_TYPE_CODES } from '../groupMedications';
import type { TableBlock } from '../Printout';
import type { FormatOptions, ProfileContent } from '../ProfileContent';
import { ALLERGY_TABLE, type TableLayout, TITLED_TEXT_TABLE } from '../tableLayouts';
import { type ExportCategory, formatEventDates } from './listExportCategories';

const PARTIAL_LIST_NOTE = 'Selected records only. This is not the full list.';

/** The index is the number of columns after the title. */
const WIDTH_PERCENTAGES_BY_CELL_COUNT = [[30], [30, 70], [30, 35, 35], [30, 20, 28, 22]];

/** Uses the fields of the type's title and subtitle as columns, unless no record fills them. */
function deriveLayout(recordType: RecordType, records: readonly VaultRecord[]): TableLayout {
  const keys = [...recordType.titleKeys, ...recordType.subtitleKeys].filter((key) =>
    records.some(({ values }) => key in values),
  );
  const [titleKey, ...cellKeys] = keys;
  const widthPercentages = WIDTH_PERCENTAGES_BY_CELL_COUNT[cellKeys.length];
  if (!titleKey || !widthPercentages) return TITLED_TEXT_TABLE;

  return {
    columns: { labels: keys.map((key) => getField(recordType, key).label), widthPercentages },
    rowLayouts: {
      [recordType.code]: { titleKeys: [titleKey], cells: cellKeys.map((key) => [key]) },
    },
  };
}

/** Dated records, such as vaccinations and visits, are listed newest first. */
function sortByDate(records: VaultRecord[]): VaultRecord[] {
  return orderBy(records, [(record) => getDefaultTimelineDate(record) ?? ''], ['desc']);
}

function buildTypeTables(
  typeCode: string,
  records: VaultRecord[],
  options: FormatOptions,
): TableBlock[] {
  const heading = getTypeHeading(typeCode);
  if (typeCode === 'allergy') return buildTable(heading, ALLERGY_TABLE, records, options);
  if (typeCode === 'medication') {
    const groups = Object.values(groupMedications(records, options.today));
    return groups.flatMap((group) =>
      buildTable(group.heading, group.layout, group.records, options),
    );
  }
  if (records.length === 1) return records.flatMap((record) => buildFieldTable(record, options));
  return buildTable(
    heading,
    deriveLayout(getRecordType(typeCode), records),
    sortByDate(records),
    options,
  );
}

/** Medications, emergency medications and supplements are printed as one list. */
function getTableTypeCode(typeCode: string): string {
  return MEDICATION_TYPE_CODES.some((code) => code === typeCode) ? 'medication' : typeCode;
}

function filterByTable(records: readonly VaultRecord[], tableTypeCode: string): VaultRecord[] {
  return records.filter(({ typeCode }) => getTableTypeCode(typeCode) === tableTypeCode);
}

function buildHistoryTable(events: readonly HistoryEvent[]): TableBlock {
  return {
    kind: 'table',
    heading: { text: 'Events', icon: 'activity' },
    columns: { labels: ['Date', 'Event', 'Notes'], widthPercentages: [30, 20, 50] },
    rows: orderBy(events, ['startDate'], ['desc']).map((event) => ({
      sourceId: event.id,
      title: formatEventDates(event),
      cells: [HISTORY_EVENT_LABELS[event.kind].label, event.notes],
      details: [],
    })),
  };
}

/** `allRecords` only determines which lists are marked as partial; none of its values is printed. */
export function buildCategoryTables(
  category: ExportCategory,
  selected: ProfileContent,
  allRecords: readonly VaultRecord[],
  options: FormatOptions,
): TableBlock[] {
  if (category.code === 'history') return [buildHistoryTable(selected.events)];

  const typeCodes = uniq(category.sections.map(({ code }) => getTableTypeCode(code)));
  return typeCodes.flatMap((typeCode) => {
    const records = filterByTable(selected.records, typeCode);
    const tables = buildTypeTables(typeCode, records, options);
    const isSafetyCritical = typeCode === 'allergy' || typeCode === 'medication';
    const isPartial =
      isSafetyCritical && records.length < filterByTable(allRecords, typeCode).length;
    return tables.map((table, index) => ({
      ...table,
      isSafetyCritical,
      note: isPartial && index === 0 ? PARTIAL_LIST_NOTE : undefined,
    }));
  });
}
