import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../app/AppRuntime';
import { useOpenPage } from '../navigation/useOpenPage';

/** Opens the record of a tapped notification. While the app is locked, the gate covers it. */
export function useNotificationTaps(): void {
  const { notificationScheduler } = useServices();
  const openPage = useOpenPage();
  const openRecord = useEffectEvent((recordId: string) => openPage('Record', { recordId }));

  useEffect(
    () => notificationScheduler.subscribeToTaps((recordId) => openRecord(recordId)),
    [notificationScheduler],
  );
}
