import type { LineRegion } from './detectLines';
import { type GrayImage, WHITE } from './GrayImage';

const MARGIN_PX = 8;
/** In text heights: room for the accents and punctuation that line detection leaves out. */
const VERTICAL_PADDING = 0.16;
const LEFT_PADDING = 0.15;
const RIGHT_PADDING = 0.55;

export interface LineCrop extends GrayImage {
  toSourceX(x: number): number;
}

function interpolatePixel({ pixels, width }: GrayImage, x: number, y: number): number {
  if (x < 0 || x >= width - 1) return WHITE;
  const [fractionX, fractionY] = [x % 1, y % 1];
  const index = (y - fractionY) * width + (x - fractionX);
  const upper =
    (pixels[index] ?? WHITE) * (1 - fractionX) + (pixels[index + 1] ?? WHITE) * fractionX;
  const lower =
    (pixels[index + width] ?? WHITE) * (1 - fractionX) +
    (pixels[index + width + 1] ?? WHITE) * fractionX;
  return upper * (1 - fractionY) + lower * fractionY;
}

/** Cuts out one line, level and `textHeight` pixels high, on a white margin. */
export function cropLine(image: GrayImage, region: LineRegion, textHeight: number): LineCrop {
  const scale = (region.bottom - region.top) / textHeight;
  const insetX = MARGIN_PX + LEFT_PADDING * textHeight;
  const insetY = MARGIN_PX + VERTICAL_PADDING * textHeight;
  const width = Math.round(
    (region.right - region.left) / scale + insetX + RIGHT_PADDING * textHeight + MARGIN_PX,
  );
  const height = Math.round(textHeight + 2 * insetY);
  const toSourceX = (x: number): number => region.left + (x - insetX) * scale;

  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let x = MARGIN_PX; x < width - MARGIN_PX; x++) {
    const sourceX = toSourceX(x);
    const sourceTop = region.top + region.slope * (sourceX - region.left);
    for (let y = MARGIN_PX; y < height - MARGIN_PX; y++) {
      pixels[y * width + x] = interpolatePixel(image, sourceX, sourceTop + (y - insetY) * scale);
    }
  }
  return { pixels, width, height, toSourceX };
}
