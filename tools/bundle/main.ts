import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { findDevelopmentModules } from './findDevelopmentModules';

const WORKSPACE_ROOT = resolve();
const APP_DIRECTORY = resolve('apps/mobile');
const OUTPUT_DIRECTORY = resolve('.output/bundle');
const REACT_NATIVE_CLI_PATH = resolve('node_modules/react-native/cli.js');

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Prints only stderr. On a failure, the thrown error holds stdout. */
function runReactNativeCommand(command: string, options: Record<string, string>): void {
  execFileSync(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, command, ...Object.entries(options).flat()],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
    },
  );
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const modulePaths = findDevelopmentModules(WORKSPACE_ROOT, sources);
  if (modulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${modulePaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATH_BY_HOST[process.platform];
  if (!hermescPath)
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);

  const executablePath = resolve('node_modules/hermes-compiler/hermesc', hermescPath);
  execFileSync(executablePath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

function buildPlatform(platform: 'android' | 'ios'): void {
  const platformDirectory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(platformDirectory, 'index.bundle');
  const sourceMapPath = join(platformDirectory, 'index.bundle.map');
  const bytecodePath = join(platformDirectory, 'index.hbc');
  mkdirSync(platformDirectory, { recursive: true });

  runReactNativeCommand('codegen', {
    '--platform': platform,
    '--outputPath': join(platformDirectory, 'codegen'),
  });
  runReactNativeCommand('bundle', {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // As in the native builds: hermesc does its own optimization.
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': join(platformDirectory, 'assets'),
  });
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of bytecode in ${bytecodePath}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildPlatform('android');
buildPlatform('ios');
