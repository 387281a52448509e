import { buildTimeline } from '@hearthfile/domain';

import { buildTimelineView } from './buildTimelineView';

const entries = buildTimeline(
  [],
  [
    { id: 'firstFall', kind: 'fall', startDate: '2025-04-12' },
    { id: 'secondFall', kind: 'fall', startDate: '2026-10-03' },
    { id: 'stay', kind: 'hospitalStay', startDate: '2026-10-04' },
  ],
);

function listSectionIds({ sections }) {
  return sections.map(({ key, data }) => [key, ...data.map(({ id }) => id)]);
}

it('groups by year, newest first', () => {
  expect(listSectionIds(buildTimelineView(entries, null))).toEqual([
    ['2026', 'stay', 'secondFall'],
    ['2025', 'firstFall'],
  ]);
});

it('keeps only the selected type', () => {
  expect(listSectionIds(buildTimelineView(entries, 'hospitalStay'))).toEqual([['2026', 'stay']]);
});

it('selects All when no entry has the selected type', () => {
  expect(buildTimelineView(entries, 'medication').typeKey).toBeNull();
});
