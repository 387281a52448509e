import { type FieldOption, foldText, parseNumberInput } from '@hearthfile/domain';

import { createReading, type Reading } from '../Reading';

const PHONE_PATTERN = /(?<![\w-])[+(]{0,2}\d[\d ().-]{5,18}\d(?![\w-])/;
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/;
/** Symbols, and changes of case inside a word, that usually come from misrecognition. */
const NOISE_PATTERN = /[^\p{L}\d .,'’&/()#%$£€+:-]|\p{Ll}\p{Lu}{2}/u;

/** Text of several lines is never confident: nothing marks where it ends. */
export function parseText(text: string): Reading | undefined {
  const value = text.replace(/^[^\p{L}\d$£€(+-]+|^- |[\s,;:-]+$/gu, '');
  if (!/\d|\p{L}{2}|^\p{Lu}$/u.test(value)) return undefined;
  // Text that starts in lowercase is usually the rest of a sentence, not a value.
  return {
    value,
    isConfident: value.length > 2 && !NOISE_PATTERN.test(value) && !/^\p{Ll}/u.test(value),
  };
}

export function parsePhone(text: string): Reading | undefined {
  const phone = PHONE_PATTERN.exec(text)?.[0];
  const digitCount = phone?.replace(/\D/g, '').length ?? 0;
  return digitCount >= 7 ? createReading(phone, digitCount >= 10) : undefined;
}

export function parseEmail(text: string): Reading | undefined {
  return createReading(EMAIL_PATTERN.exec(text)?.[0], true);
}

export function parseNumber(text: string): Reading | undefined {
  const printedNumber = /^#?(\d+([.,]\d+)*)(?![\d/-]|[.,]\d)/.exec(text)?.[1] ?? '';
  return createReading(parseNumberInput(printedNumber)?.toString(), true);
}

/** Keeps the sign, which is all that separates the blood types "A+" and "A−". */
function toOptionKey(text: string): string {
  return foldText(text)
    .replace(/ pos(itive)?$/, '+')
    .replace(/ neg(ative)?$|[−–]/, '-')
    .replace(/[^a-z\d+-]|-(?!$)/g, '');
}

/** Reads the code of the option whose label or code is `text`. */
export function parseChoice(text: string, options: readonly FieldOption[]): Reading | undefined {
  const optionKey = toOptionKey(text);
  const option = options.find(
    ({ code, label }) => toOptionKey(label) === optionKey || toOptionKey(code) === optionKey,
  );
  return createReading(option?.code, true);
}

/** Returns a parser that reads the first capture group of `pattern`, or else its whole match. */
export function createPatternParser(pattern: RegExp): (text: string) => Reading | undefined {
  return (text) => {
    const match = pattern.exec(text);
    return createReading(match?.[1] ?? match?.[0], true);
  };
}
