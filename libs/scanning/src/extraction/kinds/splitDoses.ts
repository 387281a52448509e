import { minBy, sortBy, uniqBy } from 'es-toolkit';

import { findOwningLabel } from '../labels/findOwningLabel';
import type { Cell } from '../labels/splitIntoCells';
import { listNearby, listRight } from '../layout/neighbors';
import { getVerticalGap, isSameRow } from '../layout/TextBox';
import { findReading, lowerConfidence, type Reading, type Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { createVocabularyParser } from '../values/createVocabularyParser';
import { createPatternParser } from '../values/parseText';
import type { FieldRules } from './DocumentKind';
import {
  type DateMention,
  findDateMentions,
  findGroupVaccine,
  findTitleVaccine,
  findVaccineInRow,
  findVaccineMentions,
  isTableEntry,
  type Mention,
} from './doseMentions';
import { VACCINE_MANUFACTURERS } from './vaccineNames';

const COLUMN_KEYS = ['vaccineName', 'doseNumber', 'lotNumber', 'provider', 'clinicName'];

const parseManufacturer = createVocabularyParser(VACCINE_MANUFACTURERS);
const parseDoseNumber = createPatternParser(
  /\b\d(?=(?:st|nd|rd|th) dose)|(?<=dose #?|#)\d(?![\d/.-])/i,
);

/** Reads the other cells of the date's row, each by its label or column heading. */
function readRowDetails(
  scan: ScannedDocument,
  labelCells: Cell[],
  rules: FieldRules,
  date: DateMention,
): Readings {
  const rowCells = listNearby(scan.cells, date).filter((cell) => isSameRow(cell, date));
  const details: Readings = {
    doseNumber: findReading(rowCells, ({ phrase }) => parseDoseNumber(phrase.text)),
  };
  for (const cell of rowCells.filter(({ label, text }) => !label && !text.includes(date.text))) {
    const key = findOwningLabel(scan.cells, labelCells, cell)?.label?.keys.find((labelKey) =>
      COLUMN_KEYS.includes(labelKey),
    );
    if (key) details[key] ??= rules[key]?.parseValue?.(cell.text, scan);
  }
  return details;
}

/** Cards print the manufacturer above the lot number, so it can be a line off the date's row. */
function findManufacturer(manufacturers: Mention[], date: DateMention): Reading | undefined {
  const nearest = minBy(listNearby(manufacturers, date), (mention) =>
    getVerticalGap(mention, date),
  );
  if (!nearest || getVerticalGap(nearest, date) > 1) return undefined;
  return isSameRow(nearest, date) ? nearest.reading : lowerConfidence(nearest.reading);
}

/** Returns one record for each date on which a vaccine was given. */
export function splitDoses(
  scan: ScannedDocument,
  readings: Readings,
  rules: FieldRules,
): Readings[] {
  const labelCells = scan.cells.filter((cell) => cell.label);
  const vaccines = findVaccineMentions(scan);
  const titleVaccine = findTitleVaccine(scan);
  const manufacturers = scan.cells.flatMap((cell) => {
    const reading = isTableEntry(cell) && parseManufacturer(cell.text);
    return reading ? [{ ...cell, reading }] : [];
  });
  const dates = findDateMentions(scan, labelCells).filter(({ role }) => role !== 'other');
  const isTopAligned = vaccines
    .slice(0, 1)
    .some((vaccine) => dates.slice(0, 1).some((date) => isSameRow(vaccine, date)));

  const doses = dates
    .filter(({ role }) => role !== 'due')
    .flatMap((date): Readings[] => {
      const rowVaccine = findVaccineInRow(vaccines, dates, date)?.reading;
      if (!rowVaccine && date.reading.value.slice(2) === readings.birthDate?.value.slice(2))
        return [];

      const details = readRowDetails(scan, labelCells, rules, date);
      const manufacturer = findManufacturer(manufacturers, date);
      const listedVaccine =
        rowVaccine ??
        (manufacturer || date.role === 'given' ? titleVaccine : undefined) ??
        lowerConfidence(details.vaccineName) ??
        findGroupVaccine(vaccines, date, isTopAligned);
      if (!listedVaccine && !manufacturer) return [];

      const [nextDate] = listRight(dates, date);
      return [
        {
          ...details,
          vaccineName: listedVaccine ?? titleVaccine,
          administrationDate:
            rowVaccine || date.role === 'given' ? date.reading : lowerConfidence(date.reading),
          manufacturer,
          expiresOn: nextDate?.role === 'due' ? nextDate.reading : undefined,
        },
      ];
    });

  const uniqueDoses = uniqBy(
    doses,
    (dose) => `${dose.vaccineName?.value} ${dose.administrationDate?.value}`,
  );
  if (uniqueDoses.length > 1)
    return sortBy(uniqueDoses, [(dose) => dose.administrationDate?.value]);
  // A certificate for one dose spreads its details over the page.
  const doseEntries = Object.entries(uniqueDoses[0] ?? {}).filter(([, reading]) => reading);
  return [{ ...readings, ...Object.fromEntries(doseEntries) }];
}
