import { difference } from 'es-toolkit';

import { normalizeText, splitTokens } from './normalizeText';

/** Two spaces make a token's first character a trigram, so a one-character query uses the index. */
export const TOKEN_SEPARATOR = '  ';

/** Punctuation within a word, and the spacing around a group of digits. */
const COMPOUND_JOINT_PATTERN = /[- ]{1,3}(?=\d)|(\d)[- ]{1,3}|-/g;

/** The tokens of `text`, then its compounds: "Wi-Fi" is indexed as "wi", "fi" and "wifi". */
export function toIndexedText(text: string): string {
  const normalizedText = normalizeText(text);
  const tokens = splitTokens(normalizedText);
  const words = normalizedText.replace(COMPOUND_JOINT_PATTERN, '$1').match(/\S+/g) ?? [];
  return ['', ...tokens, ...difference(words, tokens), ''].join(TOKEN_SEPARATOR);
}
