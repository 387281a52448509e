import { durationsMs } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';

/** Work that has only just started still shows a sliver. */
const MIN_FILL_PERCENT = 4;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Shown below the bar, such as "24 of 38 documents". */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.max(MIN_FILL_PERCENT, percent)}%`, {
      duration: durationsMs.standard,
    }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 260, gap: spacing.md },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
