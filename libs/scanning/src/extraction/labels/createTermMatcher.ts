import { foldText } from '@hearthfile/domain';
import { range } from 'es-toolkit';

import type { Span } from '../layout/TextBox';

const TOKEN_PATTERN = /n°|\p{L}+|\d+|[#№]/giu;
const NUMBER_SYNONYMS = new Set(['#', 'n°', 'nbr', 'no', 'nr', 'num', 'numero', 'nummer']);
const LETTERS_BY_LOOKALIKE = new Map([
  ['0', 'o'],
  ['1', 'i'],
  ['5', 's'],
  ['8', 'b'],
  ['l', 'i'],
]);
const MIN_MISSPELLED_WORD_LENGTH = 4;
/** A shorter term with one wrong letter is too often another word. */
const MIN_MISSPELLED_TERM_LENGTH = 7;

export interface TermMatch<Meaning> extends Span {
  /** In lowercase, without spaces, punctuation or diacritics. */
  term: string;
  meanings: Meaning[];
  isMisspelled: boolean;
}

/** Finds the longest terms in `text`, from left to right and without overlaps. */
export type TermMatcher<Meaning> = (text: string) => TermMatch<Meaning>[];

interface Token extends Span {
  word: string;
}

/** Splits a comma-separated list, which keeps a long vocabulary to a few lines. */
export function splitTerms(list: string): string[] {
  return list.split(',').map((term) => term.trim());
}

function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: printedWord, index }) => {
    const word = /\W/.test(printedWord) ? foldText(printedWord) : printedWord.toLowerCase();
    // Recognizers confuse "rn" with "m".
    return {
      word: NUMBER_SYNONYMS.has(word) ? 'number' : word.replaceAll('rn', 'm'),
      start: index,
      end: index + printedWord.length,
    };
  });
}

/** Two words that are one edit apart have one of these variants in common. */
function listDeletionVariants(word: string): string[] {
  if (word.length < MIN_MISSPELLED_WORD_LENGTH) return [];
  return range(word.length + 1).map((index) => word.slice(0, index) + word.slice(index + 1));
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (!values) map.set(key, [value]);
  else if (!values.includes(value)) values.push(value);
}

/**
 * Matching ignores case, diacritics, spacing and punctuation, and tolerates one wrong letter a word.
 * Its time does not depend on the number of terms.
 */
export function createTermMatcher<Meaning>(
  entries: [terms: string[], meaning: Meaning][],
): TermMatcher<Meaning> {
  const meaningsByTerm = new Map<string, Meaning[]>();
  const termPrefixes = new Set<string>();
  const vocabulary = new Set<string>();
  for (const [printedTerms, meaning] of entries) {
    for (const printedTerm of printedTerms) {
      const words = splitTokens(printedTerm).map(({ word }) => word);
      const term = words.join('');
      appendValue(meaningsByTerm, term, meaning);
      for (const word of words) vocabulary.add(word);
      for (let length = 1; length <= term.length; length++) termPrefixes.add(term.slice(0, length));
    }
  }
  const wordsByVariant = new Map<string, string[]>();
  for (const word of vocabulary) {
    for (const variant of listDeletionVariants(word)) appendValue(wordsByVariant, variant, word);
  }

  function listSpellings(word: string): [spelling: string, isCorrected: boolean][] {
    const spellings: [string, boolean][] = [[word, false]];
    const letter = LETTERS_BY_LOOKALIKE.get(word.charAt(0));
    if (letter) spellings.push([letter + word.slice(1), false]);
    if (vocabulary.has(word)) return spellings;
    for (const variant of listDeletionVariants(word)) {
      for (const correction of wordsByVariant.get(variant) ?? [])
        spellings.push([correction, true]);
    }
    return spellings;
  }

  /** Returns the longest match that continues `prefix` with the tokens from `tokenIndex`. */
  function extendMatch(
    prefix: TermMatch<Meaning>,
    tokens: Token[],
    tokenIndex: number,
  ): TermMatch<Meaning> | undefined {
    const token = tokens[tokenIndex];
    if (!token) return undefined;
    let longestMatch: TermMatch<Meaning> | undefined;
    for (const [spelling, isCorrected] of listSpellings(token.word)) {
      const term = prefix.term + spelling;
      if (!termPrefixes.has(term)) continue;
      const isMisspelled = prefix.isMisspelled || isCorrected;
      const meanings = meaningsByTerm.get(term) ?? [];
      const candidate = { term, meanings, isMisspelled, start: prefix.start, end: token.end };
      const isComplete =
        meanings.length > 0 && (!isMisspelled || term.length >= MIN_MISSPELLED_TERM_LENGTH);
      const match =
        extendMatch(candidate, tokens, tokenIndex + 1) ?? (isComplete ? candidate : undefined);
      if (match && match.end > (longestMatch?.end ?? 0)) longestMatch = match;
    }
    return longestMatch;
  }

  return (text) => {
    const tokens = splitTokens(text);
    const matches: TermMatch<Meaning>[] = [];
    for (const [tokenIndex, { start }] of tokens.entries()) {
      if (start < (matches.at(-1)?.end ?? 0)) continue;
      const match = extendMatch(
        { term: '', meanings: [], isMisspelled: false, start, end: start },
        tokens,
        tokenIndex,
      );
      if (match) matches.push(match);
    }
    return matches;
  };
}
