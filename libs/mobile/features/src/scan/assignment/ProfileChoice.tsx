import type { ProfileKind } from '@hearthfile/domain';
import { Avatar, Card, RadioRow, Row, Section } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ProfileAvatar } from '../../profiles/ProfileAvatar';
import { type ScanSession, useScanSession } from '../ScanSession';

const NEW_PROFILE_LABELS = {
  person: 'Someone new',
  pet: 'A new pet',
  home: 'A new home',
} satisfies Record<ProfileKind, string>;

function describeMatch({
  isNameMatch,
  isBirthDateMatch,
}: NonNullable<ScanSession['profileMatch']>): string {
  if (isNameMatch && isBirthDateMatch) return 'Name and birth date match';
  return isNameMatch ? 'Name matches' : 'Birth date matches';
}

export function ProfileChoice({ onAddProfile }: { onAddProfile: () => void }): ReactNode {
  const {
    recordType,
    profiles,
    profileMatch,
    profile: selectedProfile,
    chooseProfile,
  } = useScanSession();
  const [newProfileKind = 'person'] = recordType.appliesTo;
  return (
    <Section title="Belongs to">
      <Card>
        {profiles.map((profile) => (
          <RadioRow
            key={profile.id}
            leading={<ProfileAvatar profile={profile} size="row" />}
            title={profile.name}
            subtitle={profileMatch?.profileId === profile.id && describeMatch(profileMatch)}
            isSelected={profile === selectedProfile}
            onPress={() => chooseProfile(profile.id)}
          />
        ))}
        <Row
          leading={<Avatar size="row" palette="neutral" fallback={Plus} />}
          title={NEW_PROFILE_LABELS[newProfileKind]}
          hasChevron={false}
          onPress={onAddProfile}
        />
      </Card>
    </Section>
  );
}
