import type { DeviceServices } from '@hearthfile/device';

import type { Database } from '../database/Database';
import type { FileStore } from '../files/FileStore';

export type VaultServices = Pick<
  DeviceServices,
  'crypto' | 'deviceKeyStore' | 'fileSystem' | 'imageResizer' | 'pdfPageRenderer' | 'sqlDatabase'
>;

/** The dependencies of every repository. */
export interface VaultContext {
  services: VaultServices;
  database: Database;
  fileStore: FileStore;
}
