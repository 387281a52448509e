import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';
import type { ChoiceProps } from './ChoiceProps';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text
              variant="secondary"
              weight={option.value === value ? 'semibold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control + 3,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, padding: 3, borderRadius: radii.control + 3 },
  segment: { flexGrow: 1, minHeight: 40, justifyContent: 'center', borderRadius: radii.control },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
