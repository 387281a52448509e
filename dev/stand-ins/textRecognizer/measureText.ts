import { maxBy, median, minBy, range, sumBy } from 'es-toolkit';

import { type Component, findComponents } from './findComponents';
import { type GrayImage, toGrayImage, toPipeline } from './GrayImage';
import { estimatePaperLevels, isolateDarkText, isolateLightText } from './isolateText';

const ANALYSIS_EDGE_PX = 1400;
const MIN_CHARACTER_SIZE_PX = 7;
const TYPICAL_CHARACTER_SIZE_PX = 22;
const MAX_CHARACTER_SIZE_PX = 90;
const MAX_CHARACTER_COUNT = 2000;

interface TextMetrics {
  /** Clockwise, from -90 to 90. Text that is upside down has the same angle as upright text. */
  angleDegrees: number;
  /** The median, in pixels. */
  characterSize: number;
}

function getSize({ width, height }: Component): number {
  return width > height ? width : height;
}

function isCharacterSized(component: Component): boolean {
  return getSize(component) >= MIN_CHARACTER_SIZE_PX && getSize(component) <= MAX_CHARACTER_SIZE_PX;
}

/** Returns the direction to the next character of the same word, or null for an isolated mark. */
function findNeighborAngle(character: Component, components: Component[]): number | null {
  const size = getSize(character);
  const getSquaredDistance = (other: Component): number =>
    (other.centerX - character.centerX) ** 2 + (other.centerY - character.centerY) ** 2;
  const neighbors = components.filter(
    (other) =>
      other !== character &&
      getSquaredDistance(other) < (1.3 * size) ** 2 &&
      getSize(other) > 0.75 * size &&
      getSize(other) < size / 0.75,
  );
  const neighbor = minBy(neighbors, getSquaredDistance);
  return neighbor
    ? Math.atan2(neighbor.centerY - character.centerY, neighbor.centerX - character.centerX)
    : null;
}

/** High when the characters fall into few rows at `angleDegrees`. */
function scoreAlignment(characters: Component[], angleDegrees: number, rowHeight: number): number {
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const countsByRow = new Map<number, number>();
  for (const { centerX, centerY } of characters) {
    const rowIndex = Math.floor((centerY * cosine - centerX * sine) / rowHeight);
    for (const index of [rowIndex - 1, rowIndex, rowIndex + 1])
      countsByRow.set(index, (countsByRow.get(index) ?? 0) + 1);
  }
  return sumBy([...countsByRow.values()], (count) => count ** 2);
}

/** Returns null for an image without marks that resemble text. */
export async function measureText(image: GrayImage): Promise<TextMetrics | null> {
  const sample = await toGrayImage(
    toPipeline(image).resize(ANALYSIS_EDGE_PX, ANALYSIS_EDGE_PX, { fit: 'inside' }),
  );
  const paperLevels = await estimatePaperLevels(sample, TYPICAL_CHARACTER_SIZE_PX);
  const darkTextImages = await isolateDarkText(sample, paperLevels, TYPICAL_CHARACTER_SIZE_PX, [
    { minContrast: 0.5, whiteLevel: 0.7 },
  ]);
  const components = [...darkTextImages, isolateLightText(sample, paperLevels)]
    .flatMap(findComponents)
    .filter(isCharacterSized)
    .slice(0, MAX_CHARACTER_COUNT);
  const characters = components.flatMap((component) => {
    const neighborAngle = findNeighborAngle(component, components);
    return neighborAngle === null ? [] : [{ ...component, neighborAngle }];
  });
  if (characters.length === 0) return null;

  // Doubling the angles makes opposite directions add up rather than cancel.
  const sineSum = sumBy(characters, ({ neighborAngle }) => Math.sin(2 * neighborAngle));
  const cosineSum = sumBy(characters, ({ neighborAngle }) => Math.cos(2 * neighborAngle));
  const roughDegrees = Math.round((Math.atan2(sineSum, cosineSum) * 90) / Math.PI);
  const size = median(characters.map(getSize));
  const candidateDegrees = range(-40, 41).map((step) => roughDegrees + step / 4);
  return {
    angleDegrees:
      maxBy(candidateDegrees, (degrees) => scoreAlignment(characters, degrees, size / 10)) ?? 0,
    characterSize: (size * image.width) / sample.width,
  };
}
