import { meanBy, range, sortBy } from 'es-toolkit';

import { type Component, findComponents } from './findComponents';
import { type GrayImage, WHITE } from './GrayImage';
import { runTesseract } from './runTesseract';

const ZONE_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ 0123456789';
const ZONE_LINE_LENGTHS = [30, 36, 44];
const WRONG_LENGTH_PENALTY = 20;
const MIN_FILLER_HEIGHT_PX = 10;

/** True for the shape of "<": the further a row is from the middle, the further right its ink. */
function isFiller(
  { pixels, width: imageWidth }: GrayImage,
  { centerX, centerY, width, height }: Component,
): boolean {
  if (height < MIN_FILLER_HEIGHT_PX || height > 2 * width || width > 1.5 * height) return false;
  return range(-4, 5).every((step) => {
    const depth = step / 11;
    const rowStart =
      Math.round(centerY + depth * height) * imageWidth + Math.ceil(centerX - width / 2);
    const expectedX = width * (0.15 + 1.6 * Math.abs(depth));
    const inkColumns = range(width).filter((x) => (pixels[rowStart + x] ?? WHITE) < WHITE / 2);
    return (
      (inkColumns.length > 0 || step !== 0) &&
      inkColumns.every((x) => Math.abs(x + 0.5 - expectedX) < 0.4 * width)
    );
  });
}

export function findFillers(lineImage: GrayImage): Component[] {
  return findComponents(lineImage).filter((component) => isFiller(lineImage, component));
}

/**
 * Reads a line of a machine-readable zone. The English model takes "<" for K, L or C,
 * so the fillers are found by their shape and hidden from it.
 */
export async function recognizeZoneLine(
  lineImage: GrayImage,
): Promise<{ text: string; confidence: number }> {
  const fillers = findFillers(lineImage);
  const fillerColumns = new Set(
    fillers.flatMap(({ centerX, width }) =>
      range(Math.floor(centerX - width / 2), Math.ceil(centerX + width / 2) + 1),
    ),
  );
  const pixels = lineImage.pixels.map((level, index) =>
    fillerColumns.has(index % lineImage.width) ? WHITE : level,
  );
  const words = await runTesseract({ ...lineImage, pixels }, ZONE_CHARACTERS);
  const parts = [
    ...words.map(({ text, bbox }) => ({ text, x: bbox.x0 })),
    ...fillers.map(({ centerX }) => ({ text: '<', x: centerX })),
  ];
  const text = sortBy(parts, ['x'])
    .map((part) => part.text)
    .join('');
  const confidence =
    meanBy(
      words.flatMap(({ symbols }) => symbols),
      (symbol) => symbol.confidence,
    ) || 0;
  return {
    text,
    confidence: confidence - (ZONE_LINE_LENGTHS.includes(text.length) ? 0 : WRONG_LENGTH_PENALTY),
  };
}
