import type { TintName } from '@hearthfile/design-tokens';
import {
  CATEGORIES,
  CATEGORY_CODES,
  type CategoryCode,
  formatDate,
  getRecordSubtitle,
  getRecordTitle,
  HISTORY_EVENT_KINDS,
  HISTORY_EVENT_LABELS,
  type HistoryEvent,
  type IconName,
  listCategories,
  RECORD_TYPES,
  type VaultRecord,
} from '@hearthfile/domain';
import { groupBy, union } from 'es-toolkit';

import type { ProfileContent } from '../ProfileContent';

/** A record or a history event. */
export interface ExportItem {
  id: string;
  title: string;
  subtitle: string;
}

/** The records of one type, or the history events of one kind. */
export interface ExportSection {
  code: string;
  label: string;
  items: ExportItem[];
}

export interface ExportCategory {
  code: CategoryCode | 'history';
  label: string;
  icon: IconName;
  tint: TintName;
  sections: ExportSection[];
}

export function formatEventDates({ startDate, endDate }: HistoryEvent): string {
  const isSingleDay = endDate === null || endDate === startDate;
  return isSingleDay ? formatDate(startDate) : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

function toRecordItem(record: VaultRecord): ExportItem {
  return { id: record.id, title: getRecordTitle(record), subtitle: getRecordSubtitle(record) };
}

function buildHistoryCategory(events: readonly HistoryEvent[]): ExportCategory {
  const sections = HISTORY_EVENT_KINDS.map((kind) => ({
    code: kind,
    label: HISTORY_EVENT_LABELS[kind].pluralLabel,
    items: events
      .filter((event) => event.kind === kind)
      .map((event) => ({
        id: event.id,
        title: HISTORY_EVENT_LABELS[kind].label,
        subtitle: formatEventDates(event),
      })),
  }));
  return { code: 'history', label: 'History', icon: 'activity', tint: 'teal', sections };
}

/** Everything that can be chosen for an export, in print order and without empty groups. */
export function listExportCategories({
  profile,
  records,
  events,
}: ProfileContent): ExportCategory[] {
  const recordsByType = groupBy(records, ({ typeCode }) => typeCode);
  // A profile whose kind was changed can hold records of any category.
  const categoryCodes = union(listCategories(profile.kind, []), CATEGORY_CODES);
  const recordCategories = categoryCodes.map((code) => ({
    code,
    ...CATEGORIES[code],
    sections: RECORD_TYPES.filter(({ category }) => category === code).map((recordType) => ({
      code: recordType.code,
      label: recordType.pluralLabel,
      items: (recordsByType[recordType.code] ?? []).map(toRecordItem),
    })),
  }));

  return [...recordCategories, buildHistoryCategory(events)]
    .map((category) => ({
      ...category,
      sections: category.sections.filter(({ items }) => items.length > 0),
    }))
    .filter(({ sections }) => sections.length > 0);
}
