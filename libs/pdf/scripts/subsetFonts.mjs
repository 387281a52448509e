// Writes the Latin subsets of the app's fonts as base64 WOFF2. The output is JSON because Metro,
// Vite and Jest all import it without a loader, and the web views cannot read font files.
import { readFile, writeFile } from 'node:fs/promises';

import { range } from 'es-toolkit';
import subsetFont from 'subset-font';

const FONT_DIRECTORY = new URL('../../../apps/mobile/assets/fonts/', import.meta.url);
const OUTPUT_FILE = new URL('../src/html/embeddedFonts.json', import.meta.url);

const FONT_FAMILIES = [
  'Inter-Regular',
  'Inter-SemiBold',
  'PlusJakartaSans-Bold',
  'PlusJakartaSans-ExtraBold',
];

const CODE_POINT_RANGES = {
  basicLatin: [0x20, 0x7e],
  latin1AndExtendedA: [0xa0, 0x17f],
  vietnameseHorns: [0x1a0, 0x1b0],
  romanian: [0x218, 0x21b],
  vietnamese: [0x1ea0, 0x1ef9],
  punctuation: [0x2010, 0x2026],
  euroSign: [0x20ac, 0x20ac],
  minusSign: [0x2212, 0x2212],
};

const codePoints = Object.values(CODE_POINT_RANGES).flatMap(([first, last]) =>
  range(first, last + 1),
);
const base64ByFamily = {};
for (const fontFamily of FONT_FAMILIES) {
  const font = await readFile(new URL(`${fontFamily}.ttf`, FONT_DIRECTORY));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  base64ByFamily[fontFamily] = subset.toString('base64');
}
await writeFile(OUTPUT_FILE, `${JSON.stringify(base64ByFamily, null, 2)}\n`);
