import { z } from 'zod';

import { CATEGORY_CODES } from '../catalog/types';

export const AUTO_LOCK_SECONDS_OPTIONS = [0, 60, 300] as const;
const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** A missing or invalid stored value falls back to its default. */
export const settingsSchema = z.object({
  hiddenCategories: z.array(z.enum(CATEGORY_CODES)).catch([]),
  autoLockSeconds: z.literal(AUTO_LOCK_SECONDS_OPTIONS).catch(60),
  colorScheme: z.enum(COLOR_SCHEME_PREFERENCES).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;
