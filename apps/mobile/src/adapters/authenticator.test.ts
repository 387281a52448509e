import { NativeModules } from 'react-native';

import { authenticator } from './authenticator';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() },
  },
}));

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const NOT_ENROLLED = { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' };

it.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Biometrics', 'biometrics'],
])('maps biometryType %s to %s', async (biometryType, expectedLockMethod) => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType });

  expect(await authenticator.getLockMethod()).toBe(expectedLockMethod);
});

it('reports a passcode when only the probe with device credentials succeeds', async () => {
  isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) =>
    allowDeviceCredentials ? { available: true, biometryType: 'FaceID' } : NOT_ENROLLED,
  );

  expect(await authenticator.getLockMethod()).toBe('passcode');
});

it('reports unavailable when both probes fail', async () => {
  isSensorAvailable.mockResolvedValue(NOT_ENROLLED);

  expect(await authenticator.getLockMethod()).toBe('unavailable');
});

it('authenticates with the passcode fallback allowed', async () => {
  simplePrompt.mockImplementation(async (options) => ({ success: options.allowDeviceCredentials }));

  expect(await authenticator.authenticateUser('Unlock')).toBe('authenticated');
});

it('reports a cancellation', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await authenticator.authenticateUser('Unlock')).toBe('canceled');
});
