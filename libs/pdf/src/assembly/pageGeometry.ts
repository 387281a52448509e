import { type PDFPage, toRadians } from '@cantoo/pdf-lib';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function swapDimensions({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Converts between a size in the page's user space and that size as displayed. */
export function rotateSize(page: PDFPage, size: Size): Size {
  return page.getRotation().angle % 180 === 0 ? size : swapDimensions(size);
}

/** Moves `point`, which is in the page's user space, by `offset` as displayed. */
export function movePoint(page: PDFPage, point: Point, offset: Point): Point {
  const angle = toRadians(page.getRotation());
  // A page rotation is a multiple of 90 degrees, so rounding only removes floating-point error.
  const cosine = Math.round(Math.cos(angle));
  const sine = Math.round(Math.sin(angle));
  return {
    x: point.x + offset.x * cosine - offset.y * sine,
    y: point.y + offset.x * sine + offset.y * cosine,
  };
}

/** A PDF can define a box by either pair of opposite corners. */
function normalizeBox({ x, y, width, height }: Box): Box {
  return {
    x: Math.min(x, x + width),
    y: Math.min(y, y + height),
    width: Math.abs(width),
    height: Math.abs(height),
  };
}

/** Null when the boxes are disjoint. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  const boxes = [first, second].map(normalizeBox);
  const left = Math.max(...boxes.map(({ x }) => x));
  const bottom = Math.max(...boxes.map(({ y }) => y));
  const width = Math.min(...boxes.map((box) => box.x + box.width)) - left;
  const height = Math.min(...boxes.map((box) => box.y + box.height)) - bottom;
  return width < 0 || height < 0 ? null : { x: left, y: bottom, width, height };
}
