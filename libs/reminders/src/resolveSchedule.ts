import type { ScheduledNotification } from '@hearthfile/device';
import { computeFireAt } from '@hearthfile/domain';
import type { ReminderSchedule, ReminderSummary } from '@hearthfile/vault';

/** UTC-12 to UTC+14. */
const MAX_TIME_ZONE_SHIFT_MS = 26 * 60 * 60 * 1000;

function hasFired({ state, notificationId, fireAt }: ReminderSummary, now: Date): boolean {
  return state === 'delivered' || (notificationId !== null && new Date(fireAt) <= now);
}

/** The `fireAt` and `state` of `reminder` in the current time zone. */
export function resolveSchedule(
  reminder: ReminderSummary,
  pendingNotification: ScheduledNotification | undefined,
  now: Date,
): Omit<ReminderSchedule, 'notificationId'> {
  const fireInstant = computeFireAt(reminder.expiresOn, reminder.reminderDays);
  const fireAt = fireInstant.toISOString();
  const remainingMs = fireInstant.getTime() - now.getTime();
  if (reminder.state === 'dismissed') return { fireAt, state: 'dismissed' };

  if (pendingNotification) {
    // After travel eastward, or with an inexact alarm, 09:00 passes before the notification fires.
    const isLate = remainingMs <= 0 && reminder.notificationId !== null;
    if (isLate) return { fireAt: reminder.fireAt, state: 'scheduled' };
  } else if (hasFired(reminder, now) && remainingMs <= MAX_TIME_ZONE_SHIFT_MS) {
    // After travel westward, the same 09:00 is in the future again.
    return { fireAt, state: 'delivered' };
  }
  return { fireAt, state: remainingMs > 0 ? 'scheduled' : 'invalid' };
}
