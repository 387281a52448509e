import { orderBy, sumBy } from 'es-toolkit';

import { createTextMapper, type TextRange } from './createTextMapper';
import { normalizeText } from './normalizeText';
import type { SearchTerm } from './parseQuery';

/** The longest terms of a sentence identify its line, and testing every term on every line is slow. */
const MAX_SCORED_TERM_COUNT = 4;

const mapToNormalizedText = createTextMapper(normalizeText);

function filterMatchingTerms(normalizedText: string, terms: readonly SearchTerm[]): SearchTerm[] {
  return terms.filter(({ pattern }) => normalizedText.search(pattern) >= 0);
}

export function listMatchingTerms(text: string, terms: readonly SearchTerm[]): SearchTerm[] {
  return filterMatchingTerms(normalizeText(text), terms);
}

export function findMatchRanges(text: string, terms: readonly SearchTerm[]): TextRange[] {
  const normalized = mapToNormalizedText(text);
  return terms.flatMap(({ pattern }) =>
    Array.from(normalized.text.matchAll(pattern), (match) =>
      normalized.toSourceRange(match.index, match[0].length),
    ),
  );
}

function selectLongestTerms(terms: readonly SearchTerm[]): SearchTerm[] {
  return orderBy(terms, [({ tokens }) => tokens.join('').length], ['desc']).slice(
    0,
    MAX_SCORED_TERM_COUNT,
  );
}

/** The index of the first line that has the most of the longest `terms`, or null without a match. */
function findBestLineIndex(text: string, terms: readonly SearchTerm[]): number | null {
  const normalizedText = normalizeText(text);
  const scoredTerms = selectLongestTerms(filterMatchingTerms(normalizedText, terms));
  if (scoredTerms.length === 0) return null;

  let bestLineIndex = 0;
  let bestTermCount = 0;
  for (const [lineIndex, line] of normalizedText.split('\n').entries()) {
    const termCount = filterMatchingTerms(line, scoredTerms).length;
    if (termCount === scoredTerms.length) return lineIndex;
    if (termCount > bestTermCount) {
      bestLineIndex = lineIndex;
      bestTermCount = termCount;
    }
  }
  return bestLineIndex;
}

/** The index of the first match on the best line, or null without a match. */
export function findBestMatchIndex(text: string, terms: readonly SearchTerm[]): number | null {
  const lineIndex = findBestLineIndex(text, terms);
  if (lineIndex === null) return null;

  // Mapping each character is slow, so it is done for that line only.
  const precedingLines = text.split('\n', lineIndex + 1);
  const matchRanges = findMatchRanges(precedingLines.pop() ?? '', terms);
  const [firstRange] = matchRanges.sort((left, right) => left.start - right.start);
  return sumBy(precedingLines, (line) => line.length + 1) + (firstRange?.start ?? 0);
}
