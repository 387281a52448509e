import type {
  AuthenticationResult,
  CloudProvider,
  LockMethod,
  NotificationPermission,
} from '@hearthfile/device';

import type { SampleFileName } from '../samples/sampleFileNames';
import type { CloudMode } from './cloudDrive';

/** The state of a simulated phone. Stand-ins read it on each call, so a mutation applies at once. */
export interface PhoneControls {
  cloudMode: CloudMode;
  /** `googleDrive` needs consent, and has a password manager in place of keychain sync. */
  cloudProvider: CloudProvider;
  hasDriveConsent: boolean;
  /** Whether this phone receives the backup keys that other phones of its account created. */
  isKeySynced: boolean;
  lockMethod: LockMethod;
  authenticationResult: AuthenticationResult | 'error';
  notificationPermission: NotificationPermission;
  /** The user's response to the notification, drive consent and password manager prompts. */
  shouldAcceptPrompts: boolean;
  isCameraDenied: boolean;
  cameraSample: SampleFileName;
  regionCode: string | null;
}

export function createPhoneControls(overrides: Partial<PhoneControls> = {}): PhoneControls {
  return {
    cloudMode: 'normal',
    cloudProvider: 'iCloudDrive',
    hasDriveConsent: false,
    isKeySynced: true,
    lockMethod: 'faceId',
    authenticationResult: 'authenticated',
    notificationPermission: 'granted',
    shouldAcceptPrompts: true,
    isCameraDenied: false,
    cameraSample: 'drivers-license-front.jpg',
    regionCode: 'US',
    ...overrides,
  };
}
