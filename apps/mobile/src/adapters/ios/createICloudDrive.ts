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

const NOT_AUTHENTICATED_CODE = 'NSFileProviderErrorDomain:-1000';

const DEVICE_ERROR_CODES: Partial<Record<string, DeviceErrorCode>> = {
  noContainer: 'unavailable',
  [NOT_AUTHENTICATED_CODE]: 'unavailable',
  'NSCocoaErrorDomain:4': 'notFound', // NSFileNoSuchFileError
  'NSCocoaErrorDomain:260': 'notFound', // NSFileReadNoSuchFileError
  'NSCocoaErrorDomain:640': 'diskFull', // NSFileWriteOutOfSpaceError
  'NSCocoaErrorDomain:4353': 'notFound', // NSUbiquitousFileUnavailableError
  'NSCocoaErrorDomain:4354': 'driveFull', // NSUbiquitousFileNotUploadedDueToQuotaError
  'NSCocoaErrorDomain:4355': 'unavailable', // NSUbiquitousFileUbiquityServerNotAvailable
  'NSFileProviderErrorDomain:-1003': 'driveFull', // insufficientQuota
  'NSFileProviderErrorDomain:-1004': 'unavailable', // serverUnreachable
  'NSPOSIXErrorDomain:28': 'diskFull', // ENOSPC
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

function toDeviceErrorCode(nativeCode: string): DeviceErrorCode {
  return DEVICE_ERROR_CODES[nativeCode] ?? 'refused';
}

async function callModule<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(call, TIMEOUT_MS);
  } catch (cause) {
    if (cause instanceof TimeoutError) {
      throw new DeviceError('timeout', `The iCloud call exceeded TIMEOUT_MS ${TIMEOUT_MS}`);
    }
    const nativeCode = getErrorCode(cause);
    const message = `The iCloud call failed with code ${nativeCode}`;
    throw new DeviceError(toDeviceErrorCode(nativeCode), message, { cause });
  }
}

/** Whether the user must sign in or free space. iCloud retries a network error by itself. */
function isUploadBlocked({ isUploaded, uploadErrorCode = '' }: ICloudFile): boolean {
  if (isUploaded) return false;
  return (
    uploadErrorCode === NOT_AUTHENTICATED_CODE || toDeviceErrorCode(uploadErrorCode) === 'driveFull'
  );
}

/** Without eviction, the phone would store every document twice. */
function evictUploadedFiles(files: ICloudFile[]): void {
  const evictableFiles = files.filter(
    (file) => file.isUploaded && file.isDownloaded && file.byteSize >= MIN_EVICTION_BYTE_SIZE,
  );
  iCloudModule.evictFiles(evictableFiles.map(({ name }) => name));
}

export function createICloudDrive(): CloudDrive {
  // iCloud reports these errors only on a waiting file. `list` must still resolve, for a restore.
  let blockingErrorCode: string | undefined;

  return {
    async list() {
      const iCloudFiles = await callModule(() => iCloudModule.queryFiles());
      // The metadata query does not yet include a file that was just written.
      const localFiles = await callModule(() => iCloudModule.listLocalFiles());
      const blockedFiles = iCloudFiles.filter(isUploadBlocked);
      blockingErrorCode = blockedFiles[0]?.uploadErrorCode;
      evictUploadedFiles(iCloudFiles);

      const entries = [
        ...iCloudFiles.map(({ name, byteSize, isUploaded }) => ({ name, byteSize, isUploaded })),
        ...localFiles.map((file) => ({ ...file, isUploaded: false })),
      ];
      const uniqueEntries = uniqBy(entries, ({ name }) => name);
      // The backup calls `put` again for an unlisted file, and that rejection reports the cause.
      return differenceBy(uniqueEntries, blockedFiles, ({ name }) => name);
    },

    async put(name, bytes) {
      if (blockingErrorCode) {
        const message = `iCloud uploads are blocked by code ${blockingErrorCode}`;
        throw new DeviceError(toDeviceErrorCode(blockingErrorCode), message);
      }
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
