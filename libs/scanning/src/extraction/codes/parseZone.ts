import type { IsoDate } from '@hearthfile/domain';
import { type Details, type FieldName, parse, type ParseResult } from 'mrz';

import type { Reading } from '../Reading';
import { buildIsoDate, type DateRole } from '../values/parseDate';
import { toNameCase } from '../values/parseName';
import { getCountryName } from '../values/regions';
import type { Zone } from './findZone';

/** What a character may really be, the commonest confusions first. */
const CONFUSIONS = [
  'O0',
  'Q0',
  'I1',
  'T1',
  'S5',
  'B8',
  'Z2',
  'D0',
  '0O',
  '1I',
  '5S',
  '8B',
  '2Z',
  '7Z',
];
const SEX_CODES: Record<string, string> = { female: 'F', male: 'M' };

export interface ZoneReading extends Reading {
  /** Undefined for a field that has no check digit, or that was changed to satisfy it. */
  isCheckDigitValid?: boolean;
}

function getDetail({ details }: ParseResult, field: FieldName): Details | undefined {
  return details.find((detail) => detail.field === field);
}

function getRawText(lines: string[], detail: Details | undefined): string {
  const range = detail?.ranges[0];
  return (range && lines[range.line]?.slice(range.start, range.end)) ?? '';
}

function listLookalikes(text: string): string[] {
  return CONFUSIONS.flatMap(([printed = '', intended = '']) => {
    const singleChanges = Array.from(
      text.matchAll(new RegExp(printed, 'g')),
      ({ index }) => text.slice(0, index) + intended + text.slice(index + 1),
    );
    // Letters are usually a prefix, so a digit is doubted only there.
    if (/\d/.test(printed))
      return singleChanges.filter(
        (changedText) => changedText.slice(2) === text.slice(2) && /^[A-Z]/.test(changedText),
      );
    return singleChanges.length > 1
      ? [text.replaceAll(printed, intended), ...singleChanges]
      : singleChanges;
  });
}

function hasValidNumber(result: ParseResult): boolean {
  return getDetail(result, 'documentNumberCheckDigit')?.valid ?? false;
}

function readDocumentNumber(
  lines: string[],
  result: ParseResult,
  isZoneValid: boolean,
): ZoneReading | undefined {
  const value = result.documentNumber?.trim();
  if (!value) return undefined;
  // A check digit misses one in ten errors, and "O" for "0" is the commonest.
  if (hasValidNumber(result))
    return { value, isConfident: isZoneValid && !/O\d|\dO/.test(value), isCheckDigitValid: true };

  const rawNumber = getRawText(lines, getDetail(result, 'documentNumber'));
  const repairedNumber = listLookalikes(rawNumber)
    .map((lookalike) =>
      parse(
        lines.map((line) => line.replace(rawNumber, lookalike)),
        { autocorrect: true },
      ),
    )
    .find(hasValidNumber)?.documentNumber;
  return repairedNumber
    ? { value: repairedNumber, isConfident: false }
    : { value, isConfident: false, isCheckDigitValid: false };
}

/** Reads the fields of `zone`. None is confident unless every check digit is valid without repair. */
export function parseZone(
  { lines, isIntact, typeCode }: Zone,
  today: IsoDate,
): Record<string, ZoneReading | undefined> {
  const result = parse(lines, { autocorrect: true });
  // A visa has optional data where a passport has its last two check digits.
  const checkDigitPattern =
    typeCode === 'visa' ? /(Date|documentNumber)CheckDigit$/ : /CheckDigit$/;
  const isZoneValid = result.details.every(
    ({ field, valid, autocorrect }) =>
      autocorrect.length === 0 && (valid || !checkDigitPattern.test(field ?? '')),
  );

  function readDate(
    field: 'birthDate' | 'expirationDate',
    role: DateRole,
  ): ZoneReading | undefined {
    const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(result.fields[field] ?? '') ?? [];
    const value = year && buildIsoDate(year, Number(month), Number(day), role, today);
    return value
      ? {
          value,
          isConfident: isZoneValid,
          isCheckDigitValid: getDetail(result, `${field}CheckDigit`)?.valid,
        }
      : undefined;
  }

  function readName(field: 'firstName' | 'lastName'): ZoneReading | undefined {
    const detail = getDetail(result, field);
    const name = detail?.value?.replace(/ +/g, ' ').trim();
    // A name that fills its field may be truncated.
    const isComplete = getRawText(lines, detail).endsWith('<');
    return name
      ? {
          value: toNameCase(name),
          isConfident: isZoneValid && isIntact && isComplete,
        }
      : undefined;
  }

  function readCountry(field: 'issuingState' | 'nationality'): ZoneReading | undefined {
    const countryCode =
      result.fields[field] ??
      getRawText(lines, getDetail(result, field)).replaceAll('<', '').replaceAll('0', 'O');
    const countryName = getCountryName(countryCode);
    return countryCode
      ? { value: countryName ?? countryCode, isConfident: isZoneValid && countryName !== undefined }
      : undefined;
  }

  const sex = SEX_CODES[result.fields.sex ?? ''];
  return {
    documentNumber: readDocumentNumber(lines, result, isZoneValid),
    birthDate: readDate('birthDate', 'past'),
    expiresOn: readDate('expirationDate', 'expiry'),
    surname: readName('lastName'),
    givenNames: readName('firstName'),
    issuingCountry: readCountry('issuingState'),
    nationality: readCountry('nationality'),
    sex: sex ? { value: sex, isConfident: isZoneValid } : undefined,
  };
}
