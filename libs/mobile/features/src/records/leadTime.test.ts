import { parseLeadTime } from './leadTime';

it.each([
  ['0', 0],
  [' 365 ', 365],
  ['366', null],
  ['-1', null],
  ['1.5', null],
  ['', null],
])('parses the lead time %j as %j', (text, expected) => {
  expect(parseLeadTime(text)).toBe(expected);
});
