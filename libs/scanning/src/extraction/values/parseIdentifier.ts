import { foldText } from '@hearthfile/domain';
import { takeWhile } from 'es-toolkit';

import { lowerConfidence, type Reading } from '../Reading';
import { findDates } from './findDates';

const MIN_IDENTIFIER_LENGTH = 4;
/** A shorter identifier is probably one group of a longer one. */
const MIN_CONFIDENT_LENGTH = 6;
/** A word this long is a whole identifier. What follows it is a suffix or another field. */
const COMPLETE_WORD_LENGTH = 8;
const WORD_PATTERN = /^[A-Za-z\d]+([-./][A-Za-z\d]+)*$/;
const GROUP_PATTERN = /^([A-Z\d-]*\d[A-Z\d-]*|[A-Z]{1,3}|-)$/;
/** A letter that resembles a digit, where a digit is at least as likely. */
const LOOKALIKE_PATTERN = /[OI]\d|\d[OIQ]|\d[SBZG]\d|^[015][A-Z]{2}|[A-Z]{2}[01][A-Z]/;

/** Reduces text to lowercase letters and digits, for comparing two printings of one value. */
export function toComparableText(text: string): string {
  return foldText(text).replace(/[^\p{L}\d]/gu, '');
}

function splitWords(text: string): string[] {
  return text
    .replace(/[–—]/g, '-')
    .replace(/^[^\p{L}\d$£€]+|[^\p{L}\d%]+$/gu, '')
    .split(/[,;]? /);
}

function readIdentifier(text: string, minConfidentLength: number): Reading | undefined {
  // An amount this large would have separators.
  if (/^\$\d{6}/.test(text)) return lowerConfidence(parseIdentifier(text.replace('$', 'S')));
  const words = splitWords(text);
  const [firstWord = '', ...otherWords] = words;
  if (!WORD_PATTERN.test(firstWord) || !/\d|^[A-Z]{1,5}$/.test(firstWord)) return undefined;

  const groups =
    firstWord.length >= COMPLETE_WORD_LENGTH
      ? []
      : takeWhile(otherWords, (word) => GROUP_PATTERN.test(word));
  const printedValue = [firstWord, ...groups].join(' ').replace(/ ?- ?/g, '-').replace(/-$/, '');
  const isDate = findDates(printedValue).some(
    (date) => date.day !== undefined && date.text === printedValue,
  );
  if (
    isDate ||
    printedValue.length < MIN_IDENTIFIER_LENGTH ||
    !/\d/.test(printedValue) ||
    /[a-z]{3}/.test(printedValue)
  )
    return undefined;

  const value = printedValue
    .replace(/(?<=\d)[Oo]+(?=\d)|(?<=^[A-Z])O(?=\d{6})/g, (letters) => '0'.repeat(letters.length))
    .replace(/l/g, '1')
    .toUpperCase();
  const hasUnreadDigits = /^\S*\d/.test(otherWords[groups.length] ?? '');
  return {
    value,
    isConfident:
      value === printedValue &&
      value.length >= minConfidentLength &&
      !hasUnreadDigits &&
      !LOOKALIKE_PATTERN.test(value) &&
      !/[./]|^\w | \w$/.test(value),
  };
}

/** Reads a number that may have letters and spaced groups: "D4820917", "XQH 123 456 789". */
export function parseIdentifier(text: string): Reading | undefined {
  return readIdentifier(text, MIN_CONFIDENT_LENGTH);
}

/** Reads a short code, which unlike an identifier may have no digits: "ADV", "01". */
export function parseCode(text: string): Reading | undefined {
  const identifier = readIdentifier(text, MIN_IDENTIFIER_LENGTH);
  if (identifier) return identifier;
  const [value = '', ...otherWords] = splitWords(text);
  if (!/^[A-Z\d][A-Z\d-]{1,14}$/.test(value)) return undefined;
  return { value, isConfident: otherWords.length === 0 && !LOOKALIKE_PATTERN.test(value) };
}
