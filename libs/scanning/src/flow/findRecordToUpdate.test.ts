import { findRecordToUpdate } from './findRecordToUpdate';

function findUpdate(typeCode, savedValues, scannedValues) {
  return findRecordToUpdate(
    [{ id: 'saved', typeCode, values: savedValues, expiresOn: '2027-01-29' }],
    { typeCode, values: scannedValues },
  );
}

it.each([
  [
    'a passport renewed with a new number',
    'passport',
    { passportNumber: 'X1', issuingCountry: 'USA' },
    { passportNumber: 'Y2', issuingCountry: 'United States' },
  ],
  [
    'a license whose state was typed as a code',
    'driversLicense',
    { jurisdiction: 'OR' },
    { jurisdiction: 'Oregon' },
  ],
  [
    'a policy whose number is spaced differently',
    'homeInsurance',
    { policyNumber: 'HO-220417' },
    { policyNumber: 'ho 220417' },
  ],
  [
    'a new card from the same insurer',
    'healthInsurance',
    { insurer: 'Westmark', memberId: '1' },
    { insurer: 'Westmark Health', memberId: '2' },
  ],
  [
    'the registration of the same vehicle',
    'vehicleRegistration',
    { plateNumber: 'KXT-482' },
    { plateNumber: 'KXT482' },
  ],
])('finds %s', (_, typeCode, savedValues, scannedValues) => {
  expect(findUpdate(typeCode, savedValues, scannedValues).id).toBe('saved');
});

it.each([
  [
    'another country’s passport',
    'passport',
    { issuingCountry: 'Mexico' },
    { issuingCountry: 'Canada' },
  ],
  [
    'another vehicle’s policy',
    'vehicleInsurance',
    { insurer: 'Larkspur', insuredVehicles: 'Civic' },
    { insurer: 'Larkspur', insuredVehicles: 'Outback' },
  ],
  ['another visa in the same passport', 'visa', { passportNumber: 'X1' }, { passportNumber: 'X1' }],
  ['an earlier dose', 'vaccination', { vaccineName: 'MMR' }, { vaccineName: 'MMR' }],
])('does not offer to update %s', (_, typeCode, savedValues, scannedValues) => {
  expect(findUpdate(typeCode, savedValues, scannedValues)).toBeNull();
});

it('renews the passport that expires last', () => {
  const records = ['2017-01-29', '2027-01-29'].map((expiresOn) => ({
    typeCode: 'passport',
    values: {},
    expiresOn,
  }));

  expect(findRecordToUpdate(records, { typeCode: 'passport', values: {} }).expiresOn).toBe(
    '2027-01-29',
  );
});
