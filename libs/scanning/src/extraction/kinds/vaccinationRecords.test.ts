import { extractLayout } from '@hearthfile/test/recognizedPages';

function listDoses(layout) {
  return extractLayout('vaccination', layout).records.map(
    ({ values }) => `${values.vaccineName} ${values.administrationDate}`,
  );
}

it.each([
  [
    'a row for each dose',
    `
    Vaccine    Date given
    DTaP       05/16/2018
    DTaP       07/18/2018
    MMR        04/22/2019`,
  ],
  [
    'a column for each dose',
    `
    Vaccine    Dose 1        Dose 2
    DTaP       05/16/2018    07/18/2018
    MMR        04/22/2019`,
  ],
  [
    'dates before the vaccines',
    `
    05/16/2018    DTaP
    07/18/2018    DTaP
    04/22/2019    MMR`,
  ],
  [
    'a vaccine that spans rows',
    `
    DTaP    05/16/2018
            07/18/2018
    MMR     04/22/2019`,
  ],
  [
    'a column for each vaccine',
    `
    DTaP          MMR
    05/16/2018    04/22/2019
    07/18/2018`,
  ],
  [
    'two halves side by side',
    `
    DTaP    05/16/2018    MMR    04/22/2019
    DTaP    07/18/2018`,
  ],
])('reads a table with %s', (_, layout) => {
  expect(listDoses(layout)).toEqual(['DTaP 2018-05-16', 'DTaP 2018-07-18', 'MMR 2019-04-22']);
});

it('takes neither the birth date nor the print date for a dose', () => {
  const doses = listDoses(`
    Date of birth: 03/14/2018
    Hepatitis B    03/14/2018
    Date printed: 08/15/2024`);

  expect(doses).toEqual(['Hepatitis B 2018-03-14']);
});

it('reads each dose’s details by their column headings', () => {
  const { records } = extractLayout(
    'vaccination',
    `
    Vaccine    Date given    Dose    Lot       Next dose due
    DTaP       05/16/2018    1       C5821A    07/16/2018
    MMR        04/22/2019    1       T3394K`,
  );

  expect(records).toMatchObject([
    { values: { doseNumber: '1', lotNumber: 'C5821A' }, expiresOn: '2018-07-16' },
    { values: { doseNumber: '1', lotNumber: 'T3394K' }, expiresOn: null },
  ]);
});

it('names the doses of a single-vaccine card after its title', () => {
  const { records } = extractLayout(
    'vaccination',
    `
    COVID-19 Vaccination Record Card

    1st Dose    Moderna    3/15/21

    Other       Pfizer     11/19/21`,
  );

  expect(records.map(({ values }) => values)).toEqual([
    {
      vaccineName: 'COVID-19',
      administrationDate: '2021-03-15',
      doseNumber: '1',
      manufacturer: 'Moderna',
    },
    { vaccineName: 'COVID-19', administrationDate: '2021-11-19', manufacturer: 'Pfizer' },
  ]);
});

describe('a rabies certificate', () => {
  const CERTIFICATE = `
    Owner                           Animal
    Name: Elena Rivera              Name: Biscuit
    Phone: 555-010-0142             Species: Dog

    Date vaccinated: Jan 3, 2024    Rabies tag #: 24-3817
    Lot expiration: Jun 30, 2025
    Next vaccination due: Jan 3, 2027`;

  it('has the pet as its holder', () => {
    expect(extractLayout('rabiesCertificate', CERTIFICATE).holderName).toBe('Biscuit');
  });

  it('expires with the vaccination, not with the vial', () => {
    expect(extractLayout('rabiesCertificate', CERTIFICATE).records[0]).toMatchObject({
      values: { administrationDate: '2024-01-03', tagNumber: '24-3817' },
      expiresOn: '2027-01-03',
    });
  });
});
