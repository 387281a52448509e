import { createReading, lowerConfidence, type Reading } from '../Reading';
import { parsePastDate } from '../values/parseDate';
import { parseIdentifier } from '../values/parseIdentifier';
import { parseName } from '../values/parseName';
import { createPatternParser, parseText } from '../values/parseText';
import type { DocumentKind } from './DocumentKind';
import { listUnassignedDates, searchPhrases } from './inference';
import { inferHolderName } from './inferHolder';
import { splitDrugs } from './splitDrugs';

const PRESCRIBER_PATTERN =
  /(?<!\d.*)\bDr[. ] ?\p{Lu}.*|(?<!\d.*)\bDR\.? \p{Lu}.*|^[^:\d]+,? (M\.?D|D\.O|DVM|DDS|NP|PA-C)\b(?!\W*\d{5})/u;
const parsePharmacyName = createPatternParser(
  /^[^:]{0,40}\b(?:pharmacy|pharmacie|apotheke|farmacia|chemists?|drugs|drug ?store|walgreens|cvs|rite aid)\b/i,
);
/** Recognizers turn the ℞ sign into one or two arbitrary characters. */
const parseBareRxNumber = createPatternParser(/^(?:\D{1,3} )?(\d{6,8}(?:-\d{1,5})?)$/);

function parseRefillCount(text: string): Reading | undefined {
  return createReading(
    /^\d{1,2}(?![\d/.-])/.exec(text.replace(/^(none|no|zero|O)\b/i, '0'))?.[0],
    true,
  );
}

function parseRefillSentence(text: string): Reading | undefined {
  return parseRefillCount(/\b(no|\d{1,2}) refills?\b/i.exec(text)?.[0] ?? '');
}

export const PRESCRIPTION: DocumentKind = {
  rules: {
    medicationName: { labels: 'medication, drug, medicine' },
    directions: { labels: 'directions, sig, instructions', parseValue: parseText },
    prescriptionNumber: {
      labels: 'rx, prescription number, script number',
      parseValue: parseIdentifier,
      inferValue: searchPhrases((text) => lowerConfidence(parseBareRxNumber(text))),
    },
    prescriber: {
      labels: 'prescriber, prescribed by, physician, doctor, provider, veterinarian, prscbr',
      parseValue: parseName,
      inferValue: searchPhrases((text) => parseName(PRESCRIBER_PATTERN.exec(text)?.[0] ?? '')),
    },
    pharmacyName: { inferValue: searchPhrases(parsePharmacyName) },
    quantity: {
      labels: 'quantity, qty, disp, dispense',
      parseValue: createPatternParser(
        /^#? ?(\d+(?:\.\d+)?(?: ?(?:ml|g|tab|cap)[a-z]*)?)(?![\d/])/i,
      ),
    },
    refillCount: {
      labels: 'refills, refill, refills left, refills remaining, repeats',
      parseValue: parseRefillCount,
      inferValue: searchPhrases(parseRefillSentence),
    },
    expiresOn: {
      labels:
        'discard after, discard by, use by, use before, do not use after, refill by, until, before',
    },
    fillDate: {
      labels:
        'date, filled, filled on, dispensed, date dispensed, date written, date prescribed, date of issue',
      parseValue: parsePastDate,
      inferValue: (scan, readings) =>
        listUnassignedDates(scan, readings, 'any').findLast(({ value }) => value <= scan.today),
    },
    holderName: { labels: 'for, pt, pet', inferValue: inferHolderName },
  },
  otherLabels: 'ndc, npi, dea, mfg, mfr, manufacturer, pharmacist, rph, lot, generic for',
  ruleKeysByField: { schedule: 'directions', instructions: 'directions', pharmacy: 'pharmacyName' },
  splitRecords: splitDrugs,
};
