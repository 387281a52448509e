import { minBy } from 'es-toolkit';

import { listAbove, listLeft, listRight } from '../layout/neighbors';
import { getHorizontalGap, getVerticalGap, isSameRow } from '../layout/TextBox';
import { type Cell, isOpenLabel } from './splitIntoCells';

/** In line heights. */
const MAX_TABLE_HEIGHT = 120;

/** A table's heading has only other headings beside it. */
function isColumnHeading(cells: Cell[], labelCell: Cell): boolean {
  const [rightCell] = listRight(cells, labelCell);
  return (
    isOpenLabel(labelCell) &&
    !labelCell.label?.hasColon &&
    !/\d{3}|\d[/.-]\d/.test(rightCell?.text ?? '')
  );
}

/** Finds the label directly before `cell`, or else the heading of its column. */
export function findOwningLabel(cells: Cell[], labelCells: Cell[], cell: Cell): Cell | undefined {
  if (cell.previous) return cell.previous;
  const [leftCell] = listLeft(cells, cell);
  if (leftCell?.label?.hasColon) return leftCell;

  const headings = listAbove(labelCells, cell, MAX_TABLE_HEIGHT);
  const nearestHeading = headings.find(
    (heading) =>
      isColumnHeading(cells, heading) &&
      (!heading.label?.keys.includes('birthDate') || getVerticalGap(heading, cell) < 2),
  );
  if (!nearestHeading) return isOpenLabel(leftCell) ? leftCell : undefined;
  return minBy(
    headings.filter((heading) => isSameRow(heading, nearestHeading)),
    (heading) => getHorizontalGap(heading, cell),
  );
}
