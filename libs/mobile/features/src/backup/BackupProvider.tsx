import { BackupService, type HiddenCategoriesSetting } from '@hearthfile/backup';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices, useSettingsStore } from '../app/AppRuntime';
import { useAppStateListener } from '../app/useAppStateListener';
import { useVault } from '../app/vaultQueries';
import type { AppSettingsStore } from '../settings/loadSettingsStore';
import { SaveKeyPrompt } from './key/SaveKeyPrompt';
import { BackupServiceContext } from './useBackup';

function toHiddenCategoriesSetting(store: AppSettingsStore): HiddenCategoriesSetting {
  return {
    getHiddenCategories: () => store.getState().hiddenCategories,
    setHiddenCategories: (hiddenCategories) => store.setState({ hiddenCategories }),
    subscribeToChanges: (listener) =>
      store.subscribe((settings, previousSettings) => {
        if (settings.hiddenCategories !== previousSettings.hiddenCategories) listener();
      }),
  };
}

/** Runs the backup schedule for as long as the vault is open, locked or not. */
export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const vault = useVault();
  const settingsStore = useSettingsStore();
  const [backup] = useState(
    () => new BackupService(services, vault, toHiddenCategoriesSetting(settingsStore)),
  );

  useEffect(() => {
    void backup.start();
    return () => void backup.stop();
  }, [backup]);
  useAppStateListener((appState) => {
    if (appState === 'active') void backup.schedule.handleActivation();
    if (appState === 'background') void backup.schedule.handleBackground();
  });

  return (
    <BackupServiceContext value={backup}>
      {children}
      <SaveKeyPrompt />
    </BackupServiceContext>
  );
}
