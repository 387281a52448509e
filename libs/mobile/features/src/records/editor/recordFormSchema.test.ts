import { buildRecord } from '@hearthfile/test/builders';

import { createRecordFormSchema, toRecordFormInputs } from './recordFormSchema';

function parseRecord(overrides) {
  const record = buildRecord('maya', overrides);
  return createRecordFormSchema(record).safeParse(toRecordFormInputs(record));
}

it('accepts notes of 10,000 characters', () => {
  expect(parseRecord({ notes: 'a'.repeat(10_000) }).success).toBe(true);
});

it('refuses longer notes with the limit', () => {
  expect(parseRecord({ notes: 'a'.repeat(10_001) }).error?.issues).toMatchObject([
    { path: ['notes'], message: 'Use 10,000 characters or fewer' },
  ]);
});

it('refuses a longer field value with the limit', () => {
  expect(parseRecord({ values: { surname: 'a'.repeat(10_001) } }).error?.issues).toMatchObject([
    { path: ['values', 'surname'], message: 'Use 10,000 characters or fewer' },
  ]);
});
