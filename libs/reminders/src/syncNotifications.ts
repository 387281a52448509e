import type { NotificationScheduler, ScheduledNotification } from '@hearthfile/device';
import type { Vault } from '@hearthfile/vault';
import { isEqual, keyBy, sortBy } from 'es-toolkit';

import { buildNotification } from './buildNotification';
import { resolveSchedule } from './resolveSchedule';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_PENDING_NOTIFICATION_COUNT = 48;

/** Resolves the ids of the notifications that are pending afterwards. */
async function applyNotifications(
  scheduler: NotificationScheduler,
  pendingById: Record<string, ScheduledNotification>,
  expectedNotifications: readonly ScheduledNotification[],
): Promise<Set<string>> {
  const pendingIds = new Set(Object.keys(pendingById));
  for (const id of Object.keys(pendingById)) {
    if (expectedNotifications.some((notification) => notification.id === id)) continue;
    await scheduler.cancelNotification(id);
    pendingIds.delete(id);
  }
  if ((await scheduler.getPermission()) !== 'granted') return pendingIds;

  for (const notification of expectedNotifications) {
    const isUpToDate = isEqual(notification, pendingById[notification.id]);
    if (isUpToDate || new Date(notification.fireAt) <= new Date()) continue;
    await scheduler.scheduleNotification(notification);
    pendingIds.add(notification.id);
  }
  return pendingIds;
}

/** Reconciles the system's pending notifications with the nearest reminders. */
export async function syncNotifications(
  vault: Vault,
  scheduler: NotificationScheduler,
): Promise<void> {
  const pendingById = keyBy(await scheduler.listPendingNotifications(), ({ id }) => id);
  const reminders = await vault.reminders.listReminders();
  const profilesById = keyBy(await vault.profiles.listProfiles(), ({ id }) => id);

  const now = new Date();
  const schedules = reminders.map((reminder) => ({
    reminder,
    ...resolveSchedule(reminder, pendingById[reminder.id], now),
  }));
  const expectedNotifications = sortBy(
    schedules.filter(({ state }) => state === 'scheduled'),
    ['fireAt'],
  )
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT)
    .map(({ reminder, fireAt }) =>
      buildNotification(reminder, profilesById[reminder.profileId], fireAt),
    );
  const pendingIds = await applyNotifications(scheduler, pendingById, expectedNotifications);

  const updates = schedules.flatMap(({ reminder, fireAt, state }) => {
    const notificationId = pendingIds.has(reminder.id) ? reminder.id : null;
    const isStored =
      fireAt === reminder.fireAt &&
      state === reminder.state &&
      notificationId === reminder.notificationId;
    return isStored ? [] : [{ previous: reminder, next: { fireAt, state, notificationId } }];
  });
  await vault.reminders.updateSchedules(updates);
}
