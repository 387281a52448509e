import { useShowToast } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { FallbackTaskScreen } from '../common/TaskScreen';
import type { ScreenProps } from '../navigation/routes';
import { useOpenPage } from '../navigation/useOpenPage';
import { ProfileForm } from './ProfileForm';
import { useProfiles } from './useProfiles';

export function ProfileEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProfileEditor'>): ReactNode {
  const { profileId } = route.params;
  const showToast = useShowToast();
  const openPage = useOpenPage();
  const query = useProfiles();
  const profile = query.data?.find(({ id }) => id === profileId);
  if (profileId && !profile) return <FallbackTaskScreen title="Edit profile" query={query} />;

  return (
    <ProfileForm
      profile={profile ?? {}}
      onSaved={({ id }) => {
        showToast({ message: 'Profile saved' });
        if (profileId) navigation.goBack();
        else openPage('Profile', { profileId: id });
      }}
    />
  );
}
