import type { RecordRevision, Reminder, VaultDocument, VaultRecord } from '@hearthfile/domain';

import { requireLiveRow, selectLiveRows, selectRows } from '../database/selectRows';
import { writeRows } from '../database/writeRows';
import { sortByCreation } from './planAttachments';
import { findReminder } from './reminderRepository';
import type { VaultContext } from './VaultContext';
import { type RecordInput, writeRecord } from './writeRecord';

export interface RecordSummary extends VaultRecord {
  documentCount: number;
  reminderState: Reminder['state'] | null;
}

export interface RecordDetail {
  record: VaultRecord;
  documents: VaultDocument[];
  /** Newest first. */
  revisions: RecordRevision[];
  reminder: Reminder | null;
}

export interface RecordTypeCount {
  typeCode: string;
  recordCount: number;
}

export interface RecordRepository {
  /** Resolves null for a deleted record. */
  getRecordDetail(recordId: string): Promise<RecordDetail | null>;
  /** In the order of their creation, and of every type unless `typeCodes` is given. */
  listRecords(profileId: string, typeCodes?: readonly string[]): Promise<RecordSummary[]>;
  /** The records that are flagged for the timeline, in the order of their creation. */
  listTimelineRecords(profileId: string): Promise<RecordSummary[]>;
  countRecordsByType(profileId: string): Promise<RecordTypeCount[]>;
  saveRecord(input: RecordInput): Promise<VaultRecord>;
  /** Saves all of `inputs` or none. */
  saveRecords(inputs: readonly RecordInput[]): Promise<VaultRecord[]>;
  moveRecord(recordId: string, profileId: string): Promise<void>;
  /** The copy has the same documents and no change history. */
  copyRecord(recordId: string, profileId: string): Promise<VaultRecord>;
}

function buildSummaryQuery(condition: string): string {
  return `
    SELECT *,
      (SELECT count(*) FROM documents WHERE recordId = records.id AND deletedAt IS NULL) AS documentCount,
      (SELECT state FROM reminders WHERE recordId = records.id) AS reminderState
    FROM records
    WHERE profileId = ?1 AND deletedAt IS NULL AND (${condition})
    ORDER BY createdAt, rowid`;
}

const SELECT_RECORDS = buildSummaryQuery(
  '?2 IS NULL OR typeCode IN (SELECT value FROM json_each(?2))',
);
const SELECT_TIMELINE_RECORDS = buildSummaryQuery('onTimeline');

const COUNT_RECORDS_BY_TYPE = `
  SELECT typeCode, count(*) AS recordCount FROM records
  WHERE profileId = ? AND deletedAt IS NULL GROUP BY typeCode`;

const SELECT_REVISIONS = 'SELECT * FROM recordRevisions WHERE recordId = ? ORDER BY changedAt DESC';

export function createRecordRepository({
  services: { crypto },
  database,
  fileStore,
}: VaultContext): RecordRepository {
  return {
    getRecordDetail(recordId) {
      return database.runRead(async (connection) => {
        const [record] = await selectLiveRows(connection, 'records', 'id', recordId);
        if (!record) return null;
        return {
          record,
          documents: sortByCreation(
            await selectLiveRows(connection, 'documents', 'recordId', recordId),
          ),
          revisions: await selectRows<RecordRevision>(connection, SELECT_REVISIONS, [recordId]),
          reminder: await findReminder(connection, recordId),
        };
      });
    },

    listRecords(profileId, typeCodes) {
      const parameters = [profileId, typeCodes ? JSON.stringify(typeCodes) : null];
      return database.runRead((connection) => selectRows(connection, SELECT_RECORDS, parameters));
    },

    listTimelineRecords(profileId) {
      return database.runRead((connection) =>
        selectRows(connection, SELECT_TIMELINE_RECORDS, [profileId]),
      );
    },

    countRecordsByType(profileId) {
      return database.runRead((connection) =>
        selectRows(connection, COUNT_RECORDS_BY_TYPE, [profileId]),
      );
    },

    saveRecord(input) {
      return fileStore.commitWithFiles(input.attachments, (connection) =>
        writeRecord(connection, crypto, input),
      );
    },

    saveRecords(inputs) {
      const attachments = inputs.flatMap((input) => input.attachments);
      return fileStore.commitWithFiles(attachments, async (connection) => {
        const records: VaultRecord[] = [];
        for (const input of inputs) records.push(await writeRecord(connection, crypto, input));
        return records;
      });
    },

    moveRecord(recordId, profileId) {
      return database.commitChange(async (connection) => {
        const record = await requireLiveRow(connection, 'records', recordId);
        const documents = await selectRows<VaultDocument>(
          connection,
          'SELECT * FROM documents WHERE recordId = ?',
          [recordId],
        );
        await writeRows(connection, {
          records: [{ ...record, profileId }],
          documents: documents.map((document) => ({ ...document, profileId })),
        });
      });
    },

    copyRecord(recordId, profileId) {
      return database.commitChange(async (connection) => {
        const original = await requireLiveRow(connection, 'records', recordId);
        const copy = await writeRecord(connection, crypto, {
          ...original,
          id: undefined,
          profileId,
          attachments: [],
        });
        const originalDocuments = await selectLiveRows(
          connection,
          'documents',
          'recordId',
          recordId,
        );
        const documents = await Promise.all(
          originalDocuments.map(async (document) => ({
            ...document,
            id: await crypto.generateUuid(),
            recordId: copy.id,
            profileId,
          })),
        );
        await writeRows(connection, { documents });
        return copy;
      });
    },
  };
}
