import { getField, getRecordType } from '../catalog';
import { joinDetails } from '../text/phrases';
import { formatFieldValue, type TypedValues } from './fieldValues';

/** Options whose label has no meaning without the label of its field. */
const UNSPECIFIC_OPTION_CODES = ['other', 'unknown'];

/** "Hives\nSwelling" becomes "Hives, Swelling". A line that ends in punctuation gets no comma. */
function joinLines(text: string): string {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines
    .map((line, index) =>
      index === lines.length - 1 || /[.,:;!?]$/.test(line) ? line : `${line},`,
    )
    .join(' ');
}

function summarizeField(record: TypedValues, key: string): string | null {
  const value = record.values[key];
  if (value === undefined) return null;

  const field = getField(getRecordType(record.typeCode), key);
  if (field.type === 'choice' && UNSPECIFIC_OPTION_CODES.includes(String(value))) return null;

  const unit = field.unitKey && summarizeField(record, field.unitKey);
  const text = joinLines(formatFieldValue(field, value));
  if (unit) return `${text} ${unit}`;

  const denominator = field.denominatorKey && record.values[field.denominatorKey];
  const summary = denominator ? `${text}/${denominator}` : text;
  if (field.summaryPrefix) return `${field.summaryPrefix} ${summary}`;
  return field.type === 'number' ? `${field.label} ${summary}` : summary;
}

function summarizeFields(record: TypedValues, keys: readonly string[]): string {
  return joinDetails(keys.map((key) => summarizeField(record, key)));
}

/** Contains no sensitive field, but can name a drug or diagnosis: not for notifications. */
export function getRecordTitle(record: TypedValues): string {
  const { titleKeys, label } = getRecordType(record.typeCode);
  return summarizeFields(record, titleKeys) || label;
}

/** One line, such as "5 mg · Bedtime". Empty when no subtitle field has a value. */
export function getRecordSubtitle(record: TypedValues): string {
  const { status, endDate } = record.values;
  // The dose and schedule of a stopped medication would read as an instruction.
  if (status === 'stopped' && endDate) return summarizeFields(record, ['endDate']);
  return summarizeFields(record, getRecordType(record.typeCode).subtitleKeys);
}
