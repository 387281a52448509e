import { minBy, sortBy } from 'es-toolkit';

import { isDocumentTitle } from '../classification/findCues';
import { listValueCandidates } from '../labels/listValueCandidates';
import type { Cell } from '../labels/splitIntoCells';
import { collectParagraph, listAbove, listBelow } from '../layout/neighbors';
import { getLineHeight, type TextBox } from '../layout/TextBox';
import {
  createReading,
  findReading,
  joinReadings,
  lowerConfidence,
  type Reading,
  type Readings,
} from '../Reading';
import { listUnlabeledCells, type ScannedDocument } from '../ScannedDocument';
import { findDates } from '../values/findDates';
import { toComparableText } from '../values/parseIdentifier';
import { parseFullName, parseGivenNames, parseName } from '../values/parseName';
import { isRegionName } from '../values/regions';

const STREET_PATTERN =
  /^(\S{1,2} )?(\d{1,6}[A-Z]? ?([NSEW]\.? )?(\p{Lu}\p{L}+|\d+(ST|ND|RD|TH)) ?\p{L}|P\.? ?O\.? BOX)/u;
const POSTAL_CODE_PATTERN = /[A-Z]{2}[ ,.]{0,2}\d{4,5}\b|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]$/;
const MAX_ADDRESS_LINE_COUNT = 3;

/** A street line, and the lines under it up to the postal code. */
function findAddressLines({ cells }: ScannedDocument): Cell[] {
  const blocks = cells
    .filter(
      (cell) => !cell.label && STREET_PATTERN.test(cell.text) && findDates(cell.text).length === 0,
    )
    .map((street) =>
      collectParagraph(
        cells,
        street,
        MAX_ADDRESS_LINE_COUNT,
        (line, previousLine) => !line.label && !POSTAL_CODE_PATTERN.test(previousLine.text),
      ),
    );
  return blocks.find((lines) => lines.some(({ text }) => POSTAL_CODE_PATTERN.test(text))) ?? [];
}

export function inferAddress(scan: ScannedDocument): Reading | undefined {
  return createReading(
    findAddressLines(scan)
      .map(({ text }) => text)
      .join('\n'),
    false,
  );
}

export function isLeftAligned(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.left - second.left) < 2 * getLineHeight(first, second);
}

export function isNameLine(cell: Cell | undefined): cell is Cell {
  if (!cell || cell.label || cell.previous?.label?.isVague === false) return false;
  return (
    parseName(cell.text) !== undefined && !isRegionName(cell.text) && !isDocumentTitle(cell.text)
  );
}

/** Licenses print the surname above the given names, or the whole name on one line. */
function readNameAbove({ cells }: ScannedDocument, anchor: Cell): Reading | undefined {
  const findLineAbove = (cell: Cell): Cell | undefined =>
    listAbove(cells, cell, 2.5).find((line) => line.text.length > 2 && isLeftAligned(cell, line));
  const lowerLine = findLineAbove(anchor);
  if (!isNameLine(lowerLine)) return undefined;
  const upperLine = findLineAbove(lowerLine);
  return isNameLine(upperLine)
    ? joinReadings([parseGivenNames(lowerLine.text), parseName(upperLine.text)])
    : parseFullName(lowerLine.text);
}

function readStackedName({ cells }: ScannedDocument, upperLine: Cell): Reading | undefined {
  const lowerLine = listBelow(cells, upperLine, 1).find((line) => isLeftAligned(upperLine, line));
  return isNameLine(lowerLine)
    ? joinReadings([parseName(upperLine.text), parseName(lowerLine.text)])
    : undefined;
}

/** The first text that is written like a person's name and that no field has taken. */
export function inferHolderName(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const { surname, givenNames, ...otherReadings } = readings;
  const assignedText = toComparableText(
    Object.values(otherReadings)
      .map((reading) => reading?.value)
      .join(''),
  );
  const lines = listUnlabeledCells(scan)
    .filter((cell) => isNameLine(cell) && !/^dr\b/i.test(cell.text))
    .filter(({ text }) => {
      const name = parseName(text);
      return name?.isConfident && !assignedText.includes(toComparableText(name.value));
    });
  return lowerConfidence(
    findReading(lines, ({ text }) => parseFullName(text)) ??
      findReading(lines, (line) => readStackedName(scan, line)) ??
      surname ??
      givenNames,
  );
}

/** On a license, the name is above the address (North America) or the birth date (Europe). */
export function inferLicenseHolderName(
  scan: ScannedDocument,
  readings: Readings,
): Reading | undefined {
  const dateCells = scan.cells.filter(({ text }) => findDates(text).length > 0);
  const anchors = [...findAddressLines(scan).slice(0, 1), ...dateCells.slice(0, 1)];
  return (
    lowerConfidence(findReading(anchors, (anchor) => readNameAbove(scan, anchor))) ??
    inferHolderName(scan, readings)
  );
}

/** A certificate has a "Name" for the owner too. The pet's is the one nearest its species or breed. */
export function inferPetName(scan: ScannedDocument): Reading | undefined {
  const petLabel = scan.cells.find(({ label, text }) => label && /species|breed/i.test(text));
  if (!petLabel) return undefined;
  const nameLabels = scan.cells.filter(({ label }) => label?.keys.includes('anyName'));
  const nameLabel = minBy(nameLabels, ({ left, top }) =>
    Math.hypot(left - petLabel.left, top - petLabel.top),
  );
  const candidates = sortBy(nameLabel ? listValueCandidates(scan.cells, nameLabel) : [], ['cost']);
  return findReading(candidates, ({ text }) => parseName(text));
}
