import { extractLayout } from '@hearthfile/test/recognizedPages';

const NAME_LINE = 'P<CANRIVERA<<ROSA<MARIA<<<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'B000554212UTO4105224F3401088<<<<<<<<<<<<<<06';

function extractPassport(...lines) {
  return extractLayout('passport', lines.join('\n')).records[0];
}

it('reads every field of a passport zone', () => {
  expect(extractPassport(NAME_LINE, DATA_LINE)).toMatchObject({
    values: {
      surname: 'Rivera',
      givenNames: 'Rosa Maria',
      passportNumber: 'B00055421',
      issuingCountry: 'Canada',
      birthDate: '1941-05-22',
      sex: 'F',
    },
    expiresOn: '2034-01-08',
  });
});

it('highlights only the unknown country code of a valid zone', () => {
  expect(extractPassport(NAME_LINE, DATA_LINE).lowConfidenceKeys).toEqual(['nationality']);
});

it('reads the dates when the name line is missing', () => {
  expect(extractPassport(DATA_LINE)).toMatchObject({
    values: { birthDate: '1941-05-22' },
    expiresOn: '2034-01-08',
  });
});

it('repairs a number by its check digit, and highlights it', () => {
  const record = extractPassport(NAME_LINE, DATA_LINE.replace('B0', 'BO'));

  expect(record.values.passportNumber).toBe('B00055421');
  expect(record.lowConfidenceKeys).toContain('passportNumber');
});

it.each([9, 19, 27, 42, 43])(
  'highlights the number and dates when check digit %i is wrong',
  (index) => {
    const dataLine = `${DATA_LINE.slice(0, index)}7${DATA_LINE.slice(index + 1)}`;

    expect(extractPassport(NAME_LINE, dataLine).lowConfidenceKeys).toEqual(
      expect.arrayContaining(['passportNumber', 'birthDate', 'expiresOn']),
    );
  },
);

it('reads a zone whose fillers were miscounted and misread', () => {
  const record = extractPassport(
    'P<CANRIVERA«ROSA<MARIA<<K<LLL',
    'B000554212 UTO4105224F3401088<<<     06',
  );

  expect(record.values).toMatchObject({ givenNames: 'Rosa Maria', passportNumber: 'B00055421' });
});

it('keeps the printed spelling of a name that the zone transliterates', () => {
  const record = extractPassport(
    'Surname: MÜLLER-ØST',
    NAME_LINE.replace('RIVERA', 'MUELLER<OEST'),
    DATA_LINE,
  );

  expect(record.values.surname).toBe('Müller-Øst');
});

it('highlights a field on which the print and the zone disagree', () => {
  expect(
    extractPassport('Date of expiry: 08 JAN 2035', NAME_LINE, DATA_LINE).lowConfidenceKeys,
  ).toContain('expiresOn');
});

it('reads the three lines of an identity card', () => {
  const { records } = extractLayout(
    'identityCard',
    `
    I<NLDIR4K82LC77<<<<<<<<<<<<<<<
    7502190M3108309NLD<<<<<<<<<<<0
    BAKKER<<KLAAS<LEO<<<<<<<<<<<<<`,
  );

  expect(records[0]).toMatchObject({
    values: {
      fullName: 'Klaas Leo Bakker',
      documentNumber: 'IR4K82LC7',
      jurisdiction: 'Netherlands',
      birthDate: '1975-02-19',
    },
    expiresOn: '2031-08-30',
    lowConfidenceKeys: [],
  });
});
