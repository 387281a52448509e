import type { CloudAccount, CloudDrive, KeyStore, PasswordManager } from './cloud';
import type {
  BarcodeReader,
  FilePicker,
  ImageResizer,
  PdfPageRenderer,
  TextRecognizer,
} from './media';
import type { NotificationScheduler } from './notifications';
import type { HtmlToPdfConverter, Printer, ShareSheet } from './output';
import type { Authenticator, Crypto, DeviceKeyStore } from './security';
import type { FileSystem, SettingsStore, SqlDatabase } from './storage';
import type { SystemSettings } from './system';

/** Everything that the app needs from the phone. An entry point builds it and passes it to `<App>`. */
export interface DeviceServices {
  authenticator: Authenticator;
  barcodeReader: BarcodeReader;
  cloudAccount: CloudAccount;
  cloudDrive: CloudDrive;
  crypto: Crypto;
  deviceKeyStore: DeviceKeyStore;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  htmlToPdfConverter: HtmlToPdfConverter;
  imageResizer: ImageResizer;
  keyStore: KeyStore;
  notificationScheduler: NotificationScheduler;
  passwordManager: PasswordManager;
  pdfPageRenderer: PdfPageRenderer;
  printer: Printer;
  settingsStore: SettingsStore;
  shareSheet: ShareSheet;
  sqlDatabase: SqlDatabase;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
}
