import fc from 'fast-check';

import { parseNumberInput } from './parseNumberInput';

describe('parseNumberInput', () => {
  it.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 93.5 ', 93.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0', 0],
    ['-2', -2],
    ['0,125', 0.125],
    ['1.234', 1.234],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234', 1234],
    ['1,234,567', 1234567],
    ['９３．５', 93.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'heavy', '12 kg', '1/2', '9 3', '1.2.3', '1e3', '0x10', 'Infinity'])(
    'returns null for the non-number %j',
    (text) => {
      expect(parseNumberInput(text)).toBeNull();
    },
  );

  it.each(['1,234', '12,500'])('returns null for the ambiguous %j', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });

  it('returns null above Number.MAX_SAFE_INTEGER', () => {
    expect(parseNumberInput('9007199254740993')).toBeNull();
  });

  it.each(['en-US', 'de-DE', 'fr-FR'])(
    'parses any two-decimal number formatted for %s',
    (locale) => {
      const numberFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

      fc.assert(
        fc.property(fc.nat(), (hundredths) => {
          expect(parseNumberInput(numberFormat.format(hundredths / 100))).toBe(hundredths / 100);
        }),
        { seed: 1 },
      );
    },
  );
});
