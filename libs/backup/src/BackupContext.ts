import type { DeviceServices } from '@hearthfile/device';
import type { CategoryCode } from '@hearthfile/domain';
import type { Vault } from '@hearthfile/vault';

import type { DriveClient } from './drive/DriveClient';
import type { KeyManager } from './keys/createKeyManager';

export type BackupServices = Pick<
  DeviceServices,
  'cloudAccount' | 'cloudDrive' | 'crypto' | 'keyStore' | 'passwordManager'
>;

/** The one setting that a backup includes. It is stored outside the vault's database. */
export interface HiddenCategoriesSetting {
  getHiddenCategories(): CategoryCode[];
  setHiddenCategories(hiddenCategories: CategoryCode[]): void;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}

/** The dependencies of every backup and restore operation. */
export interface BackupContext {
  services: BackupServices;
  vault: Vault;
  settings: HiddenCategoriesSetting;
  drive: DriveClient;
  keys: KeyManager;
}

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}
