import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const KEY_BYTES = Uint8Array.from({ length: 32 }, (_, index) => index);
const CODE = '000G-40R4-0M30-E209-185G-R38E-1W81-24GK-2GAH-C5RR-34D1-P70X-3RFG';

describe('formatRecoveryCode', () => {
  it('encodes the key as Crockford base32 in groups of 4', () => {
    expect(formatRecoveryCode(KEY_BYTES)).toBe(CODE);
  });
});

describe('parseRecoveryCode', () => {
  it.each([
    ['lowercase', CODE.toLowerCase()],
    ['no separators', CODE.replaceAll('-', '')],
    ['spaces and line breaks', `\t${CODE.replaceAll('-', ' \r\n')} `],
    ['no-break spaces', CODE.replaceAll('-', '\u00a0')],
    ['en dashes', CODE.replaceAll('-', '\u2013')],
    ['em dashes', CODE.replaceAll('-', '\u2014')],
    ['non-breaking hyphens', CODE.replaceAll('-', '\u2011')],
    ['minus signs', CODE.replaceAll('-', '\u2212')],
    ['invisible characters', `\ufeff\u200e${CODE.replaceAll('-', '\u00ad\u200b')}`],
    ['full-width digits', CODE.replaceAll('0', '\uff10')],
    ['O for 0', CODE.replaceAll('0', 'O')],
    ['I for 1', CODE.replaceAll('1', 'I')],
    ['l for 1', CODE.replaceAll('1', 'l')],
  ])('accepts %s', (_description, text) => {
    expect(parseRecoveryCode(text)).toEqual({ status: 'valid', keyBytes: KEY_BYTES });
  });

  it('accepts o for a final 0', () => {
    expect(parseRecoveryCode('o'.repeat(52))).toEqual({
      status: 'valid',
      keyBytes: new Uint8Array(32),
    });
  });

  it.each([
    ['empty text', '', { status: 'tooShort', characterCount: 0 }],
    ['a missing character', CODE.slice(1), { status: 'tooShort', characterCount: 51 }],
    ['an extra character', `${CODE}0`, { status: 'tooLong', characterCount: 53 }],
  ])('reports the length for %s', (_description, text, expectedResult) => {
    expect(parseRecoveryCode(text)).toEqual(expectedResult);
  });

  it.each(['U', 'u', '?', 'ß', '🔑'])('reports the invalid character %s', (character) => {
    expect(parseRecoveryCode(character + CODE.slice(1))).toEqual({
      status: 'invalidCharacter',
      character,
    });
  });

  it('reports a last character that no key encodes to', () => {
    expect(parseRecoveryCode(`${CODE.slice(0, -1)}6`)).toEqual({
      status: 'invalidLastCharacter',
      character: '6',
    });
  });

  it('reverses formatRecoveryCode for any key', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (keyBytes) => {
        expect(parseRecoveryCode(formatRecoveryCode(keyBytes))).toEqual({
          status: 'valid',
          keyBytes,
        });
      }),
      { seed: 1 },
    );
  });

  it('never throws for alphanumeric text of the right length', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9A-Za-z]{52}$/), (text) => {
        expect(() => parseRecoveryCode(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
