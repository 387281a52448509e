import { maxBy, once } from 'es-toolkit';

import { createTermMatcher, splitTerms } from '../labels/createTermMatcher';
import type { Phrase } from '../layout/buildPhrases';
import { collectParagraph } from '../layout/neighbors';
import { getHeight } from '../layout/TextBox';
import {
  createReading,
  findReading,
  lowerConfidence,
  type Reading,
  type Readings,
} from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { parseText } from '../values/parseText';

/** Large health and property insurers, whose logos often lack the word "insurance". */
export const INSURER_NAMES = splitTerms(`Admiral, Aetna, Aflac, Allianz, Allstate, Ambetter,
  American Family, AmeriHealth, Amica, Anthem, Aviva, AXA, Blue Cross Blue Shield, Blue Cross,
  Blue Shield, Bupa, CareFirst, CareSource, Chubb, Cigna, CVS Caremark, Delta Dental, Direct Line,
  EmblemHealth, Esurance, Express Scripts, EyeMed, Farmers, GEICO, Harvard Pilgrim, Health Net,
  Highmark, Humana, Kaiser Permanente, Liberty Mutual, Manulife, Medibank, MetLife,
  Molina Healthcare, Nationwide, OptumRx, Progressive, Prudential, Safeco, State Farm, Sun Life,
  The Hartford, Travelers, TRICARE, UnitedHealthcare, USAA, VSP, WellCare, Zurich`);

const COMPANY_PATTERN =
  /insurance|assurance|mutual|casualty|indemnity|health|dental|benefits|\b(co|company|inc|ltd|limited|plc)\b/i;
const TITLE_PATTERN =
  /\b(card|certificate|policy|proof|evidence|schedule|declarations?|identification|your|this)\b|^((auto|motor|car|health|dental|vehicle) )?(insurance|plan)( company)?$|[:\d]/i;
const HEADING_PHRASE_COUNT = 4;
const MAX_NAME_WORD_COUNT = 8;

const getInsurerMatcher = once(() =>
  createTermMatcher(INSURER_NAMES.map((name) => [[name], name])),
);

function readCompanyName(phrases: Phrase[], firstLine: Phrase | undefined): Reading | undefined {
  if (!firstLine) return undefined;
  const isContinued = (line: Phrase, previousLine: Phrase): boolean =>
    /\b(of|and|&)$/i.test(previousLine.text) ||
    (/^(of|insurance|company|health|mutual)\b\D*$/i.test(line.text) && !/card/i.test(line.text));
  const lines = collectParagraph(phrases, firstLine, 2, isContinued);
  return lowerConfidence(parseText(lines.map(({ text }) => text).join(' ')));
}

function readKnownInsurer({ text }: Phrase): Reading | undefined {
  const match = getInsurerMatcher()(text).find(
    ({ start }) => start === 0 || /\p{Lu}/u.test(text.charAt(start)),
  );
  if (!match) return undefined;
  const isWholePhrase = text.length - (match.end - match.start) <= 3;
  return isWholePhrase || TITLE_PATTERN.test(text)
    ? createReading(match.meanings[0], isWholePhrase)
    : lowerConfidence(parseText(text));
}

/** A known insurer, else a name that sounds like one, else the largest heading. */
export function inferInsurer(
  { phrases }: ScannedDocument,
  readings: Readings,
): Reading | undefined {
  const shortPhrases = phrases.filter(
    ({ text, words }) => words.length <= MAX_NAME_WORD_COUNT && /\p{L}{3}/u.test(text),
  );
  const names = shortPhrases.filter(({ text }) => !TITLE_PATTERN.test(text));
  const isInsuranceDocument = Boolean(readings.memberId ?? readings.policyNumber);
  const heading = isInsuranceDocument
    ? maxBy(names.slice(0, HEADING_PHRASE_COUNT), getHeight)
    : undefined;
  return (
    findReading(shortPhrases, readKnownInsurer) ??
    readCompanyName(phrases, names.find(({ text }) => COMPANY_PATTERN.test(text)) ?? heading)
  );
}
