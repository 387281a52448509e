import type { FieldValues } from '@hearthfile/domain';

import { toComparableText } from '../extraction/values/parseIdentifier';

/** `partial` when one value contains the other, and `unknown` when either is empty. */
type FieldComparison = 'equal' | 'partial' | 'different' | 'unknown';

/** Compares one field of two records, ignoring case, diacritics, spacing and punctuation. */
export function compareField(
  firstValues: FieldValues,
  secondValues: FieldValues,
  key: string,
): FieldComparison {
  const first = toComparableText(String(firstValues[key] ?? ''));
  const second = toComparableText(String(secondValues[key] ?? ''));
  if (!first || !second) return 'unknown';
  if (first === second) return 'equal';
  return first.includes(second) || second.includes(first) ? 'partial' : 'different';
}
