import { brandColors } from '@hearthfile/design-tokens';
import type { ScheduledNotification } from '@hearthfile/device';
import notifee, { AlarmType, AndroidVisibility, TriggerType } from '@notifee/react-native';
import { escape, unescape } from 'es-toolkit';
import { Platform } from 'react-native';

export const CHANNEL = {
  id: 'reminders',
  name: 'Expiration reminders',
  sound: 'default',
  visibility: AndroidVisibility.PRIVATE,
};

/** Notifee parses the title and body as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function decodeText(text: string): string {
  return Platform.OS === 'android' ? unescape(text) : text;
}

export async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, recordId, title, body, fireAt } = notification;
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: { recordId, fireAt },
      android: {
        channelId: CHANNEL.id,
        color: brandColors.heart,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(fireAt),
      // An inexact alarm needs no permission, and this type still fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export async function listTriggerNotifications(): Promise<ScheduledNotification[]> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications.map(({ notification: { id = '', title = '', body = '', data } }) => ({
    id,
    title: decodeText(title),
    body: decodeText(body),
    recordId: String(data?.recordId),
    fireAt: String(data?.fireAt),
  }));
}

/** A force stop on Android cancels every alarm, yet Notifee's database still lists them. */
export async function restoreAndroidAlarms(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const notifications = await listTriggerNotifications();
  const futureNotifications = notifications.filter(({ fireAt }) => new Date(fireAt) > new Date());
  await Promise.all(futureNotifications.map(scheduleNotification));
}
