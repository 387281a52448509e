import { foldText } from '@hearthfile/domain';

const ASCII_PUNCTUATION_PATTERN = /[^a-z\d \t\r\n\x80-\uffff]/g;
const NON_ASCII_PATTERN = /[\x80-\uffff]+/g;
/** Unicode properties are slow to match, so this is applied to non-ASCII text only. */
const PUNCTUATION_PATTERN = /[^\p{L}\p{N}\p{M}\p{So}]/gu;
/** Kana, Han ideographs and emoji, which are written without spaces. */
const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[\ud800-\udbff][\udc00-\udfff]/g;

function normalizeNonAsciiText(text: string): string {
  return text.replace(PUNCTUATION_PATTERN, '-').replace(UNSPACED_CHARACTER_PATTERN, '-$&-');
}

/** Folds `text` and replaces all punctuation with hyphens, which leaves no FTS5 or RegExp syntax. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(ASCII_PUNCTUATION_PATTERN, '-')
    .replace(NON_ASCII_PATTERN, normalizeNonAsciiText);
}
