import type { BrowserPhone } from '@hearthfile/test/e2e/support/BrowserPhone';
import type { Page } from '@playwright/test';

export interface SceneContext {
  page: Page;
  phone: BrowserPhone;
  secondPhone: BrowserPhone;
}

/** Starts from a fresh install, and resolves when one screen or state is visible. */
export type Scene = (context: SceneContext) => Promise<void>;

export type Scenes = Record<string, Scene>;
