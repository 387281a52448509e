import { type ReactNode, useContext } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { IsCoveredContext } from '../overlays/Coverable';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full touch target, and a ripple or a dimmed press. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // A hardware keyboard can reach a control that is out of sight and out of touch.
  const isCovered = useContext(IsCoveredContext);
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
      disabled={props.disabled || isCovered}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
