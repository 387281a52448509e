import type { Phrase } from '../layout/buildPhrases';
import { listLeft, listRight } from '../layout/neighbors';

const MIN_ROW_LENGTH = 12;
const MAX_ROW_LENGTH = 70;

/** A digit, or a letter that recognizers return for one. */
const DIGIT = '[0-9OQDILTZSGB]';
/** The birth date, sex and expiry date, with their check digits. */
const DATES = `${DIGIT}{7}[A-Z<]${DIGIT}{7}`;
const STATE = '[A-Z0158<]{3}';

const TWO_LINE_DATA_PATTERN = new RegExp(`^(.{8,13}?)(${STATE}${DATES})(.*)$`);
const THREE_LINE_DATA_PATTERN = new RegExp(`^.{0,2}?(${DATES}${STATE})(.*)$`);
const FRENCH_ID_DATA_PATTERN = new RegExp(
  `(${DIGIT}{4}\\w{3}${DIGIT}{6})([A-Z<]{10,18})(${DIGIT}{7}[MF]${DIGIT})`,
);
const ONE_LINE_LICENSE_PATTERN = new RegExp(`D[1I](FRA\\w{9}${DIGIT}{7})(.+)$`);

/** A machine-readable zone (ICAO 9303). */
export interface Zone {
  typeCode: string;
  /** Padded or trimmed to the lengths of the format. A line that was not found is all fillers. */
  lines: string[];
  /** The lines are exactly as they were recognized. */
  isIntact: boolean;
  phrases: Phrase[];
}

interface Row {
  text: string;
  phrases: Phrase[];
}

function toZoneText(text: string): string {
  return text
    .replace(/«/g, '<<')
    .replace(/[‹>(£€{[]/g, '<')
    .toUpperCase()
    .replace(/[^A-Z\d<]/g, '');
}

/** Engines split a line of the zone where they skip fillers, so the whole row is joined. */
function listCandidateRows(phrases: Phrase[]): Row[] {
  const visitedPhrases = new Set<Phrase>();
  const rows: Row[] = [];
  for (const phrase of phrases) {
    if (visitedPhrases.has(phrase) || !/[<«‹]|\d{6}[MF]\d{6}|[A-Z\d]{24}/.test(phrase.text))
      continue;
    const rowPhrases = [
      ...listLeft(phrases, phrase)
        .reverse()
        .filter(({ text }) => text.length > 2),
      phrase,
      ...listRight(phrases, phrase),
    ];
    for (const rowPhrase of rowPhrases) visitedPhrases.add(rowPhrase);
    rows.push({
      text: toZoneText(rowPhrases.map(({ text }) => text).join('')),
      phrases: rowPhrases,
    });
  }
  return rows.filter(({ text }) => text.length >= MIN_ROW_LENGTH && text.length <= MAX_ROW_LENGTH);
}

/** Fits `text` to `length`. Recognizers miscount trailing fillers, and read some as letters. */
function fitFillers(text: string, length: number): string {
  const cleanText = text.replace(/<<<[A-Z<]*$|(?<=<)[KLCS]{2}[KLCS<]*$|[KL]{4}[A-Z<]*$/, '');
  return cleanText.slice(0, length).padEnd(length, '<');
}

/** Fits optional data that ends in up to two check digits. */
function fitOptionalData(text: string, length: number): string {
  const [, data = '', checkDigits = ''] = /^(.*?)([\dO]?[\dOBG])?$/.exec(text) ?? [];
  return fitFillers(data, length - checkDigits.length) + checkDigits;
}

function fitName(text: string, length: number): string {
  // The name ends at the second double filler.
  return fitFillers(text.replace(/^(.*?<<.+?)<<.*$/, '$1'), length);
}

/** Drops marks before the document code, and splits off that code and the issuing state. */
function splitFirstLine(text: string): [prefix: string, rest: string] {
  const [, prefix = '<<<<<', rest = ''] =
    /^.{0,2}?([PIACV1][A-Z\d<][A-Z0158][A-Z0158<]{2})(.*)$/.exec(text) ?? [];
  return [prefix.replace(/^1/, 'I'), rest];
}

/** Builds the zone's lines if `text` is the line that holds its dates. */
function buildLines(previousText: string, text: string, nextText: string): string[] | undefined {
  const [prefix, firstLineRest] = splitFirstLine(previousText);

  const [, licenseData, licenseRest = ''] = ONE_LINE_LICENSE_PATTERN.exec(text) ?? [];
  if (licenseData) return [`D1${licenseData}${fitOptionalData(licenseRest, 9)}`];

  const [, frenchNumber, givenNames = '', frenchData] = FRENCH_ID_DATA_PATTERN.exec(text) ?? [];
  if (frenchNumber)
    return [
      `IDFRA${firstLineRest.length === 31 ? firstLineRest : fitFillers(firstLineRest, 31)}`,
      frenchNumber + fitFillers(givenNames, 14) + frenchData,
    ];

  const [, cardData, cardRest = ''] = THREE_LINE_DATA_PATTERN.exec(text) ?? [];
  if (cardData)
    return [
      prefix + fitFillers(firstLineRest, 25),
      cardData + fitOptionalData(cardRest, 12),
      fitName(nextText, 30),
    ];

  const [, number = '', data, rest = ''] = TWO_LINE_DATA_PATTERN.exec(text) ?? [];
  if (!data) return undefined;
  const isShortFormat = text.length === 36 || (text.length < 40 && /^[IAC]/.test(prefix));
  const length = isShortFormat ? 36 : 44;
  return [
    prefix + fitName(firstLineRest, length - 5),
    number.slice(-10).padStart(10, '<') + data + fitOptionalData(rest, length - 28),
  ];
}

function getTypeCode([firstLine = '']: string[]): string {
  if (firstLine.startsWith('D1')) return 'driversLicense';
  if (firstLine.startsWith('V')) return 'visa';
  if (/^(P|IPUSA)/.test(firstLine) || (firstLine.length === 44 && !firstLine.startsWith('I')))
    return 'passport';
  return /^([IAC]R|C[12]USA|IAUSA)/.test(firstLine) ? 'residencePermit' : 'identityCard';
}

export function findZone(phrases: Phrase[]): Zone | undefined {
  const rows = listCandidateRows(phrases);
  for (const [rowIndex, row] of rows.entries()) {
    const lines = buildLines(
      rows[rowIndex - 1]?.text ?? '',
      row.text,
      rows[rowIndex + 1]?.text ?? '',
    );
    if (!lines) continue;
    const zoneRows =
      lines.length === 1
        ? [row]
        : rows.slice(Math.max(0, rowIndex - 1), rowIndex + lines.length - 1);
    return {
      typeCode: getTypeCode(lines),
      lines,
      isIntact: lines.every((line, lineIndex) => line === zoneRows[lineIndex]?.text),
      phrases: zoneRows.flatMap((zoneRow) => zoneRow.phrases),
    };
  }
  return undefined;
}
