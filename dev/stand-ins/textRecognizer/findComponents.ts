import type { GrayImage } from './GrayImage';

const MAX_INK_LEVEL = 170;

/** The bounds of a connected area of ink, which is usually one character. */
export interface Component {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** Flood-fills from `startIndex`, clearing the component's pixels in `inkMask`. */
function takeComponent(inkMask: Uint8Array, imageWidth: number, startIndex: number): Component {
  let [left, top, right, bottom] = [imageWidth, inkMask.length, 0, 0];
  const neighborOffsets = [-1, 1, -imageWidth, imageWidth];
  const pendingIndexes = [startIndex];
  inkMask[startIndex] = 0;
  for (const index of pendingIndexes) {
    const x = index % imageWidth;
    const y = (index - x) / imageWidth;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    for (const offset of neighborOffsets) {
      if (inkMask[index + offset] !== 1) continue;
      inkMask[index + offset] = 0;
      pendingIndexes.push(index + offset);
    }
  }
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left + 1,
    height: bottom - top + 1,
  };
}

export function findComponents({ pixels, width }: GrayImage): Component[] {
  const inkMask = pixels.map((level) => (level <= MAX_INK_LEVEL ? 1 : 0));
  const components: Component[] = [];
  for (let index = inkMask.indexOf(1); index >= 0; index = inkMask.indexOf(1, index)) {
    components.push(takeComponent(inkMask, width, index));
  }
  return components;
}
