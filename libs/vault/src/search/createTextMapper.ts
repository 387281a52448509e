import { memoize } from 'es-toolkit';

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface MappedText {
  text: string;
  /** Converts a range of `text` to the range of the source that it came from. */
  toSourceRange(start: number, length: number): TextRange;
}

const COMBINING_MARKS_PATTERN = /^[\u0300-\u036f]*/;

/** Applies `transform` to each character, and remembers where each part of the result came from. */
export function createTextMapper(
  transform: (character: string) => string,
): (source: string) => MappedText {
  const transformCharacter = memoize(transform);

  return (source) => {
    let text = '';
    const sourceRanges: TextRange[] = [];
    let sourceIndex = 0;
    for (const character of source) {
      const range = { start: sourceIndex, end: sourceIndex + character.length };
      text += transformCharacter(character);
      while (sourceRanges.length < text.length) sourceRanges.push(range);
      sourceIndex = range.end;
    }

    function toSourceRange(start: number, length: number): TextRange {
      const end = sourceRanges[start + length - 1]?.end ?? source.length;
      const markCount = COMBINING_MARKS_PATTERN.exec(source.slice(end))?.[0].length ?? 0;
      return { start: sourceRanges[start]?.start ?? 0, end: end + markCount };
    }
    return { text, toSourceRange };
  };
}
