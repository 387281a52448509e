import type { RecordType } from '@hearthfile/domain';

import type { DocumentKind } from './kinds/DocumentKind';
import type { Readings } from './Reading';
import type { ExtractedRecord } from './types';

/** A lost decimal point is a tenfold dose, so these are highlighted however well they were read. */
const DOSE_KEYS = ['strength', 'dose', 'directions'];
const CHRONOLOGICAL_KEY_PAIRS = [
  ['birthDate', 'issueDate'],
  ['birthDate', 'administrationDate'],
  ['birthDate', 'expiresOn'],
  ['issueDate', 'expiresOn'],
  ['effectiveDate', 'expiresOn'],
  ['administrationDate', 'expiresOn'],
  ['fillDate', 'expiresOn'],
  ['startDate', 'endDate'],
] as const;

/** When two dates are out of order, either may be the wrong one. */
function listOutOfOrderKeys(readings: Readings): string[] {
  return CHRONOLOGICAL_KEY_PAIRS.filter(([earlierKey, laterKey]) => {
    const [earlier, later] = [readings[earlierKey], readings[laterKey]];
    return (
      earlier &&
      later &&
      (earlier.value > later.value || (laterKey === 'expiresOn' && earlier.value === later.value))
    );
  }).flat();
}

/** Returns undefined when `readings` has nothing for the record type. */
export function buildRecord(
  recordType: RecordType,
  kind: DocumentKind,
  readings: Readings,
): ExtractedRecord | undefined {
  const record: ExtractedRecord = {
    typeCode: recordType.code,
    values: {},
    expiresOn: null,
    lowConfidenceKeys: [],
    ambiguousDates: {},
  };
  const doubtfulKeys = [...DOSE_KEYS, ...listOutOfOrderKeys(readings)];

  function takeValue(key: string): string | undefined {
    const reading = readings[kind.ruleKeysByField?.[key] ?? key];
    if (reading && (!reading.isConfident || doubtfulKeys.includes(key)))
      record.lowConfidenceKeys.push(key);
    if (reading?.ambiguousDate) record.ambiguousDates[key] = reading.ambiguousDate;
    return reading?.value;
  }

  for (const { key, type } of recordType.fields) {
    const value = takeValue(key);
    if (value) record.values[key] = type === 'number' ? Number(value) : value;
  }
  if (recordType.expiry) record.expiresOn = takeValue('expiresOn') ?? null;
  return record.expiresOn || Object.keys(record.values).length > 0 ? record : undefined;
}
