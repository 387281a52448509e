import {
  buildContent,
  buildStoredEvent,
  buildStoredRecord,
  TODAY,
} from '@hearthfile/test/pdf/buildContent';
import { listPrintoutLines } from '@hearthfile/test/pdf/listPrintoutLines';

import { buildTimelinePrintout } from './buildTimelinePrintout';

const flagged = { onTimeline: true, timelineDate: '2025-03-05' };
const procedure = buildStoredRecord('procedure', { procedureName: 'Hip repair' }, flagged);
const fall = buildStoredEvent({ startDate: '2026-10-03', notes: 'In the garden' });
const content = buildContent([procedure, buildStoredRecord('allergy', { allergen: 'Latex' })], {
  events: [fall],
});

it('lists flagged records and events by year, newest first', () => {
  expect(listPrintoutLines(buildTimelinePrintout(content, null, TODAY))).toEqual([
    '# 2026',
    'Oct 3 | Fall | Notes: In the garden',
    '# 2025',
    'Mar 5 | Hip repair · Surgery or procedure',
  ]);
});

it('lists only the entries that match typeKey', () => {
  expect(listPrintoutLines(buildTimelinePrintout(content, 'fall', TODAY))).toEqual([
    '# 2026',
    'Oct 3 | Fall | Notes: In the garden',
  ]);
});

it('names the filter in the subtitle', () => {
  expect(buildTimelinePrintout(content, 'fall', TODAY).subtitle).toBe('Includes only: Falls');
});

it('does not print a medication past its endDate as current', () => {
  const medication = buildStoredRecord(
    'medication',
    { medicationName: 'Amoxicillin', status: 'current', endDate: '2025-03-12' },
    flagged,
  );

  expect(listPrintoutLines(buildTimelinePrintout(buildContent([medication]), null, TODAY))).toEqual(
    ['# 2025', 'Mar 5 | Amoxicillin · Medication | Status: Ended | End date: Mar 12, 2025'],
  );
});

it('states that an empty timeline has no entries', () => {
  expect(listPrintoutLines(buildTimelinePrintout(buildContent([]), null, TODAY))).toEqual([
    'Nothing is on the timeline yet.',
  ]);
});
