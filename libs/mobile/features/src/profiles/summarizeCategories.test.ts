import { summarizeCategories } from './summarizeCategories';

const TYPE_COUNTS = [
  { typeCode: 'medication', recordCount: 4 },
  { typeCode: 'allergy', recordCount: 1 },
  { typeCode: 'condition', recordCount: 1 },
];

it('sums and names the types of a category', () => {
  const [medical] = summarizeCategories('person', [], TYPE_COUNTS);

  expect(medical).toEqual({
    category: 'medical',
    label: 'Medical',
    description: 'Medications, allergy and more',
    recordCount: 6,
  });
});

it('omits a hidden category that has records', () => {
  const summaries = summarizeCategories('person', ['medical'], TYPE_COUNTS);

  expect(summaries.map((summary) => summary.category)).not.toContain('medical');
});
