import {
  type CloudDrive,
  DeviceError,
  type DeviceErrorCode,
  isDeviceError,
} from '@hearthfile/device';
import { differenceBy, TimeoutError, uniqBy, withTimeout } from 'es-toolkit';
import { NativeModules } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { getErrorCode } from '../getErrorCode';

const TIMEOUT_MS = 30_000;

/** Smaller files, such as manifests, stay on the device so that reading them needs no download. */
const MIN_EVICTION_BYTE_SIZE = 64 * 1024;

const DEVICE_ERROR_CODES: Partial<Record<string, DeviceErrorCode>> = {
  noContainer: 'unavailable',
  'NSCocoaErrorDomain:4': 'notFound', // NSFileNoSuchFileError
  'NSCocoaErrorDomain:260': 'notFound', // NSFileReadNoSuchFileError
  'NSCocoaErrorDomain:4353': 'notFound', // NSUbiquitousFileUnavailableError
  'NSCocoaErrorDomain:4354': 'driveFull', // NSUbiquitousFileNotUploadedDueToQuotaError
  'NSCocoaErrorDomain:4355': 'unavailable', // NSUbiquitousFileUbiquityServerNotAvailable
  'NSFileProviderErrorDomain:-1000': 'unavailable', // notAuthenticated
  'NSFileProviderErrorDomain:-1003': 'driveFull', // insufficientQuota
  'NSFileProviderErrorDomain:-1004': 'unavailable', // serverUnreachable
  'NSURLErrorDomain:-1009': 'unavailable', // NSURLErrorNotConnectedToInternet
};

interface LocalFile {
  name: string;
  byteSize: number;
}

interface ICloudFile extends LocalFile {
  isUploaded: boolean;
  isDownloaded: boolean;
  uploadErrorCode?: string;
}

/** Implemented in ios/HearthfileICloud. */
interface ICloudModule {
  queryFiles(): Promise<ICloudFile[]>;
  listLocalFiles(): Promise<LocalFile[]>;
  readFile(name: string): Promise<string>;
  writeFile(name: string, base64: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  evictFiles(names: string[]): void;
}

const iCloudModule: ICloudModule = NativeModules.ICloudModule;

async function callModule<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(call, TIMEOUT_MS);
  } catch (cause) {
    if (cause instanceof TimeoutError) {
      throw new DeviceError('timeout', `The iCloud call exceeded TIMEOUT_MS ${TIMEOUT_MS}`);
    }
    const nativeCode = getErrorCode(cause);
    const message = `The iCloud call failed with code ${nativeCode}`;
    throw new DeviceError(DEVICE_ERROR_CODES[nativeCode] ?? 'refused', message, { cause });
  }
}

function isOverQuota({ isUploaded, uploadErrorCode = '' }: ICloudFile): boolean {
  return !isUploaded && DEVICE_ERROR_CODES[uploadErrorCode] === 'driveFull';
}

/** Without eviction, the phone would store every document twice. */
function evictUploadedFiles(files: ICloudFile[]): void {
  const evictableFiles = files.filter(
    (file) => file.isUploaded && file.isDownloaded && file.byteSize >= MIN_EVICTION_BYTE_SIZE,
  );
  iCloudModule.evictFiles(evictableFiles.map(({ name }) => name));
}

export function createICloudDrive(): CloudDrive {
  // iCloud reports its quota only on a waiting file. `list` must still resolve, for a restore.
  let isDriveFull = false;

  return {
    async list() {
      const iCloudFiles = await callModule(() => iCloudModule.queryFiles());
      // The metadata query does not yet include a file that was just written.
      const localFiles = await callModule(() => iCloudModule.listLocalFiles());
      const overQuotaFiles = iCloudFiles.filter(isOverQuota);
      isDriveFull = overQuotaFiles.length > 0;
      evictUploadedFiles(iCloudFiles);

      const entries = [
        ...iCloudFiles.map(({ name, byteSize, isUploaded }) => ({ name, byteSize, isUploaded })),
        ...localFiles.map((file) => ({ ...file, isUploaded: false })),
      ];
      const uniqueEntries = uniqBy(entries, ({ name }) => name);
      // The backup calls `put` again for an unlisted file, and that rejection reports the cause.
      return differenceBy(uniqueEntries, overQuotaFiles, ({ name }) => name);
    },

    async put(name, bytes) {
      if (isDriveFull) throw new DeviceError('driveFull', `iCloud has no quota left for ${name}`);
      await callModule(() => iCloudModule.writeFile(name, fromByteArray(bytes)));
    },

    async get(name) {
      return toByteArray(await callModule(() => iCloudModule.readFile(name)));
    },

    async delete(name) {
      try {
        await callModule(() => iCloudModule.deleteFile(name));
      } catch (error) {
        if (!isDeviceError(error, 'notFound')) throw error;
      }
    },
  };
}
