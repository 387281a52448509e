import { sortBy } from 'es-toolkit';

import type { WordCandidate } from './recognizeLine';

const AGREEMENT_BONUS = 6;
/** Prefers a whole word to a clearer fragment of it. */
const BONUS_PER_CHARACTER = 2;
const MAX_REWARDED_LENGTH = 20;

function isOverlapping(first: WordCandidate, second: WordCandidate): boolean {
  if (first.bottom <= second.top || second.bottom <= first.top) return false;
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return (
    width > 0.4 * Math.min(first.right - first.left, second.right - second.left) &&
    height > 0.5 * Math.min(first.bottom - first.top, second.bottom - second.top)
  );
}

/** Pictures and patterns come out as short, unsure words. Long identifiers are unsure too, but real. */
function isPlausible({ text, confidence }: WordCandidate): boolean {
  if (/\d.*\d.*\d.*\d|[A-Z]{6}/.test(text)) return true;
  return /[\p{L}\d]|^[/&#:-]$/u.test(text) && confidence >= (text.length <= 2 ? 60 : 30);
}

/** Keeps the best word at each position, among those of all attempts. */
export function selectWords(candidates: WordCandidate[]): WordCandidate[] {
  const plausibleWords = candidates.filter(isPlausible);
  const scoredWords = plausibleWords.map((word) => {
    const agreementCount = plausibleWords.filter(
      (other) => other.text === word.text && isOverlapping(other, word),
    ).length;
    const length = Math.min(word.text.replace(/[^\w/]/g, '').length, MAX_REWARDED_LENGTH);
    return {
      word,
      score:
        word.confidence +
        AGREEMENT_BONUS * Math.min(agreementCount, 3) +
        BONUS_PER_CHARACTER * length,
    };
  });
  const selectedWords: WordCandidate[] = [];
  for (const { word } of scoredWords.sort((first, second) => second.score - first.score)) {
    if (!selectedWords.some((other) => isOverlapping(other, word))) selectedWords.push(word);
  }
  return selectedWords;
}

function canFollow(word: WordCandidate, nextWord: WordCandidate): boolean {
  const height = Math.min(word.bottom - word.top, nextWord.bottom - nextWord.top);
  return (
    nextWord.left - word.right < 2 * height && Math.abs(nextWord.bottom - word.bottom) < height / 2
  );
}

/** Returns the lines from top to bottom, each with its words from left to right. */
export function groupIntoLines(words: WordCandidate[]): WordCandidate[][] {
  const lines: WordCandidate[][] = [];
  for (const word of sortBy(words, ['left'])) {
    const line = lines.find((lineWords) =>
      lineWords.slice(-1).some((lastWord) => canFollow(lastWord, word)),
    );
    if (line) line.push(word);
    else lines.push([word]);
  }
  return sortBy(lines, [([firstWord]) => firstWord?.top]);
}
