import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { type Tone, useTheme } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { foreground, background } = useTheme().palettes[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ color: foreground }}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 3 },
}));
