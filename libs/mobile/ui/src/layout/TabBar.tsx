import { bodyFontFamilies } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../content/Icon';
import type { Action } from '../controls/Action';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';

const MAX_BADGE_COUNT = 99;

interface TabProps extends Required<Action> {
  isSelected: boolean;
  badgeCount: number;
}

/** Like the system's tab bars, it does not scale its text. */
export function Tab({ label, icon, isSelected, badgeCount, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} due` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.indicator, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
      >
        <Icon icon={icon} size={22} color={isSelected ? colors.onAccent : colors.textMuted} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} style={styles.badgeLabel}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text allowFontScaling={false} style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: sizes.tabBarHeight,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  label: {
    fontFamily: bodyFontFamilies.medium,
    fontSize: 11.5,
    lineHeight: 16,
    color: colors.textMuted,
  },
  selectedLabel: { fontFamily: bodyFontFamilies.semibold, color: colors.text },
  badge: {
    position: 'absolute',
    top: -5,
    right: 2,
    minWidth: 21,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  badgeLabel: {
    fontFamily: bodyFontFamilies.semibold,
    fontSize: 11,
    lineHeight: 17,
    textAlign: 'center',
    color: colors.onDanger,
  },
}));
