import { createMMKV } from 'react-native-mmkv';

import { settingsStore } from './settingsStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
}));

it('resolves null for a missing key', async () => {
  expect(await settingsStore.getItem('settings')).toBeNull();
});

it('stores settings under the directory that the OS backup excludes', async () => {
  await settingsStore.getItem('settings');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'settings', path: '/app/Library/Hearthfile/mmkv' });
});
