import { isDocumentTitle } from '../classification/findCues';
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
import { toNameCase } from '../values/parseName';
import { findRegions, getCountryName, parseStateOfAddress, type Region } from '../values/regions';
import type { ValueParser } from './DocumentKind';

/** The issuer is named in this many phrases from the top. */
const HEADING_PHRASE_COUNT = 12;
const FEDERAL_COUNTRY_NAMES = ['Australia', 'Canada', 'United States'];
const LETTERHEAD_PHRASE_COUNT = 3;
const ORGANIZATION_PATTERN = /^\p{Lu}[\p{L} &.,'’-]{4,50}$/u;
const MIN_UNLABELED_LENGTH = 7;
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
  const country = inferCountry(scan) ?? issuingCountry;
  const isIssuedByStates = !country || FEDERAL_COUNTRY_NAMES.includes(country.value);
  return (
    chooseName(subdivisions.map(({ name }) => name)) ??
    (isIssuedByStates
      ? lowerConfidence(searchPhrases(parseStateOfAddress)(scan) ?? country)
      : country)
  );
}

/** The letterhead: the name that is printed just above or below the document's title. */
export function inferOrganization(
  { phrases }: ScannedDocument,
  { holderName }: Readings,
): Reading | undefined {
  const headings = phrases
    .map(({ text }) => text)
    .filter((text) => text.length > 3)
    .slice(0, LETTERHEAD_PHRASE_COUNT);
  if (!headings.some(isDocumentTitle)) return undefined;
  const names = headings.filter(
    (text) => ORGANIZATION_PATTERN.test(text) && !isDocumentTitle(text),
  );
  return createReading(
    names.find((text) => toNameCase(text) !== holderName?.value),
    false,
  );
}

/** Ignores the first two characters, because one printed date can be read in two centuries. */
function isUnassigned(reading: Reading | undefined, readings: Readings): reading is Reading {
  return (
    reading !== undefined &&
    !Object.values(readings).some((other) => other?.value.slice(2) === reading.value.slice(2))
  );
}

/** The dates that no field has taken and no label directly precedes, earliest first. */
export function listUnassignedDates(
  scan: ScannedDocument,
  readings: Readings,
  role: DateRole,
): Reading[] {
  return scan.cells
    .flatMap(({ text, previous }) =>
      findDates(text).slice(previous?.label?.isVague === false ? 1 : 0),
    )
    .filter((date) => date.day !== undefined)
    .map((date) => lowerConfidence(resolveDate(date, role, scan)))
    .filter((reading) => isUnassigned(reading, readings))
    .sort((first, second) => first.value.localeCompare(second.value));
}

function isProminentNumber({ value }: Reading): boolean {
  return (
    value.length >= MIN_UNLABELED_LENGTH &&
    /\d.*\d.*\d/.test(value) &&
    !PHONE_OR_POSTAL_CODE_PATTERN.test(value)
  );
}

/** The first long number that no field has taken. Words before it may be a label that was misread. */
export function inferIdentifier(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const cells = listUnlabeledCells(scan).filter(
    ({ text }) => findDates(text).length === 0 && !/[<(]/.test(text),
  );
  return findReading(cells, ({ text }) => {
    const candidates = [text, text.replace(/^\S+ /, ''), text.replace(/^\S+ \S+ /, '')].map(
      (candidate) => parseIdentifier(candidate),
    );
    return lowerConfidence(
      candidates.find((reading) => isUnassigned(reading, readings) && isProminentNumber(reading)),
    );
  });
}
