import { formatAge, formatCount, joinDetails } from '@hearthfile/domain';
import {
  createStyles,
  GridRow,
  Section,
  Text,
  TouchableCard,
  useGridColumnCount,
} from '@hearthfile/ui';
import type { ProfileSummary } from '@hearthfile/vault';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../app/useToday';
import { useAppNavigation } from '../navigation/routes';
import { DueBadge } from '../reminders/DueBadge';
import { ProfileAvatar } from './ProfileAvatar';

interface ProfileGridProps {
  title: string;
  profiles: readonly ProfileSummary[];
}

export function ProfileGrid({ title, profiles }: ProfileGridProps): ReactNode {
  const styles = useStyles();
  const columnCount = useGridColumnCount();
  if (profiles.length === 0) return null;

  return (
    <Section title={title}>
      <View style={styles.grid}>
        {chunk(profiles, columnCount).map((rowProfiles, rowIndex) => (
          <GridRow key={rowIndex}>
            {rowProfiles.map((profile) => (
              <ProfileTile key={profile.id} profile={profile} />
            ))}
          </GridRow>
        ))}
      </View>
    </Section>
  );
}

function ProfileTile({ profile }: { profile: ProfileSummary }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const age = profile.birthDate && formatAge(profile.birthDate, today);
  return (
    <TouchableCard
      onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
      style={styles.tile}
    >
      <View>
        <Text weight="semibold">{profile.name}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([profile.species ?? age, formatCount(profile.recordCount, 'record')])}
        </Text>
      </View>
      <View style={styles.tileHeader}>
        <ProfileAvatar profile={profile} size="grid" />
        <DueBadge profileId={profile.id} />
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  grid: { gap: sizes.gridGap },
  // Reversed, so that a screen reader says the name before the badge.
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  tileHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginBottom: spacing.sm,
  },
}));
