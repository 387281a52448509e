import { parseFullName } from './parseName';

it.each([
  ['RIVERA, ELENA', 'Elena Rivera'],
  ['RIVERA JR, DANIEL T', 'Daniel T Rivera Jr'],
  ['MRS MARY O’NEIL-MCKAY', 'Mary O’Neil-McKay'],
  ['Dr. Amara Osei, MD', 'Amara Osei'],
  ['Zoë van der Berg', 'Zoë van der Berg'],
  ['ELENA RIVERA AND DANIEL RIVERA', 'Elena Rivera'],
])('writes %j as %j', (text, value) => {
  expect(parseFullName(text)).toEqual({ value, isConfident: true });
});

it.each(['Member Services', 'ALDER ST', 'Please Keep this card', '128 ALDER', 'RIVERA'])(
  'finds no full name in %j',
  (text) => {
    expect(parseFullName(text)).toBeUndefined();
  },
);

it.each(['ELENA RlVERA', 'Jonas Krlger', 'ELENA RIVERA 4x'])(
  'highlights the damaged name %j',
  (text) => {
    expect(parseFullName(text).isConfident).toBe(false);
  },
);
