import type { ReactNode } from 'react';

import { FallbackTaskScreen } from '../../common/TaskScreen';
import type { ScreenProps } from '../../navigation/routes';
import { toRecordInput } from '../recordInputs';
import { useRecord } from '../useRecord';
import { StoredRecordForm } from './StoredRecordForm';

export function EditRecordScreen({ route }: ScreenProps<'EditRecord'>): ReactNode {
  const query = useRecord(route.params.recordId);
  if (!query.data) return <FallbackTaskScreen title="Edit record" query={query} />;

  return <StoredRecordForm record={toRecordInput(query.data)} />;
}
