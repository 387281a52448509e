import type { VaultContext } from '../repositories/VaultContext';
import { hasPendingChanges } from './changeTracking';
import { removeRowsWhere } from './removeRowsWhere';

const PURGEABLE_RECORD_IDS = `
  SELECT id FROM records
  WHERE deletedAt IS NOT NULL AND NOT EXISTS (SELECT 1 FROM documents WHERE recordId = records.id)`;

const IS_PURGEABLE_DOCUMENT =
  'deletedAt IS NOT NULL AND sha256 NOT IN (SELECT value FROM json_each(?))';

const IS_PURGEABLE_EVENT = `deletedAt IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM documents WHERE id IN (SELECT value FROM json_each(documentIds)))`;

const IS_PURGEABLE_PROFILE = `deletedAt IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM records WHERE profileId = profiles.id)
  AND NOT EXISTS (SELECT 1 FROM documents WHERE profileId = profiles.id)
  AND NOT EXISTS (SELECT 1 FROM historyEvents WHERE profileId = profiles.id)`;

/**
 * Removes soft-deleted rows and their files, but only while the vault equals the newest point's
 * snapshot. After any later change, such as an Undo, the purge is left to the next backup.
 * A row stays as long as another row references it.
 */
export async function purgeDeletedRows(
  { database, fileStore }: VaultContext,
  keptSha256s: readonly string[],
): Promise<void> {
  await database.runTransaction(async (connection) => {
    if (await hasPendingChanges(connection)) return;

    await removeRowsWhere(connection, 'documents', IS_PURGEABLE_DOCUMENT, [
      JSON.stringify(keptSha256s),
    ]);
    await removeRowsWhere(connection, 'historyEvents', IS_PURGEABLE_EVENT);
    await removeRowsWhere(connection, 'reminders', `recordId IN (${PURGEABLE_RECORD_IDS})`);
    await removeRowsWhere(connection, 'recordRevisions', `recordId IN (${PURGEABLE_RECORD_IDS})`);
    await removeRowsWhere(connection, 'records', `id IN (${PURGEABLE_RECORD_IDS})`);
    await removeRowsWhere(connection, 'profiles', IS_PURGEABLE_PROFILE);
    // The shards are stale now, but a purge is not a change that needs a backup.
    await connection.execute({ sql: 'UPDATE shards SET changeCount = 0 WHERE changeCount > 0' });
  });
  await fileStore.removeUnreferencedFiles();
}
