import fc from 'fast-check';

import { getDialableNumber } from './getDialableNumber';

describe('getDialableNumber', () => {
  it.each([
    ['(555) 010-0142', '5550100142'],
    ['+1 (555) 010–0142', '+15550100142'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['01.99.00.12.34', '0199001234'],
    ['030/23125000', '03023125000'],
    ['911', '911'],
  ])('removes the formatting of %j', (text, expected) => {
    expect(getDialableNumber(text)).toBe(expected);
  });

  it.each(['555-0142 ext. 12', '555-0142x12', '555-0142, extension 12', '555-0142 (ext 12)'])(
    'dials the extension of %j after a pause',
    (text) => {
      expect(getDialableNumber(text)).toBe('5550142,12');
    },
  );

  it.each([
    ['1-800-EXAMPLE', '18003926753'],
    ['1-800-examples', '18003926753'],
    ['(800) 555-HELP', '8005554357'],
  ])('converts the letters of %j to digits', (text, expected) => {
    expect(getDialableNumber(text)).toBe(expected);
  });

  it.each([' or ', ' / ', '/', ', ', '; ', ' ', '\n'])(
    'returns the first of two numbers separated by %j',
    (separator) => {
      expect(getDialableNumber(`555-010-0142${separator}555-010-0199`)).toBe('5550100142');
    },
  );

  it.each([
    'Home: 020 7946 0958',
    '020 7946 0958 (after 5)',
    'Room 204, 020 7946 0958',
    '020 7946 0958 24 hours',
    '020 7946 0958 9am-5pm',
    '24/7 020 7946 0958',
  ])('ignores the other text in %j', (text) => {
    expect(getDialableNumber(text)).toBe('02079460958');
  });

  it.each(['', 'Ask Elena', 'Open 24/7', '12', '1234567890123456'])(
    'returns null for %j',
    (text) => {
      expect(getDialableNumber(text)).toBeNull();
    },
  );

  it('returns only characters that are valid in a tel: URL', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (prefix, suffix) => {
        expect(getDialableNumber(`${prefix}; 555-0142 ${suffix}`)).toMatch(/^\+?\d+(,\d+)?$/);
      }),
      { seed: 1 },
    );
  });
});
