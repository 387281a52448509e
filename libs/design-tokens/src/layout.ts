export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = {
  screenMargin: 16,
  contentGap: 14,
  gridGap: 10,
  cardPadding: 14,
  barHeight: 48,
  tabBarHeight: 60,
  buttonHeight: 52,
  inputHeight: 50,
  chipHeight: 38,
  rowHeight: 56,
  iconTile: 40,
  recordCardHeight: 196,
} as const;

export const durationsMs = { fast: 150, standard: 220 } as const;
