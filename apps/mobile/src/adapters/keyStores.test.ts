import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { deviceKeyStore, keyStore } from './keyStores';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

const KEY = new Uint8Array(32).fill(7);
const LOST_KEY_ERROR = createNativeError(
  'E_INTERNAL_ERROR',
  'Decryption failed: Authentication tag verification failed.',
);

beforeEach(() => {
  // As on iOS, a query finds only the items whose cloudSync equals its own.
  const items = [];
  getGenericPassword.mockImplementation(
    async ({ service, cloudSync }) =>
      items.find((item) => item.service === service && item.cloudSync === cloudSync) ?? false,
  );
  setGenericPassword.mockImplementation(async (username, password, { service, cloudSync }) => {
    items.push({ username, password, service, cloudSync });
    return { service, storage: 'keychain' };
  });
});

it('resolves null when no device key is stored', async () => {
  expect(await deviceKeyStore.getDeviceKey()).toBeNull();
});

it('reads the device key that it saved', async () => {
  await deviceKeyStore.saveDeviceKey(KEY);

  expect(await deviceKeyStore.getDeviceKey()).toEqual(KEY);
});

it('restricts the device key to this device', async () => {
  await deviceKeyStore.saveDeviceKey(KEY);

  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'app.hearthfile.device-key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValue(createNativeError('E_STORAGE_ACCESS_ERROR', 'I/O error'));

  await expect(deviceKeyStore.getDeviceKey()).rejects.toThrow('I/O error');
});

it('rejects on a transient Keystore error that has the code of a lost key', async () => {
  getGenericPassword.mockRejectedValue(createNativeError('E_INTERNAL_ERROR', 'Keystore is busy'));

  await expect(deviceKeyStore.getDeviceKey()).rejects.toThrow('Keystore is busy');
});

it('resolves null when the Keystore key of the device key is lost', async () => {
  getGenericPassword.mockRejectedValue(LOST_KEY_ERROR);

  expect(await deviceKeyStore.getDeviceKey()).toBeNull();
});

it('rewrites an imported backup key whose Keystore key is lost', async () => {
  getGenericPassword.mockRejectedValueOnce(LOST_KEY_ERROR);

  const { keyId } = await keyStore.importKey(KEY);

  expect(await keyStore.get(keyId)).toEqual({ keyId, keyBytes: KEY });
});

it('rejects when the keychain does not store the key', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(deviceKeyStore.saveDeviceKey(KEY)).rejects.toThrow('did not store');
});

it('stores a backup key as a synchronized item', async () => {
  await keyStore.create();

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    cloudSync: true,
    accessible: 'AccessibleAfterFirstUnlock',
  });
});

it('reads each backup key from its own item', async () => {
  await keyStore.create();
  const { keyId } = await keyStore.importKey(KEY);

  expect(await keyStore.get(keyId)).toEqual({ keyId, keyBytes: KEY });
});
