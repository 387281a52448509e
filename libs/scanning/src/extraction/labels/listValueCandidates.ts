import { takeWhile } from 'es-toolkit';

import { listAbove, listBelow, listLeft, listRight } from '../layout/neighbors';
import {
  getCenterX,
  getHeight,
  getHorizontalGap,
  getMisalignment,
  getVerticalGap,
  isSameRow,
} from '../layout/TextBox';
import { type Cell, isOpenLabel } from './splitIntoCells';

// Gaps are in line heights.
const MAX_GAP_RIGHT = 70;
const MAX_GAP_BELOW = 2.5;
const MAX_GAP_ABOVE = 2;

/** A cost up to this is evidence that the label and the value belong together. */
export const MAX_CONFIDENT_COST = 1.4;
const CONTESTED_COST = 1;
const WEAK_LABEL_COST = 0.4;

export interface ValueCandidate {
  cell: Cell;
  text: string;
  /** 0 for text that directly follows its label. It grows with distance and doubt. */
  cost: number;
}

function isStrayMark(cell: Cell): boolean {
  return !cell.label && cell.text.length <= 2;
}

/** In "Lincoln High School", the last word is not a label that ends the value. */
function getValueText(cell: Cell): string {
  const nextLabel = cell.next?.label;
  return nextLabel?.isQualified && !nextLabel.hasColon && !/\d/.test(cell.next?.next?.text ?? '')
    ? cell.phrase.text
    : cell.text;
}

/** Where one phrase runs under several column headings, returns the words under `labelCell`. */
function getColumnText(cells: Cell[], labelCell: Cell, cell: Cell): string {
  const isHeading = (other: Cell): boolean =>
    isOpenLabel(other) &&
    other.text.length > 2 &&
    !(other.phrase === labelCell.phrase && /[/&]/.test(other.phrase.text)) &&
    getHorizontalGap(other, cell) < 0;
  const leftHeading = listLeft(cells, labelCell).find(isHeading);
  const rightHeading = listRight(cells, labelCell).find(isHeading);
  if (!leftHeading && !rightHeading) return getValueText(cell);
  const margin = getHeight(labelCell) / 2;
  const left = leftHeading ? labelCell.left - margin : cell.left;
  const right = rightHeading ? rightHeading.left - margin : cell.right;
  return cell.phrase.words
    .filter((word) => getCenterX(word) >= left && word.left < right)
    .map((word) => word.text)
    .join(' ');
}

function listCandidatesRight(cells: Cell[], labelCell: Cell): ValueCandidate[] {
  const hasColon = labelCell.label?.hasColon;
  const neighbors = takeWhile(
    listRight(cells, labelCell),
    (cell) => !cell.label && getHorizontalGap(labelCell, cell) <= MAX_GAP_RIGHT,
  );
  const strayMarkCount = takeWhile(neighbors, isStrayMark).length;
  return neighbors.slice(0, strayMarkCount + 1).map((cell) => {
    const [cellAbove] = listAbove(cells, cell, 1);
    const isContested = cellAbove && isOpenLabel(cellAbove) && getMisalignment(cellAbove, cell) < 1;
    const gap = (cell.left - labelCell.right) / getHeight(labelCell);
    const distanceCost = Math.min(gap, 20) * (hasColon ? 0.02 : 0.04);
    return {
      cell,
      text: getValueText(cell),
      cost: (hasColon ? 0.1 : 0.5) + distanceCost + (isContested ? CONTESTED_COST : 0),
    };
  });
}

/** In a list of labels and values, what looks like `labelCell` and has text beside it is a label too. */
function isUnknownLabel(cells: Cell[], labelCell: Cell, cell: Cell): boolean {
  const hasValueOnRight = (origin: Cell): boolean =>
    listRight(cells, origin)
      .slice(0, 1)
      .some((other) => !other.label && other.phrase !== origin.phrase && !isStrayMark(other));
  const hasSameCase = /\p{Ll}/u.test(cell.text) === /\p{Ll}/u.test(labelCell.text);
  return (
    hasSameCase &&
    !/\d/.test(cell.text) &&
    getHeight(cell) < 1.3 * getHeight(labelCell) &&
    hasValueOnRight(labelCell) &&
    hasValueOnRight(cell)
  );
}

/** `listFurther` continues in the direction from the label to the value. */
function listCandidatesInColumn(
  cells: Cell[],
  labelCell: Cell,
  listFurther: typeof listBelow,
  maxGap: number,
  baseCost: number,
): ValueCandidate[] {
  const neighbors = listFurther(cells, labelCell, maxGap);
  return neighbors.flatMap((cell, index) => {
    const cellsBetween = neighbors
      .slice(0, index)
      .filter(
        (other) =>
          !isSameRow(other, cell) && !isStrayMark(other) && getHorizontalGap(other, cell) < 0,
      );
    if (cell.label || cell.previous || cellsBetween.some((other) => other.label)) return [];

    const gap = Math.max(0, getVerticalGap(labelCell, cell));
    const [leftCell] = listLeft(cells, cell);
    const hasLabelOnLeft =
      leftCell !== undefined &&
      isOpenLabel(leftCell) &&
      !isSameRow(leftCell, labelCell) &&
      getHorizontalGap(leftCell, cell) < (leftCell.label?.hasColon ? 8 : 3);
    const hasNearerLabel = gap > 0.8 && isOpenLabel(listFurther(cells, cell, gap * 0.6)[0]);
    const contestCount =
      cellsBetween.length +
      [hasLabelOnLeft, hasNearerLabel, isUnknownLabel(cells, labelCell, cell)].filter(Boolean)
        .length;
    const text = getColumnText(cells, labelCell, cell);
    const misalignment = text.length < cell.text.length ? 0 : getMisalignment(labelCell, cell);
    return [
      {
        cell,
        text,
        cost: baseCost + 0.3 * gap + 0.1 * misalignment + CONTESTED_COST * contestCount,
      },
    ];
  });
}

/** Lists the texts beside, under and above `labelCell` that could be its value. */
export function listValueCandidates(cells: Cell[], labelCell: Cell): ValueCandidate[] {
  const { label, next } = labelCell;
  // A field code only repeats the label that follows it: "4b EXP".
  if (!label || (next?.label && /^\d/.test(labelCell.text))) return [];

  const labelCost = label.isVague || label.isQualified ? WEAK_LABEL_COST : 0;
  const inlineCell = next?.label ? undefined : next;
  const distantCost = labelCost + (inlineCell && !isStrayMark(inlineCell) ? CONTESTED_COST : 0);
  const inlineCandidates = inlineCell
    ? [{ cell: inlineCell, text: inlineCell.text, cost: labelCost }]
    : [];
  // What follows a colon, or has digits, is the value even when it is unreadable.
  if (inlineCell && !isStrayMark(inlineCell) && (label.hasColon || /\d\d/.test(inlineCell.text)))
    return inlineCandidates;

  const distantCandidates = [
    ...listCandidatesRight(cells, labelCell),
    ...listCandidatesInColumn(
      cells,
      labelCell,
      listBelow,
      MAX_GAP_BELOW,
      label.hasColon ? 0.7 : 0.4,
    ),
    ...(label.hasColon
      ? []
      : listCandidatesInColumn(cells, labelCell, listAbove, MAX_GAP_ABOVE, 1.45)),
  ];
  return [
    ...inlineCandidates,
    ...distantCandidates.map((candidate) => ({ ...candidate, cost: candidate.cost + distantCost })),
  ];
}
