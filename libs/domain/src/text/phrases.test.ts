import { formatCount, formatList, toMidSentenceCase } from './phrases';

it.each([
  [0, '0 records'],
  [1, '1 record'],
  [1200, '1,200 records'],
])('formats count %d as %s', (count, expected) => {
  expect(formatCount(count, 'record')).toBe(expected);
});

it.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats list %j as %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it.each([
  ['Passport', 'passport'],
  ['Member ID', 'member ID'],
  ['X-ray or scan', 'X-ray or scan'],
  ['Wi-Fi', 'Wi-Fi'],
  ['Social Security number', 'Social Security number'],
])('writes label %s as %s inside a sentence', (label, expected) => {
  expect(toMidSentenceCase(label)).toBe(expected);
});
