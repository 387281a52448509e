import type { NotificationScheduler } from '@hearthfile/device';
import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

/** Starts to collect taps, and returns the function that subscribes to them. */
export function observeNotificationTaps(): NotificationScheduler['subscribeToTaps'] {
  const listeners = new Set<(recordId: string) => void>();
  const reportedTapKeys = new Set<string>();
  let pendingRecordId: string | null = null;

  function reportTap(notification: Notification | undefined): void {
    const { recordId, fireAt } = notification?.data ?? {};
    if (typeof recordId !== 'string') return;

    // The tap that launches the app can arrive both as an event and as the initial notification.
    const tapKey = `${recordId} ${String(fireAt)}`;
    if (reportedTapKeys.has(tapKey)) return;
    reportedTapKeys.add(tapKey);

    if (listeners.size === 0) pendingRecordId = recordId;
    listeners.forEach((listener) => listener(recordId));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));

  return (listener) => {
    listeners.add(listener);
    if (pendingRecordId !== null) listener(pendingRecordId);
    pendingRecordId = null;
    return () => {
      listeners.delete(listener);
    };
  };
}
