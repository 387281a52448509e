import { describeLastBackup, formatBackupDay } from './describeBackup';

it.each([
  [new Date(2027, 0, 9, 23, 30), 'Today'],
  [new Date(2027, 0, 8, 0, 30), 'Yesterday'],
  [new Date(2027, 0, 6), 'Jan 6'],
  [new Date(2026, 11, 28), 'Dec 28, 2026'],
])('formats the local day of %s as %s', (createdAt, expected) => {
  expect(formatBackupDay(createdAt.toISOString(), '2027-01-09')).toBe(expected);
});

it('gives the local time of the last backup', () => {
  expect(describeLastBackup(new Date(2027, 0, 6, 20, 12).toISOString())).toBe(
    'Last backup: Jan 6, 8:12 PM',
  );
});
