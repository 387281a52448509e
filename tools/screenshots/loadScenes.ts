import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import type { Scene, Scenes } from './Scene';

const requireModule = createRequire(__filename);

/** Each file in scenes/ exports `scenes`. The scene `gate` of lock.ts is named `lock-gate`. */
export function loadScenes(): { name: string; showScene: Scene }[] {
  return readdirSync(join(__dirname, 'scenes'))
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => {
      const { scenes } = requireModule(`./scenes/${fileName}`) as { scenes: Scenes };
      return Object.entries(scenes).map(([sceneName, showScene]) => ({
        name: `${basename(fileName, '.ts')}-${sceneName}`,
        showScene,
      }));
    });
}
