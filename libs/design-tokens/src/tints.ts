import type { ColorScheme } from './colors';

export interface ColorPair {
  foreground: string;
  background: string;
}

interface Tint extends Record<ColorScheme, ColorPair> {
  gradient: readonly [start: string, end: string];
}

/** Decorative colors for categories and avatars. Each pair has a contrast of at least 4.5:1. */
export const tints = {
  rose: {
    light: { foreground: '#BE123C', background: '#FFE4E6' },
    dark: { foreground: '#FDA4AF', background: '#3F1424' },
    gradient: ['#BE123C', '#701A3A'],
  },
  blue: {
    light: { foreground: '#1D4ED8', background: '#DBEAFE' },
    dark: { foreground: '#93C5FD', background: '#15294F' },
    gradient: ['#1D4ED8', '#172B66'],
  },
  indigo: {
    light: { foreground: '#4338CA', background: '#E0E7FF' },
    dark: { foreground: '#A5B4FC', background: '#232557' },
    gradient: ['#4338CA', '#1E1B4B'],
  },
  yellow: {
    light: { foreground: '#854D0E', background: '#FEF9C3' },
    dark: { foreground: '#FDE047', background: '#362C0B' },
    gradient: ['#A16207', '#5C3410'],
  },
  cyan: {
    light: { foreground: '#0E7490', background: '#CFFAFE' },
    dark: { foreground: '#67E8F9', background: '#0E3442' },
    gradient: ['#0E7490', '#123F52'],
  },
  fuchsia: {
    light: { foreground: '#86198F', background: '#FAE8FF' },
    dark: { foreground: '#F0ABFC', background: '#3A1543' },
    gradient: ['#86198F', '#45114D'],
  },
  orange: {
    light: { foreground: '#9A3412', background: '#FFEDD5' },
    dark: { foreground: '#FDBA74', background: '#3D2010' },
    gradient: ['#C2410C', '#6B2410'],
  },
  lime: {
    light: { foreground: '#3F6212', background: '#ECFCCB' },
    dark: { foreground: '#BEF264', background: '#22330F' },
    gradient: ['#4D7C0F', '#26400F'],
  },
  teal: {
    light: { foreground: '#0F766E', background: '#CCFBF1' },
    dark: { foreground: '#5EEAD4', background: '#123B3A' },
    gradient: ['#0F766E', '#113F3D'],
  },
} as const satisfies Record<string, Tint>;

export type TintName = keyof typeof tints;
