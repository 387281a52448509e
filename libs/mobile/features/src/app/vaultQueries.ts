import { isDeviceError } from '@hearthfile/device';
import { useShowToast } from '@hearthfile/ui';
import type { Vault } from '@hearthfile/vault';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useEffect } from 'react';

import { DISK_FULL_MESSAGE } from '../common/diskFullMessage';
import { useRequiredContext } from './useRequiredContext';

/** The prefix of every query that the vault's change event refreshes. */
export const VAULT_QUERY_KEY = 'vault';

export const VaultContext = createContext<Vault | null>(null);

export function useVault(): Vault {
  return useRequiredContext(VaultContext, 'VaultProvider');
}

export function useVaultInvalidation(vault: Vault | undefined): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      vault?.subscribeToChanges(() => {
        const queryKey = [VAULT_QUERY_KEY];
        // Dropped, not just invalidated: an editor must never start from a stale result.
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        void queryClient.invalidateQueries({ queryKey });
      }),
    [queryClient, vault],
  );
}

/** `key` names the query and lists every argument that `readData` uses. */
export function useVaultQuery<Data>(
  key: readonly unknown[],
  readData: (vault: Vault) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const vault = useVault();
  return useQuery({
    queryKey: [VAULT_QUERY_KEY, ...key],
    queryFn: () => readData(vault),
    ...options,
  });
}

function describeSaveError(error: unknown): string {
  return isDeviceError(error, 'diskFull')
    ? DISK_FULL_MESSAGE
    : 'Couldn’t save that. Please try again.';
}

/** A write whose failure is shown as a toast. */
export function useVaultMutation<Result, Input = void>(
  writeData: (vault: Vault, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const vault = useVault();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => writeData(vault, input),
    onSuccess,
    onError: (error) => showToast({ message: describeSaveError(error), isError: true }),
  });
}
