import { type Phrase, slicePhrase } from '../layout/buildPhrases';
import type { TextBox } from '../layout/TextBox';
import type { TermMatcher } from './createTermMatcher';
import { findLabels, type Label, type LabelSpan } from './findLabels';

/** A part of a phrase: either one label, or the text between labels. */
export interface Cell extends TextBox {
  phrase: Phrase;
  label: Label | undefined;
  /** The neighbors within the phrase. */
  previous: Cell | undefined;
  next: Cell | undefined;
}

/** True for a label that has no value in its own phrase. */
export function isOpenLabel(cell: Cell | undefined): boolean {
  return (
    cell?.label !== undefined &&
    !cell.label.isQualified &&
    (!cell.next || cell.next.label !== undefined)
  );
}

/** True for the first word of "Your policy number:", and for an unknown language before a slash. */
function isPartOfLabel(leadingText: string, { isQualified, hasColon }: Label): boolean {
  return (
    /^\D+\/ ?$/.test(leadingText) || (isQualified && hasColon && /^[^\s\d]+ $/.test(leadingText))
  );
}

export function splitIntoCells(phrase: Phrase, matchLabels: TermMatcher<string | null>): Cell[] {
  const cells: Cell[] = [];

  function appendCell(start: number, end: number, label?: LabelSpan): void {
    const text = phrase.text.slice(start, end);
    if (!label && !/[\p{L}\d]/u.test(text)) return;
    const span = { start: end - text.trimStart().length, end: start + text.trimEnd().length };
    const previous = cells.at(-1);
    const cell = Object.assign(slicePhrase(phrase, span), {
      phrase,
      label,
      previous,
      next: undefined,
    });
    if (previous) previous.next = cell;
    cells.push(cell);
  }

  let offset = 0;
  for (const label of findLabels(phrase.text, matchLabels)) {
    const start =
      offset === 0 && isPartOfLabel(phrase.text.slice(0, label.start), label) ? 0 : label.start;
    appendCell(offset, start);
    appendCell(start, label.end, label);
    offset = label.end;
  }
  appendCell(offset, phrase.text.length);
  return cells;
}
