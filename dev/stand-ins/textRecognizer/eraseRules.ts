import { type GrayImage, WHITE } from './GrayImage';

const MAX_RULE_LEVEL = 215;

/** Erases table borders and underlines, which make Tesseract skip the text that touches them. */
export function eraseRules(image: GrayImage, minRuleLength: number): GrayImage {
  const pixels = new Uint8Array(image.pixels);

  function eraseLongRuns(startIndex: number, stride: number, pixelCount: number): void {
    let runLength = 0;
    for (let offset = 0; offset <= pixelCount; offset++) {
      const index = startIndex + offset * stride;
      if (offset < pixelCount && (image.pixels[index] ?? WHITE) <= MAX_RULE_LEVEL) {
        runLength++;
        continue;
      }
      if (runLength >= minRuleLength) {
        for (let step = 1; step <= runLength; step++) pixels[index - step * stride] = WHITE;
      }
      runLength = 0;
    }
  }

  for (let y = 0; y < image.height; y++) eraseLongRuns(y * image.width, 1, image.width);
  for (let x = 0; x < image.width; x++) eraseLongRuns(x, image.width, image.height);
  return { ...image, pixels };
}
