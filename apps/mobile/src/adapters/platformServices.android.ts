import { createGoogleDrive } from '@hearthfile/backup';

import { barcodeReader } from './android/barcodeReader';
import { createGoogleAccount } from './android/createGoogleAccount';
import { passwordManager } from './android/passwordManager';
import { sendHttpRequest } from './android/sendHttpRequest';
import { textRecognizer } from './android/textRecognizer';
import type { PlatformServices } from './platformServices';

const googleAccount = createGoogleAccount();

export const platformServices: PlatformServices = {
  barcodeReader,
  cloudAccount: googleAccount,
  cloudDrive: createGoogleDrive({ ...googleAccount, adapter: sendHttpRequest }),
  passwordManager,
  textRecognizer,
};
