import type { BoundingBox, RecognizedLine, RecognizedWord } from '@hearthfile/device';
import { extractDocument, type Extraction, type RecognizedPage } from '@hearthfile/scanning';

const CHARACTER_WIDTH_PX = 12;
const TEXT_HEIGHT_PX = 20;
const ROW_PITCH_PX = 30;

/** Engines differ in what they report as a line: a whole row, a run of close words, or one word. */
const LINE_PATTERNS = { row: /\S.*/g, phrase: /\S+( \S+)*/g, word: /\S+/g };

interface PageOptions {
  lineUnit?: keyof typeof LINE_PATTERNS;
  /** Clockwise. */
  rotationDegrees?: number;
}

/** The upright box that encloses the rotated text, as recognizers report it. */
function buildBox(
  rowIndex: number,
  columnIndex: number,
  length: number,
  rotationDegrees: number,
): BoundingBox {
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const textWidth = length * CHARACTER_WIDTH_PX;
  const centerX = columnIndex * CHARACTER_WIDTH_PX + textWidth / 2;
  const centerY = rowIndex * ROW_PITCH_PX + TEXT_HEIGHT_PX / 2;
  const width = Math.abs(textWidth * cosine) + Math.abs(TEXT_HEIGHT_PX * sine);
  const height = Math.abs(textWidth * sine) + Math.abs(TEXT_HEIGHT_PX * cosine);
  return {
    left: centerX * cosine - centerY * sine - width / 2,
    top: centerX * sine + centerY * cosine - height / 2,
    width,
    height,
  };
}

/** What a recognizer returns for a page that looks like `layout` in a monospaced font. */
export function buildRecognizedPage(
  layout: string,
  { lineUnit = 'phrase', rotationDegrees = 0 }: PageOptions = {},
): RecognizedPage {
  const lines = layout.split('\n').flatMap((row, rowIndex) => {
    const buildWord = (text: string, columnIndex: number): RecognizedWord => ({
      text,
      box: buildBox(rowIndex, columnIndex, text.length, rotationDegrees),
    });
    return Array.from(row.matchAll(LINE_PATTERNS[lineUnit]), (line): RecognizedLine => ({
      ...buildWord(line[0], line.index),
      text: line[0].replace(/ +/g, ' '),
      words: Array.from(line[0].matchAll(/\S+/g), (word) =>
        buildWord(word[0], line.index + word.index),
      ),
    }));
  });
  return { lines, barcodes: [] };
}

/** Extracts a page that looks like `layout`, on January 9, 2027. */
export function extractLayout(typeCode: string, layout: string, options?: PageOptions): Extraction {
  return extractDocument([buildRecognizedPage(layout, options)], typeCode, '2027-01-09');
}
