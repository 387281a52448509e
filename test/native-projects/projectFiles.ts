import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const APP_DIRECTORY = resolve(__dirname, '../../apps/mobile');

const GENERATED_DIRECTORY_NAMES = ['.cxx', '.gradle', '.idea', 'build', 'Pods', 'xcuserdata'];

/** `path` is relative to the app directory. */
export function readProjectFile(path: string): string {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8');
}

/** Lists source files recursively. All paths are relative to the app directory. */
export function listProjectFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(join(APP_DIRECTORY, directory), { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) return namePattern.test(entry.name) ? [path] : [];
    return GENERATED_DIRECTORY_NAMES.includes(entry.name)
      ? []
      : listProjectFiles(path, namePattern);
  });
}

/** Returns the first capture group of each match of `pattern` in the file. */
export function findCaptures(path: string, pattern: RegExp): string[] {
  return Array.from(readProjectFile(path).matchAll(pattern), (match) => match[1] ?? '');
}
