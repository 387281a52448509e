import type { NotificationScheduler } from '@hearthfile/device';

export interface NotificationTaps extends Pick<NotificationScheduler, 'subscribeToTaps'> {
  /** Without a subscriber, this is the tap that launches the app: the next subscriber receives it. */
  tapNotification(recordId: string): void;
}

export function createNotificationTaps(): NotificationTaps {
  const listeners = new Set<(recordId: string) => void>();
  let launchRecordId: string | null = null;

  return {
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchRecordId !== null) listener(launchRecordId);
      launchRecordId = null;
      return () => {
        listeners.delete(listener);
      };
    },

    tapNotification(recordId) {
      if (listeners.size === 0) launchRecordId = recordId;
      for (const listener of listeners) listener(recordId);
    },
  };
}
