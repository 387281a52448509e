import type { ReactNode } from 'react';

import { TaskScreen } from '../../common/TaskScreen';
import { RecordTypeList } from '../../records/RecordTypeList';
import type { ScanStepProps } from '../scanRoutes';
import { useScanSession } from '../ScanSession';

export function TypeChoiceStep({ navigation }: ScanStepProps<'TypeChoice'>): ReactNode {
  const { chooseType } = useScanSession();
  return (
    <TaskScreen title="What is it?" cancelLabel="Back">
      <RecordTypeList
        kind={null}
        onSelect={(typeCode) => {
          chooseType(typeCode);
          navigation.goBack();
        }}
      />
    </TaskScreen>
  );
}
