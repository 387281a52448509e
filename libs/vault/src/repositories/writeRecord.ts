import type { Crypto } from '@hearthfile/device';
import {
  type Attachment,
  computeFireAt,
  type RecordRevision,
  recordSchema,
  type Timestamp,
  type VaultRecord,
} from '@hearthfile/domain';
import { isEqual, pick } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { requireLiveRow, selectLiveRows } from '../database/selectRows';
import { removeRows, writeRows } from '../database/writeRows';
import { planAttachments } from './planAttachments';
import { findReminder } from './reminderRepository';

const REVISED_KEYS = ['values', 'notes', 'expiresOn'] as const;

export interface RecordInput extends Omit<
  VaultRecord,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt'
> {
  /** Omitted for a new record. */
  id?: string;
  /** The whole list: a stored document that is absent from it is deleted. */
  attachments: readonly Attachment[];
}

/** Revisions are ordered by time, so a record's time advances even if the clock was set back. */
function getNextTimestamp(previous: VaultRecord | null): Timestamp {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

async function planRevisions(
  crypto: Crypto,
  previous: VaultRecord | null,
  record: VaultRecord,
): Promise<RecordRevision[]> {
  if (!previous) return [];
  const previousContent = pick(previous, REVISED_KEYS);
  if (isEqual(previousContent, pick(record, REVISED_KEYS))) return [];
  return [
    {
      ...previousContent,
      id: await crypto.generateUuid(),
      recordId: record.id,
      changedAt: record.updatedAt,
    },
  ];
}

/** Replaces the record's reminder, which also reactivates a dismissed one. */
async function resetReminder(
  connection: Connection,
  crypto: Crypto,
  record: VaultRecord,
): Promise<void> {
  const storedReminder = await findReminder(connection, record.id);
  if (!record.expiresOn) {
    if (storedReminder) await removeRows(connection, 'reminders', [storedReminder.id]);
    return;
  }

  const fireAt = computeFireAt(record.expiresOn, record.reminderDays);
  await writeRows(connection, {
    reminders: [
      {
        id: storedReminder?.id ?? (await crypto.generateUuid()),
        recordId: record.id,
        fireAt: fireAt.toISOString(),
        notificationId: null,
        state: fireAt > new Date() ? 'scheduled' : 'invalid',
      },
    ],
  });
}

/** Writes a record with its revision, documents and reminder. Unchanged input writes nothing. */
export async function writeRecord(
  connection: Connection,
  crypto: Crypto,
  input: RecordInput,
): Promise<VaultRecord> {
  const previous = input.id ? await requireLiveRow(connection, 'records', input.id) : null;
  const updatedAt = getNextTimestamp(previous);
  const record = recordSchema.parse({
    ...input,
    id: previous?.id ?? (await crypto.generateUuid()),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: null,
  });

  const { addedDocuments, removedDocuments } = await planAttachments(
    crypto,
    { profileId: record.profileId, recordId: record.id },
    await selectLiveRows(connection, 'documents', 'recordId', record.id),
    input.attachments,
  );
  const documents = [...addedDocuments, ...removedDocuments];
  if (previous && documents.length === 0 && isEqual({ ...previous, updatedAt }, record))
    return previous;

  const recordRevisions = await planRevisions(crypto, previous, record);
  await writeRows(connection, { records: [record], recordRevisions, documents });
  if (record.expiresOn !== previous?.expiresOn || record.reminderDays !== previous.reminderDays) {
    await resetReminder(connection, crypto, record);
  }
  return record;
}
