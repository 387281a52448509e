import { Button, ConfirmationSheet } from '@hearthfile/ui';
import { type ReactNode, useState } from 'react';

interface ReplaceVaultButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onConfirm: () => void;
}

/** Asks before an unreadable vault is archived. */
export function ReplaceVaultButton({
  onConfirm,
  ...buttonProps
}: ReplaceVaultButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        label="Restore from a backup"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Restore from a backup?"
          message="The vault on this phone is set aside, not deleted. Anything you added after your last backup won’t be in the restored vault."
          confirmLabel="Set it aside and continue"
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
