import { buildSegments, type TextSegment } from './buildSegments';
import type { MaskedRange } from './createMasker';
import type { TextRange } from './createTextMapper';
import { findBestMatchIndex, findMatchRanges } from './findMatches';
import type { SearchTerm } from './parseQuery';

/** A match within this many characters of the start is visible without cutting the start. */
const MAX_UNCUT_LEAD_LENGTH = 32;
const CUT_LEAD_LENGTH = 16;
const EXCERPT_LENGTH = 72;
const MAX_WORD_LENGTH = 16;
const LOW_SURROGATE_PATTERN = /^[\udc00-\udfff]/;

export interface ExcerptOptions {
  terms: readonly SearchTerm[];
  findMaskedRanges(text: string): MaskedRange[];
  /** How far past each cut to look for a masked value that the cut divides. */
  marginLength: number;
}

/** The index of the next whitespace. Without one nearby, the next index that splits no character. */
function findCutIndex(text: string, index: number): number {
  if (index >= text.length) return text.length;
  const followingText = text.slice(index, index + MAX_WORD_LENGTH).padEnd(MAX_WORD_LENGTH);
  const whitespaceOffset = followingText.search(/\s/);
  if (whitespaceOffset >= 0) return index + whitespaceOffset;
  return LOW_SURROGATE_PATTERN.test(followingText) ? index + 1 : index;
}

function getExcerptRange(text: string, matchIndex: number): TextRange {
  const cutIndex =
    matchIndex <= MAX_UNCUT_LEAD_LENGTH ? 0 : findCutIndex(text, matchIndex - CUT_LEAD_LENGTH);
  const start = cutIndex + Math.max(0, text.slice(cutIndex).search(/\S/));
  return { start, end: findCutIndex(text, start + EXCERPT_LENGTH) };
}

/** The part of `text` around `matchIndex`, with an ellipsis at each cut. */
export function buildExcerpt(
  text: string,
  matchIndex: number,
  { terms, findMaskedRanges, marginLength }: ExcerptOptions,
): TextSegment[] {
  const { start, end } = getExcerptRange(text, matchIndex);
  const contextStart = Math.max(0, start - marginLength);
  const context = text.slice(contextStart, end + marginLength);
  return [
    { text: text.slice(0, start).trim() ? '…' : '', isMatch: false },
    ...buildSegments(context, {
      visibleRange: { start: start - contextStart, end: end - contextStart },
      matchRanges: findMatchRanges(context, terms),
      maskedRanges: findMaskedRanges(context),
    }),
    { text: text.slice(end).trim() ? '…' : '', isMatch: false },
  ];
}

/** The part of `text` that has the most of `terms`. */
export function buildMatchExcerpt(
  text: string,
  terms: readonly SearchTerm[],
  options: ExcerptOptions,
): TextSegment[] {
  const matchIndex = text.length > EXCERPT_LENGTH ? findBestMatchIndex(text, terms) : null;
  return buildExcerpt(text, matchIndex ?? 0, options);
}
