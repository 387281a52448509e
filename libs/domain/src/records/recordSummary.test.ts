import { getRecordSubtitle, getRecordTitle } from './recordSummary';

describe('getRecordTitle', () => {
  it.each([
    ['the title field', 'medication', { medicationName: 'Donepezil' }, 'Donepezil'],
    [
      'the option label of a choice',
      'utilityAccount',
      { utilityType: 'heatingFuel' },
      'Heating fuel',
    ],
    ['the type label when titleKeys is empty', 'passport', { surname: 'Rivera' }, 'Passport'],
    ['the type label when the title field is empty', 'medication', {}, 'Medication'],
    ['the type label instead of "Other"', 'utilityAccount', { utilityType: 'other' }, 'Utility'],
  ])('returns %s', (_, typeCode, values, expected) => {
    expect(getRecordTitle({ typeCode, values })).toBe(expected);
  });
});

describe('getRecordSubtitle', () => {
  it.each([
    [
      'joins the subtitle fields',
      'medication',
      { strength: '5 mg', schedule: 'Bedtime' },
      '5 mg · Bedtime',
    ],
    [
      'shows only the end date of a stopped medication',
      'medication',
      { status: 'stopped', strength: '2 mg', endDate: '2026-10-07' },
      'Until Oct 7, 2026',
    ],
    [
      'joins lines with a comma',
      'allergy',
      { reaction: 'Hives\r\n\r\nSwelling' },
      'Hives, Swelling',
    ],
    [
      'adds no comma after punctuation',
      'allergy',
      { reaction: 'Hives.\nSwelling' },
      'Hives. Swelling',
    ],
    ['appends the unit to a weight', 'petWeight', { weight: 26.5, weightUnit: 'lb' }, '26.5 lb'],
    [
      'labels a number without a unit',
      'bodyMeasurement',
      { weight: 30, height: 132 },
      'Weight 30 · Height 132',
    ],
    [
      'formats blood pressure as a ratio',
      'vitalSigns',
      { systolicPressure: 120, diastolicPressure: 80 },
      'Blood pressure 120/80',
    ],
    ['is empty when no subtitle field has a value', 'allergy', { allergen: 'Latex' }, ''],
  ])('%s', (_, typeCode, values, expected) => {
    expect(getRecordSubtitle({ typeCode, values })).toBe(expected);
  });
});
