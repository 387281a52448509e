import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from '../content/Text';
import type { Action } from '../controls/Action';
import { TextButton } from '../controls/TextButton';
import { createStyles } from '../theme/createStyles';

interface EditorBarProps {
  title: string;
  cancelAction: Action;
  /** The button at the end of the bar. */
  children?: ReactNode;
}

export function EditorBar({ title, cancelAction, children }: EditorBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <TextButton
          label={cancelAction.label}
          color="text"
          weight="regular"
          onPress={cancelAction.onPress}
        />
      </View>
      <Text
        role="heading"
        weight="semibold"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.barHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  side: { minWidth: 80, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1 },
}));
