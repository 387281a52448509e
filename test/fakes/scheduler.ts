import {
  createNotificationScheduler,
  type InMemoryScheduler,
} from '@hearthfile/dev/stand-ins/notificationScheduler';
import { createPhoneControls, type PhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import type { NotificationPermission } from '@hearthfile/device';

export interface FakeScheduler extends InMemoryScheduler {
  setPermission(permission: NotificationPermission): void;
}

/** The dev stand-in, with a Jest spy on each method that changes state. */
export function createFakeScheduler(
  controls: PhoneControls = createPhoneControls(),
): FakeScheduler {
  const scheduler = createNotificationScheduler(controls);
  jest.spyOn(scheduler, 'requestPermission');
  jest.spyOn(scheduler, 'scheduleNotification');
  jest.spyOn(scheduler, 'cancelNotification');

  return Object.assign(scheduler, {
    setPermission(permission: NotificationPermission) {
      controls.notificationPermission = permission;
    },
  });
}
