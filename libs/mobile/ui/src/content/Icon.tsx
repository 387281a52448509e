import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** A color from the theme. Defaults to the text color. */
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.text} />
    </View>
  );
}
