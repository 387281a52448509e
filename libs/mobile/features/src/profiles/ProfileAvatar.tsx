import { type Attachment, getInitials, getProfileTint, type Profile } from '@hearthfile/domain';
import { Avatar, type AvatarSize } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useImageUri } from '../documents/useImageUri';
import { COMMON_SPECIES } from './species';

type AvatarProfile = Pick<Profile, 'kind' | 'name' | 'species'> & { photo: Attachment | null };

function getFallback({ kind, name, species }: AvatarProfile): string | LucideIcon {
  if (kind === 'home') return House;
  if (kind === 'pet')
    return COMMON_SPECIES.find(({ label }) => label === species)?.icon ?? PawPrint;
  return getInitials(name) || User;
}

interface ProfileAvatarProps {
  profile: AvatarProfile;
  size: AvatarSize;
}

export function ProfileAvatar({ profile, size }: ProfileAvatarProps): ReactNode {
  const { data: imageUri } = useImageUri(profile.photo, 'original');
  return (
    <Avatar
      size={size}
      palette={getProfileTint(profile)}
      fallback={getFallback(profile)}
      imageUri={imageUri}
    />
  );
}
