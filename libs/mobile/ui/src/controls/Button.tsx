import type { ColorRole } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import type { Action } from './Action';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  plain: { fill: null, content: 'text' },
  danger: { fill: 'danger', content: 'onDanger' },
  security: { fill: 'security', content: 'onSecurity' },
} as const satisfies Record<string, { fill: ColorRole | null; content: ColorRole }>;

/** Several buttons can be pinned below a screen, and must leave room for its content. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      // Without a label, Android replaces the name with "busy" and never restores it.
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={colors[content]} />
      )}
      <Text
        weight="semibold"
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
}));
