import {
  formatCount,
  formatShortDate,
  getRecordType,
  HISTORY_EVENT_LABELS,
  type IsoDate,
  toIsoDate,
} from '@hearthfile/domain';
import type { DocumentSummary } from '@hearthfile/vault';

/** The label of the owning record type or event kind. `fileName` is the fallback. */
export function getDocumentTitle({ typeCode, eventKind, fileName }: DocumentSummary): string {
  if (typeCode) return getRecordType(typeCode).label;
  return eventKind && eventKind !== 'other' ? HISTORY_EVENT_LABELS[eventKind].label : fileName;
}

/** "PDF, 4 pages", or the day on which a photo was added. */
export function describeDocument(
  { mime, pageCount, createdAt }: Pick<DocumentSummary, 'mime' | 'pageCount' | 'createdAt'>,
  today: IsoDate,
): string {
  if (mime === 'application/pdf')
    return `PDF, ${pageCount ? formatCount(pageCount, 'page') : 'needs a password'}`;

  const date = toIsoDate(new Date(createdAt));
  return date === today ? 'Today' : formatShortDate(date, today);
}
