export interface DriveEntry {
  name: string;
  byteSize: number;
  /** False while the file exists only in this device's copy of the drive. */
  isUploaded: boolean;
}

/**
 * A flat directory in the user's own cloud drive.
 * Every method can reject with `unavailable`, `refused`, `driveFull` or `timeout`.
 * iCloud Drive keeps a local copy, so it can also reject with `diskFull`.
 */
export interface CloudDrive {
  list(): Promise<DriveEntry[]>;
  /** Replaces a file of the same name. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects with `notFound`. */
  get(name: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  delete(name: string): Promise<void>;
}

export type CloudProvider = 'iCloudDrive' | 'googleDrive';

export interface CloudAccountStatus {
  provider: CloudProvider;
  /** True until the user lets the app use Google Drive. iCloud Drive needs no consent. */
  isConsentRequired: boolean;
}

export interface CloudAccount {
  getAccountStatus(): Promise<CloudAccountStatus>;
  /**
   * Disconnects the current account, then shows the account and consent prompts.
   * Resolves false when the user cancels, which leaves `isConsentRequired` true.
   */
  requestConsent(): Promise<boolean>;
}

export interface BackupKey {
  /** Derived from `keyBytes`. */
  keyId: string;
  keyBytes: Uint8Array;
}

/** Holds backup keys, one keychain item per key. A readable item is never overwritten or deleted. */
export interface KeyStore {
  /** Resolves null when the key is absent or permanently lost. Any other failed read rejects. */
  get(keyId: string): Promise<BackupKey | null>;
  create(): Promise<BackupKey>;
  importKey(keyBytes: Uint8Array): Promise<BackupKey>;
}

export interface SavedPassword {
  username: string;
  password: string;
}

/** Transfers the backup key to a new phone where the keychain does not sync (Android). */
export interface PasswordManager {
  /** False where the keychain syncs by itself (iOS). */
  isAvailable(): Promise<boolean>;
  /** Shows the system's save prompt. Resolves false when the user declines. */
  savePassword(credential: SavedPassword): Promise<boolean>;
  /** Shows the system's picker. Resolves null when the user cancels or has none saved. */
  pickPassword(): Promise<SavedPassword | null>;
}
