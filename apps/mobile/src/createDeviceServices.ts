import type { DeviceServices } from '@hearthfile/device';

import { authenticator } from './adapters/authenticator';
import { createNotificationScheduler } from './adapters/createNotificationScheduler';
import { createSqlDatabase } from './adapters/createSqlDatabase';
import { filePicker } from './adapters/filePicker';
import { fileSystem } from './adapters/fileSystem';
import { htmlToPdfConverter } from './adapters/htmlToPdfConverter';
import { imageResizer } from './adapters/imageResizer';
import { deviceKeyStore, keyStore } from './adapters/keyStores';
import { pdfPageRenderer } from './adapters/pdfPageRenderer';
import { platformServices } from './adapters/platformServices';
import { printer } from './adapters/printer';
import { quickCrypto } from './adapters/quickCrypto';
import { settingsStore } from './adapters/settingsStore';
import { shareSheet } from './adapters/shareSheet';
import { systemSettings } from './adapters/systemSettings';

export function createDeviceServices(): DeviceServices {
  return {
    ...platformServices,
    authenticator,
    crypto: quickCrypto,
    deviceKeyStore,
    filePicker,
    fileSystem,
    htmlToPdfConverter,
    imageResizer,
    keyStore,
    notificationScheduler: createNotificationScheduler(settingsStore),
    pdfPageRenderer,
    printer,
    settingsStore,
    shareSheet,
    sqlDatabase: createSqlDatabase(),
    systemSettings,
  };
}
