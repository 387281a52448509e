import { describeProgress } from './describeProgress';

it('counts documents while they download', () => {
  expect(
    describeProgress({ step: 'downloadingDocuments', completedCount: 24, totalCount: 38 }).label,
  ).toBe('24 of 38 documents');
});

it('stays at the start of a step that has nothing to count', () => {
  expect(describeProgress({ step: 'backingUp', completedCount: 0, totalCount: 0 })).toEqual({
    fraction: 0.85,
    label: 'Backing up what you have now',
  });
});
