import { relative } from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|tools)[\\/]|\.test\.tsx?$/;

/** Returns the modules that must not ship, relative to `workspaceRoot`. */
export function findDevelopmentModules(workspaceRoot: string, modulePaths: string[]): string[] {
  return modulePaths
    .map((modulePath) => relative(workspaceRoot, modulePath))
    .filter((relativePath) => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}
