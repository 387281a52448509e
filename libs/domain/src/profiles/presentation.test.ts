import { describeProfile, getInitials, getShortName } from './presentation';

it.each([
  ['Rosa Rivera', 'RR'],
  ['Ana María de la Cruz', 'AC'],
  ['李明', '李'],
  ['"Bo" (junior)', 'BJ'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['person', 'Maya Rivera', 'Maya'],
  ['person', 'Grandma Rosa Rivera', 'Grandma Rosa'],
  ['home', 'Alder Street', 'Alder Street'],
])('shortens the %s name %s to %s', (kind, name, expected) => {
  expect(getShortName({ kind, name })).toBe(expected);
});

it('describes a pet by species, age and birth date', () => {
  expect(describeProfile({ species: 'Dog', birthDate: '2020-04-02' }, '2027-01-09')).toBe(
    'Dog · 6 years · Born Apr 2, 2020',
  );
});
