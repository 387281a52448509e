import { readFile } from 'node:fs/promises';

import type { RecognizedWord, TextRecognizer } from '@hearthfile/device';
import type { Bbox } from 'tesseract.js';

import { resolveWithin } from '../resolveWithin';
import { runTesseract } from './runTesseract';

function toRecognizedWord({ text, bbox }: { text: string; bbox: Bbox }): RecognizedWord {
  const box = { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 };
  return { text: text.trim(), box };
}

export function createTextRecognizer(rootDirectory: string): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const imageBytes = await readFile(resolveWithin(rootDirectory, imagePath));
      const lines = await runTesseract(imageBytes, 'SPARSE_TEXT');
      return lines.map((line) => ({
        ...toRecognizedWord(line),
        words: line.words.map(toRecognizedWord),
      }));
    },
  };
}
