import { extractLayout } from '@hearthfile/test/recognizedPages';

it('reads a health insurance card', () => {
  const { records } = extractLayout(
    'healthInsurance',
    `
    Westmark Health

    Member: RIVERA, DANIEL       Payer ID: 60054
    Member ID: EVH482915506      Group No: 208841
    PCP Name: Amara Osei
    RxBIN 999123 RxPCN ADV RxGRP RX2088`,
  );

  expect(records[0].values).toEqual({
    insurer: 'Westmark Health',
    subscriberName: 'Daniel Rivera',
    memberId: 'EVH482915506',
    groupNumber: '208841',
    rxBin: '999123',
    rxPcn: 'ADV',
    rxGroup: 'RX2088',
  });
});

it('reads a bilingual Medicare card', () => {
  const { records } = extractLayout(
    'publicHealthCoverage',
    `
    MEDICARE HEALTH INSURANCE
    Name/Nombre
    ROSA L RIVERA
    Medicare Number/Número de Medicare
    3KT7-WD4-HN26
    Entitled to/Con derecho a    Coverage starts/Cobertura empieza
    HOSPITAL (PART A)            05-01-2013`,
  );

  expect(records[0].values).toEqual({
    programName: 'Medicare',
    cardholderName: 'Rosa L Rivera',
    healthNumber: '3KT7-WD4-HN26',
    coverageType: 'HOSPITAL (PART A)',
    effectiveDate: '2013-05-01',
  });
});
