import { meanBy } from 'es-toolkit';
import type { Word } from 'tesseract.js';

import { cropLine, type LineCrop } from './cropLine';
import type { LineRegion } from './detectLines';
import type { PreparedLine } from './prepareLines';
import { findFillers, recognizeZoneLine } from './recognizeZoneLine';
import { runTesseract } from './runTesseract';

/** One for each version of the page: errors differ with the size too. */
const TEXT_HEIGHTS_PX = [32, 26, 38] as const;
/** Tesseract reports the same doubt this many times larger for a word than for a character. */
const SYMBOL_TO_WORD_SCALE = 7;
const SURE_CONFIDENCE = 88;
const NOISE_CONFIDENCE = 35;
const MAX_NOISE_CHARACTER_COUNT = 4;
const MIN_ZONE_CHARACTER_COUNT = 20;
const MIN_ZONE_FILLER_COUNT = 2;

export interface WordCandidate {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function cropVersions({ region, images }: PreparedLine): LineCrop[] {
  return images.map((image, index) =>
    cropLine(image, region, TEXT_HEIGHTS_PX[index] ?? TEXT_HEIGHTS_PX[0]),
  );
}

function getBounds(
  region: LineRegion,
  left: number,
  right: number,
): Omit<WordCandidate, 'text' | 'confidence'> {
  const shiftY = region.slope * ((left + right) / 2 - region.left);
  return { left, right, top: region.top + shiftY, bottom: region.bottom + shiftY };
}

/** An unsure space gives both of its words a confidence of 0, however clear their characters are. */
function getConfidence({ confidence, symbols }: Word): number {
  const maxSymbolDoubt = Math.max(0, ...symbols.map((symbol) => 100 - symbol.confidence));
  return Math.max(confidence, 85 - SYMBOL_TO_WORD_SCALE * maxSymbolDoubt);
}

async function recognizeWords(crop: LineCrop, region: LineRegion): Promise<WordCandidate[]> {
  const words = await runTesseract(crop);
  // An unsure word among clear ones is text all the same.
  const minConfidence = meanBy(words, getConfidence) * 0.7;
  return words.map((word, wordIndex) => {
    const { text, bbox } = word;
    // Tesseract sometimes extends a word's box over the words after it.
    const right = Math.min(bbox.x1, words[wordIndex + 1]?.bbox.x0 ?? Infinity);
    return {
      text,
      confidence: Math.max(getConfidence(word), minConfidence),
      ...getBounds(region, crop.toSourceX(bbox.x0), crop.toSourceX(right)),
    };
  });
}

function isZoneLine(crop: LineCrop, { characterCount, alignedCount }: LineRegion): boolean {
  if (characterCount < MIN_ZONE_CHARACTER_COUNT) return false;
  const fillerCount = findFillers(crop).length;
  return fillerCount >= MIN_ZONE_FILLER_COUNT && fillerCount + alignedCount > 0.95 * characterCount;
}

/** Reads the line in each version of the page until one is clear. Returns the words of all attempts. */
export async function recognizeLine(line: PreparedLine): Promise<WordCandidate[]> {
  const { region } = line;
  const crops = cropVersions(line);
  if (crops.filter((crop) => isZoneLine(crop, region)).length > crops.length / 2) {
    const attempts = await Promise.all(crops.map(recognizeZoneLine));
    return attempts.map((attempt) => ({
      ...attempt,
      ...getBounds(region, region.left, region.right),
    }));
  }

  const candidates: WordCandidate[] = [];
  for (const crop of crops) {
    const words = await recognizeWords(crop, region);
    const isClear =
      words.length > 0 &&
      words.every(
        ({ confidence, text }) =>
          confidence >= SURE_CONFIDENCE ||
          candidates.some((earlierWord) => earlierWord.text === text),
      );
    const isNoise =
      region.characterCount <= MAX_NOISE_CHARACTER_COUNT &&
      words.every(({ confidence, text }) => text.length < (confidence < NOISE_CONFIDENCE ? 4 : 2));
    candidates.push(...words);
    if (isClear || isNoise) break;
  }
  return candidates;
}
