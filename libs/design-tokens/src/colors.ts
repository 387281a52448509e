export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F6',
  text: '#0F172A',
  textMuted: '#556479',
  border: '#E2E8F0',
  controlBorder: '#7C8A9E',
  primary: '#0F172A',
  onPrimary: '#FFFFFF',
  accent: '#0F766E',
  accentSurface: '#CCFBF1',
  onAccent: '#FFFFFF',
  security: '#7C3AED',
  securitySurface: '#EDE9FE',
  onSecurity: '#FFFFFF',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  onDanger: '#FFFFFF',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  warningBorder: '#D97706',
  scrim: 'rgba(15, 23, 42, 0.4)',
  ripple: 'rgba(124, 138, 158, 0.24)',
  shadow: 'rgba(15, 23, 42, 0.14)',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: '#030711',
  surface: '#0F172A',
  surfaceMuted: '#1D283A',
  text: '#E2E8F0',
  textMuted: '#94A3B8',
  border: '#1D283A',
  controlBorder: '#7F8EA3',
  primary: '#F8FAFC',
  onPrimary: '#0F172A',
  accent: '#5EEAD4',
  accentSurface: '#123B3A',
  onAccent: '#042F2E',
  security: '#A78BFA',
  securitySurface: '#271B4D',
  onSecurity: '#0F172A',
  danger: '#FCA5A5',
  dangerSurface: '#40151A',
  onDanger: '#2A0A0A',
  warning: '#FCD34D',
  warningSurface: '#33260A',
  warningBorder: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.6)',
  ripple: 'rgba(127, 142, 163, 0.28)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const colorsByScheme = { light: lightColors, dark: darkColors } satisfies Record<
  ColorScheme,
  Colors
>;

/** Text and icons on a tint's gradient, which is dark in both schemes. */
export const onGradientColor = '#FFFFFF';

/** The colors of the app mark, which is the same in both schemes. */
export const brandColors = {
  gradient: ['#14B8A6', '#0F4C5C'],
  roof: '#99F6E4',
  folder: '#FFFFFF',
  heart: '#0F766E',
} as const;
