import { useEffect, useState } from 'react';

import { useBackupStatus, useDriveName } from '../useBackup';
import { describeStatus, type StatusTexts } from './describeStatus';

const REFRESH_INTERVAL_MS = 30_000;

/** Renders again periodically, so that "just now" becomes "1 minute ago". */
export function useBackupStatusTexts(): StatusTexts {
  const [, setRefreshCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setRefreshCount((count) => count + 1), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const status = useBackupStatus((state) => state);
  return describeStatus(status, useDriveName(), new Date());
}
