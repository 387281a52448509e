import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { FileContent } from './writePickedFile';

export function readFileContent(path: string): FileContent {
  return { fileName: basename(path), bytes: new Uint8Array(readFileSync(path)) };
}
