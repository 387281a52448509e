import type { NotificationPermission } from '@hearthfile/device';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../app/AppRuntime';

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notificationScheduler } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationScheduler.getPermission(),
  });
}
