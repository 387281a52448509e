import { getControl, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import { createSampleScene } from '../createSampleScene';
import type { Scenes } from '../Scene';

const PASSPORT_BUTTON_NAMES = ['Maya', 'IDs', 'Passport'];

const showTypePicker = createSampleScene(['Maya', 'Add record'], 'Suggested for Maya');

export const scenes: Scenes = {
  category: createSampleScene(['Rosa', 'Medical'], 'Penicillin'),
  'category-empty': createSampleScene(['Rosa', 'Travel'], 'Nothing here yet'),
  'type-picker': showTypePicker,

  'type-picker-no-match': async (context) => {
    await showTypePicker(context);
    await context.page.getByRole('searchbox').fill('spaceship');
    await waitForText(context.page, 'No record type matches');
  },

  'editor-missing-field': async (context) => {
    await showTypePicker(context);
    await tapButtons(context.page, 'Medication');
    await getControl(context.page, 'radio', 'Current').click();
    await getControl(context.page, 'checkbox', 'Add to timeline').click();
    await tapButtons(context.page, 'Save');
    await waitForText(context.page, 'Enter the medication');
  },

  editor: createSampleScene([...PASSPORT_BUTTON_NAMES, 'Edit'], 'Required'),
  'lead-time': createSampleScene([...PASSPORT_BUTTON_NAMES, 'Remind me'], 'Days before'),

  detail: async (context) => {
    await createSampleScene(PASSPORT_BUTTON_NAMES, 'Expires in 20 days')(context);
    await context.page.locator('img').waitFor({ state: 'attached' });
  },

  'detail-medication': createSampleScene(['Rosa', 'Medical', 'Apixaban'], 'Details'),
  'detail-contact': createSampleScene(['Maya', 'Medical', 'Elena'], 'Details'),
  'change-history': createSampleScene(
    ['Alder Street', 'Insurance', 'Home insurance', 'Change history'],
    'Record added',
  ),
  copy: createSampleScene([...PASSPORT_BUTTON_NAMES, 'Copy to'], 'Copy record'),
  deletion: createSampleScene([...PASSPORT_BUTTON_NAMES, 'Delete'], 'Delete record'),
  undo: createSampleScene([...PASSPORT_BUTTON_NAMES, 'Delete', 'Delete record'], 'Undo'),
};
