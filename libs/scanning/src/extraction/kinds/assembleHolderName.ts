import type { Cell } from '../labels/splitIntoCells';
import { listAbove, listBelow } from '../layout/neighbors';
import { getHeight } from '../layout/TextBox';
import { joinReadings, lowerConfidence, type Reading, type Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { parseGivenNames, parseName } from '../values/parseName';
import { isLeftAligned, isNameLine } from './inferHolder';

// In line heights.
const MAX_NEXT_LINE_GAP = 0.9;
const MAX_NEXT_FIELD_GAP = 3;

function isUppercase({ text }: Cell): boolean {
  return text === text.toUpperCase();
}

function isPrintedAlike(line: Cell, other: Cell): boolean {
  return (
    isLeftAligned(line, other) &&
    isUppercase(line) === isUppercase(other) &&
    getHeight(other) > 0.7 * getHeight(line)
  );
}

/** Finds the part of a name that is printed under or above `knownPart`. */
function findNeighboringPart(
  { cells }: ScannedDocument,
  knownPart: Reading | undefined,
  listFurther: typeof listBelow,
  maxGap: number,
): Reading | undefined {
  const knownLine =
    knownPart &&
    cells.find((cell) => !cell.label && parseName(cell.text)?.value === knownPart.value);
  if (!knownLine) return undefined;
  const line = listFurther(cells, knownLine, maxGap).find(
    (cell) => isNameLine(cell) && isPrintedAlike(knownLine, cell),
  );
  return line && lowerConfidence(parseGivenNames(line.text));
}

/** A double surname may be printed on two lines. */
function extendSurname(
  scan: ScannedDocument,
  { surname, givenNames, middleName }: Readings,
): Reading | undefined {
  const nextPart = findNeighboringPart(scan, surname, listBelow, MAX_NEXT_LINE_GAP);
  const isSecondSurname =
    givenNames?.isConfident && ![givenNames.value, middleName?.value].includes(nextPart?.value);
  return isSecondSurname ? joinReadings([surname, nextPart]) : surname;
}

/** Completes the surname and the given names, and joins them into the holder's name. */
export function assembleHolderName(scan: ScannedDocument, readings: Readings): Readings {
  const { middleName, middleInitial, holderName } = readings;
  let surname = extendSurname(scan, readings);
  let { givenNames } = readings;
  const hasWholeName =
    holderName && (holderName.isConfident || holderName.value === (surname ?? givenNames)?.value);
  if (!hasWholeName) {
    givenNames ??= findNeighboringPart(scan, surname, listBelow, MAX_NEXT_FIELD_GAP);
    surname ??= findNeighboringPart(scan, givenNames, listAbove, MAX_NEXT_FIELD_GAP);
  }

  // Both parts hold the whole name when they share a label: "Surname / Given names".
  const isSharedValue = surname?.value === givenNames?.value && surname?.value.includes(' ');
  if (surname && givenNames && !isSharedValue) {
    return {
      surname,
      givenNames,
      holderName: joinReadings([givenNames, middleName ?? middleInitial, surname]),
    };
  }
  const lonePart = lowerConfidence(surname ?? givenNames);
  return {
    surname: lowerConfidence(surname),
    givenNames: lowerConfidence(givenNames),
    holderName: holderName ?? (lonePart?.value.includes(' ') ? lonePart : undefined),
  };
}
