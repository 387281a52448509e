import { uniqBy } from 'es-toolkit';

import { normalizeText } from './normalizeText';

export const MAX_QUERY_LENGTH = 100;

const TRIGRAM_LENGTH = 3;
/** A run of digits or of letters, as in `wordIndex`. */
const TOKEN_PATTERN = /\d+|[^-\s\d]+/g;
const POSSESSIVE_PATTERN = /(\S)['’]s(?=\s|$)/gi;

/** One word of a query. */
export interface SearchTerm {
  tokens: readonly string[];
  /** A term that is shorter than a trigram matches only at the start of a token. */
  isShort: boolean;
  /** Finds the term in normalized text. */
  pattern: RegExp;
}

function isDigitToken(token: string): boolean {
  return /^\d/.test(token);
}

function buildPattern(tokens: readonly string[], isShort: boolean): RegExp {
  const source = tokens
    .map((token) => Array.from(token).join(isDigitToken(token) ? '[- ]*' : '-*'))
    .join('[-\\s]*');
  const tokenStart = isDigitToken(source) ? '(?<!\\d)' : '(?<![^-\\s\\d])';
  return new RegExp(isShort ? tokenStart + source : source, 'g');
}

function buildTerm(tokens: readonly string[]): SearchTerm {
  const isShort = Array.from(tokens.join('')).length < TRIGRAM_LENGTH;
  return { tokens, isShort, pattern: buildPattern(tokens, isShort) };
}

/** Punctuation is not searched for, so a `query` that has nothing else has no terms. */
export function parseQuery(query: string): SearchTerm[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).replace(POSSESSIVE_PATTERN, '$1');
  const tokenLists = normalizeText(text)
    .split(/\s+/)
    .map((word): string[] => word.match(TOKEN_PATTERN) ?? [])
    .filter((tokens) => tokens.length > 0);
  return uniqBy(tokenLists, (tokens) => tokens.join()).map(buildTerm);
}
