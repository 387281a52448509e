import { PROFILE_KINDS, type ProfileKind } from '@hearthfile/domain';
import { Card, EmptyState, IconButton, ScreenScrollView, ScreenTitle } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { CorruptionBanner } from '../app/CorruptionBanner';
import { BackupNotices } from '../backup/BackupNotices';
import { FallbackPage, Page } from '../common/Page';
import { DocumentVaultRow } from '../documents/DocumentVaultRow';
import { useAppNavigation } from '../navigation/routes';
import { DueRemindersRow } from '../reminders/DueRemindersRow';
import { useDueReminders } from '../reminders/useReminders';
import { FamilyIllustration } from './FamilyIllustration';
import { ProfileGrid } from './ProfileGrid';
import { useProfiles } from './useProfiles';

const GROUP_TITLES = { person: 'People', pet: 'Pets', home: 'Home' } satisfies Record<
  ProfileKind,
  string
>;

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const query = useProfiles();
  const dueReminders = useDueReminders();
  if (!query.data) return <FallbackPage query={query} tabTitle="Home" />;

  const profiles = query.data;
  const openEditor = (): void => navigation.navigate('ProfileEditor', {});
  return (
    <Page
      name="Home"
      actions={
        profiles.length > 0 && <IconButton label="Add profile" icon={Plus} onPress={openEditor} />
      }
    >
      <ScreenScrollView>
        <ScreenTitle variant="display" title="Home" />
        <CorruptionBanner />
        <BackupNotices />
        {profiles.length === 0 ? (
          <EmptyState
            illustration={<FamilyIllustration />}
            title="No profiles yet"
            message="Add a person, a pet or your home to start keeping their records."
            action={{ label: 'Add first profile', icon: Plus, onPress: openEditor }}
          />
        ) : (
          <Card>
            {dueReminders[0] && (
              <DueRemindersRow dueCount={dueReminders.length} earliestReminder={dueReminders[0]} />
            )}
            <DocumentVaultRow />
          </Card>
        )}
        {PROFILE_KINDS.map((kind) => (
          <ProfileGrid
            key={kind}
            title={GROUP_TITLES[kind]}
            profiles={profiles.filter((profile) => profile.kind === kind)}
          />
        ))}
      </ScreenScrollView>
    </Page>
  );
}
