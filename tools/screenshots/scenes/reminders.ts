import { selectTab, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';

import type { Scene, Scenes } from '../Scene';

const REMINDERS_QUERY_PATTERN = /JOIN reminders/;

const openHome: Scene = async ({ page, phone }) => {
  await phone.openSampleFamily();
  await waitForText(page, 'need attention');
};

const openReminders: Scene = async (context) => {
  await openHome(context);
  await selectTab(context.page, 'Reminders');
  await waitForText(context.page, 'Due now');
};

const dismissReminder: Scene = async (context) => {
  await openReminders(context);
  await tapButtons(context.page, 'Edit', 'Dismiss Rabies');
  await waitForText(context.page, 'Reminder dismissed');
};

const openDismissed: Scene = async (context) => {
  await dismissReminder(context);
  await tapButtons(context.page, 'Dismissed');
  await waitForText(context.page, 'Turn on');
};

export const scenes: Scenes = {
  home: openHome,
  list: openReminders,
  editing: dismissReminder,
  dismissed: openDismissed,

  'dismissed-empty': async (context) => {
    await openDismissed(context);
    await tapButtons(context.page, 'Turn on');
    await waitForText(context.page, 'Nothing dismissed');
  },

  denied: async (context) => {
    context.phone.controls.notificationPermission = 'denied';
    await openReminders(context);
    await waitForText(context.page, 'Open settings');
  },

  empty: async ({ page, phone }) => {
    await phone.launchAndUnlockApp();
    await tapButtons(page, 'Get started');
    await selectTab(page, 'Reminders');
    await waitForText(page, 'Nothing coming up');
  },

  loading: async (context) => {
    await openHome(context);
    context.phone.holdCalls('sqlDatabase.execute', REMINDERS_QUERY_PATTERN);
    await selectTab(context.page, 'Reminders');
    await context.page.getByLabel('Loading').waitFor();
  },

  error: async (context) => {
    await openHome(context);
    context.phone.failCalls('sqlDatabase.execute', new Error('I/O error'), REMINDERS_QUERY_PATTERN);
    await selectTab(context.page, 'Reminders');
    await waitForText(context.page, 'Couldn’t load this');
  },
};
