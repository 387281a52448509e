import {
  type Attachment,
  type HistoryEvent,
  historyEventSchema,
  type VaultDocument,
} from '@hearthfile/domain';

import type { Connection } from '../database/Database';
import {
  requireLiveRow,
  selectLiveRows,
  selectRows,
  selectRowsByIds,
} from '../database/selectRows';
import { writeRows } from '../database/writeRows';
import { planAttachments, sortByCreation } from './planAttachments';
import type { VaultContext } from './VaultContext';

export interface HistoryEventSummary extends HistoryEvent {
  documentCount: number;
}

export interface HistoryEventDetail {
  event: HistoryEvent;
  documents: VaultDocument[];
}

export interface HistoryEventInput extends Omit<HistoryEvent, 'id' | 'documentIds' | 'deletedAt'> {
  /** Omitted for a new event. */
  id?: string;
  /** The whole list: a stored document that is absent from it is deleted. */
  attachments: readonly Attachment[];
}

export interface HistoryEventRepository {
  /** Resolves null for a deleted event. */
  getEventDetail(eventId: string): Promise<HistoryEventDetail | null>;
  listEvents(profileId: string): Promise<HistoryEventSummary[]>;
  saveEvent(input: HistoryEventInput): Promise<HistoryEvent>;
}

const SELECT_EVENTS = `
  SELECT *, (
    SELECT count(*) FROM documents
    WHERE id IN (SELECT value FROM json_each(historyEvents.documentIds)) AND deletedAt IS NULL
  ) AS documentCount
  FROM historyEvents WHERE profileId = ? AND deletedAt IS NULL`;

export async function selectEventDocuments(
  connection: Connection,
  event: HistoryEvent,
): Promise<VaultDocument[]> {
  const documents = await selectRowsByIds(connection, 'documents', event.documentIds);
  return sortByCreation(documents.filter((document) => !document.deletedAt));
}

export function createHistoryEventRepository({
  services: { crypto },
  database,
  fileStore,
}: VaultContext): HistoryEventRepository {
  return {
    getEventDetail(eventId) {
      return database.runRead(async (connection) => {
        const [event] = await selectLiveRows(connection, 'historyEvents', 'id', eventId);
        return event ? { event, documents: await selectEventDocuments(connection, event) } : null;
      });
    },

    listEvents(profileId) {
      return database.runRead((connection) => selectRows(connection, SELECT_EVENTS, [profileId]));
    },

    saveEvent(input) {
      return fileStore.commitWithFiles(input.attachments, async (connection) => {
        const previous = input.id
          ? await requireLiveRow(connection, 'historyEvents', input.id)
          : null;
        const { addedDocuments, removedDocuments } = await planAttachments(
          crypto,
          { profileId: input.profileId, recordId: null },
          previous ? await selectEventDocuments(connection, previous) : [],
          input.attachments,
        );
        const event = historyEventSchema.parse({
          ...input,
          id: previous?.id ?? (await crypto.generateUuid()),
          // The id of a removed document stays, so that it returns to this event when recovered.
          documentIds: [...(previous?.documentIds ?? []), ...addedDocuments.map(({ id }) => id)],
          deletedAt: null,
        });
        await writeRows(connection, {
          historyEvents: [event],
          documents: [...addedDocuments, ...removedDocuments],
        });
        return event;
      });
    },
  };
}
