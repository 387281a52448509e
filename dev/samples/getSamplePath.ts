import { join } from 'node:path';

import { resolveWithin } from '../stand-ins/resolveWithin';
import type { SampleFileName } from './sampleFileNames';

export function getSamplePath(fileName: SampleFileName): string {
  return resolveWithin(join(__dirname, 'files'), fileName);
}
