import {
  type DocumentDraft,
  type FieldValues,
  type HistoryEventKind,
  isPasswordProtected,
  type VaultDocument,
} from '@hearthfile/domain';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { renderThumbnail } from '../files/renderThumbnail';
import type { VaultContext } from './VaultContext';

/** Each render holds one full-size image in memory. */
const MAX_CONCURRENT_RENDER_COUNT = 3;

/** A document, without its text, and with the record or history event that it is attached to. */
export interface DocumentSummary extends Omit<
  VaultDocument,
  'ocrText' | 'sizeBytes' | 'deletedAt'
> {
  typeCode: string | null;
  values: FieldValues | null;
  eventId: string | null;
  eventKind: HistoryEventKind | null;
}

/** Identifies the content of a stored document, or holds that of a draft. */
export type DocumentContent = Pick<VaultDocument, 'sha256' | 'mime' | 'pageCount'> &
  Partial<Pick<DocumentDraft, 'bytes'>>;

export interface DocumentRepository {
  /** Newest first. A file that is attached to several records of a profile is listed once. */
  listDocuments(
    profileId: string | null,
    page: { offset: number; limit: number },
  ): Promise<DocumentSummary[]>;
  /** The number of documents in `listDocuments` for all profiles. */
  countDocuments(): Promise<number>;
  /** Resolves null for a deleted document. */
  getDocument(documentId: string): Promise<DocumentSummary | null>;
  findDocumentsBySha256(sha256: string): Promise<DocumentSummary[]>;
  /** Every attachment of the profile's records and events, oldest first. */
  listAttachments(profileId: string): Promise<VaultDocument[]>;
  /** Rejects with `notFound` or `decryptionFailed` when the stored file is damaged. */
  readOriginal(content: DocumentContent): Promise<Uint8Array>;
  /** A JPEG, rendered on first use. Resolves null for a PDF that cannot be rendered. */
  readThumbnail(content: DocumentContent): Promise<Uint8Array | null>;
}

function buildSummaryQuery(condition: string): string {
  return `
    WITH eventAttachments AS MATERIALIZED (
      SELECT entry.value AS documentId, historyEvents.id AS eventId, kind AS eventKind
      FROM historyEvents, json_each(documentIds) AS entry
    )
    SELECT attachments.id, recordId, attachments.profileId, mime, fileName, pageCount, sha256,
      attachments.createdAt, typeCode, "values", eventId, eventKind
    FROM attachments
    LEFT JOIN records ON records.id = recordId
    LEFT JOIN eventAttachments ON recordId IS NULL AND documentId = attachments.id
    WHERE ${condition}
    ORDER BY attachments.createdAt DESC, attachments.id`;
}

// With min(), SQLite takes the bare column `id` from the row that has the minimum.
const SELECT_DOCUMENT_PAGE = buildSummaryQuery(`attachments.id IN (
  SELECT id FROM (
    SELECT id, min(createdAt) AS firstCreatedAt FROM attachments
    WHERE ?1 IS NULL OR profileId = ?1
    GROUP BY profileId, sha256 ORDER BY firstCreatedAt DESC, id LIMIT ?2 OFFSET ?3
  )
)`);
const SELECT_DOCUMENT_BY_ID = buildSummaryQuery('attachments.id = ?');
const SELECT_DOCUMENTS_BY_SHA256 = buildSummaryQuery('sha256 = ?');

export async function countDocuments(connection: Connection): Promise<number> {
  const [row] = await connection.execute({
    sql: 'SELECT count(*) AS documentCount FROM (SELECT DISTINCT profileId, sha256 FROM attachments)',
  });
  return Number(row?.documentCount);
}

export function createDocumentRepository({
  services,
  database,
  fileStore,
}: VaultContext): DocumentRepository {
  const runRenderTask = pLimit(MAX_CONCURRENT_RENDER_COUNT);

  async function readOriginal({ sha256, bytes }: DocumentContent): Promise<Uint8Array> {
    return bytes ?? fileStore.originals.readFile(sha256);
  }

  async function createThumbnail(content: DocumentContent): Promise<Uint8Array | null> {
    const thumbnail = await renderThumbnail(services, content.mime, await readOriginal(content));
    const isStored = !content.bytes;
    // A full disk must not hide a thumbnail that was rendered.
    if (thumbnail && isStored)
      await fileStore.thumbnails.writeFile(content.sha256, thumbnail).catch(noop);
    return thumbnail;
  }

  return {
    listDocuments(profileId, { offset, limit }) {
      return database.runRead((connection) =>
        selectRows(connection, SELECT_DOCUMENT_PAGE, [profileId, limit, offset]),
      );
    },

    countDocuments() {
      return database.runRead(countDocuments);
    },

    async getDocument(documentId) {
      const [document] = await database.runRead((connection) =>
        selectRows<DocumentSummary>(connection, SELECT_DOCUMENT_BY_ID, [documentId]),
      );
      return document ?? null;
    },

    findDocumentsBySha256(sha256) {
      return database.runRead((connection) =>
        selectRows(connection, SELECT_DOCUMENTS_BY_SHA256, [sha256]),
      );
    },

    listAttachments(profileId) {
      const sql = 'SELECT * FROM attachments WHERE profileId = ? ORDER BY createdAt';
      return database.runRead((connection) => selectRows(connection, sql, [profileId]));
    },

    readOriginal,

    async readThumbnail(content) {
      if (isPasswordProtected(content)) return null;
      const storedThumbnail = await fileStore.thumbnails.readFileIfIntact(content.sha256);
      return storedThumbnail ?? runRenderTask(createThumbnail, content);
    },
  };
}
