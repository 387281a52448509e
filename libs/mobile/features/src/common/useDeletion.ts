import { useShowToast } from '@hearthfile/ui';
import type { Deletion, Vault } from '@hearthfile/vault';

import { useVaultMutation } from '../app/vaultQueries';

/** Returns the function that deletes an item, calls `onDeleted` and offers Undo. */
export function useDeletion(
  itemName: string,
  deleteItem: (vault: Vault) => Promise<Deletion>,
  onDeleted: () => void,
): () => void {
  const showToast = useShowToast();

  function undoDeletion(deletion: Deletion): void {
    deletion.undoDeletion().catch(() =>
      showToast({
        isError: true,
        message: 'Couldn’t undo. Bring it back from a restore point in Settings.',
      }),
    );
  }

  return useVaultMutation(deleteItem, (deletion) => {
    onDeleted();
    showToast({
      message: `${itemName} deleted`,
      action: { label: 'Undo', onPress: () => undoDeletion(deletion) },
    });
  }).mutate;
}
