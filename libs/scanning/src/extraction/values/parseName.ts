import { foldText } from '@hearthfile/domain';
import { dropWhile, takeWhile } from 'es-toolkit';

import { splitTerms } from '../labels/createTermMatcher';
import type { Reading } from '../Reading';

const MAX_NAME_WORD_COUNT = 6;
const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|mme|mlle|herr|frau)(\. ?| )/i;
const CREDENTIAL_PATTERN =
  /(,? (M\.?D|D\.O|DVM|D\.V\.M|VMD|DDS|DMD|Ph\.?D|[AF]?NP|APRN|PA-C|RN|MRCVS|BVSc|MBBS)|, (DO|PA|OD))\b.*$/;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;
const NAME_WORD_PATTERN = /^\p{Lu}[\p{L}'’-]*[.,]?$/u;
/** A capital after a lowercase letter, except in "McKay" or "DeWitt"; or the reverse, as in "RIVeRA". */
const MIXED_CASE_PATTERN = /\p{Ll}(?<!\b(?:Ma?c|D[aei]|L[ae]))\p{Lu}|\p{Lu}{2}\p{Ll}/u;
const UNPRONOUNCEABLE_PATTERN = /\b(?!sch|mc)[b-df-hj-np-tv-xz]{4}/i;
const STREET_SUFFIX_PATTERN = / (st|rd|dr|ln|ct|road|drive)\.?$/i;
const PARTICLES = new Set(
  splitTerms(
    'al, bin, da, de, del, della, den, der, di, dos, du, el, la, le, ten, ter, van, von, y',
  ),
);

/** Words that documents print in capitals, like names, but that name no one. */
const NON_NAME_WORDS = new Set(
  splitTerms(`address, administration, agency, america, and, animal, authority, auto, ave, avenue,
  benefit, benefits, birth, blvd, capsule, capsules, card, care, center, centre, certificate, choice,
  claims, class, clinic, code, coinsurance, company, copay, copays, corp, county, coverage, customer,
  daily, date, deductible, dental, department, dependent, dependents, details, donor, dose, driver,
  drivers, driving, drug, effective, emergency, epo, expires, family, federal, first, for, government,
  group, health, healthcare, hmo, hospital, id, identification, identity, immunization, inc,
  information, insurance, insured, labs, licence, license, llc, ltd, medicaid, medical, medicare,
  member, middle, motor, mutual, name, names, national, nationality, network, none, not, number, of, office,
  only, owner, passport, patient, pediatrics, pharmacy, plan, plus, policy, ppo, preferred, premium,
  prescription, primary, provider, record, refill, refills, registration, republic, rx, security,
  service, services, sex, signature, social, specialist, state, states, street, subscriber, surname,
  tablet, tablets, the, this, type, united, urgent, usa, vaccination, vaccine, valid, vehicle,
  veteran, veterinary, vision, visit, your, bundesrepublik, repubblica, republica, republique`),
);

function capitalizeWord(word: string): string {
  if (/^(II|III|IV)$/.test(word)) return word;
  return word.toLowerCase().replace(/(?<=^|[-'’.]|\bmc)\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "MARY O'NEIL" becomes "Mary O'Neil". A word that has lowercase letters keeps its case. */
export function toNameCase(text: string): string {
  return text.replace(/\S+/g, (word) => (/\p{Ll}/u.test(word) ? word : capitalizeWord(word)));
}

/** "RIVERA, ELENA M" becomes "ELENA M RIVERA". */
function moveSurnameLast(words: string[]): string[] {
  const givenNameIndex = words.findIndex((word) => word.endsWith(',')) + 1;
  const isSuffix = (word: string): boolean => SUFFIX_PATTERN.test(word.replace(',', ''));
  const reorderedWords = [...words.slice(givenNameIndex), ...words.slice(0, givenNameIndex)];
  return [...reorderedWords.filter((word) => !isSuffix(word)), ...reorderedWords.filter(isSuffix)];
}

function isNameWord(word: string): boolean {
  return NAME_WORD_PATTERN.test(word) || PARTICLES.has(word);
}

/** Reads a name of any length: a surname, given names or a pet's name. */
export function parseName(text: string): Reading | undefined {
  const printedWords = text
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.]+$/gu, '')
    .replace(TITLE_PATTERN, '')
    .replace(CREDENTIAL_PATTERN, '')
    .replace(/ ?, ?/g, ', ')
    .split(' ');
  // A recognizer turns specks and small field numbers into words of one or two characters.
  const remainingWords = dropWhile(printedWords, (word) => word.length <= 2 && !isNameWord(word));
  const words = takeWhile(remainingWords, isNameWord);
  const isSentence = /^\p{Ll}{3}/u.test(remainingWords[words.length] ?? '');
  const hasNonNameWord = remainingWords
    .slice(0, words.length + 1)
    .some((word) => NON_NAME_WORDS.has(foldText(word).replace(/\W/g, '')) && word !== 'and');
  if (
    STREET_SUFFIX_PATTERN.test(text) ||
    isSentence ||
    hasNonNameWord ||
    words.length > MAX_NAME_WORD_COUNT ||
    !words.some((word) => /^\p{Lu}\S*\p{L}/u.test(word))
  )
    return undefined;

  return {
    value: toNameCase(
      moveSurnameLast(words)
        .join(' ')
        .replace(/,|(?<=\p{L}{3})\./gu, ''),
    ),
    isConfident:
      words.length === printedWords.length &&
      words.join('').length > 2 &&
      !UNPRONOUNCEABLE_PATTERN.test(words.join(' ')) &&
      !MIXED_CASE_PATTERN.test(words.join(' ')),
  };
}

/** Reads a name of at least two words, and the first of "Elena Rivera & Daniel Rivera". */
export function parseFullName(text: string): Reading | undefined {
  const reading = parseName(text.replace(/ (AND|OR) .*/, ''));
  return reading?.value.includes(' ') ? reading : undefined;
}

/** In "PETER, J" on the line for given names, the comma does not follow a surname. */
export function parseGivenNames(text: string): Reading | undefined {
  return parseName(text.replace(/ ?, ?/g, ' '));
}
