import type { RecognizedLine, RecognizedWord } from '@hearthfile/device';
import { clamp, maxBy, median } from 'es-toolkit';

import type { TextBox } from './TextBox';

interface Vector {
  x: number;
  y: number;
}

function getCenter({ box }: RecognizedWord): Vector {
  return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
}

function getLength({ x, y }: Vector): number {
  return Math.hypot(x, y);
}

function rotateVector({ x, y }: Vector, angle: number): Vector {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** The direction of writing, in radians: the median over the longer lines of Latin text. */
function estimateTextAngle(lines: RecognizedLine[]): number {
  const directions = lines.flatMap(({ text, words }) => {
    const [firstWord, lastWord] = [words[0], words.at(-1)];
    if (!firstWord || !lastWord || firstWord === lastWord || !/[a-z]/i.test(text)) return [];
    const [start, end] = [getCenter(firstWord), getCenter(lastWord)];
    return [{ x: end.x - start.x, y: end.y - start.y }];
  });
  const longest = maxBy(directions, getLength);
  if (!longest) return 0;

  // Angles are relative to the longest line, so that none wraps around on an upside-down page.
  const baseAngle = Math.atan2(longest.y, longest.x);
  const relativeAngles = directions
    .filter((direction) => getLength(direction) >= getLength(longest) / 4)
    .map((direction) => rotateVector(direction, -baseAngle))
    .map(({ x, y }) => Math.atan2(y, x));
  return baseAngle + median(relativeAngles);
}

/** Recovers the word's own rectangle from the upright box that encloses it. */
function straightenWord(word: RecognizedWord, angle: number): TextBox {
  const { box } = word;
  const text = word.text.trim();
  const [sine, cosine] = [Math.abs(Math.sin(angle)), Math.abs(Math.cos(angle))];
  const determinant = cosine ** 2 - sine ** 2;
  const diagonal = Math.hypot(box.width, box.height);
  // The limits matter near 45 degrees, and for a word that is not parallel to the rest.
  const width = clamp((box.width * cosine - box.height * sine) / determinant, 1, diagonal);
  const height = clamp(
    (box.height * cosine - box.width * sine) / determinant,
    (0.8 * width) / text.length,
    diagonal,
  );
  const { x, y } = rotateVector(getCenter(word), -angle);
  return {
    text,
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

/** Returns the words of each line, rotated so that a skewed or sideways page reads horizontally. */
export function straightenLines(lines: RecognizedLine[]): TextBox[][] {
  const angle = estimateTextAngle(lines);
  return lines.map((line) =>
    (line.words.length > 0 ? line.words : [line])
      .filter((word) => word.text.trim() !== '')
      .map((word) => straightenWord(word, angle)),
  );
}
