import { once } from 'es-toolkit';
import { states } from 'mrz';

import { createTermMatcher, splitTerms, type TermMatcher } from '../labels/createTermMatcher';
import { createReading, lowerConfidence, type Reading } from '../Reading';
import { parseName } from './parseName';

function indexByCode(list: string): Map<string, string> {
  return new Map(splitTerms(list).map((entry) => [entry.slice(0, 2), entry.slice(3)]));
}

const US_STATES_BY_CODE = indexByCode(`AL Alabama, AK Alaska, AZ Arizona, AR Arkansas,
  CA California, CO Colorado, CT Connecticut, DE Delaware, DC District of Columbia, FL Florida,
  GA Georgia, GU Guam, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa, KS Kansas,
  KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota,
  MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey,
  NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon,
  PA Pennsylvania, PR Puerto Rico, RI Rhode Island, SC South Carolina, SD South Dakota,
  TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia, WA Washington, WV West Virginia,
  WI Wisconsin, WY Wyoming`);

const STATE_AND_ZIP_PATTERN = new RegExp(
  String.raw`[A-Za-z]{3}(?:, ?| (?!ID))(${[...US_STATES_BY_CODE.keys()].join('|')}),? \d{5}(?!\d)`,
);

const CANADIAN_PROVINCES_BY_CODE = indexByCode(`AB Alberta, BC British Columbia, MB Manitoba,
  NB New Brunswick, NL Newfoundland and Labrador, NS Nova Scotia, NT Northwest Territories,
  NU Nunavut, ON Ontario, PE Prince Edward Island, QC Quebec, SK Saskatchewan, YT Yukon`);

const AUSTRALIAN_STATES = splitTerms(`Australian Capital Territory, New South Wales,
  Northern Territory, Queensland, South Australia, Tasmania, Western Australia`);

/** The everyday name first, where ISO 3166 has a formal one, then the names on documents. */
const COUNTRY_NAMES_BY_CODE: Record<string, string> = {
  AUT: 'Austria, Österreich',
  BEL: 'Belgium, Belgique, België',
  BRA: 'Brazil, Brasil',
  CHE: 'Switzerland, Schweiz, Suisse',
  COD: 'Democratic Republic of the Congo',
  DEU: 'Germany, Deutschland',
  DNK: 'Denmark, Danmark',
  ESP: 'Spain, España',
  FIN: 'Finland, Suomi',
  FRA: 'France, République française',
  GBR: 'United Kingdom, Great Britain, UK',
  IRL: 'Ireland, Éire',
  ITA: 'Italy, Italia, Repubblica Italiana',
  KOR: 'South Korea, Republic of Korea',
  NLD: 'Netherlands, Nederland, Nederlanden',
  NOR: 'Norway, Norge',
  POL: 'Poland, Polska',
  PRK: 'North Korea',
  PRT: 'Portugal, República Portuguesa',
  SWE: 'Sweden, Sverige',
  USA: 'United States, USA',
  VGB: 'British Virgin Islands',
};

export interface Region {
  name: string;
  /** ISO 3166-1 alpha-3. */
  countryCode: string;
  isCountry: boolean;
}

function listCountryNames(countryCode: string): string[] {
  const names =
    COUNTRY_NAMES_BY_CODE[countryCode] ??
    (states as Record<string, string>)[countryCode]?.replace(/( \(|,).*/, '');
  return names ? splitTerms(names) : [];
}

export function getCountryName(countryCode: string): string | undefined {
  return listCountryNames(countryCode)[0];
}

/** `postalCode` is that of a US state or a Canadian province. */
export function getSubdivisionName(postalCode: string): string | undefined {
  return US_STATES_BY_CODE.get(postalCode) ?? CANADIAN_PROVINCES_BY_CODE.get(postalCode);
}

const getRegionMatcher = once((): TermMatcher<Region> => {
  const subdivisionNamesByCountry = {
    USA: [...US_STATES_BY_CODE.values()],
    CAN: [...CANADIAN_PROVINCES_BY_CODE.values()],
    AUS: AUSTRALIAN_STATES,
  };
  const subdivisions = Object.entries(subdivisionNamesByCountry).flatMap(([countryCode, names]) =>
    names.map((name): [string[], Region] => [[name], { name, countryCode, isCountry: false }]),
  );
  const countries = Object.keys(states).map((countryCode): [string[], Region] => {
    const names = listCountryNames(countryCode);
    return [names, { name: names[0] ?? countryCode, countryCode, isCountry: true }];
  });
  return createTermMatcher([...subdivisions, ...countries]);
});

/** Finds the countries, states and provinces that `text` names. */
export function findRegions(text: string): Region[] {
  return getRegionMatcher()(text).flatMap((match) =>
    match.isMisspelled ? [] : match.meanings.slice(0, 1),
  );
}

export function isRegionName(text: string): boolean {
  return getRegionMatcher()(text).some(
    ({ start, end, isMisspelled }) => !isMisspelled && end - start === text.length,
  );
}

/** Reads a country from its name or its three-letter code. */
export function parseCountry(text: string): Reading | undefined {
  const countryCode = /^[A-Z]{3}$/.test(text)
    ? text
    : findRegions(text).find((region) => region.isCountry)?.countryCode;
  return createReading(countryCode && getCountryName(countryCode), true);
}

/** Many passports print an adjective ("CANADIAN"), which no list here can confirm. */
export function parseNationality(text: string): Reading | undefined {
  return parseCountry(text) ?? lowerConfidence(parseName(text.replace(/ ?\/.*/, '')));
}

/** Reads "Oregon" from "Salem, OR 97301". */
export function parseStateOfAddress(text: string): Reading | undefined {
  return createReading(US_STATES_BY_CODE.get(STATE_AND_ZIP_PATTERN.exec(text)?.[1] ?? ''), true);
}
