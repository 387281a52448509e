import { getPossessiveName, toMidSentenceCase } from '@hearthfile/domain';
import { Card, ConfirmationSheet, Row } from '@hearthfile/ui';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { describeDeletion } from '../../common/describeDeletion';
import { useDeletion } from '../../common/useDeletion';
import { useAppNavigation } from '../../navigation/routes';
import { useProfiles } from '../../profiles/useProfiles';
import type { LoadedRecord } from '../useRecord';
import { TransferSheet } from './TransferSheet';

export function RecordActions({ record, recordType, profile, documents }: LoadedRecord): ReactNode {
  const navigation = useAppNavigation();
  const { data: profiles = [] } = useProfiles();
  const [openSheet, setOpenSheet] = useState<'copy' | 'move' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deleteRecord = useDeletion(
    recordType.label,
    (vault) => vault.deletions.deleteRecord(record.id),
    navigation.goBack,
  );

  const targets = profiles.filter(
    ({ id, kind }) => id !== profile.id && recordType.appliesTo.includes(kind),
  );
  return (
    <>
      <Card>
        {targets.length > 0 && (
          <Row icon={Copy} title="Copy to another profile" onPress={() => setOpenSheet('copy')} />
        )}
        {targets.length > 0 && (
          <Row
            icon={ArrowRightLeft}
            title="Move to another profile"
            onPress={() => setOpenSheet('move')}
          />
        )}
        <Row
          icon={Trash}
          title="Delete"
          titleColor="danger"
          hasChevron={false}
          onPress={() => setOpenSheet('delete')}
        />
      </Card>
      {(openSheet === 'copy' || openSheet === 'move') && (
        <TransferSheet
          mode={openSheet}
          recordId={record.id}
          targets={targets}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title={`Delete ${getPossessiveName(profile)} ${toMidSentenceCase(recordType.label)} record?`}
          message={describeDeletion(documents.length)}
          confirmLabel="Delete record"
          onConfirm={deleteRecord}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
