import type { SettingsStore } from '@hearthfile/device';
import { settingsSchema } from '@hearthfile/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { TAB_NAMES } from '../navigation/routes';

const STORAGE_KEY = 'settings';

const appSettingsSchema = settingsSchema.extend({
  isFirstRunComplete: z.boolean().catch(false),
  lastTab: z.enum(TAB_NAMES).catch('HomeTab'),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
export type AppSettingsStore = StoreApi<AppSettings>;

/** Returns a store that writes each change back to `storage`. */
export async function loadSettingsStore(storage: SettingsStore): Promise<AppSettingsStore> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  const store = createStore(() => appSettingsSchema.parse(JSON.parse(storedJson ?? '{}')));
  store.subscribe((settings) => void storage.setItem(STORAGE_KEY, JSON.stringify(settings)));
  return store;
}
