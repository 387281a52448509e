export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  /** The record that opens when the user taps the notification. */
  recordId: string;
  title: string;
  body: string;
  /** An ISO 8601 instant. */
  fireAt: string;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification of the same id. Rejects when `fireAt` is not in the future. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (recordId: string) => void): () => void;
}
