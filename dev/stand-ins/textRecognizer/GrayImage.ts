import type { Sharp } from 'sharp';

import { loadSharp } from '../lazyPackages';

export const WHITE = 255;

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return loadSharp()(pixels, { raw: { width, height, channels: 1 } });
}

/** Tesseract reads this uncompressed format, which saves a PNG round trip. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} ${WHITE}\n`), pixels]);
}
