export * from './createBackupPhone';
export * from './createFamilyPhone';
export * from './driveFiles';
export * from './injectFault';
export * from './points';
export * from './readVaultContents';
export * from './runDuringUpload';
export * from './saveCheckpoint';
