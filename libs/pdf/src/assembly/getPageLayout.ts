import type { PageLayout } from '@hearthfile/device';

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

const LETTER_SIZE = { width: 612, height: 792 };
/** Rounded, because Android reads the size as integers. */
const A4_SIZE = { width: 595, height: 842 };

/** The bottom margin holds the footer. */
const MARGINS = { top: 40, right: 42, bottom: 56, left: 42 };

export function getPageLayout(regionCode: string | null): PageLayout {
  const isLetterRegion = regionCode !== null && LETTER_REGION_CODES.includes(regionCode);
  return { ...(isLetterRegion ? LETTER_SIZE : A4_SIZE), margins: MARGINS };
}
