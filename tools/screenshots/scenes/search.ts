import { selectTab, waitForText } from '@hearthfile/test/e2e/support/actions';
import { DEFAULT_SEARCH_LIMIT } from '@hearthfile/vault';

import type { Scene, Scenes } from '../Scene';

const openSearch: Scene = async ({ page, phone }) => {
  await phone.openSampleFamily();
  await selectTab(page, 'Search');
  await waitForText(page, 'Find anything');
};

function createSearchScene(query: string, expectedText: string): Scene {
  return async (context) => {
    await openSearch(context);
    await context.page.getByRole('searchbox').fill(query);
    await context.page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  };
}

export const scenes: Scenes = {
  start: openSearch,
  results: createSearchScene('lakeside', 'Dr. Amara Osei'),
  masked: createSearchScene('passport number', '••••'),
  profile: createSearchScene('rosa', 'Person profile'),
  'no-results': createSearchScene('zebra', 'No results'),

  truncated: async (context) => {
    await createSearchScene('medical', 'best matches')(context);
    const { page } = context;
    // The list renders its last rows after the first scroll.
    await page
      .getByRole('button')
      .nth(DEFAULT_SEARCH_LIMIT + 2)
      .waitFor();
    await page.getByText('Show more').scrollIntoViewIfNeeded();
  },

  error: async (context) => {
    await openSearch(context);
    context.phone.failCalls('sqlDatabase.execute', new Error('I/O error'), /wordIndex/);
    await context.page.getByRole('searchbox').fill('lakeside');
    await waitForText(context.page, 'Couldn’t load this');
  },
};
