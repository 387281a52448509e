import { SAMPLE_IMAGE_NAMES } from '../../samples/sampleFileNames';
import type { PhoneControls } from '../../stand-ins/phoneControls';

interface ControlField<Name extends keyof PhoneControls = keyof PhoneControls> {
  name: Name;
  label: string;
  valuesByLabel: Record<string, PhoneControls[Name]>;
}

function defineField<Name extends keyof PhoneControls>(
  name: Name,
  label: string,
  valuesByLabel: ControlField<Name>['valuesByLabel'],
): ControlField {
  return { name, label, valuesByLabel };
}

export const CONTROL_FIELDS_BY_GROUP: Record<string, ControlField[]> = {
  Camera: [
    defineField(
      'cameraSample',
      'Sees',
      Object.fromEntries(SAMPLE_IMAGE_NAMES.map((name) => [name, name])),
    ),
    defineField('isCameraDenied', 'Camera access', { Allowed: false, Denied: true }),
  ],
  Lock: [
    defineField('lockMethod', 'Method', {
      'Face ID': 'faceId',
      Passcode: 'passcode',
      Neither: 'unavailable',
    }),
    defineField('authenticationResult', 'Result', {
      Succeeds: 'authenticated',
      Canceled: 'canceled',
      Fails: 'error',
    }),
  ],
  Cloud: [
    defineField('cloudProvider', 'Provider', {
      'iCloud Drive': 'iCloudDrive',
      'Google Drive': 'googleDrive',
    }),
    defineField('cloudMode', 'Mode', {
      Normal: 'normal',
      Slow: 'slow',
      'Signed out': 'signedOut',
      'Refuses calls': 'refuse',
      Full: 'full',
      'Upload pending': 'uploadPending',
    }),
    defineField('isKeySynced', 'iCloud Keychain', { Synced: true, 'Not synced': false }),
  ],
  Permissions: [
    defineField('notificationPermission', 'Notifications', {
      Allowed: 'granted',
      Denied: 'denied',
      'Not asked yet': 'undetermined',
    }),
    defineField('shouldAcceptPrompts', 'System prompts', { Accepted: true, Declined: false }),
  ],
};
