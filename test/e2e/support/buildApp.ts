import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Playwright's global setup: builds the dev entry point once per run. Returns the teardown. */
export default async function buildApp(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'hearthfile-build-'));
  // Only React's development build logs the warnings that fail a test.
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  await vite.build({
    configFile: require.resolve('@hearthfile/dev/vite.config.mjs'),
    build: { outDir: buildDirectory, emptyOutDir: false },
  });
  process.env.HEARTHFILE_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
