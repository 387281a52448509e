import { maxBy, sumBy } from 'es-toolkit';

import { createTextMapper, type TextRange } from './createTextMapper';
import { normalizeText } from './normalizeText';
import type { SearchTerm } from './parseQuery';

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

/** The index of the first match on the line that has the most `terms`, or null without a match. */
export function findBestMatchIndex(text: string, terms: readonly SearchTerm[]): number | null {
  // Mapping each character is slow, so it is done for that line only.
  const lineScores = normalizeText(text)
    .split('\n')
    .map((line, lineIndex) => ({ lineIndex, termCount: filterMatchingTerms(line, terms).length }));
  const bestLine = maxBy(lineScores, ({ termCount }) => termCount);
  if (!bestLine?.termCount) return null;

  const precedingLines = text.split('\n', bestLine.lineIndex + 1);
  const matchRanges = findMatchRanges(precedingLines.pop() ?? '', terms);
  const [firstRange] = matchRanges.sort((left, right) => left.start - right.start);
  return sumBy(precedingLines, (line) => line.length + 1) + (firstRange?.start ?? 0);
}
