import { buildRecognizedPage, extractLayout } from '@hearthfile/test/recognizedPages';

import { extractDocument } from '../extractDocument';

function extractPolicy(layout) {
  return extractLayout('homeInsurance', layout).records[0];
}

it.each([
  ['after', 'Policy number: HO-220417'],
  ['beside', 'Policy number          HO-220417'],
  ['under', 'Policy number\nHO-220417'],
  ['above', 'HO-220417\nPolicy number'],
])('finds a value %s its label', (_, layout) => {
  expect(extractPolicy(layout).values).toEqual({ policyNumber: 'HO-220417' });
});

it.each(['POLICY NO.', 'Policy #', 'PolicyNumber', 'Policv Number', 'Policy No. / N° de police'])(
  'matches the label %j',
  (label) => {
    expect(extractPolicy(`${label}\nHO-220417`).values.policyNumber).toBe('HO-220417');
  },
);

it('gives each column heading the value under it', () => {
  const record = extractPolicy(`
    Effective date    Expiration date
    10/15/2026        10/15/2027`);

  expect(record).toMatchObject({
    values: { effectiveDate: '2026-10-15' },
    expiresOn: '2027-10-15',
    lowConfidenceKeys: [],
  });
});

it('leaves a blank field empty rather than take the next field’s value', () => {
  const record = extractPolicy(`
    Effective date:
    Expiration date:    10/15/2027`);

  expect(record.values).toEqual({});
});

it('ignores a label that is only the start of a longer one', () => {
  expect(extractPolicy('Policy holder since: 2019')).toBeUndefined();
});

it('does not take someone else’s name for the holder’s', () => {
  expect(extractLayout('homeInsurance', 'Agent name: Harlan Frost').holderName).toBeNull();
});

it('highlights a field that two labels give different values', () => {
  expect(
    extractPolicy('Policy number: HO-220417\n\nPolicy number: HO-220477').lowConfidenceKeys,
  ).toEqual(['policyNumber']);
});

it('does not pair a label with text on another page', () => {
  const pages = [buildRecognizedPage('Policy number'), buildRecognizedPage('\nHO-220417')];

  expect(extractDocument(pages, 'homeInsurance', '2027-01-09').records).toEqual([]);
});
