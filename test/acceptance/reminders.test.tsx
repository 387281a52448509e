import { addDaysToToday } from '@hearthfile/dev/samples/family/SampleProfile';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, buildRecord } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { chooseDate, enterText, pressButton, pressButtons, selectTab } from './support/actions';
import { launchApp, openAppWithVault, setAppState } from './support/app';

async function openAppWithPassport(remainingDays, notificationPermission = 'granted') {
  let record;
  const phone = await openAppWithVault(async (vault) => {
    const { id } = await vault.profiles.saveProfile(buildProfile());
    record = await vault.records.saveRecord(
      buildRecord(id, { expiresOn: addDaysToToday(remainingDays) }),
    );
  }, createTestPhone({ notificationPermission }));
  return { phone, scheduler: phone.notificationScheduler, recordId: record.id };
}

async function addPassport(remainingDays, notificationPermission = 'granted') {
  const phone = await openAppWithVault(
    (vault) => vault.profiles.saveProfile(buildProfile()),
    createTestPhone({ notificationPermission }),
  );
  await pressButtons('Maya Rivera', 'Add record');
  await enterText('Search record types', 'passport');
  await pressButton('Passport');
  await enterText('Surname', 'Rivera');
  await chooseDate('Expires', addDaysToToday(remainingDays));
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Home' });
  return phone.notificationScheduler;
}

function expectPendingCount(scheduler, count) {
  return waitFor(() => expect(scheduler.pendingNotifications).toHaveLength(count));
}

it('acceptance check 5: a passport that expires within its lead time is due now, with no notification', async () => {
  const scheduler = await addPassport(20);

  await selectTab('Reminders');

  expect(await screen.findByRole('heading', { name: 'Due now' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Passport' })).toHaveTextContent(/In 20 days/);
  expect(scheduler.scheduleNotification).not.toHaveBeenCalled();
});

describe('the notification permission', () => {
  it('is requested when the first expiry is saved', async () => {
    const scheduler = await addPassport(200, 'undetermined');

    await expectPendingCount(scheduler, 1);
  });

  it('can be requested from the banner', async () => {
    const { scheduler } = await openAppWithPassport(200, 'undetermined');
    await selectTab('Reminders');

    await pressButton('Turn on notifications');

    await expectPendingCount(scheduler, 1);
  });

  it('leads to the system settings when denied', async () => {
    const { phone } = await openAppWithPassport(200, 'denied');
    await selectTab('Reminders');

    await pressButton('Open settings');

    await waitFor(() => expect(phone.systemSettings.openCount).toBe(1));
  });

  it('is not needed to open a record from the list', async () => {
    await openAppWithPassport(200, 'denied');
    await selectTab('Reminders');

    await pressButton('Passport');

    expect(await screen.findByText('Change history')).toBeVisible();
  });
});

it('rebuilds a lost notification when the app becomes active', async () => {
  const { scheduler } = await openAppWithPassport(200);
  await expectPendingCount(scheduler, 1);
  await screen.findByText('Maya Rivera');
  scheduler.pendingNotifications = [];

  await setAppState('active');

  await expectPendingCount(scheduler, 1);
});

describe('a tapped notification', () => {
  it('opens the record after a cold start and unlock', async () => {
    const { phone, scheduler, recordId } = await openAppWithPassport(20);
    screen.unmount();
    scheduler.tapNotification(recordId);
    await launchApp(phone);

    await pressButton('Unlock');

    expect(await screen.findByText('Change history')).toBeVisible();
  });

  it('shows the record only after a locked app is unlocked', async () => {
    const { scheduler, recordId } = await openAppWithPassport(20);
    await screen.findByText('Maya Rivera');
    await pressButton('Lock');

    await act(async () => scheduler.tapNotification(recordId));

    expect(screen.queryByText('Change history')).toBeNull();
    await pressButton('Unlock');
    expect(await screen.findByText('Change history')).toBeVisible();
  });
});

describe('an overdue passport', () => {
  beforeEach(() => openAppWithPassport(-6));

  async function dismissReminderInList() {
    await selectTab('Reminders');
    await pressButtons('Edit', 'Dismiss Passport');
    await screen.findByText('Nothing coming up');
  }

  it('is counted on the tab and on its profile', async () => {
    expect(await screen.findByRole('tab', { name: 'Reminders, 1 due' })).toBeVisible();
    expect(await screen.findByText('1 overdue')).toBeVisible();
  });

  it('is reached from Home', async () => {
    await pressButton('1 thing needs attention');

    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeVisible();
  });

  it('is no longer counted once it is dismissed from its record', async () => {
    await selectTab('Reminders');

    await pressButtons('Passport', 'Dismiss reminder');

    await waitFor(() => expect(screen.queryByLabelText('Reminders, 1 due')).not.toBeOnTheScreen());
  });

  it('returns when its dismissal is undone', async () => {
    await dismissReminderInList();

    await pressButton('Undo');

    expect(await screen.findByText('6 days ago')).toBeVisible();
  });

  it('can be turned on again among the dismissed reminders', async () => {
    await dismissReminderInList();

    await pressButtons('Dismissed', 'Turn on Passport');

    expect(await screen.findByRole('tab', { name: 'Reminders, 1 due' })).toBeVisible();
  });
});
