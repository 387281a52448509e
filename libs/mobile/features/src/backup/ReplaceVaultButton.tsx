import { Button, ConfirmationSheet, useShowToast } from '@hearthfile/ui';
import { archiveUnreadableVault } from '@hearthfile/vault';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useServices, useSettingsStore } from '../app/AppRuntime';

/** Archives an unreadable vault and returns to First run, which then finds its backups. */
export function ReplaceVaultButton({ onArchive }: { onArchive: () => void }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const archival = useMutation({
    mutationFn: () => archiveUnreadableVault(services),
    onSuccess() {
      settingsStore.setState({ isFirstRunComplete: false });
      onArchive();
    },
    onError: () =>
      showToast({
        message: 'Couldn’t start a restore. Restart this phone, then try again.',
        isError: true,
      }),
  });

  return (
    <>
      <Button
        variant="secondary"
        label="Restore from a backup"
        isBusy={archival.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Restore from a backup?"
          message="The vault that won’t open is set aside on this phone, not deleted. Anything you added after your last backup won’t be in the restored vault."
          confirmLabel="Set it aside and continue"
          onConfirm={() => archival.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
