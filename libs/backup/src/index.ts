export * from './googleDrive/createGoogleDrive';
export * from './keys/createKeyStore';
export * from './keys/deriveKeyId';
export * from './keys/recoveryCode';
