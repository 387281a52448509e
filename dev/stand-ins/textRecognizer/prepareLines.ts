import { detectLines, type LineRegion } from './detectLines';
import { eraseRules } from './eraseRules';
import type { GrayImage } from './GrayImage';
import { estimatePaperLevels, isolateDarkText, isolateLightText } from './isolateText';

/** The first suits most print. The second drops security patterns; the third keeps faint labels. */
const CONTRAST_LEVELS = [
  { minContrast: 0.45, whiteLevel: 0.78 },
  { minContrast: 0.65, whiteLevel: 0.6 },
  { minContrast: 0.25, whiteLevel: 0.95 },
];
/** A photograph of foliage or fabric has thousands of line-like marks. */
const MAX_LINE_COUNT = 300;

export interface PreparedLine {
  region: LineRegion;
  /** Versions of the page, as dark text on white, in the order to try them. */
  images: GrayImage[];
}

function findLines(versions: GrayImage[], characterSize: number): PreparedLine[] {
  const images = versions.map((image) => eraseRules(image, 5 * characterSize));
  return images.flatMap((image) =>
    detectLines(image, characterSize).map((region) => ({
      region,
      images: [image, ...images.filter((other) => other !== image)],
    })),
  );
}

/** A line that took in stray marks scores less than the same line without them. */
function scoreRegion({ alignedCount, characterCount }: LineRegion): number {
  return alignedCount - (characterCount - alignedCount) / 2;
}

function isCoveredBy(region: LineRegion, other: LineRegion): boolean {
  const isSmallLabel =
    region.alignedCount >= 2 && region.bottom - region.top < 0.7 * (other.bottom - other.top);
  if (isSmallLabel && region.left - other.left < region.bottom - region.top) return false;
  const shiftY = other.slope * (region.left - other.left);
  const width = Math.min(region.right, other.right) - Math.max(region.left, other.left);
  const height =
    Math.min(region.bottom, other.bottom + shiftY) - Math.max(region.top, other.top + shiftY);
  return (
    width > region.right - region.left - (region.bottom - region.top) / 3 &&
    width > 0 &&
    height > (region.bottom - region.top) / 2
  );
}

/** Finds the lines of an upright page, dark on light and light on dark, longest first. */
export async function prepareLines(
  page: GrayImage,
  characterSize: number,
): Promise<PreparedLine[]> {
  const paperLevels = await estimatePaperLevels(page, characterSize);
  const darkLines = findLines(
    await isolateDarkText(page, paperLevels, characterSize, CONTRAST_LEVELS),
    characterSize,
  );
  const lightLines = findLines([isolateLightText(page, paperLevels)], characterSize).filter(
    ({ region }) => region.alignedCount > 2,
  );
  const lines: PreparedLine[] = [];
  for (const line of [...darkLines, ...lightLines].sort(
    (first, second) => scoreRegion(second.region) - scoreRegion(first.region),
  )) {
    if (!lines.some(({ region }) => isCoveredBy(line.region, region))) lines.push(line);
  }
  return lines.slice(0, MAX_LINE_COUNT);
}
