export type { HiddenCategoriesSetting, TransferProgress } from './BackupContext';
export * from './googleDrive/createGoogleDrive';
export type { KeyImportResult } from './keys/createKeyManager';
export * from './keys/createKeyStore';
export * from './keys/deriveKeyId';
export * from './keys/recoveryCode';
export {
  type RestoreFailure,
  toRestoreFailure,
  type UnavailabilityReason,
  type UnavailableDocument,
} from './restore/RestoreFailure';
export type { RestoreOptions, RestoreProgress } from './restore/RestoreOptions';
export { runWithThrottledProgress } from './runWithThrottledProgress';
export { BackupService, type DeletedItems } from './service/BackupService';
export {
  type BackupPhase,
  type BackupStatus,
  getBackupPhase,
  type PauseReason,
} from './service/BackupStatus';
export type { RestorePoint, RestorePointState } from './service/RestorePointIndex';
