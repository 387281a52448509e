import { getRecordType, type IsoDate } from '@hearthfile/domain';
import { compact, pickBy } from 'es-toolkit';

import { buildRecord } from './buildRecord';
import { findZone, type Zone } from './codes/findZone';
import { collectPrintedValues, mergeZoneReading } from './codes/mergeZoneReading';
import { findLicenseBarcode } from './codes/parseLicenseBarcode';
import { parseZone } from './codes/parseZone';
import { assembleHolderName } from './kinds/assembleHolderName';
import { buildRules } from './kinds/buildRules';
import { COMMON_OTHER_LABELS } from './kinds/commonRules';
import type { DocumentKind, FieldRules } from './kinds/DocumentKind';
import { getDocumentKind, isContactType, isPetType } from './kinds/getDocumentKind';
import { createTermMatcher, splitTerms, type TermMatcher } from './labels/createTermMatcher';
import { readLabeledValues } from './labels/readLabeledValues';
import { splitIntoCells } from './labels/splitIntoCells';
import { buildPhrases } from './layout/buildPhrases';
import type { Readings } from './Reading';
import type { ScannedDocument } from './ScannedDocument';
import type { Extraction, RecognizedPage } from './types';
import { detectDateOrder } from './values/detectDateOrder';

function createLabelMatcher(
  rules: FieldRules,
  { otherLabels = '' }: DocumentKind,
): TermMatcher<string | null> {
  return createTermMatcher<string | null>([
    ...Object.entries(rules).map(([key, { labels = '' }]): [string[], string] => [
      splitTerms(labels),
      key,
    ]),
    [splitTerms(`${COMMON_OTHER_LABELS}, ${otherLabels}`), null],
  ]);
}

function mergeZone(scan: ScannedDocument, zone: Zone, labeledReadings: Readings): Readings {
  const printedValues = collectPrintedValues(scan);
  const readings = { ...labeledReadings };
  for (const [key, zoneReading] of Object.entries(parseZone(zone, scan.today))) {
    if (zoneReading)
      readings[key] = mergeZoneReading(zoneReading, labeledReadings[key], printedValues);
  }
  return readings;
}

/** Reads `pages`, which may come from several files, as a record of the type `typeCode`. */
export function extractDocument(
  pages: readonly RecognizedPage[],
  typeCode: string,
  today: IsoDate,
): Extraction {
  const recordType = getRecordType(typeCode);
  const allPhrases = buildPhrases(pages);
  const dateOrder = detectDateOrder(allPhrases.map(({ text }) => text));
  const kind = getDocumentKind(recordType, dateOrder);
  const rules = buildRules(recordType, kind);
  const zone = kind.hasIdentityCodes ? findZone(allPhrases) : undefined;
  const barcode = kind.hasIdentityCodes ? findLicenseBarcode(pages) : undefined;

  const phrases = allPhrases.filter((phrase) => !zone?.phrases.includes(phrase));
  const matchLabels = createLabelMatcher(rules, kind);
  const scan = {
    phrases,
    cells: phrases.flatMap((phrase) => splitIntoCells(phrase, matchLabels)),
    dateOrder,
    today,
  };

  const labeledReadings = readLabeledValues(scan, rules);
  const readings = zone ? mergeZone(scan, zone, labeledReadings) : labeledReadings;
  Object.assign(readings, assembleHolderName(scan, readings));
  readings.expiresOn ??= readings.periodEnd;
  // A barcode has error correction, so it overrides the print.
  Object.assign(readings, pickBy(barcode?.readings ?? {}, Boolean));
  for (const [key, rule] of Object.entries(rules))
    readings[key] ??= rule.inferValue?.(scan, readings);

  const recordReadings = kind.splitRecords?.(scan, readings, rules) ?? [readings];
  const holder = isContactType(recordType) ? {} : readings;
  return {
    holderName: (isPetType(recordType) ? holder.petName : holder.holderName)?.value ?? null,
    holderBirthDate: holder.birthDate?.value ?? null,
    records: compact(recordReadings.map((entry) => buildRecord(recordType, kind, entry))),
  };
}
