import {
  createReading,
  findReading,
  lowerConfidence,
  type Reading,
  type Readings,
} from '../Reading';
import { listUnlabeledCells, type ScannedDocument } from '../ScannedDocument';
import { findDates } from '../values/findDates';
import { type DateRole, resolveDate } from '../values/parseDate';
import { parseIdentifier } from '../values/parseIdentifier';
import { findRegions, getCountryName, type Region } from '../values/regions';
import type { ValueParser } from './DocumentKind';

/** The issuer is named in this many phrases from the top. */
const HEADING_PHRASE_COUNT = 12;
const MIN_UNLABELED_DIGIT_COUNT = 5;
const PHONE_OR_POSTAL_CODE_PATTERN = /^(1-)?\d{3}[ .-]\d{3}[.-]\d{4}$|^([A-Z]{2} )?\d{5}(-\d{4})?$/;

/** Returns an inference for a value whose form identifies it wherever it is printed. */
export function searchPhrases(
  parseValue: ValueParser,
): (scan: ScannedDocument) => Reading | undefined {
  return (scan) => findReading(scan.phrases, ({ text }) => parseValue(text, scan));
}

function listHeadingRegions({ phrases }: ScannedDocument): Region[] {
  return findRegions(
    phrases
      .slice(0, HEADING_PHRASE_COUNT)
      .map(({ text }) => text)
      .join('\n'),
  );
}

function chooseName(names: (string | undefined)[]): Reading | undefined {
  return createReading(names[0], new Set(names).size === 1);
}

export function inferCountry(scan: ScannedDocument): Reading | undefined {
  return chooseName(listHeadingRegions(scan).map(({ countryCode }) => getCountryName(countryCode)));
}

export function inferJurisdiction(
  scan: ScannedDocument,
  { issuingCountry }: Readings,
): Reading | undefined {
  const subdivisions = listHeadingRegions(scan).filter((region) => !region.isCountry);
  return chooseName(subdivisions.map(({ name }) => name)) ?? inferCountry(scan) ?? issuingCountry;
}

function isUnassigned(reading: Reading | undefined, readings: Readings): reading is Reading {
  return (
    reading !== undefined &&
    !Object.values(readings).some((other) => other?.value === reading.value)
  );
}

/** The dates that no field has taken and no label directly precedes, earliest first. */
export function listUnassignedDates(
  scan: ScannedDocument,
  readings: Readings,
  role: DateRole,
): Reading[] {
  return scan.cells
    .filter((cell) => !cell.label && (cell.previous?.label?.isVague ?? true))
    .flatMap(({ text }) => findDates(text))
    .filter(
      (date) => date.day !== undefined && isUnassigned(resolveDate(date, 'past', scan), readings),
    )
    .map((date) => lowerConfidence(resolveDate(date, role, scan)))
    .filter((reading) => isUnassigned(reading, readings))
    .sort((first, second) => first.value.localeCompare(second.value));
}

/** The first number that stands alone and that no field has taken. */
export function inferIdentifier(scan: ScannedDocument, readings: Readings): Reading | undefined {
  return findReading(listUnlabeledCells(scan), ({ text }) => {
    // A short first word is a label that was misread.
    const reading = parseIdentifier(text) ?? parseIdentifier(text.replace(/^(\S{1,4} ){1,2}/, ''));
    if (
      !isUnassigned(reading, readings) ||
      findDates(text).length > 0 ||
      PHONE_OR_POSTAL_CODE_PATTERN.test(reading.value)
    )
      return undefined;
    const isProminent =
      reading.value.replace(/\D/g, '').length >= MIN_UNLABELED_DIGIT_COUNT &&
      reading.value.length > Math.max(6, text.length / 2);
    return isProminent ? lowerConfidence(reading) : undefined;
  });
}
