import { join } from 'node:path';

import { createKeyStore } from '@hearthfile/backup';
import type { DeviceServices } from '@hearthfile/device';

import { createAuthenticator } from './authenticator';
import { createBarcodeReader } from './barcodeReader';
import { createCloudAccount, isConsentRequired } from './cloudAccount';
import { createCloudDrive } from './cloudDrive';
import { createDeviceKeyStore } from './deviceKeyStore';
import { createFileSystem } from './fileSystem';
import { createImageResizer } from './imageResizer';
import { createKeychain } from './keychain';
import { createKeyValueFile } from './keyValueFile';
import { nodeCrypto } from './nodeCrypto';
import { createNotificationScheduler } from './notificationScheduler';
import { createPasswordManager } from './passwordManager';
import { createPdfPageRenderer } from './pdfPageRenderer';
import type { PhoneControls } from './phoneControls';
import { createPrinter, type RecordingPrinter } from './printer';
import { createShareSheet, type RecordingShareSheet } from './shareSheet';
import { createSqlDatabase } from './sqlDatabase';
import { createSystemSettings, type RecordingSystemSettings } from './systemSettings';
import { createTextRecognizer } from './textRecognizer';

/** The dev entry point and the tests each add their own file picker and HTML converter. */
export interface PhoneServices extends Omit<DeviceServices, 'filePicker' | 'htmlToPdfConverter'> {
  printer: RecordingPrinter;
  shareSheet: RecordingShareSheet;
  systemSettings: RecordingSystemSettings;
}

/**
 * Phones with the same `driveDirectory` belong to one account, whose synced keychain and saved
 * passwords are files beside that directory.
 */
export function createPhoneServices(
  rootDirectory: string,
  driveDirectory: string,
  controls: PhoneControls,
): PhoneServices {
  const keychain = createKeychain(
    join(rootDirectory, 'keychain.json'),
    `${driveDirectory}.keychain.json`,
    controls,
  );

  return {
    authenticator: createAuthenticator(controls),
    barcodeReader: createBarcodeReader(rootDirectory),
    cloudAccount: createCloudAccount(controls),
    cloudDrive: createCloudDrive(driveDirectory, () =>
      isConsentRequired(controls) ? 'signedOut' : controls.cloudMode,
    ),
    // A copy, so that a test that replaces a method affects only one phone.
    crypto: { ...nodeCrypto },
    deviceKeyStore: createDeviceKeyStore(join(rootDirectory, 'device-key.json')),
    fileSystem: createFileSystem(rootDirectory),
    imageResizer: createImageResizer(rootDirectory),
    keyStore: createKeyStore(nodeCrypto, keychain),
    notificationScheduler: createNotificationScheduler(controls),
    passwordManager: createPasswordManager(`${driveDirectory}.passwords.json`, controls),
    pdfPageRenderer: createPdfPageRenderer(rootDirectory),
    printer: createPrinter(),
    settingsStore: createKeyValueFile(join(rootDirectory, 'settings.json')),
    shareSheet: createShareSheet(),
    sqlDatabase: createSqlDatabase(rootDirectory),
    systemSettings: createSystemSettings(controls),
    textRecognizer: createTextRecognizer(rootDirectory),
  };
}
