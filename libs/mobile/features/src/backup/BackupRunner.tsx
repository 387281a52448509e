import { useEffect } from 'react';

import { useAppStateListener } from '../app/useAppStateListener';
import { useBackup } from './useBackup';

/** Runs the backup schedule while mounted, whether the app is locked or not. */
export function BackupRunner(): null {
  const backup = useBackup();
  useEffect(() => {
    void backup.start();
    return () => void backup.stop();
  }, [backup]);
  useAppStateListener((appState) => {
    if (appState === 'active') void backup.schedule.handleActivation();
    if (appState === 'background') void backup.schedule.handleBackground();
  });
  return null;
}
