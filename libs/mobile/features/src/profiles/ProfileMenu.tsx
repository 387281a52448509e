import { formatCount } from '@hearthfile/domain';
import { ActionSheet, ConfirmationSheet, IconButton } from '@hearthfile/ui';
import type { ProfileSummary } from '@hearthfile/vault';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useDeletion } from '../common/useDeletion';
import { useAppNavigation } from '../navigation/routes';

export function ProfileMenu({ profile }: { profile: ProfileSummary }): ReactNode {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deleteProfile = useDeletion(
    profile.name,
    (vault) => vault.deletions.deleteProfile(profile.id),
    navigation.goBack,
  );

  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={profile.name}
          onClose={closeSheet}
          actions={[
            {
              label: 'Edit profile',
              icon: Pencil,
              onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
            },
            {
              label: 'Delete profile',
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheet('confirmation'),
            },
          ]}
        />
      )}
      {openSheet === 'confirmation' && (
        <ConfirmationSheet
          title={`Delete ${profile.name}?`}
          message={`This also deletes ${formatCount(profile.recordCount, 'record')}, and every document, event and reminder in this profile. You can bring them back from a restore point.`}
          confirmLabel="Delete profile"
          onConfirm={deleteProfile}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
