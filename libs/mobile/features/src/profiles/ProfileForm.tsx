import {
  getToday,
  type Profile,
  PROFILE_KIND_LABELS,
  PROFILE_KINDS,
  type ProfileKind,
} from '@hearthfile/domain';
import { DateField, SegmentedControl, TextField } from '@hearthfile/ui';
import type { ProfileInput } from '@hearthfile/vault';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../common/FormScreen';
import { useFormField } from '../common/useFormField';
import { PhotoField } from './PhotoField';
import { profileFormSchema, toProfileFormInputs } from './profileFormSchema';
import { SpeciesField } from './SpeciesField';

const KIND_OPTIONS = PROFILE_KINDS.map((kind) => ({
  value: kind,
  label: PROFILE_KIND_LABELS[kind],
}));

interface ProfileFormProps {
  /** A stored profile, or what is known of a new one. */
  profile: Partial<ProfileInput>;
  onSaved: (profile: Profile) => void;
}

export function ProfileForm({ profile, onSaved }: ProfileFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: toProfileFormInputs(profile),
  });
  return (
    <FormScreen
      title={profile.id ? 'Edit profile' : 'New profile'}
      form={form}
      onSave={(vault, input) => vault.profiles.saveProfile({ ...input, id: profile.id })}
      onSaved={onSaved}
    >
      <ProfileFields isNew={!profile.id} />
    </FormScreen>
  );
}

/** Only a new profile can change its kind, because the kind decides which records it may hold. */
function ProfileFields({ isNew }: { isNew: boolean }): ReactNode {
  const { value: kind, onChange: setKind } = useFormField<ProfileKind>('kind');
  const nameField = useFormField('name');
  const birthDateField = useFormField('birthDate');
  return (
    <>
      {isNew && (
        <SegmentedControl
          label="Kind of profile"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
      <PhotoField kind={kind} />
      <TextField {...nameField} label="Name" kind="name" />
      {kind === 'pet' && <SpeciesField />}
      {kind !== 'home' && (
        <DateField {...birthDateField} label="Birth date" maximumDate={getToday()} />
      )}
    </>
  );
}
