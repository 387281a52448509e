import fc from 'fast-check';

import { getRecordType, RECORD_TYPES } from '../catalog';
import { createFieldValuesSchema, toFieldInputs } from './createFieldValuesSchema';

const VALID_INPUTS = {
  allergy: { allergen: 'Latex' },
  dischargeSummary: { facility: 'Lakeside General' },
  emergencyContact: { fullName: 'Elena Rivera', phone: '555-0142' },
  healthInsurance: { insurer: 'Evergreen Health' },
  medication: { medicationName: 'Donepezil', status: 'current' },
  petWeight: { measurementDate: '2027-01-09', weight: '26', weightUnit: 'lb' },
};

function parseInputs(typeCode, inputs) {
  return createFieldValuesSchema(getRecordType(typeCode)).safeParse({
    ...VALID_INPUTS[typeCode],
    ...inputs,
  });
}

function createValueArbitrary(field) {
  if (field.options) return fc.constantFrom(...field.options.map(({ code }) => code));
  if (field.type === 'number') return fc.nat().map((thousandths) => thousandths / 1000);
  if (field.type === 'date') return fc.constant('2027-01-09');
  if (field.format === 'email') return fc.emailAddress();
  return fc
    .string({ unit: 'grapheme' })
    .map((text) => text.trim())
    .filter(Boolean);
}

describe('createFieldValuesSchema', () => {
  it('drops empty and blank fields', () => {
    expect(parseInputs('allergy', { severity: '', reaction: ' \n' }).data).toEqual({
      allergen: 'Latex',
    });
  });

  it('trims text', () => {
    expect(parseInputs('allergy', { allergen: ' Peanuts ' }).data.allergen).toBe('Peanuts');
  });

  it.each([
    ['medication', 'dose', '1/2 tablet'],
    ['medication', 'schedule', '8 AM\n8 PM'],
    ['healthInsurance', 'memberId', '000123'],
    ['emergencyContact', 'phone', 'Ask at the front desk'],
    ['emergencyContact', 'email', 'zoë@example.com'],
  ])('stores %s.%s as typed', (typeCode, key, text) => {
    expect(parseInputs(typeCode, { [key]: text }).data[key]).toBe(text);
  });

  it.each(['93,5', '93.5', ' 93.5 '])('stores the weight %j as 93.5', (weight) => {
    expect(parseInputs('petWeight', { weight }).data.weight).toBe(93.5);
  });

  it.each([
    ['medication', 'medicationName', ' ', 'Enter the medication name'],
    ['medication', 'status', '', 'Choose a status'],
    ['medication', 'status', 'finished', 'Choose one of the options'],
    ['allergy', 'allergen', '', 'Enter what causes the allergy'],
    ['petWeight', 'measurementDate', '', 'Choose a date'],
    ['petWeight', 'measurementDate', '2027-02-30', 'Choose a valid date'],
    ['petWeight', 'weight', 'heavy', 'Enter a number, such as 12.5'],
    ['petWeight', 'weight', '-3', 'Enter a number that is 0 or more'],
    ['petWeight', 'weight', '1,234', 'The comma can be read two ways. Enter 1234 or 1.234'],
    [
      'emergencyContact',
      'email',
      'elena@example',
      'Enter an email address, such as name@example.com',
    ],
  ])('rejects %s.%s = %j', (typeCode, key, text, message) => {
    expect(parseInputs(typeCode, { [key]: text }).error.issues).toMatchObject([
      { path: [key], message },
    ]);
  });

  it('reports every invalid field', () => {
    const { error } = parseInputs('medication', { medicationName: '', status: '' });

    expect(error.issues.map(({ path }) => path)).toEqual([['medicationName'], ['status']]);
  });

  it.each([
    ['medication', 'endDate', 'startDate'],
    ['dischargeSummary', 'dischargeDate', 'admissionDate'],
  ])('rejects %s.%s before %s', (typeCode, endKey, startKey) => {
    const { error } = parseInputs(typeCode, { [startKey]: '2026-10-03', [endKey]: '2026-10-01' });

    expect(error.issues).toMatchObject([
      { path: [endKey], message: 'Choose Oct 3, 2026 or later' },
    ]);
  });

  it('accepts an endDate equal to startDate', () => {
    expect(
      parseInputs('medication', { startDate: '2026-10-03', endDate: '2026-10-03' }).success,
    ).toBe(true);
  });
});

describe('toFieldInputs', () => {
  it('returns text for every field', () => {
    expect(toFieldInputs(getRecordType('petWeight'), { weight: 0 })).toEqual({
      measurementDate: '',
      weight: '0',
      weightUnit: '',
      bodyConditionScore: '',
    });
  });

  it('round-trips the values of every record type', () => {
    for (const recordType of RECORD_TYPES) {
      const schema = createFieldValuesSchema(recordType);
      const arbitraries = recordType.fields.map((field) => [
        field.key,
        createValueArbitrary(field),
      ]);

      fc.assert(
        fc.property(fc.record(Object.fromEntries(arbitraries)), (values) => {
          expect(schema.parse(toFieldInputs(recordType, values))).toEqual(values);
        }),
        { seed: 1, numRuns: 5 },
      );
    }
  });
});
