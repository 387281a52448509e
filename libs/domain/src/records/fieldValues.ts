import { type FieldDefinition, getRecordType } from '../catalog';
import { isValidIsoDate } from '../dates/calendar';
import { formatDate } from '../dates/formatting';
import type { IsoDate } from '../entities/primitives';
import type { FieldValue, VaultRecord } from '../entities/record';

const MASK = '••••';
const VISIBLE_SUFFIX_LENGTH = 4;

export type TypedValues = Pick<VaultRecord, 'typeCode' | 'values'>;

export interface FilledField {
  field: FieldDefinition;
  value: FieldValue;
}

/** "•••• 4821", or "••••" for a secret and where the suffix would be over half of `text`. */
export function maskValue(field: FieldDefinition, text: string): string {
  const characters = text.match(/[\p{L}\p{N}]/gu) ?? [];
  if (field.isSecret || characters.length < 2 * VISIBLE_SUFFIX_LENGTH) return MASK;
  return `${MASK} ${characters.slice(-VISIBLE_SUFFIX_LENGTH).join('')}`;
}

/** A sensitive `value` is masked unless `isRevealed`. */
export function formatFieldValue(
  field: FieldDefinition,
  value: FieldValue,
  { isRevealed = false }: { isRevealed?: boolean } = {},
): string {
  const text = String(value);
  if (field.isSensitive && !isRevealed) return maskValue(field, text);
  if (field.type === 'date' && isValidIsoDate(text)) return formatDate(text);
  return field.options?.find(({ code }) => code === text)?.label ?? text;
}

/** The fields that have a value, in catalog order. */
export function listFilledFields({ typeCode, values }: TypedValues): FilledField[] {
  return getRecordType(typeCode).fields.flatMap((field) => {
    const value = values[field.key];
    return value === undefined ? [] : [{ field, value }];
  });
}

/** The value of the first date field. Null for a type that is not timeline-eligible. */
export function getDefaultTimelineDate({ typeCode, values }: TypedValues): IsoDate | null {
  const { fields, isTimelineEligible } = getRecordType(typeCode);
  const dateField = fields.find(({ type }) => type === 'date');
  const value = dateField && values[dateField.key];
  return isTimelineEligible && value ? String(value) : null;
}
