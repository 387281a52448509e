import {
  getRecordSubtitle,
  getRecordTitle,
  getShortName,
  type VaultRecord,
} from '@hearthfile/domain';
import { Button, Card, Row, Sheet } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { RecordTypeTile } from '../../common/CatalogTile';
import { useAssignedScanSession } from '../ScanSession';

interface UpdateOfferSheetProps {
  record: VaultRecord;
  /** Receives the id of the record to update, or undefined to add a new one. */
  onAnswer: (recordId: string | undefined) => void;
  onClose: () => void;
}

export function UpdateOfferSheet({ record, onAnswer, onClose }: UpdateOfferSheetProps): ReactNode {
  const { profile, recordType } = useAssignedScanSession();

  function answerOffer(recordId: string | undefined): void {
    onClose();
    onAnswer(recordId);
  }

  return (
    <Sheet
      title={`${getShortName(profile)} already has one of these`}
      message="If this scan replaces it, update it. The old details stay in its change history."
      onClose={onClose}
    >
      <Card>
        <Row
          leading={<RecordTypeTile recordType={recordType} />}
          title={getRecordTitle(record)}
          subtitle={getRecordSubtitle(record)}
        />
      </Card>
      <Button label="Update it" onPress={() => answerOffer(record.id)} />
      <Button
        variant="secondary"
        label="Add as a new record"
        onPress={() => answerOffer(undefined)}
      />
    </Sheet>
  );
}
