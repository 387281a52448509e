import { Screen, SheetHost } from '@hearthfile/ui';
import { openVault } from '@hearthfile/vault';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useServices } from './AppRuntime';
import { VaultErrorScreen } from './VaultErrorScreen';
import { useVaultInvalidation, VaultContext } from './vaultQueries';

/** Opens the vault, and renders its children once that has succeeded. */
export function VaultProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const {
    data: vault,
    error,
    refetch,
  } = useQuery({ queryKey: ['openVault'], queryFn: () => openVault(services), gcTime: Infinity });
  useVaultInvalidation(vault);

  if (error) {
    return (
      <SheetHost>
        <VaultErrorScreen error={error} onRetry={() => void refetch()} />
      </SheetHost>
    );
  }
  if (!vault) return <Screen>{null}</Screen>;
  return <VaultContext value={vault}>{children}</VaultContext>;
}
