import type { SampleFileName } from '@hearthfile/dev/samples/sampleFileNames';
import { DeviceError } from '@hearthfile/device';
import {
  getControl,
  selectTab,
  tapButtons,
  waitForText,
} from '@hearthfile/test/e2e/support/actions';

import type { Scene, Scenes } from '../Scene';

function createScanScene(
  cameraSample: SampleFileName,
  buttonNames: string[],
  expectedText: string,
): Scene {
  return async ({ page, phone }) => {
    await phone.openSampleFamily();
    phone.controls.cameraSample = cameraSample;
    await selectTab(page, 'Scan');
    await tapButtons(page, 'Take a photo', ...buttonNames);
    await waitForText(page, expectedText);
  };
}

const LICENSE_FILE_NAME = 'drivers-license-front.jpg';
const showAssignment = createScanScene(LICENSE_FILE_NAME, [], 'Looks like');

export const scenes: Scenes = {
  source: async ({ page, phone }) => {
    await phone.openSampleFamily();
    await selectTab(page, 'Scan');
    await waitForText(page, 'Take a photo');
  },

  'camera-denied': async (context) => {
    context.phone.controls.isCameraDenied = true;
    await createScanScene(LICENSE_FILE_NAME, [], 'Open settings')(context);
  },

  refused: async (context) => {
    context.phone.failCalls(
      'imageResizer.resizeImage',
      new DeviceError('unsupportedFile', 'Truncated JPEG'),
    );
    await createScanScene(LICENSE_FILE_NAME, [], 'Couldn’t add that')(context);
  },

  reading: async (context) => {
    context.phone.holdCalls('textRecognizer.recognizeText');
    await createScanScene(LICENSE_FILE_NAME, [], 'Reading your document')(context);
  },

  assignment: showAssignment,
  'update-offer': createScanScene(LICENSE_FILE_NAME, ['Review details'], 'Update it'),
  review: createScanScene('prescription-label.jpg', ['Review details'], 'filled in'),

  'review-other-holder': async (context) => {
    await showAssignment(context);
    await getControl(context.page, 'radio', 'Maya').click();
    await tapButtons(context.page, 'Review details');
    await waitForText(context.page, 'Is this Maya’s?');
  },

  'ambiguous-date': createScanScene(
    'membership-card.jpg',
    ['Review details', 'Update it'],
    'can be read two ways',
  ),
  checklist: createScanScene('vaccination-record.jpg', ['Review details'], 'Already saved'),
  enlarged: createScanScene('vaccination-record.jpg', ['Review details', 'Enlarge'], 'Close'),
  'medication-offer': createScanScene(
    'prescription-label.jpg',
    ['Review details', 'Save'],
    'Not now',
  ),
  unreadable: async (context) => {
    await createScanScene('blank-photo.jpg', [], 'Save as')(context);
    await getControl(context.page, 'radio', 'Maya').click();
    await tapButtons(context.page, 'Review details');
    await waitForText(context.page, "Couldn't read details");
  },
};
