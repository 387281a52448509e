import { Screen, SheetHost } from '@hearthfile/ui';
import { archiveUnreadableVault } from '@hearthfile/vault';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { BackupServiceContext } from '../backup/useBackup';
import { useServices, useSettingsStore } from './AppRuntime';
import { ShowVaultErrorContext } from './CorruptionBanner';
import { openVaultSession } from './openVaultSession';
import { getVaultErrorCode, VaultErrorScreen } from './VaultErrorScreen';
import { useVaultInvalidation, VaultContext } from './vaultQueries';

/** Opens the vault, and renders its children unless that fails or a corrupt page is read. */
export function VaultProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();
  const { data: session, error } = useQuery({
    queryKey: ['vaultSession'],
    queryFn: () => openVaultSession(services, settingsStore),
    gcTime: Infinity,
  });
  const [isCorrupt, setIsCorrupt] = useState(false);
  // Set by a retry, so that the next background read of the page does not end the new session.
  const [isCorruptionAcknowledged, setIsCorruptionAcknowledged] = useState(false);
  useVaultInvalidation(session?.vault);
  useEffect(() => session?.vault.subscribeToCorruption(() => setIsCorrupt(true)), [session]);

  async function openNextSession(): Promise<void> {
    // Also drops every result that was read from the closed vault.
    await queryClient.resetQueries();
    setIsCorrupt(false);
  }

  async function reopenVault(): Promise<void> {
    await session?.close();
    await openNextSession();
    setIsCorruptionAcknowledged(isCorrupt);
  }

  /** Returns to First run, which then finds the archived vault's backups. */
  async function replaceVault(): Promise<void> {
    await session?.close();
    await archiveUnreadableVault(services);
    settingsStore.setState({ isFirstRunComplete: false, lastTab: 'HomeTab' });
    await openNextSession();
    setIsCorruptionAcknowledged(false);
  }

  if (error || (isCorrupt && !isCorruptionAcknowledged)) {
    return (
      <SheetHost>
        <VaultErrorScreen
          code={error ? getVaultErrorCode(error) : 'corruptPage'}
          onRetry={reopenVault}
          onReplace={replaceVault}
        />
      </SheetHost>
    );
  }
  if (!session) return <Screen>{null}</Screen>;
  return (
    <VaultContext value={session.vault}>
      <BackupServiceContext value={session.backup}>
        <ShowVaultErrorContext value={isCorrupt ? () => setIsCorruptionAcknowledged(false) : null}>
          {children}
        </ShowVaultErrorContext>
      </BackupServiceContext>
    </VaultContext>
  );
}
