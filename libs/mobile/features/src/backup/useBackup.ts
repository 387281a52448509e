import type { BackupService, BackupStatus } from '@hearthfile/backup';
import type { CloudProvider } from '@hearthfile/device';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../app/useRequiredContext';

const DRIVE_NAMES = { iCloudDrive: 'iCloud Drive', googleDrive: 'Google Drive' } satisfies Record<
  CloudProvider,
  string
>;

export const BackupServiceContext = createContext<BackupService | null>(null);

export function useBackup(): BackupService {
  return useRequiredContext(BackupServiceContext, 'VaultProvider');
}

export function useBackupStatus<Slice>(selectSlice: (status: BackupStatus) => Slice): Slice {
  return useStore(useBackup().statusStore, selectSlice);
}

export function useDriveName(): string {
  return useBackupStatus(({ account }) =>
    account ? DRIVE_NAMES[account.provider] : 'cloud drive',
  );
}

export function useIsGoogleDriveConnected(): boolean {
  return useBackupStatus(
    ({ account }) => account?.provider === 'googleDrive' && !account.isConsentRequired,
  );
}
