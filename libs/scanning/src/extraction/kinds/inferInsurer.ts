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
import { toNameCase } from '../values/parseName';
import { parseText } from '../values/parseText';

// Large insurers, whose logos often lack the word "insurance".
export const HEALTH_INSURERS = `Aetna, Ambetter, AmeriHealth, Anthem, Blue Cross Blue Shield,
  Blue Cross, Blue Shield, Bupa, CareFirst, CareSource, Cigna, EmblemHealth, Harvard Pilgrim,
  Health Net, Highmark, Humana, Kaiser Permanente, Medibank, Molina Healthcare, TRICARE,
  UnitedHealthcare, WellCare`;
const OTHER_INSURERS = `Admiral, Aflac, Allianz, Allstate, American Family, Amica, Aviva, AXA, Chubb,
  CVS Caremark, Delta Dental, Direct Line, Express Scripts, EyeMed, Farmers, GEICO, Liberty Mutual,
  Manulife, MetLife, Nationwide, OptumRx, Progressive, Prudential, Safeco, State Farm, Sun Life,
  The Hartford, Travelers, USAA, VSP, Zurich`;

const COMPANY_PATTERN =
  /insurance|assurance|mutual|casualty|indemnity|health|dental|benefits|\b(co|company|inc|ltd|limited|plc)\b/i;
const TITLE_PATTERN =
  /\b(card|certificate|policy|proof|evidence|schedule|declarations?|identification|your|this)\b|^((auto|motor|car|health|dental|vehicle) )?(insurance|plan)( company)?$|[:\d]/i;
/** What a recognizer makes of the picture before a name. */
const LOGO_PATTERN = /^(?=\S{1,3} )\S*[^\p{L}\d\s]\S* /u;
const HEADING_PHRASE_COUNT = 4;
const MAX_NAME_WORD_COUNT = 8;

const getInsurerMatcher = once(() =>
  createTermMatcher(
    splitTerms(`${HEALTH_INSURERS}, ${OTHER_INSURERS}`).map((name) => [[name], name]),
  ),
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

/** A known insurer, or else the largest of the headings and the names that sound like a company. */
export function inferInsurer(
  { phrases }: ScannedDocument,
  readings: Readings,
): Reading | undefined {
  const shortPhrases = phrases
    .filter(({ text, words }) => words.length <= MAX_NAME_WORD_COUNT && /\p{L}{3}/u.test(text))
    .map((phrase) => ({ ...phrase, text: phrase.text.replace(LOGO_PATTERN, '') }));
  const headingCount = (readings.memberId ?? readings.policyNumber) ? HEADING_PHRASE_COUNT : 0;
  const names = shortPhrases
    .filter(
      ({ text }, index) =>
        (index < headingCount || COMPANY_PATTERN.test(text)) && !TITLE_PATTERN.test(text),
    )
    .filter(({ text }) => toNameCase(text) !== readings.holderName?.value);
  const largestName = maxBy(
    names,
    (name) => getHeight(name) * (COMPANY_PATTERN.test(name.text) ? 1.4 : 1),
  );
  return findReading(shortPhrases, readKnownInsurer) ?? readCompanyName(phrases, largestName);
}
