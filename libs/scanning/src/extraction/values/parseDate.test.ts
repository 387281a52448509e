import { extractLayout } from '@hearthfile/test/recognizedPages';
import { format } from 'date-fns';
import fc from 'fast-check';

import { parseDate, parseExpiryDate, parsePastDate } from './parseDate';

const CONTEXT = { today: '2027-01-09', dateOrder: undefined };

describe('parseExpiryDate', () => {
  it.each([
    ['2031-04-03', '2031-04-03'],
    ['14 JUL/JUIL 31', '2031-07-14'],
    ['Sep 9, 2028', '2028-09-09'],
    ['09.09.2028', '2028-09-09'],
    ['09/2028', '2028-09-30'],
    ['02/28', '2028-02-29'],
    ['3rd April 2029', '2029-04-03'],
    ['5 de marzo de 2030', '2030-03-05'],
    ['2030-AUG-05', '2030-08-05'],
    ['05 07 2030', '2030-07-05'],
    ['O3/l4/2031', '2031-03-14'],
    ['10/15/2026 - 04/15/2027', '2027-04-15'],
  ])('reads %j as %s', (text, value) => {
    expect(parseExpiryDate(text, CONTEXT)).toEqual({ value, isConfident: true });
  });

  it.each(['00/00/00', 'XX/XX/XX', '02/30/2030', '555-010-0142', '123-45-6789'])(
    'finds no date in %j',
    (text) => {
      expect(parseExpiryDate(text, CONTEXT)).toBeUndefined();
    },
  );

  it('highlights a date whose slashes were read as digits', () => {
    expect(parseExpiryDate('0311412031', CONTEXT)).toEqual({
      value: '2031-03-14',
      isConfident: false,
    });
  });
});

describe('parsePastDate', () => {
  it('puts a two-digit year in the century that makes it past', () => {
    expect(parsePastDate('22 MAY 41', CONTEXT).value).toBe('1941-05-22');
  });

  it('highlights a date in the future', () => {
    expect(parsePastDate('22 MAY 2041', CONTEXT).isConfident).toBe(false);
  });
});

it('reads any date in any unambiguous format', () => {
  const dates = fc.date({ min: new Date(1920, 0), max: new Date(2070, 0), noInvalidDate: true });
  const patterns = fc.constantFrom(
    'yyyy-MM-dd',
    'dd.MM.yyyy',
    'MMM d, yyyy',
    'do MMMM yyyy',
    'ddMMMyyyy',
  );

  fc.assert(
    fc.property(dates, patterns, (date, pattern) => {
      expect(parseDate(format(date, pattern), CONTEXT).value).toBe(format(date, 'yyyy-MM-dd'));
    }),
    { seed: 1 },
  );
});

describe('EXP 03/04/2031', () => {
  function extractWithHeading(heading) {
    return extractLayout('driversLicense', `${heading}\n\nEXP 03/04/2031`).records[0];
  }

  it.each([
    ['on a US license', 'OREGON DRIVER LICENSE', '2031-03-04'],
    ['on a European license', 'DRIVING LICENCE', '2031-04-03'],
    ['beside a date that must be month first', 'DOB 08/14/1985', '2031-03-04'],
    ['beside a date that must be day first', 'DOB 14/08/1985', '2031-04-03'],
    ['under a printed format', 'Dates are dd/mm/yyyy', '2031-04-03'],
  ])('is unambiguous %s', (_, heading, expected) => {
    const record = extractWithHeading(heading);

    expect(record.expiresOn).toBe(expected);
    expect(record.lowConfidenceKeys).not.toContain('expiresOn');
  });

  it.each([
    ['on a card of unknown origin', 'DRIVER LICENSE'],
    ['when the evidence conflicts', 'OREGON\nDOB 14/08/1985'],
  ])('is highlighted with both readings %s', (_, heading) => {
    const record = extractWithHeading(heading);

    expect(record.lowConfidenceKeys).toContain('expiresOn');
    expect(record.ambiguousDates).toEqual({
      expiresOn: { printedText: '03/04/2031', readings: ['2031-03-04', '2031-04-03'] },
    });
  });
});
