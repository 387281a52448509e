import { sumBy } from 'es-toolkit';

import type { RecognizedPage } from '../types';
import { listRight, sortTopToBottom } from './neighbors';
import { straightenLines } from './straightenLines';
import { getHeight, getLineHeight, type Span, type TextBox } from './TextBox';

/** Pages are stacked this far apart, so that no label finds a value on another page. */
const PAGE_PITCH_PX = 100_000;
/** Longer than any printed line. It bounds the work on one phrase. */
const MAX_PHRASE_WORD_COUNT = 40;
const MAX_WORD_LENGTH = 200;

/** Words of one row that only ordinary spaces separate. `text` joins them with one space. */
export interface Phrase extends TextBox {
  words: TextBox[];
}

function createPhrase(words: TextBox[]): Phrase {
  // Weighting by length keeps a stray mark or a small prefix from moving the row.
  const length = sumBy(words, (word) => word.text.length);
  return {
    text: words.map((word) => word.text).join(' '),
    left: Math.min(...words.map((word) => word.left)),
    top: sumBy(words, (word) => word.top * word.text.length) / length,
    right: Math.max(...words.map((word) => word.right)),
    bottom: sumBy(words, (word) => word.bottom * word.text.length) / length,
    words,
  };
}

function isWordSpace(word: TextBox, nextWord: TextBox): boolean {
  // A monospaced font's space is wider than its letters are tall, and wider still after a period.
  const characterWidth =
    (word.right - word.left + nextWord.right - nextWord.left) /
    (word.text.length + nextWord.text.length);
  return (
    nextWord.left - word.right <=
    Math.max(getLineHeight(word, nextWord), (/[.,]$/.test(word.text) ? 2.2 : 1.7) * characterWidth)
  );
}

function splitAtGaps(words: TextBox[]): Phrase[] {
  const groups: TextBox[][] = [];
  for (const word of words) {
    const group = groups.at(-1) ?? [];
    const previousWord = group.at(-1);
    if (previousWord && group.length < MAX_PHRASE_WORD_COUNT && isWordSpace(previousWord, word))
      group.push(word);
    else groups.push([word]);
  }
  return groups.map(createPhrase);
}

function findContinuation(fragments: Phrase[], fragment: Phrase): Phrase | undefined {
  const [neighbor] = listRight(fragments, fragment);
  if (!neighbor || !isWordSpace(fragment, neighbor)) return undefined;
  const isSimilarSize =
    getLineHeight(fragment, neighbor) < 2.5 * Math.min(getHeight(fragment), getHeight(neighbor));
  return isSimilarSize ? neighbor : undefined;
}

function joinFragments(fragments: Phrase[]): Phrase[] {
  const remainingFragments = new Set(
    [...fragments].sort((first, second) => first.left - second.left),
  );
  const rows: TextBox[][] = [];
  for (const firstFragment of remainingFragments) {
    const words: TextBox[] = [];
    let fragment: Phrase | undefined = firstFragment;
    while (fragment && remainingFragments.delete(fragment)) {
      words.push(...fragment.words);
      fragment = findContinuation(fragments, fragment);
    }
    rows.push(words);
  }
  return rows.flatMap(splitAtGaps);
}

/** Drops the specks, underlines and table borders that recognizers report as text. */
function cleanWordText(text: string): string {
  if (!/[\p{L}\d/&#:<>«‹%+$£€–—-]/u.test(text)) return '';
  return text.slice(0, MAX_WORD_LENGTH).replace(/_+|\.{3,}|^\|+|\|+$/g, '');
}

/** Regroups words by their positions, so the result does not depend on how an engine split lines. */
export function buildPhrases(pages: readonly RecognizedPage[]): Phrase[] {
  const fragments = pages.flatMap(({ lines }, pageIndex) => {
    const pageTop = pageIndex * PAGE_PITCH_PX;
    const prepareWord = ({ text, left, top, right, bottom }: TextBox): TextBox => ({
      text: cleanWordText(text),
      left,
      top: top + pageTop,
      right,
      bottom: bottom + pageTop,
    });
    return straightenLines(lines).flatMap((words) =>
      splitAtGaps(words.map(prepareWord).filter((word) => word.text !== '')),
    );
  });
  return sortTopToBottom(joinFragments(sortTopToBottom(fragments)));
}

function getXAtOffset(phrase: Phrase, offset: number): number {
  let wordStart = 0;
  for (const { text, left, right } of phrase.words) {
    if (offset <= wordStart + text.length)
      return left + ((right - left) * (offset - wordStart)) / text.length;
    wordStart += text.length + 1;
  }
  return phrase.right;
}

export function slicePhrase(phrase: Phrase, { start, end }: Span): TextBox {
  return {
    text: phrase.text.slice(start, end),
    left: getXAtOffset(phrase, start),
    top: phrase.top,
    right: getXAtOffset(phrase, end),
    bottom: phrase.bottom,
  };
}
