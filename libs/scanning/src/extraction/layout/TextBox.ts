/** Text with its bounds, in a coordinate system where lines are horizontal. */
export interface TextBox {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Character offsets in a text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getHeight(box: TextBox): number {
  return Math.max(box.bottom - box.top, 1);
}

export function getCenterX(box: TextBox): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: TextBox): number {
  return (box.top + box.bottom) / 2;
}

/** The unit of distances between two boxes, which makes them independent of the resolution. */
export function getLineHeight(first: TextBox, second: TextBox): number {
  return Math.max(getHeight(first), getHeight(second));
}

/** In line heights. Negative when the boxes overlap. */
export function getHorizontalGap(first: TextBox, second: TextBox): number {
  return (
    (Math.max(first.left, second.left) - Math.min(first.right, second.right)) /
    getLineHeight(first, second)
  );
}

/** In line heights. Negative when the boxes overlap. */
export function getVerticalGap(first: TextBox, second: TextBox): number {
  return (
    (Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom)) /
    getLineHeight(first, second)
  );
}

/** In line heights: the distance from being aligned on the left, the center or the right. */
export function getMisalignment(first: TextBox, second: TextBox): number {
  const offset = Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right),
  );
  return offset / getLineHeight(first, second);
}

export function isSameRow(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap > Math.min(getHeight(first), getHeight(second)) / 2;
}
