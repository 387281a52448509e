import type { Authenticator, LockMethod } from '@hearthfile/device';
import Biometrics, { type BiometryType } from 'react-native-biometrics';

const LOCK_METHOD_BY_BIOMETRY_TYPE = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const satisfies Record<BiometryType, LockMethod>;

const biometricsOnly = new Biometrics();
const biometricsOrPasscode = new Biometrics({ allowDeviceCredentials: true });

export const authenticator: Authenticator = {
  async getLockMethod() {
    const { available, biometryType } = await biometricsOnly.isSensorAvailable();
    if (available && biometryType) return LOCK_METHOD_BY_BIOMETRY_TYPE[biometryType];

    // With allowDeviceCredentials, the library reports a biometryType even for a passcode.
    const fallback = await biometricsOrPasscode.isSensorAvailable();
    return fallback.available ? 'passcode' : 'unavailable';
  },

  async authenticateUser(promptMessage) {
    const { success } = await biometricsOrPasscode.simplePrompt({ promptMessage });
    return success ? 'authenticated' : 'canceled';
  },
};
