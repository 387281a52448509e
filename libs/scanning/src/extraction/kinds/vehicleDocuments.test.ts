import { extractLayout } from '@hearthfile/test/recognizedPages';

it.each([
  'Policy period: 10/15/2026 - 04/15/2027',
  'Policy period: Oct 15, 2026 to Apr 15, 2027',
  'From 10/15/2026 To 04/15/2027',
  'EFFECTIVE\nOCT 15 2026   TO   APR 15 2027',
])('reads the period %j', (layout) => {
  expect(extractLayout('vehicleInsurance', layout).records[0]).toMatchObject({
    values: { effectiveDate: '2026-10-15' },
    expiresOn: '2027-04-15',
  });
});

it('describes the insured vehicle from its table', () => {
  const { records } = extractLayout(
    'vehicleInsurance',
    `
    Year Make  Model VIN
    2019 Honda Civic 2HGFC2F59KH512873`,
  );

  expect(records[0].values.insuredVehicles).toBe('2019 Honda Civic, 2HGFC2F59KH512873');
});

it('reads a US registration card', () => {
  const { records } = extractLayout(
    'vehicleRegistration',
    `
    PLATE      VIN                  YEAR    MAKE    EXPIRES
    KXT-482    1FTEW1EPXLFA37462    2020    FORD    08/2027

    REGISTERED OWNER
    RIVERA, DANIEL`,
  );

  expect(records[0]).toMatchObject({
    values: {
      vehicleName: '2020 FORD',
      plateNumber: 'KXT-482',
      vin: '1FTEW1EPXLFA37462',
      registeredOwner: 'Daniel Rivera',
    },
    expiresOn: '2027-08-31',
  });
});

it('reads a European registration by its field codes', () => {
  const { records } = extractLayout(
    'vehicleRegistration',
    `
    A HB KT 4821       B 12.05.2017
    C.1.1 BRANDT       D.1 VOLKSWAGEN
    C.1.2 SABINE       D.3 GOLF
    I 07.03.2022       E WVWZZZAUZHW184273`,
  );

  expect(records[0].values).toEqual({
    vehicleName: 'VOLKSWAGEN GOLF',
    plateNumber: 'HB KT 4821',
    registeredOwner: 'Sabine Brandt',
    vin: 'WVWZZZAUZHW184273',
    issueDate: '2022-03-07',
  });
});
