import type { ColorRole } from '@hearthfile/design-tokens';
import type { Profile } from '@hearthfile/domain';
import { type Action, createStyles, Icon, Text, TouchableCard, useTheme } from '@hearthfile/ui';
import { compact } from 'es-toolkit';
import Activity from 'lucide-react-native/icons/activity';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppNavigation } from '../navigation/routes';

/** The narrowest window, at the default text size, that fits four labels in one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface Shortcut extends Required<Action> {
  color?: ColorRole;
}

function useShortcuts({ id: profileId, kind }: Profile): Shortcut[] {
  const { navigate } = useAppNavigation();
  const isPersonOrPet = kind !== 'home';
  return compact<Shortcut | false>([
    isPersonOrPet && {
      label: 'Emergency',
      icon: Siren,
      color: 'danger',
      onPress: () => navigate('EmergencySummary', { profileId }),
    },
    { label: 'Timeline', icon: Activity, onPress: () => navigate('Timeline', { profileId }) },
    { label: 'Share', icon: Share, onPress: () => navigate('Export', { profileId }) },
    isPersonOrPet && {
      label: 'Print guide',
      icon: Printer,
      onPress: () => navigate('GuideBuilder', { profileId }),
    },
  ]);
}

export function ProfileShortcuts({ profile }: { profile: Profile }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const shortcuts = useShortcuts(profile);
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, color = 'text', onPress }) => (
        <TouchableCard
          key={label}
          onPress={onPress}
          style={[styles.tile, !isSingleRow && styles.halfRowTile]}
        >
          <Icon icon={icon} size={22} color={colors[color]} />
          <Text variant="caption" weight="medium" color={color} align="center">
            {label}
          </Text>
        </TouchableCard>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  halfRowTile: { flexBasis: '40%' },
}));
