import { getRecordStatus, isCurrentMedication } from './recordStatus';

const TODAY = '2027-01-09';

describe('getRecordStatus', () => {
  it.each([
    ['allergy', { severity: 'severe' }, 'Severe'],
    ['allergy', { severity: 'anaphylaxis' }, 'Severe'],
    ['pickupAuthorization', { permission: 'notAllowed' }, 'Not allowed'],
  ])('gives %s %j the danger tone', (typeCode, values, label) => {
    expect(getRecordStatus({ typeCode, values }, TODAY)).toEqual({
      label,
      tone: 'danger',
      isInactive: false,
    });
  });

  it.each([
    ['medication', { status: 'stopped', endDate: '2026-10-07' }, 'Stopped'],
    ['medication', { status: 'asNeeded', endDate: '2027-01-08' }, 'Ended'],
    ['supplement', { status: 'paused' }, 'Paused'],
    ['therapy', { endDate: '2027-01-08' }, 'Ended'],
    ['condition', { status: 'resolved' }, 'Resolved'],
  ])('marks %s %j as inactive', (typeCode, values, label) => {
    expect(getRecordStatus({ typeCode, values }, TODAY)).toEqual({
      label,
      tone: 'neutral',
      isInactive: true,
    });
  });

  it('keeps an as-needed medication active', () => {
    expect(
      getRecordStatus({ typeCode: 'medication', values: { status: 'asNeeded' } }, TODAY),
    ).toEqual({ label: 'As needed', tone: 'neutral', isInactive: false });
  });

  it.each([
    ['allergy', { severity: 'mild' }],
    ['medication', { status: 'current' }],
    ['passport', {}],
  ])('returns null for %s %j', (typeCode, values) => {
    expect(getRecordStatus({ typeCode, values }, TODAY)).toBeNull();
  });
});

describe('isCurrentMedication', () => {
  it.each([
    ['medication', { status: 'current' }],
    ['medication', { status: 'asNeeded' }],
    ['medication', { status: 'current', endDate: TODAY }],
    ['supplement', { status: 'current' }],
    ['rescueMedication', {}],
  ])('is true for %s %j', (typeCode, values) => {
    expect(isCurrentMedication({ typeCode, values }, TODAY)).toBe(true);
  });

  it.each([
    ['medication', { status: 'stopped' }],
    ['medication', { status: 'paused' }],
    ['medication', { status: 'current', endDate: '2027-01-08' }],
    ['supplement', { status: 'stopped' }],
    ['prescription', { medicationName: 'Donepezil' }],
  ])('is false for %s %j', (typeCode, values) => {
    expect(isCurrentMedication({ typeCode, values }, TODAY)).toBe(false);
  });
});
