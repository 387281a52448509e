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

/** Opens the vault, and renders its children once that has succeeded. */
export function VaultProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();
  const { data: session, error } = useQuery({
    queryKey: ['vaultSession'],
    queryFn: () => openVaultSession(services, settingsStore),
    gcTime: Infinity,
  });
  // Only the user moves from `detected` to `reviewing`, because that unmounts any open form.
  const [corruptionState, setCorruptionState] = useState<'detected' | 'reviewing' | null>(null);
  useVaultInvalidation(session?.vault);
  useEffect(
    () =>
      session?.vault.subscribeToCorruption(() =>
        setCorruptionState((state) => state ?? 'detected'),
      ),
    [session],
  );

  async function openNextSession(): Promise<void> {
    // Also drops every result that was read from the closed vault.
    await queryClient.resetQueries();
    setCorruptionState(null);
  }

  async function reopenVault(): Promise<void> {
    await session?.close();
    await openNextSession();
  }

  /** Returns to First run, which then finds the archived vault's backups. */
  async function replaceVault(): Promise<void> {
    await session?.close();
    await archiveUnreadableVault(services);
    settingsStore.setState({ isFirstRunComplete: false, lastTab: 'HomeTab' });
    await openNextSession();
  }

  if (error || corruptionState === 'reviewing') {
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
        <ShowVaultErrorContext value={corruptionState && (() => setCorruptionState('reviewing'))}>
          {children}
        </ShowVaultErrorContext>
      </BackupServiceContext>
    </VaultContext>
  );
}
