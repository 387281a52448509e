import { minBy } from 'es-toolkit';

import { findOwningLabel } from '../labels/findOwningLabel';
import type { Cell } from '../labels/splitIntoCells';
import { slicePhrase } from '../layout/buildPhrases';
import { collectParagraph, listAbove, listLeft, listNearby, listRight } from '../layout/neighbors';
import { getCenterY, getVerticalGap, isSameRow, type TextBox } from '../layout/TextBox';
import { lowerConfidence, type Reading } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { createVocabularyParser } from '../values/createVocabularyParser';
import { findDates } from '../values/findDates';
import { resolveDate } from '../values/parseDate';
import { toComparableText } from '../values/parseIdentifier';
import { parseText } from '../values/parseText';
import { HUMAN_VACCINE_NAMES, PET_VACCINE_NAMES } from './vaccineNames';

const TITLE_PATTERN = /record|card|certificate|proof/i;
const MAX_ENTRY_WORD_COUNT = 8;
/** In line heights: how far a dose can be from the vaccine that heads its group or column. */
const MAX_GROUP_HEIGHT = 14;

const parseKnownVaccine = createVocabularyParser(`${HUMAN_VACCINE_NAMES}, ${PET_VACCINE_NAMES}`);

export interface Mention extends TextBox {
  reading: Reading;
}

export interface DateMention extends Mention {
  /** `unknown` when no label or column heading says what the date is. */
  role: 'given' | 'due' | 'other' | 'unknown';
}

function getDateRole(labelCell: Cell | undefined): DateMention['role'] {
  const keys = labelCell?.label?.keys;
  if (!keys) return 'unknown';
  if (keys.includes('expiresOn')) return 'due';
  if (keys.includes('administrationDate') || keys.includes('doseNumber')) return 'given';
  const isVaccineLabel = parseKnownVaccine(labelCell.text) !== undefined;
  return keys.includes('birthDate') || (keys.length === 0 && !isVaccineLabel) ? 'other' : 'unknown';
}

export function findDateMentions(scan: ScannedDocument, labelCells: Cell[]): DateMention[] {
  return scan.cells.flatMap((cell) => {
    const cellOffset = cell.phrase.text.indexOf(cell.text);
    return findDates(cell.text).flatMap((date) => {
      const box = slicePhrase(cell.phrase, {
        start: cellOffset + date.start,
        end: cellOffset + date.end,
      });
      const role = getDateRole(findOwningLabel(scan.cells, labelCells, { ...cell, ...box }));
      const reading = resolveDate(date, role === 'due' ? 'expiry' : 'any', scan);
      const isFuture =
        reading &&
        (reading.ambiguousDate?.readings ?? [reading.value]).every((value) => value > scan.today);
      return reading
        ? [{ ...box, reading, role: isFuture && role !== 'other' ? 'due' : role }]
        : [];
    });
  });
}

/** The vaccine that a title names: "COVID-19 Vaccination Record Card". */
export function findTitleVaccine({ phrases }: ScannedDocument): Reading | undefined {
  return parseKnownVaccine(
    phrases.flatMap(({ text }) => (TITLE_PATTERN.test(text) ? text : [])).join('\n'),
  );
}

/** False for a sentence or a title. */
export function isTableEntry({ text, phrase }: Cell): boolean {
  return text.split(' ').length <= MAX_ENTRY_WORD_COUNT && !TITLE_PATTERN.test(phrase.text);
}

export function findVaccineMentions({ cells }: ScannedDocument): Mention[] {
  const continuationCells = new Set<Cell>();
  return cells.flatMap((cell) => {
    const isEntry = isTableEntry(cell) && !continuationCells.has(cell);
    const knownVaccine = isEntry ? parseKnownVaccine(cell.text) : undefined;
    if (!knownVaccine) return [];

    const lines = collectParagraph(
      cells,
      cell,
      3,
      (line, previousLine) => /[,/&]$/.test(previousLine.text) || line.text.startsWith('('),
    );
    for (const line of lines) continuationCells.add(line);
    const text = lines.map((line) => line.text).join(' ');
    const nameText = findDates(text)
      .reduce((remainder, date) => remainder.replace(date.text, ''), text)
      .replace(/#\d.*/, '');
    const printedName =
      toComparableText(nameText) === toComparableText(knownVaccine.value)
        ? undefined
        : parseText(nameText);
    const reading = printedName
      ? { ...printedName, isConfident: printedName.isConfident && knownVaccine.isConfident }
      : knownVaccine;
    return [
      {
        ...cell,
        right: Math.min(
          cell.right,
          cell.left + ((cell.right - cell.left) * nameText.length) / text.length,
        ),
        bottom: lines.at(-1)?.bottom ?? cell.bottom,
        reading,
      },
    ];
  });
}

/** In "DTaP | Infanrix | date", the vaccine is the first name after any earlier table's dates. */
export function findVaccineInRow(
  vaccines: Mention[],
  dates: DateMention[],
  date: DateMention,
): Mention | undefined {
  const vaccinesOnLeft = listLeft(vaccines, date);
  const [nearestVaccine] = vaccinesOnLeft;
  if (!nearestVaccine)
    return (
      listRight(vaccines, date)[0] ??
      listNearby(vaccines, date).find((vaccine) => isSameRow(vaccine, date))
    );
  const tableLeft = listLeft(dates, nearestVaccine)[0]?.right ?? -Infinity;
  return vaccinesOnLeft.findLast((vaccine) => vaccine.left > tableLeft) ?? nearestVaccine;
}

/**
 * Finds the vaccine of a date that has none in its row: one that spans several rows, or heads the
 * column. A spanning name is level with its first dose when `isTopAligned`, and else centered.
 */
export function findGroupVaccine(
  vaccines: Mention[],
  date: DateMention,
  isTopAligned: boolean,
): Reading | undefined {
  const spanningVaccines = listNearby(vaccines, date).filter(
    (vaccine) =>
      vaccine.right < date.left &&
      getVerticalGap(vaccine, date) < MAX_GROUP_HEIGHT &&
      (!isTopAligned || vaccine.top < date.bottom),
  );
  const getDistance = (vaccine: Mention): number =>
    Math.abs(getCenterY(vaccine) - getCenterY(date));
  const [heading] = listAbove(vaccines, date, MAX_GROUP_HEIGHT);
  const nearest = minBy(spanningVaccines, getDistance);
  const isHeadingNearer =
    heading &&
    (!nearest || isSameRow(heading, nearest) || getDistance(heading) < getDistance(nearest));
  return lowerConfidence((isHeadingNearer ? heading : nearest)?.reading);
}
