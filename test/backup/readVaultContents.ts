import type { SqlRow } from '@hearthfile/device';

import type { BackupPhone } from './createBackupPhone';

const QUERIES = {
  profiles: 'SELECT * FROM profiles',
  records: 'SELECT * FROM records',
  recordRevisions: 'SELECT * FROM recordRevisions',
  documents: 'SELECT * FROM documents',
  historyEvents: 'SELECT * FROM historyEvents',
  reminders: "SELECT id, recordId, fireAt, state = 'dismissed' AS isDismissed FROM reminders",
  searchEntries: `SELECT entityId AS id, profileName FROM searchEntries
    WHERE entryId IN (SELECT rowid FROM wordIndex INTERSECT SELECT rowid FROM trigramIndex)`,
};

export interface VaultContents {
  rows: Record<string, SqlRow[]>;
  /** The SHA-256 of the decrypted bytes of each document, by document id. */
  fileHashes: Record<string, string>;
  hiddenCategories: string[];
}

/** Everything that a restore must reproduce, read with SQL rather than with the snapshot code. */
export async function readVaultContents({
  services,
  vault,
  settings,
}: BackupPhone): Promise<VaultContents> {
  const rows: VaultContents['rows'] = {};
  for (const [tableName, sql] of Object.entries(QUERIES)) {
    rows[tableName] = await services.sqlDatabase.execute({ sql: `${sql} ORDER BY id` });
  }

  const fileHashes: VaultContents['fileHashes'] = {};
  for (const { id, sha256 } of rows.documents ?? []) {
    const bytes = await vault.documents.readOriginal({
      sha256: String(sha256),
      mime: 'image/jpeg',
      pageCount: 1,
    });
    fileHashes[String(id)] = await services.crypto.computeSha256(bytes);
  }
  return { rows, fileHashes, hiddenCategories: settings.getHiddenCategories() };
}
