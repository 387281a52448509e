import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getMisalignment,
  getVerticalGap,
  isSameRow,
  type TextBox,
} from './TextBox';

// Every function here takes `boxes` in the order of `sortTopToBottom`.

/** A search visits at most this many boxes in each direction, which keeps extraction linear. */
const SEARCH_WINDOW_SIZE = 48;
const MAX_LINE_SPACING = 1.1;

export function sortTopToBottom<Box extends TextBox>(boxes: Box[]): Box[] {
  return [...boxes].sort(
    (first, second) => getCenterY(first) - getCenterY(second) || first.left - second.left,
  );
}

/** The boxes that are vertically nearest to `origin`, from top to bottom. */
export function listNearby<Box extends TextBox>(boxes: Box[], origin: TextBox): Box[] {
  let [low, high] = [0, boxes.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getCenterY(boxes[middle] ?? origin) < getCenterY(origin)) low = middle + 1;
    else high = middle;
  }
  return boxes.slice(Math.max(0, low - SEARCH_WINDOW_SIZE), low + SEARCH_WINDOW_SIZE);
}

/** Nearest first. */
export function listRight<Box extends TextBox>(boxes: Box[], origin: TextBox): Box[] {
  return listNearby(boxes, origin)
    .filter(
      (box) => box.left > origin.left && getCenterX(box) > origin.right && isSameRow(origin, box),
    )
    .sort((first, second) => first.left - second.left);
}

/** Nearest first. */
export function listLeft<Box extends TextBox>(boxes: Box[], origin: TextBox): Box[] {
  return listNearby(boxes, origin)
    .filter((box) => getCenterX(box) < origin.left && isSameRow(origin, box))
    .sort((first, second) => second.right - first.right);
}

function isInColumn(origin: TextBox, box: TextBox, maxGap: number): boolean {
  return (
    getHorizontalGap(origin, box) < 0.5 &&
    getVerticalGap(origin, box) <= maxGap &&
    !isSameRow(origin, box)
  );
}

/** Nearest first. `maxGap` is in line heights. */
export function listBelow<Box extends TextBox>(
  boxes: Box[],
  origin: TextBox,
  maxGap: number,
): Box[] {
  return listNearby(boxes, origin).filter(
    (box) => box.top > origin.top && isInColumn(origin, box, maxGap),
  );
}

/** Nearest first. `maxGap` is in line heights. */
export function listAbove<Box extends TextBox>(
  boxes: Box[],
  origin: TextBox,
  maxGap: number,
): Box[] {
  return listNearby(boxes, origin)
    .filter((box) => box.top < origin.top && isInColumn(origin, box, maxGap))
    .reverse();
}

function isNextLine(line: TextBox, box: TextBox): boolean {
  const heightRatio = getHeight(box) / getHeight(line);
  return getMisalignment(line, box) < 1.5 && heightRatio > 0.6 && heightRatio < 1.6;
}

/** Returns `firstLine` and the lines that continue it, for as long as `canContinue` holds. */
export function collectParagraph<Box extends TextBox>(
  boxes: Box[],
  firstLine: Box,
  maxLineCount: number,
  canContinue: (line: Box, previousLine: Box) => boolean,
): Box[] {
  if (maxLineCount === 1) return [firstLine];
  const nextLine = listBelow(boxes, firstLine, MAX_LINE_SPACING).find((box) =>
    isNextLine(firstLine, box),
  );
  if (!nextLine || !canContinue(nextLine, firstLine)) return [firstLine];
  return [firstLine, ...collectParagraph(boxes, nextLine, maxLineCount - 1, canContinue)];
}
