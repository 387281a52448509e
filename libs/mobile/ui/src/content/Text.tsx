import {
  bodyFontFamilies,
  type BodyFontWeight,
  type ColorRole,
  type TypeStepName,
  typography,
} from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/theme';

/** Steps that are large already grow less, as in the system's own type scales. */
export const MAX_FONT_SCALES = {
  display: 1.3,
  heading: 1.4,
  title: 1.7,
  body: 2,
  secondary: 2,
  caption: 2,
  overline: 2,
} satisfies Record<TypeStepName, number>;

/** For text in a bar or tile whose size is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

export interface TextProps extends NativeTextProps {
  variant?: TypeStepName;
  /** Applies to the body, secondary and caption steps. */
  weight?: BodyFontWeight;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        weight && { fontFamily: bodyFontFamilies[weight] },
        variant === 'overline' && { textTransform: 'uppercase' },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
