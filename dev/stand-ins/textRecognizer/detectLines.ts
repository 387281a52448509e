import { meanBy, median, sumBy } from 'es-toolkit';

import { type Component, findComponents } from './findComponents';
import type { GrayImage } from './GrayImage';
import { isText } from './isText';

/** A shorter line has too few characters to show its slope. */
const MIN_SLOPED_CHARACTER_COUNT = 4;
const MIN_PART_CHARACTER_COUNT = 4;
const MAX_GAP_TO_HEIGHT_RATIO = 1.6;

/** A parallelogram. `top` and `bottom` are measured at `left`. */
export interface LineRegion {
  left: number;
  right: number;
  top: number;
  bottom: number;
  slope: number;
  characterCount: number;
  /** How many of them stand on a common baseline. Few of a picture's marks do. */
  alignedCount: number;
}

function getLeft({ centerX, width }: Component): number {
  return centerX - width / 2;
}

function getRight({ centerX, width }: Component): number {
  return centerX + width / 2;
}

function canFollow(previous: Component, next: Component): boolean {
  const [minHeight, maxHeight] =
    previous.height < next.height ? [previous.height, next.height] : [next.height, previous.height];
  return (
    getLeft(next) - getRight(previous) < MAX_GAP_TO_HEIGHT_RATIO * maxHeight &&
    maxHeight < 1.8 * minHeight &&
    Math.abs(next.centerY - previous.centerY) < 0.35 * maxHeight
  );
}

/** Least squares through the bottom edges. */
function fitSlope(characters: Component[]): number {
  if (characters.length < MIN_SLOPED_CHARACTER_COUNT) return 0;
  const meanX = meanBy(characters, ({ centerX }) => centerX);
  return (
    sumBy(
      characters,
      ({ centerX, centerY, height }) => (centerX - meanX) * (centerY + height / 2),
    ) / sumBy(characters, ({ centerX }) => (centerX - meanX) ** 2)
  );
}

function buildRegion(characters: Component[], slope: number): LineRegion {
  const left = Math.min(...characters.map(getLeft));
  // A character that touches a picture or another line must not stretch the region.
  const medianHeight = median(characters.map(({ height }) => height));
  const typicalCharacters = characters.filter(({ height }) => height < 1.6 * medianHeight);
  const getLevel = ({ centerX, centerY }: Component): number => centerY - slope * (centerX - left);
  const bottoms = typicalCharacters.map((character) => getLevel(character) + character.height / 2);
  const baseline = median(bottoms);
  return {
    left,
    right: Math.max(...characters.map(getRight)),
    top: Math.min(
      ...typicalCharacters.map((character) => getLevel(character) - character.height / 2),
    ),
    bottom: Math.max(...bottoms),
    slope,
    characterCount: characters.length,
    alignedCount: bottoms.filter((bottom) => Math.abs(bottom - baseline) <= 0.6 + medianHeight / 14)
      .length,
  };
}

/** Ascenders at one end of a level word look like a slope, so a tie goes to the level region. */
function fitRegion(characters: Component[]): LineRegion {
  const levelRegion = buildRegion(characters, 0);
  const slopedRegion = buildRegion(characters, fitSlope(characters));
  return slopedRegion.alignedCount > levelRegion.alignedCount ? slopedRegion : levelRegion;
}

/** The common height of capitals or digits. Undefined for characters of mixed heights. */
function getUniformHeight(characters: Component[]): number | undefined {
  const heights = characters.map(({ height }) => height);
  return Math.max(...heights) <= 1.1 * Math.min(...heights) + 1.5 ? median(heights) : undefined;
}

/** Beside a large value, a small label in capitals would be read as lowercase letters. */
function splitAtSizeChanges(line: Component[]): Component[][] {
  const splitIndex = line.findIndex((character, index) => {
    const previous = line[index - 1];
    if (!previous || getLeft(character) - getRight(previous) < character.height / 5) return false;
    const heightBefore = getUniformHeight(line.slice(Math.max(0, index - 3), index));
    const heightAfter = getUniformHeight(line.slice(index, index + 6));
    return (
      heightBefore && heightAfter && line.length - index >= 4 && heightAfter > 1.25 * heightBefore
    );
  });
  return splitIndex < 0
    ? [line]
    : [line.slice(0, splitIndex), ...splitAtSizeChanges(line.slice(splitIndex))];
}

/** A chain that is not text as a whole may be text joined to a logo, or to a line at another level. */
function findTextRegions(image: GrayImage, line: Component[]): LineRegion[] {
  const region = fitRegion(line);
  if (isText(image, region)) return [region];
  const gaps = line.map(
    (character, index) => getLeft(character) - getRight(line[index - 1] ?? character),
  );
  const splitIndex = gaps.indexOf(Math.max(...gaps));
  const parts = splitIndex > 0 ? [line.slice(0, splitIndex), line.slice(splitIndex)] : [];
  return parts
    .filter((part) => part.length >= MIN_PART_CHARACTER_COUNT)
    .flatMap((part) => findTextRegions(image, part));
}

/** Chains characters into lines. Tesseract's own page segmentation loses much of the text on a card. */
export function detectLines(image: GrayImage, characterSize: number): LineRegion[] {
  const characters = findComponents(image)
    .filter(
      ({ width, height }) =>
        height > 0.33 * characterSize && height < 6 * characterSize && width < 12 * height,
    )
    .sort((first, second) => getLeft(first) - getLeft(second));
  const lines: Component[][] = [];
  for (const character of characters) {
    const line = lines.find((candidate) =>
      candidate.slice(-2).some((previous) => canFollow(previous, character)),
    );
    if (line) line.push(character);
    else lines.push([character]);
  }
  return lines
    .flatMap(splitAtSizeChanges)
    .flatMap((line) => findTextRegions(image, line))
    .filter(
      ({ characterCount, top, bottom }) =>
        characterCount > 1 || bottom - top > 0.55 * characterSize,
    );
}
