export type VaultOpenErrorCode = 'keyUnavailable' | 'databaseUnreadable' | 'newerVersion';

/** The stored vault exists and was left unchanged, but cannot be opened. */
export class VaultOpenError extends Error {
  readonly code: VaultOpenErrorCode;

  constructor(code: VaultOpenErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'VaultOpenError';
    this.code = code;
  }
}
