import type { NotificationScheduler, ScheduledNotification } from '@hearthfile/device';

import { createNotificationTaps, type NotificationTaps } from './notificationTaps';
import type { PhoneControls } from './phoneControls';

export interface InMemoryScheduler extends NotificationScheduler, NotificationTaps {
  pendingNotifications: ScheduledNotification[];
}

export function createNotificationScheduler(controls: PhoneControls): InMemoryScheduler {
  function omitNotification(id: string): ScheduledNotification[] {
    return scheduler.pendingNotifications.filter((notification) => notification.id !== id);
  }

  const scheduler: InMemoryScheduler = {
    ...createNotificationTaps(),
    pendingNotifications: [],

    async getPermission() {
      return controls.notificationPermission;
    },

    async requestPermission() {
      if (controls.notificationPermission === 'undetermined') {
        controls.notificationPermission = controls.shouldAcceptPrompts ? 'granted' : 'denied';
      }
      return controls.notificationPermission;
    },

    async listPendingNotifications() {
      return [...scheduler.pendingNotifications];
    },

    async scheduleNotification(notification) {
      if (Date.parse(notification.fireAt) <= Date.now()) {
        throw new RangeError(`fireAt ${notification.fireAt} is not in the future`);
      }
      scheduler.pendingNotifications = [...omitNotification(notification.id), notification];
    },

    async cancelNotification(id) {
      scheduler.pendingNotifications = omitNotification(id);
    },
  };
  return scheduler;
}
