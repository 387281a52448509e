import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceProps';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** One row that scrolls from screen edge to screen edge, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  group: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: sizes.screenMargin },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
}));
