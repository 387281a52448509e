import { clamp, uniq, windowed } from 'es-toolkit';

import type { MaskedRange } from './createMasker';
import type { TextRange } from './createTextMapper';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface SegmentRanges {
  visibleRange: TextRange;
  matchRanges: readonly TextRange[];
  maskedRanges: readonly MaskedRange[];
}

function isOverlapping(left: TextRange, right: TextRange): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Joins neighbors that have the same `isMatch`, and omits empty segments. */
export function mergeSegments(segments: readonly TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const segment of segments.filter(({ text }) => text)) {
    const previous = merged.at(-1);
    if (previous?.isMatch === segment.isMatch) previous.text += segment.text;
    else merged.push({ ...segment });
  }
  return merged;
}

/** Overlapping ranges become one, with the mask of the first. */
export function mergeMaskedRanges(ranges: readonly MaskedRange[]): MaskedRange[] {
  const merged: MaskedRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** Renders `visibleRange` on one line. A mask is a match when the text that it hides has one. */
export function buildSegments(text: string, ranges: SegmentRanges): TextSegment[] {
  const { visibleRange, matchRanges } = ranges;
  const maskedRanges = mergeMaskedRanges(ranges.maskedRanges);
  const isInsideMask = (index: number): boolean =>
    maskedRanges.some(({ start, end }) => start < index && index < end);
  const innerBoundaries = [...matchRanges, ...maskedRanges]
    .flatMap(({ start, end }) => [start, end])
    .filter((index) => !isInsideMask(index))
    .map((index) => clamp(index, visibleRange.start, visibleRange.end));
  const boundaries = uniq([visibleRange.start, ...innerBoundaries, visibleRange.end]).sort(
    (left, right) => left - right,
  );

  return windowed(boundaries, 2).map(([start = 0, end = 0]) => {
    const maskedRange = maskedRanges.find((range) => isOverlapping(range, { start, end }));
    return {
      text: maskedRange?.mask ?? text.slice(start, end).replace(/\s+/g, ' '),
      isMatch: matchRanges.some((range) => isOverlapping(range, maskedRange ?? { start, end })),
    };
  });
}
