export interface TypeStep {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export const typography = {
  display: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.68,
  },
  heading: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.56,
  },
  title: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: 'Inter-Regular', fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  secondary: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  overline: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 0.48 },
} as const satisfies Record<string, TypeStep>;

export type TypeStepName = keyof typeof typography;

/** Android selects a bundled font by file name and ignores fontWeight, so each weight is a family. */
export const bodyFontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

export type BodyFontWeight = keyof typeof bodyFontFamilies;
