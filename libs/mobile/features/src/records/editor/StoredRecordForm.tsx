import { getRecordType } from '@hearthfile/domain';
import { useShowToast } from '@hearthfile/ui';
import type { RecordInput } from '@hearthfile/vault';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { RecordForm } from './RecordForm';

/** Saves to the vault, then returns to the screen that opened it. */
export function StoredRecordForm({ record }: { record: RecordInput }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return (
    <RecordForm
      record={record}
      onSave={(vault, input) => vault.records.saveRecord(input)}
      onSaved={() => {
        showToast({ message: `${getRecordType(record.typeCode).label} saved` });
        navigation.goBack();
      }}
    />
  );
}
