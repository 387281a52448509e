import { findDevelopmentModules } from './findDevelopmentModules';

it.each(['dev/stand-ins/cloudDrive.ts', 'test/fakes/keyStore.ts', 'libs/vault/src/a.test.ts'])(
  'reports %s',
  (path) => {
    expect(findDevelopmentModules('/workspace', [`/workspace/${path}`])).toEqual([path]);
  },
);

it.each(['libs/device/src/index.ts', 'node_modules/library/dev/index.js'])('accepts %s', (path) => {
  expect(findDevelopmentModules('/workspace', [`/workspace/${path}`])).toEqual([]);
});
