import { extractLayout } from '@hearthfile/test/recognizedPages';

const LABEL = `
  Alder Street Pharmacy
  Rx# 6482913      Date filled: 12/18/2026
  ROSA RIVERA      Dr. Amara Osei

  APIXABAN 2.5 MG TABLET
  Generic for Eliquis 2.5 mg
  Take 1 tablet by mouth
  twice daily
  Qty: 60          No refills
  Discard after 12/18/2027`;

it('reads a pharmacy label', () => {
  expect(extractLayout('prescription', LABEL)).toMatchObject({
    holderName: 'Rosa Rivera',
    records: [
      {
        values: {
          medicationName: 'Apixaban',
          strength: '2.5 mg',
          directions: 'Take 1 tablet by mouth twice daily',
          prescriptionNumber: '6482913',
          prescriber: 'Amara Osei',
          pharmacy: 'Alder Street Pharmacy',
          fillDate: '2026-12-18',
          quantity: '60',
          refillCount: 0,
        },
        expiresOn: '2027-12-18',
      },
    ],
  });
});

it('highlights a strength and a dose even beside their labels', () => {
  const { records } = extractLayout('medication', 'Strength: 2.5 mg\nDose: 1/2 tablet');

  expect(records[0].lowConfidenceKeys).toEqual(['strength', 'dose']);
});

it('fills a medication’s schedule from the directions', () => {
  expect(extractLayout('medication', LABEL).records[0].values.schedule).toBe(
    'Take 1 tablet by mouth twice daily',
  );
});

it.each(['0.075mg', '400mg/5ml', '5-325 mg', '90 mcg/actuation', '2,5 mg'])(
  'keeps the whole strength %j',
  (strength) => {
    expect(
      extractLayout('prescription', `Examplamine ${strength}`).records[0].values.strength,
    ).toBe(strength);
  },
);

it('gives each drug of a form its own directions and refills', () => {
  const { records } = extractLayout(
    'prescription',
    `
    1. Cephalexin 250 mg
    Sig: 1 capsule every 6 hours
    Refills: 0

    2. Loratadine 10 mg
    Sig: 1 tablet daily
    Refills: 5`,
  );

  expect(records.map(({ values }) => values)).toEqual([
    {
      medicationName: 'Cephalexin',
      strength: '250 mg',
      directions: '1 capsule every 6 hours',
      refillCount: 0,
    },
    {
      medicationName: 'Loratadine',
      strength: '10 mg',
      directions: '1 tablet daily',
      refillCount: 5,
    },
  ]);
});

it('keeps a decimal point that a space follows', () => {
  expect(extractLayout('prescription', 'Apixaban 2. 5 mg').records[0].values.strength).toBe(
    '2.5 mg',
  );
});
