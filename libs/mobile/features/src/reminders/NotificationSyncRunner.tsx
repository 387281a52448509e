import { isDeviceError } from '@hearthfile/device';
import { type NotificationSync, startNotificationSync } from '@hearthfile/reminders';
import { useShowToast } from '@hearthfile/ui';
import { useEffect, useRef } from 'react';

import { useServices } from '../app/AppRuntime';
import { useAppStateListener } from '../app/useAppStateListener';
import { useVault } from '../app/vaultQueries';
import { useNotificationPermission } from './useNotificationPermission';

/** While mounted, syncs after each vault change, activation and change of the permission. */
export function NotificationSyncRunner(): null {
  const vault = useVault();
  const { notificationScheduler: scheduler } = useServices();
  const showToast = useShowToast();
  const { data: permission, refetch: refetchPermission } = useNotificationPermission();
  const syncRef = useRef<NotificationSync>(null);

  useEffect(() => {
    function onError(error: unknown): void {
      // `VaultProvider` reports a corrupt page.
      if (isDeviceError(error, 'databaseUnreadable')) return;
      showToast({ message: 'Couldn’t set up notifications for your reminders.', isError: true });
    }
    syncRef.current = startNotificationSync({ vault, scheduler, onError });
    return syncRef.current.stopSync;
  }, [scheduler, showToast, vault]);

  useEffect(() => {
    if (permission === 'granted') void syncRef.current?.requestSync();
  }, [permission]);

  useAppStateListener((appState) => {
    if (appState !== 'active') return;
    void refetchPermission();
    void syncRef.current?.requestSync();
  });

  return null;
}
