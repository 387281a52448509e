import { pick, uniqBy } from 'es-toolkit';

import { readLabeledValues } from '../labels/readLabeledValues';
import type { Phrase } from '../layout/buildPhrases';
import { collectParagraph, listAbove, listLeft } from '../layout/neighbors';
import { getCenterY, type TextBox } from '../layout/TextBox';
import { createReading, type Reading, type Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { toComparableText } from '../values/parseIdentifier';
import { toNameCase } from '../values/parseName';
import type { FieldRules } from './DocumentKind';

const MAX_DRUG_COUNT = 30;
const MAX_DIRECTIONS_LINE_COUNT = 4;
const UNIT = '(?:mg|mcg|µg|g|ml|iu|units?|meq|%)';
const AMOUNT = String.raw`\.?\d[\dO]{0,6}(?:[.,] ?[\dO]{1,3}){0,2}`;

/** "500 mg", "250MG/5ML", "5-325 mg", "90 mcg/actuation". */
export const STRENGTH_PATTERN = new RegExp(
  String.raw`(?<![\d.])${AMOUNT}(?:[-/]${AMOUNT})? ?(?!ml)${UNIT}(?: ?[/-] ?(?:${AMOUNT} ?)?(?:${UNIT}|act\w*|dose|hr?))?(?![a-z])`,
  'i',
);
export const DIRECTIONS_PATTERN =
  /^\W*(?:(?:sig|directions|instructions)\b\W*(?=\w)|(?=(?:take|give|apply|inhale|inject|instill?|insert|place|chew|dissolve|shake|spray|use(?! by| before)|(?:one|two) (?:tablet|capsule|puff|to be)s?)(?![a-z])))/i;

const DOSE_FORM_PATTERN =
  /\b(tab(let)?s?|cap(sule)?s?|oral|susp(ension)?|solution|syrup|cream|ointment|inhaler|drops|injection|patch)\b.*/i;
/** A list number, a label or a count before the name. */
const NAME_PREFIX_PATTERN = /^(.*:|\W*(rx\b)?[\W\d]*)\s*/i;
const NON_DRUG_PATTERN =
  /\b(generic|substitut\w+|equiv\w*|brand|each|contains|exceed|max\w*|strength|dose|dosage|qty|quantity|weight)\b/i;
const NON_DIRECTIONS_PATTERN =
  /:|\d\/\d+\/\d|\d{5}|^\W*(qty|quantity|disp|rx|dr|mfg|mfr|ndc|caution|warning|keep out|discard|generic|prescriber)\b|refill/i;
const DOSING_WORD_PATTERN =
  /\b(daily|days?|weeks?|hours?|times?|once|twice|every|mouth|needed|food|meals?|bedtime|morning|evening|night|for|with|until|pain|gone|finished)\b/i;

interface Drug {
  phrase: Phrase;
  name: string;
  strength: string | undefined;
}

function parseDrugName(text: string): string | undefined {
  const name = text
    .replace(NAME_PREFIX_PATTERN, '')
    .replace(DOSE_FORM_PATTERN, '')
    .replace(/[^\p{L}\d)]+$/u, '');
  const isName =
    /^\p{L}{3}/u.test(name) &&
    name.split(' ').length <= 5 &&
    !NON_DRUG_PATTERN.test(text) &&
    !DOSING_WORD_PATTERN.test(name);
  return isName
    ? toNameCase(name).replace(/ \p{L}{2,3}\b/gu, (word) => word.toUpperCase())
    : undefined;
}

function formatStrength(printedStrength: string): string {
  return printedStrength
    .toLowerCase()
    .replace(/(?<=\d)o+/g, (letters) => '0'.repeat(letters.length))
    .replace(/([.,]) /g, '$1')
    .replace('iu', 'IU');
}

