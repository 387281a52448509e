import { type Attachment, isDraft } from '@hearthfile/domain';
import { noop, uniqBy } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Connection, Database } from '../database/Database';
import { selectRows } from '../database/selectRows';
import type { EncryptedDirectory } from './EncryptedDirectory';

/** Originals and their thumbnails, both named by the SHA-256 of the original. */
export class FileStore {
  /** Held while files are added or removed, so none is removed before its row is committed. */
  readonly runWithFileLock = pLimit(1);
  readonly originals: EncryptedDirectory;
  readonly thumbnails: EncryptedDirectory;
  private readonly database: Database;

  constructor(database: Database, originals: EncryptedDirectory, thumbnails: EncryptedDirectory) {
    this.database = database;
    this.originals = originals;
    this.thumbnails = thumbnails;
  }

  commitWithFileLock<Result>(
    operation: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithFileLock(() => this.database.commitChange(operation));
  }

  /** Stores the drafts among `attachments`, then commits the rows that refer to them. */
  async commitWithFiles<Result>(
    attachments: readonly Attachment[],
    operation: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const drafts = uniqBy(attachments.filter(isDraft), (draft) => draft.sha256);
    try {
      return await this.runWithFileLock(async () => {
        for (const draft of drafts) await this.originals.writeFile(draft.sha256, draft.bytes);
        return this.database.commitChange(operation);
      });
    } catch (error) {
      // The caller needs the original error; the next purge repeats this cleanup.
      await this.removeUnreferencedFiles().catch(noop);
      throw error;
    }
  }

  removeUnreferencedFiles(): Promise<void> {
    return this.runWithFileLock(async () => {
      const rows = await this.database.runRead((connection) =>
        selectRows<{ sha256: string }>(connection, 'SELECT sha256 FROM documents'),
      );
      const referencedNames = new Set(rows.map((row) => row.sha256));
      await this.originals.deleteFilesExcept(referencedNames);
      await this.thumbnails.deleteFilesExcept(referencedNames);
    });
  }
}
