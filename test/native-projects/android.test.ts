import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { colorsByScheme } from '@hearthfile/design-tokens';
import { XMLValidator } from 'fast-xml-parser';

import { APP_DIRECTORY, findCaptures, listProjectFiles, readProjectFile } from './projectFiles';

const MODULES_DIRECTORY = '../../node_modules';
const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
const MAIN_ACTIVITY_PATH = `${SOURCE_DIRECTORY}/java/app/hearthfile/MainActivity.kt`;
const SERVICE_PATH = `${SOURCE_DIRECTORY}/java/app/hearthfile/BackgroundTaskService.kt`;

const xmlPaths = listProjectFiles('android', /\.xml$/);

const gradleReferences = listProjectFiles('android', /\.gradle$/).flatMap((scriptPath) =>
  findCaptures(scriptPath, /(?:file|includeBuild)\("([^"]+)"\)/g).map((path) => [path, scriptPath]),
);

const resourceReferences = xmlPaths.flatMap((path) => findCaptures(path, /[">]@(\w+\/[\w.]+)/g));

/** Returns each resource as `type/name`. */
function listResources() {
  const fileResources = listProjectFiles(`${SOURCE_DIRECTORY}/res`, /\.(png|xml)$/).map((path) =>
    path.replace(/^.*\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
  );
  const valueResources = xmlPaths
    .flatMap((path) => [...readProjectFile(path).matchAll(/<(color|string|style) name="([^"]+)"/g)])
    .map(([, type, name]) => `${type}/${name}`);
  return [...fileResources, ...valueResources];
}

it.each(xmlPaths)('parses %s', (path) => {
  expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
});

it.each(gradleReferences)('resolves the path %s of %s', (path, scriptPath) => {
  expect(existsSync(resolve(APP_DIRECTORY, dirname(scriptPath), path))).toBe(true);
});

it.each([...new Set(resourceReferences)])('defines the resource %s', (resource) => {
  expect(listResources()).toContain(resource);
});

it('defines the icon that notifications use', () => {
  const [iconName] = findCaptures('src/adapters/triggerNotifications.ts', /smallIcon: '(\w+)'/g);

  expect(listResources()).toContain(`drawable/${iconName}`);
});

it.each(findCaptures(MANIFEST_PATH, /android:name="\.(\w+)"/g))(
  'defines the manifest class %s',
  (className) => {
    const source = readProjectFile(`${SOURCE_DIRECTORY}/java/app/hearthfile/${className}.kt`);

    expect(source).toContain(`class ${className} `);
  },
);

it('starts the headless task that JavaScript registers', () => {
  const [taskKey] = findCaptures(SERVICE_PATH, /TASK_KEY = "(\w+)"/g);

  expect(readProjectFile('src/adapters/registerBackgroundTask.ts')).toContain(`'${taskKey}'`);
});

it('declares the service that MainActivity starts', () => {
  const [className] = findCaptures(MAIN_ACTIVITY_PATH, /startService\(Intent\(this, (\w+)::/g);

  expect(findCaptures(MANIFEST_PATH, /<service\s+android:name="\.(\w+)"/g)).toEqual([className]);
});

it('declares the permission for the wake lock of HeadlessJsTaskService', () => {
  expect(findCaptures(MANIFEST_PATH, /"android\.permission\.(\w+)" \/>/g)).toContain('WAKE_LOCK');
});

it('matches the message with which react-native-keychain reports a lost key', () => {
  const [message] = findCaptures('src/adapters/keyStores.ts', /LOST_KEY_MESSAGE = '(.+)'/g);
  const sourcePath = `${MODULES_DIRECTORY}/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageBase.kt`;

  expect(readProjectFile(sourcePath)).toContain(message);
});

describe('the Google Sign-In patch', () => {
  const source = readProjectFile(
    `${MODULES_DIRECTORY}/@react-native-google-signin/google-signin/android/src/main/java/com/reactnativegooglesignin/RNGoogleSigninModule.java`,
  );

  it('disables the consent screen of a token request', () => {
    expect(source).toContain('putBoolean(SHOULD_RECOVER, false)');
  });

  it('rejects with the code that the adapter expects', () => {
    const adapterPath = 'src/adapters/android/createGoogleAccount.ts';
    const [code] = findCaptures(adapterPath, /CONSENT_REQUIRED_CODE = '(\w+)'/g);

    expect(source).toContain(`reject("${code}"`);
  });
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('uses the %s design tokens in %s', (scheme, directory) => {
  const { accent, background } = colorsByScheme[scheme];

  expect(findCaptures(`${SOURCE_DIRECTORY}/res/${directory}/colors.xml`, />(#\w+)</g)).toEqual([
    accent,
    background,
  ]);
});
