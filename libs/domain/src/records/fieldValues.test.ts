import { getField, getRecordType } from '../catalog';
import {
  formatFieldValue,
  getDefaultTimelineDate,
  listFilledFields,
  maskValue,
} from './fieldValues';

const passportNumber = getField(getRecordType('passport'), 'passportNumber');

describe('maskValue', () => {
  it('shows the last 4 characters of a long identifier', () => {
    expect(maskValue(passportNumber, 'X00554821')).toBe('•••• 4821');
  });

  it('ignores separators in the suffix', () => {
    expect(maskValue(passportNumber, 'QQ 12 34 56 C')).toBe('•••• 456C');
  });

  it.each(['4821', '1234567', '1-2-3-4-5'])('shows no character of the short value %s', (text) => {
    expect(maskValue(passportNumber, text)).toBe('••••');
  });

  it.each([
    ['wifiNetwork', 'password'],
    ['alarmSystem', 'alarmCode'],
    ['homeAccess', 'spareKeyLocation'],
    ['nameChange', 'formerName'],
  ])('shows no character of %s.%s', (typeCode, key) => {
    expect(maskValue(getField(getRecordType(typeCode), key), 'long sensitive value')).toBe('••••');
  });
});

describe('formatFieldValue', () => {
  it.each([
    ['passport', 'issueDate', '2022-01-30', 'Jan 30, 2022'],
    ['medication', 'status', 'asNeeded', 'As needed'],
    ['petWeight', 'weight', 93.5, '93.5'],
  ])('formats %s.%s', (typeCode, key, value, expected) => {
    expect(formatFieldValue(getField(getRecordType(typeCode), key), value)).toBe(expected);
  });

  it('masks a sensitive value by default', () => {
    expect(formatFieldValue(passportNumber, 'X00554821')).toBe('•••• 4821');
  });

  it('returns a sensitive value when isRevealed', () => {
    expect(formatFieldValue(passportNumber, 'X00554821', { isRevealed: true })).toBe('X00554821');
  });
});

describe('listFilledFields', () => {
  it('returns fields in catalog order', () => {
    const record = { typeCode: 'allergy', values: { reaction: 'Hives', allergen: 'Latex' } };

    expect(listFilledFields(record).map(({ field }) => field.key)).toEqual([
      'allergen',
      'reaction',
    ]);
  });

  it('includes the value 0', () => {
    expect(
      listFilledFields({ typeCode: 'prescription', values: { refillCount: 0 } }),
    ).toMatchObject([{ value: 0 }]);
  });
});

describe('getDefaultTimelineDate', () => {
  it('returns the first date field', () => {
    const values = { endDate: '2026-10-07', startDate: '2019-03-05' };

    expect(getDefaultTimelineDate({ typeCode: 'medication', values })).toBe('2019-03-05');
  });

  it('returns null when the first date field is empty', () => {
    expect(
      getDefaultTimelineDate({ typeCode: 'medication', values: { endDate: '2026-10-07' } }),
    ).toBeNull();
  });

  it('returns null for an ineligible type', () => {
    expect(
      getDefaultTimelineDate({ typeCode: 'passport', values: { birthDate: '2015-03-01' } }),
    ).toBeNull();
  });
});
