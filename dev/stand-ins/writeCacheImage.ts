import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { resolveWithin } from './resolveWithin';

/** Writes `jpegBytes` to a new file in the cache directory and returns its path. */
export async function writeCacheImage(
  rootDirectory: string,
  jpegBytes: Uint8Array,
): Promise<string> {
  const path = resolveWithin(rootDirectory, `cache/${randomUUID()}.jpg`);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, jpegBytes);
  return path;
}
