import { getRecordBadge } from './getRecordBadge';

it.each([
  ['passport', {}, '2027-01-29', { tone: 'warning', label: 'Expires in 20 days' }],
  ['passport', {}, '2027-01-03', { tone: 'danger', label: 'Expired 6 days ago' }],
  ['medication', { status: 'stopped' }, '2027-01-03', { tone: 'neutral', label: 'Stopped' }],
  ['medication', { status: 'asNeeded' }, '2028-01-03', { tone: 'neutral', label: 'As needed' }],
])('labels a %s with values %j and expiresOn %s', (typeCode, values, expiresOn, expected) => {
  const record = { typeCode, values, expiresOn, reminderDays: 30 };

  expect(getRecordBadge(record, '2027-01-09')).toMatchObject(expected);
});

it('does not color the expiry of a record whose reminder is dismissed', () => {
  const record = { typeCode: 'passport', values: {}, expiresOn: '2027-01-03', reminderDays: 30 };

  expect(getRecordBadge(record, '2027-01-09', 'dismissed')).toEqual({
    tone: 'neutral',
    label: 'Expired 6 days ago',
    shortLabel: null,
  });
});

it('shows "Not allowed" on a pickup ban whose date is due', () => {
  const record = {
    typeCode: 'pickupAuthorization',
    values: { permission: 'notAllowed' },
    expiresOn: '2027-01-29',
    reminderDays: 30,
  };

  expect(getRecordBadge(record, '2027-01-09').shortLabel).toBe('Not allowed');
});
