import { createStyles, Text } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface LabeledValueProps {
  label: string;
  /** A button after the value. */
  action?: ReactNode;
  /** Text, or nested text spans. */
  children: ReactNode;
}

/** A row of a card. A long press selects its value for copying. */
export function LabeledValue({ label, action, children }: LabeledValueProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text selectable>{children}</Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.cardPadding,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: 9, paddingRight: spacing.sm },
}));
