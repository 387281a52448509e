import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { APP_DIRECTORY, readProjectFile } from './projectFiles';

const SHARED_MODULES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-gesture-handler',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-pdf',
  'react-native-pdf-thumbnail',
  'react-native-print',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-worklets',
];

const ANDROID_ONLY_MODULES = [
  '@react-native-google-signin/google-signin',
  '@react-native-ml-kit/barcode-scanning',
  '@react-native-ml-kit/text-recognition',
  'react-native-credentials-manager',
];

const MODULES_DIRECTORY = resolve(APP_DIRECTORY, '../../node_modules');

let dependencies;

beforeAll(() => {
  const cliPath = resolve(MODULES_DIRECTORY, 'react-native/cli.js');
  const configJson = execFileSync(process.execPath, [cliPath, 'config'], { cwd: APP_DIRECTORY });
  dependencies = Object.values(JSON.parse(configJson).dependencies);
});

function listLinkedModules(platform) {
  return dependencies
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)
    .sort();
}

it('links exactly the intended modules on iOS', () => {
  expect(listLinkedModules('ios')).toEqual(SHARED_MODULES);
});

it('links exactly the intended modules on Android', () => {
  expect(listLinkedModules('android')).toEqual([...SHARED_MODULES, ...ANDROID_ONLY_MODULES].sort());
});

// Autolinking reads only the app's package.json, not those of the workspaces that it imports.
it.each(['features', 'ui'])('links every native dependency of libs/mobile/%s', (library) => {
  const manifest = JSON.parse(readProjectFile(`../../libs/mobile/${library}/package.json`));
  const nativeDependencies = Object.keys(manifest.dependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((fileName) =>
      existsSync(resolve(MODULES_DIRECTORY, name, 'android', fileName)),
    ),
  );

  expect(SHARED_MODULES).toEqual(expect.arrayContaining(nativeDependencies));
});
