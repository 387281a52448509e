import { readFileSync } from 'node:fs';

/** From the top layer to the bottom one. A library imports only from libraries after it. */
const LIBRARY_DIRECTORIES = [
  'libs/mobile/features',
  'libs/mobile/ui',
  'libs/backup',
  'libs/reminders',
  'libs/pdf',
  'libs/scanning',
  'libs/vault',
  'libs/device',
  'libs/domain',
  'libs/design-tokens',
];

function readManifest(directory) {
  return JSON.parse(
    readFileSync(new URL(`../../${directory}/package.json`, import.meta.url), 'utf8'),
  );
}

function buildImportConfig(filePattern, allowedPackages, message) {
  const allowedPrefixes = ['\\.', ...allowedPackages.map((name) => `${name}(/|$)`)];
  const patterns = [
    { regex: `^(?!${allowedPrefixes.join('|')})`, message },
    { regex: '^@hearthfile/[^/]+/', message: 'Import a library through its index.' },
    {
      regex: '^lucide(-react-native)?$',
      allowTypeImports: true,
      message: 'Import each icon by its own path: the index adds 2,500 modules to the bundle.',
    },
  ];
  return { files: [filePattern], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function buildLibraryConfig(directory, layerIndex) {
  const lowerLayers = LIBRARY_DIRECTORIES.slice(layerIndex + 1).map(
    (path) => readManifest(path).name,
  );
  const allowedPackages = Object.keys(readManifest(directory).dependencies ?? {}).filter(
    (name) => !name.startsWith('@hearthfile/') || lowerLayers.includes(name),
  );
  return buildImportConfig(
    `${directory}/**/*.{ts,tsx}`,
    allowedPackages,
    `${directory} imports only lower layers and the dependencies in its package.json.`,
  );
}

export const layerConfigs = [
  ...LIBRARY_DIRECTORIES.map(buildLibraryConfig),
  buildImportConfig(
    'apps/mobile/src/*.{ts,tsx}',
    ['@hearthfile/device', '@hearthfile/features', '@hearthfile/ui', 'react', 'react-native'],
    'Only apps/mobile/src/adapters imports native libraries.',
  ),
];
