import type { FileSystem } from '@hearthfile/device';
import type { VaultDocument } from '@hearthfile/domain';
import { uniq } from 'es-toolkit';

import type { EncryptedDirectory } from './EncryptedDirectory';

export interface StagingArea {
  /** Whether the vault, or an earlier attempt, has an intact copy that needs no download. */
  hasIntactFile(sha256: string): Promise<boolean>;
  stageFile(sha256: string, bytes: Uint8Array): Promise<void>;
}

/** Holds downloaded files beside the originals until the transaction that writes their rows. */
export class StagingDirectory {
  private readonly fileSystem: FileSystem;
  private readonly originals: EncryptedDirectory;
  private readonly staging: EncryptedDirectory;

  constructor(fileSystem: FileSystem, originals: EncryptedDirectory) {
    this.fileSystem = fileSystem;
    this.originals = originals;
    this.staging = originals.withDirectory(`${originals.directory}-staging`);
  }

  async openArea(): Promise<StagingArea> {
    const { fileSystem, originals, staging } = this;
    await fileSystem.createDirectory(staging.directory);
    const existingNames = new Set([
      ...(await originals.listFileNames()),
      ...(await staging.listFileNames()),
    ]);
    return {
      async hasIntactFile(sha256) {
        if (!existingNames.has(sha256)) return false;
        return (await originals.hasIntactFile(sha256)) || staging.hasIntactFile(sha256);
      },
      stageFile: (sha256, bytes) => staging.overwriteFile(sha256, bytes),
    };
  }

  /** Never replaces an intact file. Rejects with `notFound` unless every document has its file. */
  async moveToOriginals(documents: readonly VaultDocument[]): Promise<void> {
    const { fileSystem, originals, staging } = this;
    const storedNames = await originals.listFileNames();
    const stagedNames = await staging.listFileNames();

    for (const name of uniq(documents.map((document) => document.sha256))) {
      if (storedNames.has(name)) {
        // An interrupted attempt can have left a partial file.
        const hasReplacement =
          stagedNames.has(name) && (await staging.readFileIfIntact(name)) !== null;
        if (!hasReplacement || (await originals.hasIntactFile(name))) continue;
        await fileSystem.deletePath(originals.getPath(name));
      }
      await fileSystem.movePath(staging.getPath(name), originals.getPath(name));
    }
  }

  deleteFiles(): Promise<void> {
    return this.fileSystem.deletePath(this.staging.directory);
  }
}
