import type { LineRegion } from './detectLines';
import { type GrayImage, WHITE } from './GrayImage';

/** The mean darkness, from 0 to 1, between two depths that are measured in text heights from the top. */
function measureInk(
  { pixels, width }: GrayImage,
  region: LineRegion,
  startDepth: number,
  endDepth: number,
): number {
  const { left, right, top, bottom, slope } = region;
  const rowCount = Math.ceil((endDepth - startDepth) * (bottom - top));
  let darkness = 0;
  for (let x = Math.ceil(left); x < right; x++) {
    const startY = Math.round(top + slope * (x - left) + startDepth * (bottom - top));
    for (let y = startY; y < startY + rowCount; y++)
      darkness += WHITE - (pixels[y * width + x] ?? WHITE);
  }
  return darkness / (WHITE * rowCount * (right - left));
}

/** Text stands on a baseline between clear margins. A shorter line must show that more clearly. */
export function isText(image: GrayImage, region: LineRegion): boolean {
  const { alignedCount, characterCount } = region;
  if (alignedCount < Math.min(0.6 * characterCount, 12)) return false;
  const ink = measureInk(image, region, 0, 1);
  const measureClearestRow = (depths: number[]): number =>
    Math.min(...depths.map((depth) => measureInk(image, region, depth, depth + 0.08)));
  const marginInk =
    (measureClearestRow([-0.14, -0.22, -0.3]) + measureClearestRow([1.06, 1.14, 1.22])) / 2;
  return (
    ink > (alignedCount < 4 ? 0.22 : 0.12) && marginInk < ink * Math.min(0.35, 0.04 * alignedCount)
  );
}
