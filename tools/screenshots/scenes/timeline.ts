import { getControl, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import type { Scene, Scenes } from '../Scene';

const EVENTS_QUERY_PATTERN = /FROM historyEvents WHERE profileId/;

function createTimelineScene(
  profileName: string,
  expectedText: string,
  ...buttonNames: string[]
): Scene {
  return async ({ page, phone }) => {
    await phone.openSampleFamily();
    await page.getByRole('button', { name: profileName }).click();
    await tapButtons(page, 'Timeline');
    for (const name of buttonNames) await page.getByRole('button', { name }).click();
    await waitForText(page, expectedText);
  };
}

const openTimeline = createTimelineScene('Rosa Rivera', 'Add event');
const openNewEvent = createTimelineScene('Rosa Rivera', 'What happened', 'Add event');

export const scenes: Scenes = {
  list: openTimeline,
  empty: createTimelineScene('Alder Street', 'No history yet'),
  'new-event': openNewEvent,
  'edit-event': createTimelineScene('Rosa Rivera', 'What happened', 'Hospital stay'),
  'delete-event': createTimelineScene(
    'Rosa Rivera',
    'Delete this event?',
    'Hospital stay',
    'Delete',
  ),

  filtered: async (context) => {
    await openTimeline(context);
    await getControl(context.page, 'radio', 'Medications').click();
  },

  'event-errors': async (context) => {
    const { page } = context;
    await openNewEvent(context);
    await tapButtons(page, 'Ended');
    await page.locator('input[type=date]').fill('2020-10-01');
    await tapButtons(page, 'Done', 'Save');
    await waitForText(page, 'or later');
  },

  error: async (context) => {
    context.phone.failCalls('sqlDatabase.execute', new Error('I/O error'), EVENTS_QUERY_PATTERN);
    await createTimelineScene('Rosa Rivera', 'Couldn’t load this')(context);
  },
};
