import { type FieldValues, foldText } from '@hearthfile/domain';
import { isSubset, xor } from 'es-toolkit';

import { STRENGTH_PATTERN } from '../extraction/kinds/splitDrugs';
import { compareField } from './compareField';

/** A label prints the salt, and a family leaves it out. */
const SALT_WORDS = [
  'besylate',
  'calcium',
  'citrate',
  'fumarate',
  'hbr',
  'hcl',
  'hyclate',
  'hydrobromide',
  'hydrochloride',
  'magnesium',
  'maleate',
  'mesylate',
  'oxalate',
  'potassium',
  'sodium',
  'succinate',
  'sulfate',
  'tartrate',
];
const PARENTHESES_PATTERN = /\([^()]*\)/;

function hasParentheses({ medicationName }: FieldValues): boolean {
  return PARENTHESES_PATTERN.test(String(medicationName));
}

function splitNameWords({ medicationName = '' }: FieldValues): string[] {
  const name = String(medicationName)
    .replace(PARENTHESES_PATTERN, '')
    .replace(STRENGTH_PATTERN, '');
  return foldText(name).match(/[\p{L}\d]+/gu) ?? [];
}

/** "Warfarin" is the same drug as "Warfarin Sodium", "Warfarin 5 mg" and "Warfarin (Coumadin)". */
export function isSameDrug(firstValues: FieldValues, secondValues: FieldValues): boolean {
  if (compareField(firstValues, secondValues, 'medicationName') === 'equal') return true;
  // "Insulin (Lantus)" is not "Insulin (Humalog)".
  if (hasParentheses(firstValues) && hasParentheses(secondValues)) return false;
  const firstWords = splitNameWords(firstValues);
  const secondWords = splitNameWords(secondValues);
  return (
    firstWords.length > 0 &&
    firstWords[0] === secondWords[0] &&
    (isSubset(firstWords, secondWords) || isSubset(secondWords, firstWords)) &&
    isSubset(SALT_WORDS, xor(firstWords, secondWords))
  );
}
