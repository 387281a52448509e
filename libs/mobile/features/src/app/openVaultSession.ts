import { BackupService, type HiddenCategoriesSetting } from '@hearthfile/backup';
import type { DeviceServices } from '@hearthfile/device';
import { openVault, type Vault } from '@hearthfile/vault';

import type { AppSettingsStore } from '../settings/loadSettingsStore';

interface VaultSession {
  vault: Vault;
  backup: BackupService;
  close(): Promise<void>;
}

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

export async function openVaultSession(
  services: DeviceServices,
  settingsStore: AppSettingsStore,
): Promise<VaultSession> {
  const vault = await openVault(services);
  const backup = new BackupService(services, vault, toHiddenCategoriesSetting(settingsStore));
  return {
    vault,
    backup,
    async close() {
      // Sessions share `sqlDatabase`, so a running backup would write to the next session's vault.
      await backup.stop();
      await vault.close();
    },
  };
}
