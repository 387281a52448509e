/** Files on the drive failed a check: a GCM tag, a SHA-256 or the validation of their content. */
export class CorruptFileError extends Error {
  readonly fileNames: readonly string[];

  constructor(fileNames: readonly string[], options?: ErrorOptions) {
    super(`verification failed for ${fileNames.join(', ')}`, options);
    this.name = 'CorruptFileError';
    this.fileNames = fileNames;
  }
}
