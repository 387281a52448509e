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

  async listFileNames(): Promise<Set<string>> {
    return new Set(await this.services.fileSystem.listDirectory(this.directory));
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

  /** Also false after an I/O error, so that a file that cannot be read can be replaced. */
  async hasIntactFile(name: string): Promise<boolean> {
    try {
      await this.readFile(name);
      return true;
    } catch {
      return false;
    }
  }

  /** Not atomic: an interrupted call leaves a file that is not intact. */
  overwriteFile(name: string, bytes: Uint8Array): Promise<void> {
    return this.encryptToPath(this.getPath(name), name, bytes);
  }

  /** Keeps an intact file and replaces a damaged one. A partial write never has the final name. */
  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    if (await this.hasIntactFile(name)) return;

    const { fileSystem } = this.services;
    const path = this.getPath(name);
    const temporaryPath = `${path}.partial`;
    await this.encryptToPath(temporaryPath, name, bytes);
    await fileSystem.deletePath(path);
    await fileSystem.movePath(temporaryPath, path);
  }

  async deleteFilesExcept(keptNames: ReadonlySet<string>): Promise<void> {
    const { fileSystem } = this.services;
    for (const name of await this.listFileNames()) {
      if (!keptNames.has(name)) await fileSystem.deletePath(this.getPath(name));
    }
  }

  private async encryptToPath(path: string, name: string, bytes: Uint8Array): Promise<void> {
    const { crypto, fileSystem } = this.services;
    await fileSystem.writeFile(path, await crypto.encryptBytes(this.key, bytes, name));
  }
}