/** A drug is a name before a strength or a dose form. A strength alone has its name beside or above it. */
function findDrug(phrases: Phrase[], phrase: Phrase): Drug | undefined {
  const strengthMatch = STRENGTH_PATTERN.exec(phrase.text);
  const match = strengthMatch ?? DOSE_FORM_PATTERN.exec(phrase.text);
  if (!match || DIRECTIONS_PATTERN.test(phrase.text)) return undefined;
  const textBefore = phrase.text.slice(0, match.index);
  const isStrengthAlone = strengthMatch && /^\W*((strength|dosage|dose)\W*)?$/i.test(textBefore);
  const nameTexts = isStrengthAlone
    ? [...listLeft(phrases, phrase), ...listAbove(phrases, phrase, 2)].map(({ text }) => text)
    : [textBefore];
  const name = nameTexts.map(parseDrugName).find(Boolean);
  return name
    ? {
        phrase,
        name,
        strength: strengthMatch ? formatStrength(strengthMatch[0]) : undefined,
      }
    : undefined;
}

function findDrugs(phrases: Phrase[]): Drug[] {
  const drugs = phrases.flatMap((phrase) => findDrug(phrases, phrase) ?? []);
  const drugsWithStrength = drugs.filter(({ strength }) => strength);
  // A label repeats its drug on the receipt and the side panel.
  return uniqBy(
    drugsWithStrength.length > 0 ? drugsWithStrength : drugs.slice(0, 1),
    ({ name, strength }) => toComparableText(name + strength),
  ).slice(0, MAX_DRUG_COUNT);
}

function continuesDirections({ text }: Phrase, previousLine: Phrase): boolean {
  if (
    NON_DIRECTIONS_PATTERN.test(text) ||
    (STRENGTH_PATTERN.test(text) && !DOSING_WORD_PATTERN.test(text))
  )
    return false;
  return (
    DOSING_WORD_PATTERN.test(text) ||
    /^\p{Ll}/u.test(text) ||
    /\b(for|by|of|the|to|in|as|and|or|with|every|a|an|on|at|per|each)$/i.test(previousLine.text)
  );
}

function readDirections(phrases: Phrase[]): Reading | undefined {
  const openingLines = phrases.filter(({ text }) => DIRECTIONS_PATTERN.test(text));
  // Warning stickers ("Take with food") have no amount.
  const firstLine =
    openingLines.find(({ text }) => /\d|\b(one|two|three|half)\b/i.test(text)) ?? openingLines[0];
  const lines = firstLine
    ? collectParagraph(phrases, firstLine, MAX_DIRECTIONS_LINE_COUNT, continuesDirections)
    : [];
  return createReading(
    lines
      .map(({ text }) => text)
      .join(' ')
      .replace(DIRECTIONS_PATTERN, ''),
    false,
  );
}

/** Returns one record a drug. With several, each takes the details printed before the next drug. */
export function splitDrugs(
  scan: ScannedDocument,
  readings: Readings,
  rules: FieldRules,
): Readings[] {
  const drugs = findDrugs(scan.phrases);
  const readDrug = (
    drug: Drug | undefined,
    phrases: Phrase[],
    labeledReadings: Readings,
  ): Readings => ({
    ...labeledReadings,
    medicationName: createReading(drug?.name, false) ?? labeledReadings.medicationName,
    strength: createReading(drug?.strength, false) ?? labeledReadings.strength,
    directions: readDirections(phrases) ?? labeledReadings.directions,
  });
  if (drugs.length <= 1) return [readDrug(drugs[0], scan.phrases, readings)];

  const { directions, quantity, refillCount, ...sharedReadings } = readings;
  return drugs.map((drug, drugIndex) => {
    const sectionBottom = drugs[drugIndex + 1]?.phrase.top ?? Infinity;
    const isInSection = (box: TextBox): boolean =>
      getCenterY(box) >= drug.phrase.top && getCenterY(box) < sectionBottom;
    const section = {
      ...scan,
      phrases: scan.phrases.filter(isInSection),
      cells: scan.cells.filter(isInSection),
    };
    const sectionReadings = readLabeledValues(
      section,
      pick(rules, ['directions', 'quantity', 'refillCount']),
    );
    return readDrug(drug, section.phrases, { ...sharedReadings, ...sectionReadings });
  });
}
