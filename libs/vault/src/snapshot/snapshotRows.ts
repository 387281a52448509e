import { computeFireAt, type Reminder } from '@hearthfile/domain';
import { keyBy } from 'es-toolkit';
import { z } from 'zod';

import { TABLE_NAMES, TABLE_SCHEMAS, type VaultRows } from '../database/tables';

/** Entry N - 1 converts a parsed shard from schemaVersion N to N + 1. */
const SHARD_MIGRATIONS: readonly ((shard: unknown) => unknown)[] = [];

/** The version of the rows in a shard. Unlike `user_version`, it ignores derived tables. */
export const SNAPSHOT_SCHEMA_VERSION = SHARD_MIGRATIONS.length + 1;

const snapshotRowsSchema = z.object({
  profiles: z.array(TABLE_SCHEMAS.profiles),
  records: z.array(TABLE_SCHEMAS.records),
  recordRevisions: z.array(TABLE_SCHEMAS.recordRevisions),
  documents: z.array(TABLE_SCHEMAS.documents),
  historyEvents: z.array(TABLE_SCHEMAS.historyEvents),
  // The other columns of a reminder are derived from its record and the time zone.
  reminders: z.array(
    TABLE_SCHEMAS.reminders.pick({ id: true, recordId: true }).extend({ isDismissed: z.boolean() }),
  ),
});

/** The rows of one shard, or of a whole snapshot. */
export type SnapshotRows = z.infer<typeof snapshotRowsSchema>;

export function toSnapshotRows(rows: VaultRows): SnapshotRows {
  const reminders = rows.reminders.map(({ id, recordId, state }) => ({
    id,
    recordId,
    isDismissed: state === 'dismissed',
  }));
  return { ...rows, reminders };
}

/** `rows` must include the record of each reminder. */
export function toVaultRows(rows: SnapshotRows): VaultRows {
  const recordsById = keyBy(rows.records, (record) => record.id);
  const reminders = rows.reminders.flatMap(({ id, recordId, isDismissed }): Reminder[] => {
    const record = recordsById[recordId];
    if (!record?.expiresOn) return [];
    const fireAt = computeFireAt(record.expiresOn, record.reminderDays);
    const activeState = fireAt > new Date() ? 'scheduled' : 'invalid';
    const state = isDismissed ? 'dismissed' : activeState;
    return [{ id, recordId, fireAt: fireAt.toISOString(), notificationId: null, state }];
  });
  return { ...rows, reminders };
}

/** Validates, so that no backup reports success for rows that a restore would reject. */
export function serializeShard(rows: VaultRows): string {
  return JSON.stringify(snapshotRowsSchema.parse(toSnapshotRows(rows)));
}

/** Migrates and validates a shard. Throws when `json` is not a valid shard of `schemaVersion`. */
export function parseShard(json: string, schemaVersion: number): SnapshotRows {
  let shard: unknown = JSON.parse(json);
  for (const migrateShard of SHARD_MIGRATIONS.slice(schemaVersion - 1)) shard = migrateShard(shard);
  return snapshotRowsSchema.parse(shard);
}

export function mergeShards(shards: readonly SnapshotRows[]): SnapshotRows {
  const entries = TABLE_NAMES.map((tableName) => [
    tableName,
    shards.flatMap((shard): unknown[] => shard[tableName]),
  ]);
  return Object.fromEntries(entries) as SnapshotRows;
}

/** Returns `rows` without the documents of these files. A profile loses such a photo. */
export function omitDocuments(rows: SnapshotRows, sha256s: ReadonlySet<string>): SnapshotRows {
  const documents = rows.documents.filter((document) => !sha256s.has(document.sha256));
  const keptIds = new Set<string | null>(documents.map((document) => document.id));
  const profiles = rows.profiles.map((profile) =>
    keptIds.has(profile.photoId) ? profile : { ...profile, photoId: null },
  );
  return { ...rows, profiles, documents };
}
