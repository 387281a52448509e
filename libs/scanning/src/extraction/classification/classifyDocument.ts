import { RECORD_TYPES } from '@hearthfile/domain';
import { maxBy } from 'es-toolkit';

import { findZone } from '../codes/findZone';
import { findLicenseBarcode } from '../codes/parseLicenseBarcode';
import { DIRECTIONS_PATTERN, STRENGTH_PATTERN } from '../kinds/splitDrugs';
import { buildPhrases, type Phrase } from '../layout/buildPhrases';
import { collectParagraph } from '../layout/neighbors';
import type { RecognizedPage } from '../types';
import { findCues } from './findCues';

/** Each hint scores 1. */
const TITLE_SCORE = 4;
const MIN_SCORE = 3;
/** A title in a longer phrase is a mention in a sentence, which counts as a hint. */
const MAX_HEADING_WORD_COUNT = 8;

interface Evidence {
  hasTitle: boolean;
  terms: Set<string>;
}

/** A short heading is also tried with the line under it, since titles wrap. */
function listTexts(phrases: Phrase[]): string[] {
  const isShort = ({ words, text }: Phrase): boolean => words.length <= 3 && !/\d/.test(text);
  const wrappedHeadings = phrases
    .filter(isShort)
    .map((phrase) => collectParagraph(phrases, phrase, 2, isShort))
    .filter((lines) => lines.length > 1);
  return [
    ...phrases.map(({ text }) => text),
    ...wrappedHeadings.map((lines) => lines.map(({ text }) => text).join(' ')),
  ];
}

function scoreTypes(phrases: Phrase[]): Map<string, number> {
  const evidenceByType = new Map<string, Evidence>(
    RECORD_TYPES.map(({ code }) => [code, { hasTitle: false, terms: new Set() }]),
  );
  for (const text of listTexts(phrases)) {
    const isHeading = text.split(' ').length <= MAX_HEADING_WORD_COUNT;
    for (const { term, meanings, end } of findCues(text)) {
      for (const { typeCode, isTitle } of meanings) {
        const evidence = evidenceByType.get(typeCode);
        evidence?.terms.add(term);
        if (evidence && isTitle && isHeading && text[end] !== ':') evidence.hasTitle = true;
      }
    }
    for (const pattern of [STRENGTH_PATTERN, DIRECTIONS_PATTERN]) {
      if (pattern.test(text)) evidenceByType.get('prescription')?.terms.add(pattern.source);
    }
  }
  return new Map(
    Array.from(evidenceByType, ([typeCode, { hasTitle, terms }]) => [
      typeCode,
      terms.size + (hasTitle ? TITLE_SCORE - 1 : 0),
    ]),
  );
}

/** Suggests the code of a record type, or null when the text does not make one clear. */
export function classifyDocument(pages: readonly RecognizedPage[]): string | null {
  const barcode = findLicenseBarcode(pages);
  if (barcode) return barcode.typeCode;

  const phrases = buildPhrases(pages);
  const zoneTypeCode = findZone(phrases)?.typeCode;
  if (zoneTypeCode && zoneTypeCode !== 'identityCard') return zoneTypeCode;

  const scores = [...scoreTypes(phrases)].filter(([, score]) => score >= MIN_SCORE);
  // Residence permits use the zone codes of identity cards.
  if (zoneTypeCode)
    return scores.some(([typeCode]) => typeCode === 'residencePermit')
      ? 'residencePermit'
      : zoneTypeCode;
  return maxBy(scores, ([, score]) => score)?.[0] ?? null;
}
