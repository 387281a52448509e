import { sum } from 'es-toolkit';

import type { Reading } from '../Reading';

const VIN_LENGTH = 17;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's value is its index modulo 10 (49 CFR 565.15). */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

function hasValidCheckDigit(vin: string): boolean {
  const total = sum(
    POSITION_WEIGHTS.map(
      (weight, index) => weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    ),
  );
  return vin[CHECK_DIGIT_INDEX] === '0123456789X'[total % 11];
}

/** Finds a vehicle identification number. Only North American ones must have a check digit. */
export function parseVin(text: string): Reading | undefined {
  if (text.length < VIN_LENGTH) return undefined;
  const words = text.split(/[^A-Za-z\d]+/);
  // A recognizer may split the number in two or three. It never contains I, O or Q.
  const vins = [1, 2, 3]
    .flatMap((wordCount) => words.map((_, index) => words.slice(index, index + wordCount).join('')))
    .filter((candidate) => candidate.length === VIN_LENGTH && !/[a-z]{3}/.test(candidate))
    .map((candidate) => candidate.replace(/[Iil]/g, '1').toUpperCase().replace(/[OQ]/g, '0'))
    .filter((candidate) => /^.{0,2}[A-Z].*\d{3}$/.test(candidate));
  const value = vins.find(hasValidCheckDigit) ?? vins[0];
  return value ? { value, isConfident: hasValidCheckDigit(value) } : undefined;
}
