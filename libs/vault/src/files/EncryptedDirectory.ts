import { type DeviceServices, isDeviceError } from '@hearthfile/device';

export type FileServices = Pick<DeviceServices, 'crypto' | 'fileSystem'>;

/** Immutable AES-256-GCM files. The name is the associated data, so files cannot be swapped. */
export class EncryptedDirectory {
  private readonly services: FileServices;
  private readonly key: Uint8Array;
  readonly directory: string;

  constructor(services: FileServices, key: Uint8Array, directory: string) {
    this.services = services;
    this.key = key;
    this.directory = directory;
  }

  /** Uses the same key, so a file can be moved between the two directories. */
  withDirectory(directory: string): EncryptedDirectory {
    return new EncryptedDirectory(this.services, this.key, directory);
  }

  getPath(name: string): string {
    return `${this.directory}/${name}`;
  }

  /** Rejects with `notFound` or `decryptionFailed`. */
  async readFile(name: string): Promise<Uint8Array> {
    const encrypted = await this.services.fileSystem.readFile(this.getPath(name));
    return this.services.crypto.decryptBytes(this.key, encrypted, name);
  }

  /** Resolves null for a missing or damaged file. */
  async readFileIfIntact(name: string): Promise<Uint8Array | null> {
    try {
      return await this.readFile(name);
    } catch (error) {
      if (isDeviceError(error, 'notFound') || isDeviceError(error, 'decryptionFailed')) return null;
      throw error;
    }
  }

  /** Keeps an intact file and replaces a damaged one. A partial write never has the final name. */
  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    if (await this.readFileIfIntact(name)) return;

    const { crypto, fileSystem } = this.services;
    const path = this.getPath(name);
    const temporaryPath = `${path}.partial`;
    await fileSystem.writeFile(temporaryPath, await crypto.encryptBytes(this.key, bytes, name));
    await fileSystem.deletePath(path);
    await fileSystem.movePath(temporaryPath, path);
  }

  async deleteFilesExcept(keptNames: ReadonlySet<string>): Promise<void> {
    const { fileSystem } = this.services;
    for (const name of await fileSystem.listDirectory(this.directory)) {
      if (!keptNames.has(name)) await fileSystem.deletePath(this.getPath(name));
    }
  }
}
