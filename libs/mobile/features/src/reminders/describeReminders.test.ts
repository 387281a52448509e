import {
  describeDueReminder,
  getDueBadge,
  getReminderSubtitle,
  groupByUrgency,
} from './describeReminders';

const TODAY = '2027-01-09';

function buildReminder(expiresOn, typeCode = 'passport') {
  return {
    expiresOn,
    typeCode,
    values: {},
    reminderDays: 30,
    profile: { kind: 'person', name: 'Maya Rivera' },
  };
}

it.each([
  [
    ['2027-01-08', TODAY, '2027-02-09'],
    ['Overdue', 'Due now', 'Upcoming'],
  ],
  [['2027-02-08'], ['Due now']],
])('groups the expiries %j as %j', (expiries, titles) => {
  const sections = groupByUrgency(
    expiries.map((expiresOn) => buildReminder(expiresOn)),
    TODAY,
  );

  expect(sections.map(({ title }) => title)).toEqual(titles);
});

it.each([
  ['passport', 'Maya · Jan 29, 2027'],
  ['medication', 'Maya · Refill by Jan 29, 2027'],
])('gives a %s the subtitle %j', (typeCode, subtitle) => {
  expect(getReminderSubtitle(buildReminder('2027-01-29', typeCode))).toBe(subtitle);
});

it('describes a due reminder in one sentence', () => {
  expect(describeDueReminder(buildReminder('2027-01-03'), TODAY)).toBe(
    'Passport expired 6 days ago',
  );
});

it.each([
  [[], null],
  [[TODAY, '2027-01-29'], { label: '2 due', tone: 'warning' }],
  [['2027-01-03', '2027-01-29'], { label: '1 overdue', tone: 'danger' }],
])('gives the expiries %j the badge %j', (expiries, badge) => {
  expect(
    getDueBadge(
      expiries.map((expiresOn) => buildReminder(expiresOn)),
      TODAY,
    ),
  ).toEqual(badge);
});
