import { Banner } from '@hearthfile/ui';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useCallback } from 'react';

import { useServices } from '../app/AppRuntime';
import { useNotificationPermission } from './useNotificationPermission';

/** Before the system has asked, it appears only if there is something to be notified of. */
export function PermissionBanner({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const { notificationScheduler, systemSettings } = useServices();
  const { data: permission, refetch } = useNotificationPermission();
  const { mutate: openSettings } = useMutation({
    mutationFn: () => systemSettings.openAppSettings(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSettled: () => refetch(),
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const isDenied = permission === 'denied';
  const canRequest = permission === 'undetermined' && hasReminders;
  if (!isDenied && !canRequest) return null;

  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      message="Notifications are off, so reminders only show here."
      action={
        isDenied
          ? { label: 'Open settings', onPress: openSettings }
          : { label: 'Turn on notifications', onPress: requestPermission }
      }
    />
  );
}
