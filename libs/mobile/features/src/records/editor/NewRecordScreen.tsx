import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { createEmptyRecord } from '../recordInputs';
import { StoredRecordForm } from './StoredRecordForm';

export function NewRecordScreen({ route }: ScreenProps<'NewRecord'>): ReactNode {
  const { profileId, typeCode } = route.params;
  return <StoredRecordForm record={createEmptyRecord(profileId, typeCode)} />;
}
