import { getRecordType } from '../catalog';
import { describeExpiry, formatRelativeDate, getReminderUrgency } from './expiry';

const TODAY = '2027-01-09';

describe('getReminderUrgency', () => {
  it.each([
    ['2027-01-08', 30, 'overdue'],
    ['2027-01-09', 0, 'dueNow'],
    ['2027-02-08', 30, 'dueNow'],
    ['2027-02-09', 30, 'upcoming'],
  ])('maps expiresOn %s with reminderDays %d to %s', (expiresOn, reminderDays, expected) => {
    expect(getReminderUrgency({ expiresOn, reminderDays }, TODAY)).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2024-12-01', '2 years ago'],
    ['2027-01-03', '6 days ago'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-09', 'Today'],
    ['2027-01-10', 'Tomorrow'],
    ['2027-01-29', 'In 20 days'],
    ['2027-03-10', 'In 60 days'],
    ['2027-03-11', 'In 2 months'],
    ['2027-03-31', 'In 3 months'],
    ['2028-01-05', 'In 1 year'],
    ['2028-02-02', 'In 1 year'],
  ])('formats %s as %j', (expiresOn, expected) => {
    expect(formatRelativeDate(expiresOn, TODAY)).toBe(expected);
  });
});

describe('describeExpiry', () => {
  it.each([
    ['passport', '2027-01-29', 'Expires in 20 days'],
    ['passport', '2027-01-09', 'Expires today'],
    ['passport', '2027-01-03', 'Expired 6 days ago'],
    ['medication', '2027-01-12', 'Due in 3 days'],
    ['vaccination', '2027-01-03', 'Due 6 days ago'],
    ['lease', '2027-01-10', 'Ends tomorrow'],
    ['appliance', '2027-01-08', 'Warranty ended yesterday'],
  ])('describes %s with expiresOn %s as %j', (typeCode, expiresOn, expected) => {
    expect(describeExpiry(getRecordType(typeCode), expiresOn, TODAY)).toBe(expected);
  });
});
