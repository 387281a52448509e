import { foldText } from '@hearthfile/domain';

const PUNCTUATION_PATTERN = /[^a-z\d \t\r\n\p{L}\p{N}\p{M}\p{So}]/gu;
/** Kana, Han ideographs and emoji, which are written without spaces. */
const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[\ud800-\udbff][\udc00-\udfff]/g;

/** Folds `text` and replaces all punctuation with hyphens, which leaves no FTS5 or RegExp syntax. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(PUNCTUATION_PATTERN, '-')
    .replace(UNSPACED_CHARACTER_PATTERN, '-$&-');
}
