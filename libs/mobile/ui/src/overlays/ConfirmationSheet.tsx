import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before something is deleted or discarded. Either answer closes it. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="plain" label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
