import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../controls/Action';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';
import { type Tone, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  action?: Action;
  /** Set when the banner answers something that the user just did, to have it read aloud. */
  isAlert?: boolean;
}

export function Banner({ tone, icon, title, message, action, isAlert }: BannerProps): ReactNode {
  const styles = useStyles();
  const { foreground: color, background } = useTheme().palettes[tone];
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, action && styles.withAction, { backgroundColor: background }]}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondary" weight="semibold" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" style={{ color }}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="secondary" weight="semibold" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    borderRadius: radii.card,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  withAction: { paddingBottom: 0 },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
