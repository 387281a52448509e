import { difference, maxBy } from 'es-toolkit';

import { buildExcerpt, buildMatchExcerpt, type ExcerptOptions } from './buildExcerpt';
import { mergeSegments, type TextSegment } from './buildSegments';
import { findIdentifierRanges, type Masker } from './createMasker';
import { findBestMatchIndex, listMatchingTerms } from './findMatches';
import type { Passage, SearchItem, SearchTarget } from './listSearchItems';
import type { SearchTerm } from './parseQuery';

export type SearchResult = SearchTarget & { title: TextSegment[]; snippet: TextSegment[] };

function buildPassageSnippet(
  { label, text, mask }: Passage,
  terms: readonly SearchTerm[],
  options: ExcerptOptions,
): TextSegment[] {
  const valueSegments = mask
    ? [{ text: mask, isMatch: listMatchingTerms(text, terms).length > 0 }]
    : buildMatchExcerpt(text, terms, options);
  if (!label) return valueSegments;
  const labelSegments = buildExcerpt(label, 0, { ...options, findMaskedRanges: () => [] });
  return [...labelSegments, { text: ': ', isMatch: false }, ...valueSegments];
}

function buildRecognizedTextSnippet(
  text: string,
  matchIndex: number,
  options: ExcerptOptions,
): TextSegment[] {
  const excerpt = buildExcerpt(text, matchIndex, {
    ...options,
    findMaskedRanges: (context) => [
      ...options.findMaskedRanges(context),
      ...findIdentifierRanges(context),
    ],
  });
  return [{ text: 'In the document: ', isMatch: false }, ...excerpt];
}

/** Shows the text that has the most of the terms that the title does not show. */
function buildSnippet(
  { title, summary, passages, recognizedText }: SearchItem,
  options: ExcerptOptions,
): TextSegment[] {
  const terms = difference(options.terms, listMatchingTerms(title, options.terms));
  if (terms.length === 0) return buildExcerpt(summary, 0, options);

  const matchIndex = recognizedText ? findBestMatchIndex(recognizedText, terms) : null;
  if (recognizedText && matchIndex !== null)
    return buildRecognizedTextSnippet(recognizedText, matchIndex, options);

  const candidates: [Passage, ...Passage[]] = [{ text: summary }, ...passages];
  const bestPassage = maxBy(
    candidates,
    ({ label = '', text }) => listMatchingTerms(`${label}\n${text}`, terms).length,
  );
  return buildPassageSnippet(bestPassage, terms, options);
}

export function buildSearchResult(
  item: SearchItem,
  terms: readonly SearchTerm[],
  masker: Masker,
): SearchResult {
  const options: ExcerptOptions = {
    terms,
    findMaskedRanges: (text) => masker.findSensitiveRanges(text, item.recordId),
    marginLength: masker.maxRangeLength,
  };
  return {
    ...item.target,
    title: mergeSegments(buildMatchExcerpt(item.title, terms, options)),
    snippet: mergeSegments(buildSnippet(item, options)),
  };
}
