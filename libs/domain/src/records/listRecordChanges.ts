import { type FieldDefinition, getRecordType, type RecordType } from '../catalog';
import { formatDate } from '../dates/formatting';
import type { Timestamp } from '../entities/primitives';
import type { FieldValue, RecordRevision, VaultRecord } from '../entities/record';
import { formatFieldValue } from './fieldValues';

type RevisedContent = Pick<VaultRecord, 'values' | 'expiresOn' | 'notes'>;

/** A null value was empty. Values are unmasked: display them with `formatChangedValue`. */
export interface FieldChange {
  key: string;
  label: string;
  /** Null for the keys `expiresOn` and `notes`, whose values are already display text. */
  field: FieldDefinition | null;
  previousValue: FieldValue | null;
  nextValue: FieldValue | null;
}

interface RecordChange {
  id: string;
  changedAt: Timestamp;
  changes: FieldChange[];
}

function diffContent(
  recordType: RecordType,
  previous: RevisedContent,
  next: RevisedContent,
): FieldChange[] {
  const comparisons: FieldChange[] = [
    ...recordType.fields.map((field) => ({
      key: field.key,
      label: field.label,
      field,
      previousValue: previous.values[field.key] ?? null,
      nextValue: next.values[field.key] ?? null,
    })),
    {
      key: 'expiresOn',
      label: recordType.expiry?.label ?? 'Expires',
      field: null,
      previousValue: previous.expiresOn && formatDate(previous.expiresOn),
      nextValue: next.expiresOn && formatDate(next.expiresOn),
    },
    {
      key: 'notes',
      label: 'Notes',
      field: null,
      previousValue: previous.notes || null,
      nextValue: next.notes || null,
    },
  ];
  return comparisons.filter(({ previousValue, nextValue }) => previousValue !== nextValue);
}

/** What each save changed. `revisions` and the result are both ordered newest first. */
export function listRecordChanges(
  record: RevisedContent & Pick<VaultRecord, 'typeCode'>,
  revisions: readonly RecordRevision[],
): RecordChange[] {
  const recordType = getRecordType(record.typeCode);
  return revisions
    .map((revision, index) => ({
      id: revision.id,
      changedAt: revision.changedAt,
      changes: diffContent(recordType, revision, revisions[index - 1] ?? record),
    }))
    .filter(({ changes }) => changes.length > 0);
}

/** Formats the `previousValue` or `nextValue` of a change. A sensitive one is masked by default. */
export function formatChangedValue(
  { field }: FieldChange,
  value: FieldValue,
  options?: { isRevealed?: boolean },
): string {
  return field ? formatFieldValue(field, value, options) : String(value);
}
