import {
  type ColorPair,
  type Colors,
  colorsByScheme,
  type ColorScheme,
  radii,
  sizes,
  spacing,
  type TintName,
  tints,
} from '@hearthfile/design-tokens';
import { mapValues } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

/** A color with a meaning: accent for good news, warning for "check this", danger for overdue. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'security';

export type PaletteName = Tone | TintName;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  palettes: Record<PaletteName, ColorPair>;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes & { touchTarget: number };
}

function buildTheme(colorScheme: ColorScheme): Theme {
  const colors = colorsByScheme[colorScheme];
  return {
    colorScheme,
    colors,
    palettes: {
      ...mapValues(tints, (tint) => tint[colorScheme]),
      neutral: { foreground: colors.text, background: colors.surfaceMuted },
      accent: { foreground: colors.accent, background: colors.accentSurface },
      warning: { foreground: colors.warning, background: colors.warningSurface },
      danger: { foreground: colors.danger, background: colors.dangerSurface },
      security: { foreground: colors.security, background: colors.securitySurface },
    },
    spacing,
    radii,
    sizes: { ...sizes, touchTarget: Platform.OS === 'android' ? 48 : 44 },
  };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') } satisfies Record<
  ColorScheme,
  Theme
>;

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
