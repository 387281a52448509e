import { union } from 'es-toolkit';

import type { Span } from '../layout/TextBox';
import { findDates } from '../values/findDates';
import type { TermMatch, TermMatcher } from './createTermMatcher';

/** Replaces each character of a date, so that no part of it is taken for a field code. */
const DATE_MASK = '§';
/** These complete a label ("Policy no.") but mean little alone, and nothing after another word. */
const GENERIC_TERMS = new Set(['date', 'id', 'name', 'number']);
/** Numbered fields of licenses ("4b") and lettered ones of vehicle registrations ("C.1.1"). */
const FIELD_CODE_PATTERN = /^(\d{1,2}[a-d]?|[a-z]\d{0,2})$/;
const AFTER_FIELD_CODE_PATTERN = /^[.,)]?(\s|$|§|\p{Lu}{3,}(?!\S))|^[.)](\p{L}|\w{5})/u;
/** A remark in parentheses, or a slash that introduces a translation. */
const LABEL_SUFFIX_PATTERN = /^\.?\s?\((?:[^\d§)]*|\d\d?)\)|^['’]s\b|^\.?\s?(\/)\s?/;
const UNKNOWN_TRANSLATION_PATTERN = /^[\p{L}°'’.]+/u;
const LOWERCASE_WORDS_PATTERN = /^(\s?\p{Ll}[\p{L}'’.]*)+/u;
const UNKNOWN_LABEL_PATTERN = /(^[^\d§:]{2,40}|\p{L}[\p{L}.'’]{1,24} ?#?) ?:/gu;

export interface Label {
  /** The fields that it can introduce. Empty for a label that only ends the previous value. */
  keys: string[];
  hasColon: boolean;
  /** It is a field code or a generic noun. */
  isVague: boolean;
  /** It directly follows a word that is not part of any label or value. */
  isQualified: boolean;
}

export type LabelSpan = Label & Span;

type LabelExtent = Pick<LabelSpan, 'keys' | 'end'>;

/** A null meaning marks the label of a field that is not read. */
type LabelMatch = TermMatch<string | null>;

function maskDates(text: string): string {
  return findDates(text).reduce(
    (maskedText, { start, end }) =>
      maskedText.slice(0, start) + DATE_MASK.repeat(end - start) + maskedText.slice(end),
    text,
  );
}

function isFieldCode({ term }: LabelMatch): boolean {
  return FIELD_CODE_PATTERN.test(term);
}

function isAdjacent(text: string, end: number, nextMatch: LabelMatch): boolean {
  return /^[\s.,-]*$/.test(text.slice(end, nextMatch.start));
}

function isUsedAsFieldCode(
  text: string,
  match: LabelMatch,
  nextMatch: LabelMatch | undefined,
): boolean {
  const [before, after] = [text.slice(0, match.start), text.slice(match.end)];
  if (/\S$/.test(before) && /\w/.test(before)) return false;
  if (nextMatch && !isFieldCode(nextMatch) && isAdjacent(text, match.end, nextMatch)) return true;
  // Alone, a number of two digits is more often a house number.
  if (!AFTER_FIELD_CODE_PATTERN.test(after) || /^\d\d$/.test(match.term)) return false;
  return !/[\w§]/.test(before) || /\d[a-d]|[a-z]\d/.test(match.term) || /^[.)]/.test(after);
}

/** False for the letters of an identifier ("RX4321") and for a word in a sentence. */
function isUsedAsLabel(text: string, { start, end }: LabelMatch): boolean {
  const [before, printedTerm, after] = [
    text.slice(0, start),
    text.slice(start, end),
    text.slice(end),
  ];
  const isGlued =
    /\d{3}-?$/.test(before) || (/^-?\d/.test(after) && /^[A-Z\d]+$/.test(printedTerm));
  const isInSentence =
    /\p{L},? $/u.test(before) && /^\p{Ll}/u.test(printedTerm) && !/^\.? ?(:|\S*[\d§])/.test(after);
  return !isGlued && !isInSentence;
}

function getMatchLength(pattern: RegExp, text: string): number {
  return pattern.exec(text)?.[0].length ?? 0;
}

function getKeys({ meanings }: LabelMatch): string[] {
  return meanings.filter((meaning) => meaning !== null);
}

/** True for the noun that completes a label, and for a synonym or translation of it. */
function continuesLabel(text: string, { keys, end }: LabelExtent, match: LabelMatch): boolean {
  if (/^[A-Z]+-?\d/.test(text.slice(match.start))) return false;
  if (GENERIC_TERMS.has(match.term)) return isAdjacent(text, end, match);
  const isAfterTranslation = /^[^\d§:]{0,24}\/ ?$/.test(text.slice(end, match.start));
  return (
    (isAdjacent(text, end, match) || isAfterTranslation) &&
    getKeys(match).some((key) => keys.includes(key))
  );
}

/** Extends a label over its nouns, remarks and translations: "Passport No. / N° de passeport". */
function extendLabel(
  text: string,
  { keys, end: labelEnd }: LabelExtent,
  matches: LabelMatch[],
): LabelExtent {
  const [suffix = '', slash] = LABEL_SUFFIX_PATTERN.exec(text.slice(labelEnd)) ?? [];
  const end = labelEnd + suffix.length;
  const nextMatch = matches.find((match) => match.start >= end && !isFieldCode(match));

  if (slash) {
    const translation = nextMatch && isAdjacent(text, end, nextMatch) ? nextMatch : undefined;
    const wordEnd =
      translation?.end ?? end + getMatchLength(UNKNOWN_TRANSLATION_PATTERN, text.slice(end));
    const addedKeys =
      translation && !GENERIC_TERMS.has(translation.term) ? getKeys(translation) : [];
    return extendLabel(
      text,
      {
        keys: union(keys, addedKeys),
        end: wordEnd + getMatchLength(LOWERCASE_WORDS_PATTERN, text.slice(wordEnd)),
      },
      matches,
    );
  }
  if (nextMatch && continuesLabel(text, { keys, end }, nextMatch))
    return extendLabel(text, { keys, end: nextMatch.end }, matches);
  return suffix ? extendLabel(text, { keys, end }, matches) : { keys, end };
}

function findKnownLabels(text: string, matches: LabelMatch[]): LabelSpan[] {
  const labels: LabelSpan[] = [];
  for (const [matchIndex, match] of matches.entries()) {
    const previousLabel = labels.at(-1);
    if (previousLabel && match.start < previousLabel.end) continue;
    if (
      isFieldCode(match)
        ? !isUsedAsFieldCode(text, match, matches[matchIndex + 1])
        : !isUsedAsLabel(text, match)
    )
      continue;

    const extent = { keys: getKeys(match), end: match.end };
    const { keys, end } = isFieldCode(match) ? extent : extendLabel(text, extent, matches);
    const punctuation = /^[.,)]?\s?#?\s?([:;]\s?#?)?/.exec(text.slice(end))?.[0] ?? '';
    const hasColon = /[:;]/.test(punctuation);
    // In "Plan: Group Choice", "Group" is part of the value.
    if (previousLabel?.hasColon && !hasColon && !/^\W*\w*[\d§]/.test(text.slice(end))) continue;

    const isGeneric = GENERIC_TERMS.has(match.term);
    const isQualified = !previousLabel && /\p{L}{3}(['’]s)? $/u.test(text.slice(0, match.start));
    labels.push({
      start: match.start,
      end: end + punctuation.trimEnd().length,
      keys: isGeneric && isQualified ? [] : keys,
      hasColon,
      isVague: isGeneric || isFieldCode(match),
      isQualified,
    });
  }
  return labels;
}

function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Finds the labels in the text of one phrase, from left to right. */
export function findLabels(
  phraseText: string,
  matchLabels: TermMatcher<string | null>,
): LabelSpan[] {
  const text = maskDates(phraseText);
  const knownLabels = findKnownLabels(text, matchLabels(text));
  if (!text.includes(':')) return knownLabels;

  // Any other words before a colon are a label too, and "Member since:" is not "Member".
  const unknownLabels = Array.from(
    text.matchAll(UNKNOWN_LABEL_PATTERN),
    ({ 0: printedLabel, index }): LabelSpan => ({
      start: index,
      end: index + printedLabel.length,
      keys: [],
      hasColon: true,
      isVague: true,
      isQualified: false,
    }),
  ).filter(
    (label) =>
      !knownLabels.some((knownLabel) => knownLabel.hasColon && isOverlapping(knownLabel, label)),
  );
  return knownLabels
    .filter((label) => !unknownLabels.some((unknownLabel) => isOverlapping(unknownLabel, label)))
    .concat(unknownLabels)
    .sort((first, second) => first.start - second.start);
}
