import { findDates } from './findDates';
import type { DateOrder } from './parseDate';
import { findRegions, parseStateOfAddress } from './regions';

/** Identifiers, agencies and abbreviations that only US documents have. */
const US_TERM_PATTERN =
  /\b(rx ?(bin|pcn|grp)|NAIC|NDC|NPI|DEA|CDC|FDA|DMV|USDA|USCIS|NASPHV|medicaid|medicare health|copay|real id|(georgia|virginia)\s+(usa|driver)|HMO|PPO)\b/i;

const DAY_FIRST_PATTERNS = [
  /[£€] ?\d|\d ?€/,
  /\b(NHS|DVLA|MRCVS|driving licence|f[uü]hrerschein|rijbewijs|patente di guida|permiso de conducci|carta de condu|prawo jazdy)/i,
  // A British postcode.
  /[a-z],? [A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/m,
];

/** These countries write dates in both orders. */
const MIXED_ORDER_COUNTRY_CODES = new Set(['CAN', 'PHL']);

/** These are as likely to be part of a person's name. */
const GIVEN_NAME_REGIONS = new Set(['Chad', 'Georgia', 'Israel', 'Jordan', 'Virginia']);

function chooseOrder(isMonthFirst: boolean, isDayFirst: boolean): DateOrder | undefined {
  if (isMonthFirst === isDayFirst) return undefined;
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}

/** A number above 12 can only be the day. */
function detectFromDates(lines: string[]): DateOrder | undefined {
  const dates = lines.flatMap(findDates).filter((date) => date.canSwapDayAndMonth);
  return chooseOrder(
    dates.some(({ month, day = 0 }) => month <= 12 && day > 12 && day <= 31),
    dates.some(({ month, day = 0 }) => day <= 12 && month > 12 && month <= 31),
  );
}

function detectFromOrigin(text: string): DateOrder | undefined {
  const orderFromTerms = chooseOrder(
    parseStateOfAddress(text) !== undefined || US_TERM_PATTERN.test(text),
    DAY_FIRST_PATTERNS.some((pattern) => pattern.test(text)),
  );
  if (orderFromTerms) return orderFromTerms;
  const countryCodes = findRegions(text)
    .filter((region) => !GIVEN_NAME_REGIONS.has(region.name))
    .map((region) => region.countryCode);
  if (countryCodes.some((code) => MIXED_ORDER_COUNTRY_CODES.has(code))) return undefined;
  return chooseOrder(
    countryCodes.includes('USA'),
    countryCodes.some((code) => code !== 'USA'),
  );
}

/** Decides how to read "03/04/2031". Undefined when there is no evidence, or it conflicts. */
export function detectDateOrder(lines: string[]): DateOrder | undefined {
  const text = lines.join('\n');
  const printedOrder = chooseOrder(
    /\bmm\W{0,3}dd\W{0,3}yy/i.test(text),
    /\b(dd|jj|tt)\W{0,3}mm\W{0,3}(yy|aa|jj)/i.test(text),
  );
  if (printedOrder) return printedOrder;
  const orders = [detectFromDates(lines), detectFromOrigin(text)];
  return chooseOrder(orders.includes('monthFirst'), orders.includes('dayFirst'));
}
