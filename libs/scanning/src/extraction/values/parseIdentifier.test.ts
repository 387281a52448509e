import { parseIdentifier } from './parseIdentifier';

it.each([
  ['00731942', '00731942'],
  ['# D4820917.', 'D4820917'],
  ['XQH 123 456 789', 'XQH 123 456 789'],
  ['R1452 - 20917 - 50814', 'R1452-20917-50814'],
])('reads %j as %j', (text, value) => {
  expect(parseIdentifier(text)).toEqual({ value, isConfident: true });
});

it.each([
  ['D482O917', 'D4820917'],
  ['$4820917', 'S4820917'],
  ['D48209l7', 'D4820917'],
  ['48B20917', '48B20917'],
])('highlights %j, which has a look-alike character', (text, value) => {
  expect(parseIdentifier(text)).toEqual({ value, isConfident: false });
});

it.each(['08/14/2027', '$25', 'Services', 'NONE'])('finds no identifier in %j', (text) => {
  expect(parseIdentifier(text)).toBeUndefined();
});
