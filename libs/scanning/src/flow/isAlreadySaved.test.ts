import { isAlreadySaved } from './isAlreadySaved';

function buildDose(vaccineName, administrationDate = '2022-07-08') {
  return { typeCode: 'vaccination', values: { vaccineName, administrationDate } };
}

it.each([
  ['Polio', 'Polio (IPV)'],
  ['Hepatitis B', 'HepB'],
  ['Flu', 'INFLUENZA'],
])('takes %j and %j on one date for the same dose', (savedName, scannedName) => {
  expect(isAlreadySaved([buildDose(savedName)], buildDose(scannedName))).toBe(true);
});

it.each([
  ['Hepatitis A', 'Hepatitis B'],
  ['Td', 'Tdap'],
])('distinguishes %j from %j on one date', (savedName, scannedName) => {
  expect(isAlreadySaved([buildDose(savedName)], buildDose(scannedName))).toBe(false);
});

it('distinguishes two dates of one vaccine', () => {
  expect(isAlreadySaved([buildDose('MMR', '2018-06-12')], buildDose('MMR', '2022-06-12'))).toBe(
    false,
  );
});
