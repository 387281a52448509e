import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { SettingsStore } from '@hearthfile/device';

/** Stores strings in one JSON file. File access is synchronous, so writes cannot interleave. */
export function createKeyValueFile(path: string): SettingsStore {
  function readItems(): Map<string, string> {
    return new Map(existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : []);
  }

  return {
    async getItem(key) {
      return readItems().get(key) ?? null;
    },

    async setItem(key, value) {
      const items = readItems().set(key, value);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, JSON.stringify([...items]));
    },
  };
}
