import type { ReactNode } from 'react';

import { COMPACT_MAX_FONT_SCALE, Text, type TextProps } from '../content/Text';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface TextButtonProps extends Pick<TextProps, 'color' | 'variant' | 'weight'> {
  label: string;
  /** For a label such as "Add" that is ambiguous without the row around it. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
  ...textProps
}: TextButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...textProps}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
}));
