import type {
  NotificationPermission,
  NotificationScheduler,
  SettingsStore,
} from '@hearthfile/device';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { observeNotificationTaps } from './observeNotificationTaps';
import {
  CHANNEL,
  listTriggerNotifications,
  restoreAndroidAlarms,
  scheduleNotification,
} from './triggerNotifications';

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';
const PERMISSION_PROMPT_MIN_API_LEVEL = 33;

/** Call this while the bundle loads: Android delivers background events before anything renders. */
export function createNotificationScheduler(settingsStore: SettingsStore): NotificationScheduler {
  let hasRestoredAlarms = false;

  /** Android reports DENIED both before its prompt and after a refusal. */
  async function canPromptOnAndroid(): Promise<boolean> {
    const hasPrompt =
      Platform.OS === 'android' && Platform.Version >= PERMISSION_PROMPT_MIN_API_LEVEL;
    return hasPrompt && (await settingsStore.getItem(PERMISSION_REQUESTED_KEY)) === null;
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return (await canPromptOnAndroid()) ? 'undetermined' : 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    scheduleNotification,
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    subscribeToTaps: observeNotificationTaps(),

    async requestPermission() {
      await notifee.requestPermission();
      await settingsStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    async listPendingNotifications() {
      if (!hasRestoredAlarms) await restoreAndroidAlarms();
      hasRestoredAlarms = true;
      return listTriggerNotifications();
    },
  };
}
