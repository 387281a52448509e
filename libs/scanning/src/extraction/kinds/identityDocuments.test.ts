import { extractLayout } from '@hearthfile/test/recognizedPages';

describe('a driver’s license', () => {
  const UNLABELED_LICENSE = `
    D4820917

    RIVERA
    ELENA, M
    128 ALDER STREET
    SALEM, OR 97301

    08/14/2027    08/14/1985    03/04/2022`;

  it('is read by its European field numbers', () => {
    const { records } = extractLayout(
      'driversLicense',
      `
      FÜHRERSCHEIN
      1. Brandt
      2. Sabine
      3. 12.08.84 Bremen
      4a. 05.02.21    4d. 84081255
      4b. 04.02.36
      5. K172RRE2K55`,
    );

    expect(records[0]).toMatchObject({
      values: {
        fullName: 'Sabine Brandt',
        licenseNumber: 'K172RRE2K55',
        birthDate: '1984-08-12',
        issueDate: '2021-02-05',
      },
      expiresOn: '2036-02-04',
      lowConfidenceKeys: [],
    });
  });

  it('does not take the audit code in North American field 5 for its number', () => {
    expect(extractLayout('driversLicense', 'OREGON\n5 DD 0662918013809').records[0].values).toEqual(
      { jurisdiction: 'Oregon' },
    );
  });

  it('is read by its layout when no label is legible', () => {
    expect(extractLayout('driversLicense', UNLABELED_LICENSE).records[0]).toMatchObject({
      values: {
        fullName: 'Elena M Rivera',
        licenseNumber: 'D4820917',
        birthDate: '1985-08-14',
        issueDate: '2022-03-04',
        address: '128 ALDER STREET\nSALEM, OR 97301',
      },
      expiresOn: '2027-08-14',
    });
  });

  it('highlights every value that only the layout suggests', () => {
    expect(extractLayout('driversLicense', UNLABELED_LICENSE).records[0].lowConfidenceKeys).toEqual(
      [
        'fullName',
        'licenseNumber',
        'jurisdiction',
        'birthDate',
        'issueDate',
        'address',
        'expiresOn',
      ],
    );
  });

  it('takes its state from the address when the heading is illegible', () => {
    expect(
      extractLayout('driversLicense', `USA\n${UNLABELED_LICENSE}`).records[0].values.jurisdiction,
    ).toBe('Oregon');
  });
});

it('reads a passport by its labels when the zone is out of the photo', () => {
  const { records } = extractLayout(
    'passport',
    `
    Surname / Nom                  Passport No. / N° de passeport
    RIVERA                         X57364821
    Given names / Prénoms
    MAYA
    Date of expiry / Date d'expiration
    29 JAN / JANV 32`,
  );

  expect(records[0]).toMatchObject({
    values: { surname: 'Rivera', givenNames: 'Maya', passportNumber: 'X57364821' },
    expiresOn: '2032-01-29',
  });
});

it('joins a surname that is printed on two lines', () => {
  expect(extractLayout('identityCard', 'APELLIDOS\nMORENO\nVIDAL\nNOMBRE\nLUCIA').holderName).toBe(
    'Lucia Moreno Vidal',
  );
});

it('finds a Social Security number by its form', () => {
  expect(
    extractLayout('socialInsuranceNumber', '900-48-2091\n\nELENA RIVERA').records[0].values,
  ).toEqual({ fullName: 'Elena Rivera', identifier: '900-48-2091' });
});
