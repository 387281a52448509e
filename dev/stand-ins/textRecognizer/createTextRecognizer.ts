import type { BoundingBox, RecognizedLine, TextRecognizer } from '@hearthfile/device';
import { sumBy } from 'es-toolkit';

import { loadSharp } from '../lazyPackages';
import { resolveWithin } from '../resolveWithin';
import { type GrayImage, toGrayImage, toPipeline } from './GrayImage';
import { measureText } from './measureText';
import { type PreparedLine, prepareLines } from './prepareLines';
import { cropVersions, recognizeLine, type WordCandidate } from './recognizeLine';
import { runTesseract } from './runTesseract';
import { groupIntoLines, selectWords } from './selectWords';

const CHARACTER_SIZE_PX = 22;
const MAX_PAGE_EDGE_PX = 2400;
const ORIENTATION_SAMPLE_LINE_COUNT = 5;

/** The photo, scaled by `scale` and then rotated counterclockwise by `angleDegrees`. */
interface UprightPage extends GrayImage {
  scale: number;
  angleDegrees: number;
}

async function straightenPhoto(
  photo: GrayImage,
  scale: number,
  angleDegrees: number,
): Promise<UprightPage> {
  const scaledPhoto = await toGrayImage(toPipeline(photo).resize(Math.ceil(photo.width * scale)));
  const page = await toGrayImage(
    toPipeline(scaledPhoto).rotate(-angleDegrees, { background: 'white' }),
  );
  return { ...page, scale, angleDegrees };
}

/** Digits do not count: many are legible upside down. */
async function countLegibleCharacters(crops: GrayImage[]): Promise<number> {
  const words = await Promise.all(crops.map((crop) => runTesseract(crop)));
  return sumBy(words.flat(), ({ text, confidence }) =>
    confidence > 75 && /[a-z]{3}/i.test(text) ? text.length : 0,
  );
}

async function isUpsideDown(lines: PreparedLine[]): Promise<boolean> {
  const sampleLines = lines
    .filter(({ region }) => region.characterCount < 25)
    .slice(0, ORIENTATION_SAMPLE_LINE_COUNT);
  const crops = sampleLines.flatMap((line) => cropVersions(line).slice(0, 1));
  const uprightCount = await countLegibleCharacters(crops);
  if (uprightCount > sumBy(sampleLines, ({ region }) => region.characterCount) / 3) return false;
  const invertedCount = await countLegibleCharacters(
    crops.map((crop) => ({ ...crop, pixels: crop.pixels.toReversed() })),
  );
  return invertedCount > 2 * uprightCount + 4;
}

/** The box that encloses `words` in the photo's own coordinates. */
function toPhotoBox(words: WordCandidate[], page: UprightPage, photo: GrayImage): BoundingBox {
  const angle = (page.angleDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(angle) / page.scale, Math.cos(angle) / page.scale];
  const corners = words.flatMap(({ left, right, top, bottom }) =>
    [left, right].flatMap((x) =>
      [top, bottom].map((y) => ({ x: x - page.width / 2, y: y - page.height / 2 })),
    ),
  );
  const xValues = corners.map(({ x, y }) => Math.round(photo.width / 2 + x * cosine - y * sine));
  const yValues = corners.map(({ x, y }) => Math.round(photo.height / 2 + x * sine + y * cosine));
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

async function recognizePhoto(photo: GrayImage): Promise<RecognizedLine[]> {
  const metrics = await measureText(photo);
  if (!metrics) return [];
  const scale = Math.min(
    CHARACTER_SIZE_PX / metrics.characterSize,
    MAX_PAGE_EDGE_PX / Math.max(photo.width, photo.height),
  );
  let page = await straightenPhoto(photo, scale, metrics.angleDegrees);
  let lines = await prepareLines(page, metrics.characterSize * scale);
  if (await isUpsideDown(lines)) {
    page = await straightenPhoto(photo, scale, metrics.angleDegrees + 180);
    lines = await prepareLines(page, metrics.characterSize * scale);
  }

  const candidates = await Promise.all(lines.map(recognizeLine));
  return groupIntoLines(selectWords(candidates.flat())).map((words) => ({
    text: words.map(({ text }) => text).join(' '),
    box: toPhotoBox(words, page, photo),
    words: words.map((word) => ({ text: word.text, box: toPhotoBox([word], page, photo) })),
  }));
}

/** Like the phone's recognizers, it finds the lines of a photo at any angle and reads each alone. */
export function createTextRecognizer(rootDirectory: string): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const sharp = loadSharp();
      return recognizePhoto(
        await toGrayImage(
          sharp(resolveWithin(rootDirectory, imagePath)).flatten({ background: 'white' }),
        ),
      );
    },
  };
}
