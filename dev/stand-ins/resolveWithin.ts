import { resolve, sep } from 'node:path';

/** Normalizes `path`, and throws unless it is below `rootDirectory`. */
export function resolveWithin(rootDirectory: string, path: string): string {
  const resolvedPath = resolve(rootDirectory, path);
  if (!resolvedPath.startsWith(resolve(rootDirectory) + sep)) {
    throw new RangeError(`path ${path} is outside rootDirectory ${rootDirectory}`);
  }
  return resolvedPath;
}
