import {
  CATEGORIES,
  type DocumentMime,
  formatDate,
  formatFieldValue,
  getRecordStatus,
  getRecordSubtitle,
  getRecordTitle,
  getRecordType,
  getToday,
  HISTORY_EVENT_LABELS,
  type HistoryEvent,
  type HistoryEventKind,
  type IsoDate,
  joinDetails,
  listFilledFields,
  type Profile,
  PROFILE_KIND_LABELS,
  type VaultDocument,
  type VaultRecord,
} from '@hearthfile/domain';

import type { VaultRows } from '../database/tables';

export type SearchableRows = Pick<
  VaultRows,
  'profiles' | 'records' | 'historyEvents' | 'documents'
>;

/** What a search result opens. */
export type SearchTarget = { id: string; profileId: string } & (
  | { kind: 'profile' }
  | { kind: 'record'; typeCode: string }
  | { kind: 'event'; eventKind: HistoryEventKind }
  | { kind: 'document'; mime: DocumentMime }
);

export interface Passage {
  label?: string;
  text: string;
  /** Displayed in place of `text`, for a sensitive field. */
  mask?: string;
}

/** An entity as the user reads it. Both the index and the snippets are built from this. */
export interface SearchItem {
  target: SearchTarget;
  /** The record that this item is, or is attached to. */
  recordId?: string | null;
  title: string;
  /** The snippet when no other text explains the match. */
  summary: string;
  keywords: readonly string[];
  passages: Passage[];
  recognizedText?: string | null;
}

function listDatePassages(label: string, date: IsoDate | null): Passage[] {
  return date ? [{ label, text: formatDate(date) }] : [];
}

function buildProfileItem({ id, kind, name, species, birthDate }: Profile): SearchItem {
  return {
    target: { kind: 'profile', id, profileId: id },
    title: name,
    summary: joinDetails([`${PROFILE_KIND_LABELS[kind]} profile`, species]),
    keywords: [species ?? '', birthDate ? 'birthday date of birth' : ''],
    passages: listDatePassages('Born', birthDate),
  };
}

/** A result has no badge, so the dose of a stopped medication would read as current. */
function describeRecord(record: VaultRecord): string {
  const status = getRecordStatus(record, getToday());
  return status?.isInactive ? status.label : getRecordSubtitle(record);
}

function buildRecordItem(record: VaultRecord): SearchItem {
  const { id, profileId, typeCode, expiresOn, notes } = record;
  const { label, pluralLabel, category, keywords = [], expiry } = getRecordType(typeCode);
  const title = getRecordTitle(record);
  const fieldPassages = listFilledFields(record).map(({ field, value }) => ({
    label: field.label,
    text: formatFieldValue(field, value, { isRevealed: true }),
    mask: field.isSensitive ? formatFieldValue(field, value) : undefined,
  }));
  return {
    target: { kind: 'record', id, profileId, typeCode },
    recordId: id,
    title,
    summary: joinDetails([title !== label && label, describeRecord(record)]),
    keywords: [label, pluralLabel, CATEGORIES[category].label, ...keywords],
    passages: [
      ...fieldPassages,
      ...listDatePassages(expiry?.label ?? 'Expires', expiresOn),
      { text: notes },
    ],
  };
}

function buildEventItem({
  id,
  profileId,
  kind,
  startDate,
  endDate,
  notes,
}: HistoryEvent): SearchItem {
  const { label, pluralLabel } = HISTORY_EVENT_LABELS[kind];
  return {
    target: { kind: 'event', id, profileId, eventKind: kind },
    title: label,
    summary: formatDate(startDate),
    keywords: [pluralLabel],
    passages: [
      { text: notes },
      { text: formatDate(startDate) },
      ...listDatePassages('Ended', endDate),
    ],
  };
}

function buildDocumentItem({
  id,
  profileId,
  recordId,
  mime,
  fileName,
  createdAt,
  ocrText,
}: VaultDocument): SearchItem {
  return {
    target: { kind: 'document', id, profileId, mime },
    recordId,
    title: fileName,
    summary: `Added ${formatDate(createdAt)}`,
    keywords: [],
    passages: [],
    recognizedText: ocrText,
  };
}

function omitDeleted<Row extends { deletedAt: string | null }>(rows: readonly Row[] = []): Row[] {
  return rows.filter((row) => !row.deletedAt);
}

/** Later items rank first among equal matches, so a record comes after its documents. */
export function listSearchItems(rows: Partial<SearchableRows>): SearchItem[] {
  return [
    ...omitDeleted(rows.documents).map(buildDocumentItem),
    ...omitDeleted(rows.historyEvents).map(buildEventItem),
    ...omitDeleted(rows.records).map(buildRecordItem),
    ...omitDeleted(rows.profiles).map(buildProfileItem),
  ];
}
