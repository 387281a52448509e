import { eventFormSchema } from './eventFormSchema';

const INPUTS = { kind: 'fall', startDate: '2026-10-03', endDate: '', notes: '', attachments: [] };

function listMessages(overrides) {
  const { error } = eventFormSchema.safeParse({ ...INPUTS, ...overrides });
  return error?.issues.map(({ message }) => message) ?? [];
}

it('stores an empty endDate as null', () => {
  expect(eventFormSchema.parse(INPUTS).endDate).toBeNull();
});

it('accepts an endDate that equals startDate', () => {
  expect(listMessages({ endDate: '2026-10-03' })).toEqual([]);
});

it('requires startDate', () => {
  expect(listMessages({ startDate: '', endDate: '2026-10-01' })).toEqual(['Choose a date']);
});

it('reports a missing kind and an early endDate together', () => {
  expect(listMessages({ kind: '', endDate: '2026-10-01' })).toEqual([
    'Choose what happened',
    'Choose Oct 3, 2026 or later',
  ]);
});

it.each([
  [2000, []],
  [2001, ['Use 2,000 characters or fewer']],
])('validates notes of %i characters', (length, messages) => {
  expect(listMessages({ notes: 'a'.repeat(length) })).toEqual(messages);
});
