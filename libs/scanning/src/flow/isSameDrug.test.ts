import { isSameDrug } from './isSameDrug';

it.each([
  ['metformin', 'Metformin HCL'],
  ['Warfarin 5mg', 'Warfarin Sodium'],
  ['Apixaban (Eliquis)', 'Apixaban'],
  ['Co-codamol', 'Cocodamol'],
])('takes %j and %j for the same drug', (firstName, secondName) => {
  expect(isSameDrug({ medicationName: firstName }, { medicationName: secondName })).toBe(true);
});

it.each([
  ['Citalopram', 'Escitalopram'],
  ['Lisinopril', 'Lisinopril-HCTZ'],
  ['Morphine', 'Morphine ER'],
  ['Metoprolol tartrate', 'Metoprolol succinate'],
  ['Insulin (Lantus)', 'Insulin (Humalog)'],
  ['Calcium', 'Atorvastatin calcium'],
  ['Vitamin B6', 'Vitamin B12'],
])('distinguishes %j from %j', (firstName, secondName) => {
  expect(isSameDrug({ medicationName: firstName }, { medicationName: secondName })).toBe(false);
});
