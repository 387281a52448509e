import type { ReactNode } from 'react';

import { ProfileForm } from '../../profiles/ProfileForm';
import type { ScanStepProps } from '../scanRoutes';
import { useScanSession } from '../ScanSession';

export function NewProfileStep({ navigation }: ScanStepProps<'NewProfile'>): ReactNode {
  const { recordType, extraction, chooseProfile } = useScanSession();
  return (
    <ProfileForm
      profile={{
        kind: recordType.appliesTo[0],
        name: extraction.holderName ?? '',
        birthDate: extraction.holderBirthDate,
      }}
      onSaved={({ id }) => {
        chooseProfile(id);
        navigation.goBack();
      }}
    />
  );
}
