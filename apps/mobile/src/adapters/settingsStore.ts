import type { SettingsStore } from '@hearthfile/device';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import { getDirectories } from './directories';

let storage: MMKV | undefined;

async function openStorage(): Promise<MMKV> {
  if (storage) return storage;
  // MMKV's default directory is part of the OS backup.
  const { dataDirectory } = await getDirectories();
  storage ??= createMMKV({ id: 'settings', path: `${dataDirectory}/mmkv` });
  return storage;
}

export const settingsStore: SettingsStore = {
  async getItem(key) {
    return (await openStorage()).getString(key) ?? null;
  },

  async setItem(key, value) {
    (await openStorage()).set(key, value);
  },
};
