import { DeviceError } from '@hearthfile/device';
import { getControl, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import { createSampleScene } from '../createSampleScene';
import { openEmptyProfile } from '../openEmptyProfile';
import type { SceneContext, Scenes } from '../Scene';

async function openExport({ page, phone }: SceneContext): Promise<void> {
  await phone.openSampleFamily();
  await tapButtons(page, 'Rosa Rivera', 'Share');
  await waitForText(page, 'Whole profile');
}

export const scenes: Scenes = {
  'whole-profile': openExport,

  parts: async (context) => {
    const { page } = context;
    await openExport(context);
    await getControl(page, 'radio', 'Choose parts').click();
    await tapButtons(page, 'Choose from Medical');
    await getControl(page, 'checkbox', 'Allergies').click();
    await getControl(page, 'checkbox', 'Medications').click();
    await tapButtons(page, 'Choose from Allergies');
  },

  empty: async ({ page, phone }) => {
    await openEmptyProfile(page, phone);
    await tapButtons(page, 'Share');
    await waitForText(page, 'Nothing to share yet');
  },

  record: createSampleScene(
    ['Maya Rivera', 'IDs', 'Passport', 'Share record'],
    'Include attachments',
  ),

  timeline: createSampleScene(['Rosa Rivera', 'Timeline', 'Export timeline'], '1 page'),

  progress: async (context) => {
    await openExport(context);
    context.phone.holdCalls('htmlToPdfConverter.convertHtml', /<footer>/);
    await tapButtons(context.page, 'Preview');
    await context.page.locator('[role="progressbar"][aria-valuenow="50"]').waitFor();
  },

  failed: async (context) => {
    await openExport(context);
    context.phone.failCalls('htmlToPdfConverter.convertHtml', new Error('conversion timed out'));
    await tapButtons(context.page, 'Preview');
    await waitForText(context.page, 'Couldn’t make the PDF');
  },

  preview: async (context) => {
    await openExport(context);
    await tapButtons(context.page, 'Preview');
    await waitForText(context.page, /\d pages/);
  },

  'attachment-omitted': async (context) => {
    await openExport(context);
    context.phone.failCalls(
      'imageResizer.resizeImage',
      new DeviceError('unsupportedFile', 'truncated JPEG'),
    );
    await getControl(context.page, 'switch', 'Include attachments').click();
    await tapButtons(context.page, 'Preview');
    await waitForText(context.page, /left out/);
  },
};
