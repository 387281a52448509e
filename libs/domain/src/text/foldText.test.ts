import { foldText } from './foldText';

it.each([
  ['Zoë', 'zoe'],
  ['Søren', 'soren'],
  ['Łukasz', 'lukasz'],
  ['Nguyễn', 'nguyen'],
  ['Straße', 'strasse'],
  ['接種', '接種'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
