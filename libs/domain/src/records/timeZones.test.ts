/** @jest-environment ./test/timeZoneEnvironment.js */
import { getField, getRecordType } from '../catalog';
import { getToday } from '../dates/calendar';
import { computeFireAt, describeExpiry, getReminderUrgency } from './expiry';
import { formatFieldValue } from './fieldValues';

const passport = getRecordType('passport');

describe.each([
  ['America/Los_Angeles', '2027-01-09T23:30:00-08:00'],
  ['Pacific/Auckland', '2027-01-09T23:30:00+13:00'],
])('at 23:30 in %s', (timeZone, timestamp) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: new Date(timestamp) });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('formats a birth date without an offset', () => {
    expect(formatFieldValue(getField(passport, 'birthDate'), '2015-03-01')).toBe('Mar 1, 2015');
  });

  it('describes an expiry on the local date as today', () => {
    expect(describeExpiry(passport, '2027-01-09', getToday())).toBe('Expires today');
  });

  it('does not treat an expiry on the local date as overdue', () => {
    expect(getReminderUrgency({ expiresOn: '2027-01-09', reminderDays: 30 }, getToday())).toBe(
      'dueNow',
    );
  });
});

describe('computeFireAt', () => {
  it.each([
    ['America/Los_Angeles', '2027-04-01', '2027-03-02T09:00:00-08:00'],
    ['Pacific/Auckland', '2027-04-20', '2027-03-21T09:00:00+13:00'],
  ])('returns 09:00 across a DST change in %s', (timeZone, expiresOn, expected) => {
    setTimeZone(timeZone);

    expect(computeFireAt(expiresOn, 30)).toEqual(new Date(expected));
  });
});
