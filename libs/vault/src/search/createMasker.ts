import { type FieldDefinition, maskValue } from '@hearthfile/domain';
import { groupBy } from 'es-toolkit';

import { createTextMapper, type TextRange } from './createTextMapper';
import { MIN_VAULT_SCOPE_LENGTH, type SensitiveValue, toCanonicalText } from './sensitiveValues';

/** A shorter value is masked only where it is a whole word: "Lee", but not in "sleep". */
const MIN_EMBEDDED_LENGTH = 4;
/** "1 - 2 - 3" takes four characters for each one of the value. */
const MAX_SPACING_FACTOR = 4;
const MRZ_LINE_LENGTH = 44;

const NUMBER_PATTERN = /\b[A-Z<-]*\d[\w<-]*(?:[ .]\d[\w<-]*)*/gi;
const DATE_OR_PHONE_PATTERN = /\b(?:\d{4}-\d\d-\d\d|\d{3}[-.]\d{3}[-.]\d{4})\b/g;
/** Six digits in a row, or nine in groups. */
const IDENTIFIER_PATTERN = /\d{6}|(?:\d\D*){9}/;
const UNRECORDED_IDENTIFIER: FieldDefinition = { key: '', label: '', type: 'text', isSecret: true };

export interface MaskedRange extends TextRange {
  mask: string;
}

export interface Masker {
  /** The most characters that one masked range is expected to span. */
  maxRangeLength: number;
  /** `recordId` is the record that `text` belongs to. */
  findSensitiveRanges(text: string, recordId?: string | null): MaskedRange[];
}

const mapToCanonicalText = createTextMapper(toCanonicalText);

function isWholeWord(text: string, { start, end }: TextRange): boolean {
  const neighborPattern = /\d/.test(text.charAt(start)) ? /\d/ : /[a-z]/i;
  return !neighborPattern.test(text.charAt(start - 1) + text.charAt(end));
}

function getPrefix(canonicalText: string, index = 0): string {
  return canonicalText.slice(index, index + MIN_VAULT_SCOPE_LENGTH);
}

/** Finds what looks like an identifier, since a scan has some that were misread or never entered. */
export function findIdentifierRanges(text: string): MaskedRange[] {
  return Array.from(text.matchAll(NUMBER_PATTERN))
    .filter(([number]) => IDENTIFIER_PATTERN.test(number.replace(DATE_OR_PHONE_PATTERN, '')))
    .map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      mask: maskValue(UNRECORDED_IDENTIFIER, match[0]),
    }));
}

export function createMasker(values: readonly SensitiveValue[]): Masker {
  const { record: recordValues = [], vault: vaultValues = [] } = groupBy(
    values,
    ({ scope }) => scope,
  );
  const valuesByRecordId = groupBy(recordValues, ({ recordId }) => recordId);
  const valuesByPrefix = new Map(
    Object.entries(groupBy(vaultValues, ({ canonicalText }) => getPrefix(canonicalText))),
  );
  const maxValueLength = values.reduce(
    (length, value) => Math.max(length, value.canonicalText.length),
    0,
  );

  function findSensitiveRanges(text: string, recordId?: string | null): MaskedRange[] {
    const canonical = mapToCanonicalText(text);
    const ownValues = valuesByRecordId[recordId ?? ''] ?? [];
    const ranges: MaskedRange[] = [];

    for (let index = 0; index < canonical.text.length; index++) {
      const candidates =
        valuesByPrefix.get(getPrefix(canonical.text, index))?.concat(ownValues) ?? ownValues;
      for (const { canonicalText, mask } of candidates) {
        if (!canonical.text.startsWith(canonicalText, index)) continue;
        const range = canonical.toSourceRange(index, canonicalText.length);
        if (canonicalText.length >= MIN_EMBEDDED_LENGTH || isWholeWord(text, range))
          ranges.push({ ...range, mask });
      }
    }
    return ranges;
  }

  return {
    findSensitiveRanges,
    maxRangeLength: Math.max(MRZ_LINE_LENGTH, maxValueLength * MAX_SPACING_FACTOR),
  };
}
