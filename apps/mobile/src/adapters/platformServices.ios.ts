import { createICloudDrive } from './ios/createICloudDrive';
import { barcodeReader, textRecognizer } from './ios/vision';
import type { PlatformServices } from './platformServices';

export const platformServices: PlatformServices = {
  barcodeReader,
  cloudAccount: {
    getAccountStatus: async () => ({ provider: 'iCloudDrive', isConsentRequired: false }),
    requestConsent: async () => true,
  },
  cloudDrive: createICloudDrive(),
  // iCloud Keychain carries the backup key, so iOS uses no password manager.
  passwordManager: {
    isAvailable: async () => false,
    savePassword: async () => false,
    pickPassword: async () => null,
  },
  textRecognizer,
};
