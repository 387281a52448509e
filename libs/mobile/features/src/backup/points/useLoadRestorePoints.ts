import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBackup, useBackupStatus } from '../useBackup';

export const RESTORE_POINTS_QUERY_KEY = 'restorePoints';

/** Loads the points into the status store, and reloads when `pauseReason` or the offer changes. */
export function useLoadRestorePoints(): UseQueryResult<null> {
  const backup = useBackup();
  const pauseReason = useBackupStatus((status) => status.pauseReason);
  const offerId = useBackupStatus((status) => status.restoreOffer?.id);
  return useQuery({
    queryKey: [RESTORE_POINTS_QUERY_KEY, pauseReason, offerId],
    queryFn: () => backup.loadRestorePoints().then(() => null),
    staleTime: 0,
    gcTime: 0,
  });
}
