const MIN_SHORT_CODE_DIGIT_COUNT = 3;
const MIN_FULL_NUMBER_DIGIT_COUNT = 7;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

/** The index is the digit. */
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** A toll-free prefix, then a mnemonic: "1-800-FLOWERS". */
const VANITY_NUMBER_PATTERN =
  /\b(1?8(?:00|33|44|55|66|77|88))(?:[-.]|\)? (?=[A-Z\d-]{7}))([A-Za-z\d-]{7,})/g;
/** Digits that are not part of a number: "24/7", "24 hours", "9am-5pm", "9-5pm" and "08:30". */
const OPENING_HOURS_PATTERN =
  /\b(24\/7|24[ -]?(h|hrs?|hours?)|(\d\d?-)?\d\d?(:\d\d)? ?[ap]m|\d\d?:\d\d)\b/gi;
/** Digits with their punctuation, then an optional extension. */
const CANDIDATE_PATTERN = /(\+?\d[\d ()./-]*)(?:,? ?(?:extension|ext|x|#)[.: ]*(\d+))?/gi;
/** A complete North American number that other digits follow: "555-010-0142 555-010-0199". */
const NORTH_AMERICAN_PATTERN =
  /^((\+?1[ .(-]*)?[2-9]\d{2}[ .)-]*\d{3}[ .-]?|[2-9]\d{2}-)\d{4}(?= )/;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function convertVanityNumber(match: string, prefix: string, mnemonic: string): string {
  const characters = mnemonic.toUpperCase().replace(/-/g, '').slice(0, MIN_FULL_NUMBER_DIGIT_COUNT);
  if (!/[A-Z]/.test(characters)) return match;
  const digits = characters.replace(/[A-Z]/g, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
  );
  return prefix + digits;
}

function normalizePhoneText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\+[ (]+/g, '+')
      // The trunk prefix in "+44 (0)20…" is not dialed after a country code.
      .replace(/(\+\d+) ?\(0\)/g, '$1')
      .replace(OPENING_HOURS_PATTERN, ';')
      .replace(VANITY_NUMBER_PATTERN, convertVanityNumber)
  );
}

/** A slash or parenthesis ends a full number, but not an area code, as in "030/1234567". */
function extractFirstNumber(candidate: string): string {
  const northAmericanMatch = NORTH_AMERICAN_PATTERN.exec(candidate);
  if (northAmericanMatch) return northAmericanMatch[0];

  let number = '';
  for (const segment of candidate.split(/[/(]/)) {
    number += segment;
    if (countDigits(number) >= MIN_FULL_NUMBER_DIGIT_COUNT) break;
  }
  return number;
}

/**
 * The first phone number in `text`, for a `tel:` URL, or null when it has none.
 * An extension follows a comma, which the iOS and Android dialers treat as a pause.
 */
export function getDialableNumber(text: string): string | null {
  const candidates = Array.from(
    normalizePhoneText(text).matchAll(CANDIDATE_PATTERN),
    ([, candidate = '', extension]) => ({
      number: extractFirstNumber(candidate).replace(/[^\d+]/g, ''),
      extension,
    }),
  );
  const match =
    candidates.find(({ number }) => countDigits(number) >= MIN_FULL_NUMBER_DIGIT_COUNT) ??
    candidates.find(({ number }) => countDigits(number) >= MIN_SHORT_CODE_DIGIT_COUNT);

  if (!match || countDigits(match.number) > MAX_DIGIT_COUNT) return null;
  return match.extension ? `${match.number},${match.extension}` : match.number;
}
