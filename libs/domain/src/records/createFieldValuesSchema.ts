import { z } from 'zod';

import type { FieldDefinition, RecordType } from '../catalog';
import { isValidIsoDate } from '../dates/calendar';
import { formatDate } from '../dates/formatting';
import type { FieldValue, FieldValues } from '../entities/record';
import { formatInteger, toMidSentenceCase } from '../text/phrases';
import { isAmbiguousNumber, parseNumberInput } from './parseNumberInput';

/** The form's text by field key. An empty field is ''. */
export type FieldInputs = Record<string, string>;

type ParseResult = { value: FieldValue } | { message: string };

/** Of a field or of the notes. A pasted megabyte would make each search that finds it take seconds. */
export const MAX_TEXT_LENGTH = 10_000;
export const TEXT_LENGTH_MESSAGE = `Use ${formatInteger(MAX_TEXT_LENGTH)} characters or fewer`;

const DATE_RANGES = [
  { startKey: 'startDate', endKey: 'endDate' },
  { startKey: 'admissionDate', endKey: 'dischargeDate' },
];

/** zod's default pattern rejects addresses with non-ASCII letters. */
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/ });

function getRequiredMessage({ type, label, requiredMessage }: FieldDefinition): string {
  if (requiredMessage) return requiredMessage;
  if (type === 'date') return 'Choose a date';
  return `${type === 'choice' ? 'Choose a' : 'Enter the'} ${toMidSentenceCase(label)}`;
}

/** Every number field is a count or a measurement, so none is negative. */
function parseNumberField(text: string): ParseResult {
  if (isAmbiguousNumber(text)) {
    const alternatives = `${text.replace(',', '')} or ${text.replace(',', '.')}`;
    return { message: `The comma can be read two ways. Enter ${alternatives}` };
  }
  const value = parseNumberInput(text);
  if (value === null) return { message: 'Enter a number, such as 12.5' };
  return value < 0 ? { message: 'Enter a number that is 0 or more' } : { value };
}

function parseField(field: FieldDefinition, text: string): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { message: TEXT_LENGTH_MESSAGE };
  if (field.type === 'number') return parseNumberField(text);
  if (field.type === 'date' && !isValidIsoDate(text)) return { message: 'Choose a valid date' };
  if (field.options && !field.options.some(({ code }) => code === text)) {
    return { message: 'Choose one of the options' };
  }
  if (field.format === 'email' && !emailSchema.safeParse(text).success) {
    return { message: 'Enter an email address, such as name@example.com' };
  }
  return { value: text };
}

/** Parses form text into stored values. Each issue has the path `[key]` and a user-facing message. */
export function createFieldValuesSchema(
  recordType: RecordType,
): z.ZodType<FieldValues, FieldInputs> {
  return z.record(z.string(), z.string()).transform((inputs, context) => {
    const values: FieldValues = {};
    const addIssue = (key: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [key], message });

    for (const field of recordType.fields) {
      const text = inputs[field.key]?.trim();
      if (!text) {
        if (field.isRequired) addIssue(field.key, getRequiredMessage(field));
        continue;
      }
      const result = parseField(field, text);
      if ('value' in result) values[field.key] = result.value;
      else addIssue(field.key, result.message);
    }

    for (const { startKey, endKey } of DATE_RANGES) {
      const startDate = values[startKey];
      const endDate = values[endKey];
      if (startDate && endDate && endDate < startDate) {
        addIssue(endKey, `Choose ${formatDate(String(startDate))} or later`);
      }
    }
    return values;
  });
}

/** The inverse of `createFieldValuesSchema`. */
export function toFieldInputs(recordType: RecordType, values: FieldValues): FieldInputs {
  return Object.fromEntries(recordType.fields.map(({ key }) => [key, String(values[key] ?? '')]));
}
