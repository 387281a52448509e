export type DeviceErrorCode =
  /** The file is absent from the file system or the drive, or has not synced yet. */
  | 'notFound'
  | 'diskFull'
  /** AES-GCM rejected the tag: wrong key, wrong associated data or modified bytes. */
  | 'decryptionFailed'
  /** The database file cannot be opened with the given key, or is corrupt. */
  | 'databaseUnreadable'
  /** The user denied a system permission, such as the camera. */
  | 'permissionDenied'
  /** The image or PDF cannot be decoded. */
  | 'unsupportedFile'
  /** The drive is signed out, turned off or offline, or the device has no camera. */
  | 'unavailable'
  /** The drive rejected the call for a reason other than its quota. */
  | 'refused'
  | 'driveFull'
  | 'timeout';

/** A failure that callers handle by `code`. Any other rejection of an adapter is unexpected. */
export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}

export function isDeviceError(error: unknown, code: DeviceErrorCode): boolean {
  return error instanceof DeviceError && error.code === code;
}
