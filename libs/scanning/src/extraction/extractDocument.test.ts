import { getField, getRecordType, isValidIsoDate, RECORD_TYPES } from '@hearthfile/domain';
import { buildRecognizedPage, extractLayout } from '@hearthfile/test/recognizedPages';
import fc from 'fast-check';

import { classifyDocument } from './classification/classifyDocument';
import { extractDocument } from './extractDocument';
import * as geometry from './layout/TextBox';

const TODAY = '2027-01-09';

const LICENSE = `
  OREGON              DRIVER LICENSE
  4d DLN D4820917     9 CLASS C
  1 RIVERA
  2 ELENA
  3 DOB 08/14/1985    4a ISS
  4b EXP 08/14/2027   03/04/2022`;

it('reads the same values however an engine splits lines and the page is rotated', () => {
  const pageOptions = fc.oneof(
    fc.record({
      lineUnit: fc.constantFrom('row', 'phrase'),
      rotationDegrees: fc.oneof(fc.integer({ min: -30, max: 30 }), fc.constantFrom(90, 180, 270)),
    }),
    // Lines of one word do not show the direction of writing.
    fc.constant({ lineUnit: 'word' }),
  );

  fc.assert(
    fc.property(pageOptions, (options) => {
      expect(extractLayout('driversLicense', LICENSE, options).records[0]).toMatchObject({
        values: {
          fullName: 'Elena Rivera',
          licenseNumber: 'D4820917',
          jurisdiction: 'Oregon',
          birthDate: '1985-08-14',
          issueDate: '2022-03-04',
          licenseClass: 'C',
        },
        expiresOn: '2027-08-14',
        lowConfidenceKeys: [],
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('gives no records for a blank page', () => {
  expect(extractLayout('driversLicense', '')).toEqual({
    holderName: null,
    holderBirthDate: null,
    records: [],
  });
});

it('highlights both of two dates that are out of order', () => {
  const { records } = extractLayout('petLicense', 'Issued: Mar 4, 2026\nExpires: Mar 4, 2021');

  expect(records[0].lowConfidenceKeys).toEqual(['issueDate', 'expiresOn']);
});

describe('a type without a document kind', () => {
  it('gets its fields by their catalog labels', () => {
    const { records } = extractLayout(
      'appliance',
      `
      Manufacturer     Norrland
      Model            Frost 400
      Serial no.       NF4-0048213
      Warranty ends    Sep 9, 2028`,
    );

    expect(records[0]).toMatchObject({
      values: { manufacturer: 'Norrland', model: 'Frost 400', serialNumber: 'NF4-0048213' },
      expiresOn: '2028-09-09',
    });
  });

  it('gets a policy’s expiry from the end of its period', () => {
    const { records } = extractLayout('homeInsurance', 'From: 03/15/2026 To: 03/15/2027');

    expect(records[0].expiresOn).toBe('2027-03-15');
  });

  it('gets the option code of a choice', () => {
    expect(extractLayout('healthSummary', 'Blood type: AB negative').records[0].values).toEqual({
      bloodType: 'AB-',
    });
  });

  it('gets a number for a number field', () => {
    expect(extractLayout('petWeight', 'Weight: 11,8').records[0].values).toEqual({ weight: 11.8 });
  });

  it('has no holder when the name on it is a contact’s', () => {
    expect(extractLayout('emergencyContact', 'Name: Carmen Ruiz')).toMatchObject({
      holderName: null,
      records: [{ values: { fullName: 'Carmen Ruiz' } }],
    });
  });
});

describe('on arbitrary text', () => {
  const FRAGMENTS = [
    ...LICENSE.split(/\s{2,}/),
    ...'Name:|Surname /|Rx #|Refills|Weight:|Sex|F|DTaP|Date given|Take 1|Apixaban 5 mg|02/30/2030|13/13/13|constructor|(|:'.split(
      '|',
    ),
    'P<CANRIVERA<<ROSA<<<<<<<<<<<<',
    'IDFRARIVERA<<<<<<<<<<<<<<<<<<<123456',
    'B000554212UTO4105224F3401088<<<<<<<6',
    '7502190M3108309NLD<<<<<<<<<<<0',
    'D1FRA24BB481205310830RIVERA<<1',
  ];
  const texts = fc
    .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 6 })), {
      maxLength: 3,
    })
    .map((parts) => parts.join(' '));
  const boxes = fc.record({
    left: fc.nat(400),
    top: fc.nat(400),
    width: fc.nat(200),
    height: fc.nat(30),
  });
  const lines = fc.record({
    text: texts,
    box: boxes,
    words: fc.array(fc.record({ text: texts, box: boxes }), { maxLength: 2 }),
  });
  const pages = fc.array(
    fc.record({
      lines: fc.array(lines, { maxLength: 20, size: 'max' }),
      barcodes: fc.array(texts, { maxLength: 1 }),
    }),
    { maxLength: 2 },
  );
  const typeCodes = fc.oneof(
    fc.constantFrom('passport', 'driversLicense', 'prescription', 'vaccination'),
    fc.constantFrom(...RECORD_TYPES.map(({ code }) => code)),
  );

  function isValidValue({ type, options }, value) {
    if (options) return options.some(({ code }) => code === value);
    if (type === 'number') return Number.isFinite(value);
    return type === 'date' ? isValidIsoDate(value) : value.length > 0;
  }

  it('never throws, and gives only values that fit their fields', () => {
    fc.assert(
      fc.property(pages, typeCodes, (recognizedPages, typeCode) => {
        classifyDocument(recognizedPages);
        const entries = extractDocument(recognizedPages, typeCode, TODAY).records.flatMap(
          ({ values }) => Object.entries(values),
        );

        expect(
          entries.filter(
            ([key, value]) => !isValidValue(getField(getRecordType(typeCode), key), value),
          ),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  /** Counts box comparisons, which unlike time do not depend on the machine. */
  function countComparisons(layout, typeCode) {
    const spy = jest.spyOn(geometry, 'isSameRow');
    extractDocument([buildRecognizedPage(layout)], typeCode, TODAY);
    const comparisonCount = spy.mock.calls.length;
    spy.mockRestore();
    return comparisonCount;
  }

  it('does work in step with the length of the text', () => {
    const rows = fc
      .array(fc.constantFrom(...FRAGMENTS), { minLength: 3, maxLength: 4 })
      .map((cells) => `${cells.join('    ')}\n`);
    const layouts = fc
      .array(rows, { minLength: 15, maxLength: 15 })
      .map((layoutRows) => layoutRows.join(''));

    fc.assert(
      fc.property(layouts, typeCodes, (layout, typeCode) => {
        expect(countComparisons(layout.repeat(16), typeCode)).toBeLessThan(
          6 * countComparisons(layout.repeat(4), typeCode),
        );
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});
