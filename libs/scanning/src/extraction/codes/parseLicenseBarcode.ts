import { type IsoDate, isValidIsoDate } from '@hearthfile/domain';
import { compact, mapValues } from 'es-toolkit';

import { createReading, type Readings } from '../Reading';
import type { RecognizedPage } from '../types';
import { toNameCase } from '../values/parseName';
import { getSubdivisionName } from '../values/regions';

/**
 * The header up to the first element. The offsets in it are often wrong, so they are skipped.
 * The capture group is the type of the first subfile.
 */
const HEADER_PATTERN =
  /(?:ANSI ?|AAMVA)\d{8,12}(DL|ID|EN).{0,80}?(?:\1(?=D[A-D][A-Z]|\s)|(?=D[A-D][A-Z]))/s;
const PLACEHOLDER_PATTERN = /^(none|unavl|unavail)$/i;

interface LicenseBarcode {
  typeCode: 'driversLicense' | 'identityCard';
  readings: Readings;
}

type Elements = Map<string, string>;

/** Returns the first of the elements that has a value. Versions of the standard differ in their IDs. */
function getElement(elements: Elements, ...elementIds: string[]): string | undefined {
  return elementIds
    .map((elementId) => elements.get(elementId))
    .find((value) => value && !PLACEHOLDER_PATTERN.test(value));
}

/** Issuers disagree on the order, but no month is 19 or 20, so the digits tell which it is. */
function parseBarcodeDate(digits = ''): IsoDate | undefined {
  const date = /^(19|20)/.test(digits)
    ? digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    : digits.replace(/^(\d\d)(\d\d)(\d{4})$/, '$3-$1-$2');
  return isValidIsoDate(date) ? date : undefined;
}

function listNameParts(elements: Elements): (string | undefined)[] {
  const surname = getElement(elements, 'DCS', 'DAB');
  if (surname)
    return [
      getElement(elements, 'DAC', 'DCT'),
      getElement(elements, 'DAD'),
      surname,
      getElement(elements, 'DCU', 'DAE'),
    ];
  // Version 1 has one element: "LAST,FIRST,MIDDLE,SUFFIX", or the name as it is spoken.
  const [lastName, firstName, middleName, suffix] =
    getElement(elements, 'DAA')?.split(/[,$]/) ?? [];
  return [firstName, middleName, lastName, suffix];
}

function formatAddress(elements: Elements): string | undefined {
  const street = getElement(elements, 'DAG', 'DAL')?.replace(/,$/, '');
  if (!street) return undefined;
  const postalCode = getElement(elements, 'DAK', 'DAP')
    ?.replace(/^(\d{5})-?0{4,}$/, '$1')
    .replace(/^(\d{5})(\d{4})$/, '$1-$2');
  const region = compact([getElement(elements, 'DAJ', 'DAO'), postalCode]).join(' ');
  const locality = compact([getElement(elements, 'DAI', 'DAN'), region]).join(', ');
  return compact([street, getElement(elements, 'DAH'), locality]).join('\n');
}

/** Parses the AAMVA barcode of a North American license or ID card. Undefined for any other payload. */
export function parseLicenseBarcode(payload: string): LicenseBarcode | undefined {
  const header = HEADER_PATTERN.exec(payload);
  if (!header) return undefined;
  const lines = payload
    .slice(header.index + header[0].length)
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\p{Cc}/gu, '').trim());
  const elements: Elements = new Map(lines.map((line) => [line.slice(0, 3), line.slice(3).trim()]));
  const stateCode = getElement(elements, 'DAJ', 'DAO');
  const values = {
    holderName: toNameCase(
      compact(listNameParts(elements))
        .join(' ')
        .replace(/[\s,]+/g, ' ')
        .trim(),
    ),
    documentNumber: elements.get('DAQ'),
    birthDate: parseBarcodeDate(elements.get('DBB')),
    issueDate: parseBarcodeDate(elements.get('DBD')),
    expiresOn: parseBarcodeDate(elements.get('DBA')),
    jurisdiction: stateCode && (getSubdivisionName(stateCode) ?? stateCode),
    licenseClass: getElement(elements, 'DCA', 'DAR'),
    restrictions: getElement(elements, 'DCB', 'DAS'),
    address: formatAddress(elements),
  };
  // Without separators, the first element would swallow the rest of the payload.
  if (compact(lines).length < 2) return undefined;
  return {
    typeCode: header[1] === 'ID' ? 'identityCard' : 'driversLicense',
    readings: mapValues(values, (value) => createReading(value, true)),
  };
}

export function findLicenseBarcode(pages: readonly RecognizedPage[]): LicenseBarcode | undefined {
  return pages
    .flatMap((page) => page.barcodes)
    .map(parseLicenseBarcode)
    .find(Boolean);
}
