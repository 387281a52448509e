import type { DeviceServices } from '@hearthfile/device';

export type PlatformServices = Pick<
  DeviceServices,
  'barcodeReader' | 'cloudAccount' | 'cloudDrive' | 'passwordManager' | 'textRecognizer'
>;

/** One file a platform, because a library that is not linked throws when it is imported. */
export declare const platformServices: PlatformServices;
