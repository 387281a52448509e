import { formatAge, formatElapsedTime } from './formatting';

describe('formatAge', () => {
  it.each([
    ['1948-05-22', '78 years'],
    ['2018-01-09', '9 years'],
    ['2018-01-10', '8 years'],
    ['2025-07-09', '18 months'],
    ['2027-01-08', '1 day'],
  ])('formats birthDate %s as %s', (birthDate, expected) => {
    expect(formatAge(birthDate, '2027-01-09')).toBe(expected);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    ['2027-01-09T11:59:30', 'just now'],
    ['2027-01-09T11:58:00', '2 minutes ago'],
    ['2027-01-09T07:00:00', '5 hours ago'],
    ['2027-01-08T23:00:00', 'yesterday'],
    ['2027-01-06T20:00:00', '3 days ago'],
  ])('formats local time %s as %s', (localTime, expected) => {
    const timestamp = new Date(localTime).toISOString();

    expect(formatElapsedTime(timestamp, new Date('2027-01-09T12:00:00'))).toBe(expected);
  });
});
