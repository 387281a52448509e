/** Packages that are published only as ES modules or as untranspiled React Native source. */
const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@scure',
  'lucide[^/]*',
  'mrz',
  'p-limit',
  'react-native[^/]*',
  'standard-navigation',
  'yocto-queue',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`];
const SOURCE_FILE_PATTERN = '\\.(m?js|tsx?)$';

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{dev,libs,test,tools}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/libs/mobile/'],
  transformIgnorePatterns,
  transform: {
    [SOURCE_FILE_PATTERN]: [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    testMatch,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
    transformIgnorePatterns,
    transform: { [SOURCE_FILE_PATTERN]: 'babel-jest' },
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  testTimeout: 60_000,
  // A worker otherwise grows to 2 GB, which takes longer to free than Jest waits at exit.
  workerIdleMemoryLimit: '512MB',
  projects: [
    nodeProject,
    createPhoneProject('ios', [
      ACCEPTANCE_TESTS,
      '<rootDir>/{apps,libs}/mobile/**/*.test.{ts,tsx}',
    ]),
    createPhoneProject('android', [ACCEPTANCE_TESTS]),
  ],
};
