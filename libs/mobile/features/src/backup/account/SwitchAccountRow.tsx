import { type Action, Button, Row, Sheet } from '@hearthfile/ui';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { type ReactNode, useState } from 'react';

/** Asks first, because the vault is uploaded to the chosen account at once. */
export function SwitchAccountRow({ action }: { action: Action }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function handleConfirm(): void {
    closeSheet();
    action.onPress();
  }

  return (
    <>
      <Row
        icon={CircleUserRound}
        title={action.label}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={`${action.label}?`}
          message="Your vault will be backed up to the account you choose. Earlier backups stay in the account you use now."
          onClose={closeSheet}
        >
          <Button label="Choose account" onPress={handleConfirm} />
          <Button variant="plain" label="Cancel" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
