import { Card, ConfirmationSheet, Row } from '@hearthfile/ui';
import type { HistoryEventDetail } from '@hearthfile/vault';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { describeDeletion } from '../common/describeDeletion';
import { useDeletion } from '../common/useDeletion';
import { useAppNavigation } from '../navigation/routes';

export function DeleteEventRow({ event, documents }: HistoryEventDetail): ReactNode {
  const navigation = useAppNavigation();
  const form = useFormContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteEvent = useDeletion(
    'Event',
    (vault) => vault.deletions.deleteEvent(event.id),
    navigation.goBack,
  );

  function handleConfirm(): void {
    // Otherwise, leaving the editor would ask whether to discard its changes.
    form.reset();
    deleteEvent();
  }

  return (
    <>
      <Card>
        <Row
          icon={Trash}
          title="Delete"
          titleColor="danger"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this event?"
          message={describeDeletion(documents.length)}
          confirmLabel="Delete event"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
