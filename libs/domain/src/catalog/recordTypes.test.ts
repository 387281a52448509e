import { countBy, uniqBy } from 'es-toolkit';

import { getField, getRecordType, isRecordTypeCode, RECORD_TYPES } from './recordTypes';

const allFields = RECORD_TYPES.flatMap(({ fields }) => fields);
const summaryFields = RECORD_TYPES.flatMap((recordType) =>
  [...recordType.titleKeys, ...recordType.subtitleKeys].map((key) => getField(recordType, key)),
);

describe('RECORD_TYPES', () => {
  it('has 175 distinct codes', () => {
    expect(uniqBy(RECORD_TYPES, ({ code }) => code)).toHaveLength(175);
  });

  it('covers every category', () => {
    expect(countBy(RECORD_TYPES, ({ category }) => category)).toEqual({
      medical: 41,
      insurance: 16,
      id: 16,
      school: 14,
      travel: 13,
      legal: 22,
      vehicle: 12,
      petCare: 19,
      home: 22,
    });
  });

  it('has no duplicate field key within a type', () => {
    expect(
      RECORD_TYPES.filter(({ fields }) => uniqBy(fields, ({ key }) => key).length < fields.length),
    ).toEqual([]);
  });

  it('has no duplicate field label within a type', () => {
    expect(
      RECORD_TYPES.filter(
        ({ fields }) => uniqBy(fields, ({ label }) => label).length < fields.length,
      ),
    ).toEqual([]);
  });

  it('requires no sensitive field', () => {
    expect(allFields.filter((field) => field.isSensitive && field.isRequired)).toEqual([]);
  });

  it('has no sensitive field in a title or subtitle', () => {
    expect(summaryFields.filter((field) => field.isSensitive)).toEqual([]);
  });

  it('has no yes/no field in a title or subtitle', () => {
    expect(
      summaryFields.filter(({ options }) => options?.some(({ code }) => code === 'yes')),
    ).toEqual([]);
  });

  it('uses only typographic apostrophes', () => {
    expect(JSON.stringify(RECORD_TYPES)).not.toContain("'");
  });
});

describe('getRecordType', () => {
  it('returns the type for a code', () => {
    expect(getRecordType('driversLicense').label).toBe('Driver’s license');
  });

  it('throws for an unknown code', () => {
    expect(() => getRecordType('boat')).toThrow('code "boat" is not in RECORD_TYPES');
  });
});

describe('isRecordTypeCode', () => {
  it.each([
    ['passport', true],
    ['boat', false],
    ['constructor', false],
  ])('maps %s to %s', (code, expected) => {
    expect(isRecordTypeCode(code)).toBe(expected);
  });
});

describe('getField', () => {
  it('returns the field for a key', () => {
    expect(getField(getRecordType('medication'), 'indication').label).toBe('What it’s for');
  });

  it('throws for an unknown key', () => {
    expect(() => getField(getRecordType('passport'), 'dose')).toThrow(
      'key "dose" is not a field of recordType "passport"',
    );
  });
});
