import type { Reading } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { findDates } from '../values/findDates';
import { resolveDate } from '../values/parseDate';
import { toComparableText } from '../values/parseIdentifier';
import type { ZoneReading } from './parseZone';

/** The zone spells "Müller" as "MUELLER", and has no century in its dates. */
function toZoneSpelling(text: string): string {
  return toComparableText(text.replace(/^\d\d(?=\d\d-\d\d-\d\d$)/, '')).replace(/([aou])e/g, '$1');
}

/** Collects every word, cell and date outside the zone, in the zone's spelling. */
export function collectPrintedValues(scan: ScannedDocument): Set<string> {
  const dates = scan.phrases
    .flatMap(({ text }) => findDates(text))
    .flatMap((date) => {
      const reading = resolveDate(date, 'any', scan);
      return reading?.ambiguousDate?.readings ?? reading?.value ?? [];
    });
  const texts = [...scan.cells, ...scan.phrases.flatMap(({ words }) => words)].map(
    ({ text }) => text,
  );
  return new Set([...dates, ...texts].map(toZoneSpelling));
}

/** Combines a field of the machine-readable zone with the same field as read by its label. */
export function mergeZoneReading(
  zoneReading: ZoneReading,
  labeledReading: Reading | undefined,
  printedValues: Set<string>,
): Reading {
  const { value, isConfident, isCheckDigitValid } = zoneReading;
  const hasFailedCheck = isCheckDigitValid === false;
  // The printed spelling has the diacritics, the hyphens and the century.
  if (labeledReading && toZoneSpelling(labeledReading.value) === toZoneSpelling(value))
    return { value: labeledReading.value, isConfident: !hasFailedCheck };
  if (printedValues.has(toZoneSpelling(value)) && !labeledReading?.isConfident)
    return { value, isConfident: !hasFailedCheck };
  if (!labeledReading) return { value, isConfident };

  if (isCheckDigitValid) return { value, isConfident: isConfident && !labeledReading.isConfident };
  return hasFailedCheck || labeledReading.isConfident
    ? { ...labeledReading, isConfident: false }
    : { value, isConfident: false };
}
