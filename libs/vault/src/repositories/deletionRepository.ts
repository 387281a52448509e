import type { Timestamp } from '@hearthfile/domain';
import { mapValues } from 'es-toolkit';

import type { Connection } from '../database/Database';
import {
  requireLiveRow,
  selectLiveRows,
  selectRowsByIds,
  type SoftDeleteTableName,
} from '../database/selectRows';
import type { VaultRows } from '../database/tables';
import { writeRows } from '../database/writeRows';
import { selectEventDocuments } from './historyEventRepository';
import type { VaultContext } from './VaultContext';

type DeletableRows = Partial<Pick<VaultRows, SoftDeleteTableName>>;

export interface Deletion {
  /** Restores exactly the rows of this deletion. Rejects once a backup has purged them. */
  undoDeletion(): Promise<void>;
}

/** Soft deletes. Each cascades to the item's children. */
export interface DeletionRepository {
  deleteProfile(profileId: string): Promise<Deletion>;
  deleteRecord(recordId: string): Promise<Deletion>;
  deleteEvent(eventId: string): Promise<Deletion>;
  deleteDocument(documentId: string): Promise<Deletion>;
}

function setDeletedAt(rows: DeletableRows, deletedAt: Timestamp): DeletableRows {
  return mapValues(rows, (entities) =>
    entities?.map((entity) => ({ ...entity, deletedAt })),
  ) as DeletableRows;
}

async function undeleteRows(connection: Connection, rows: DeletableRows): Promise<void> {
  for (const [tableName, entities] of Object.entries(rows)) {
    const ids = entities.map((entity) => entity.id);
    const storedRows = await selectRowsByIds(connection, tableName as SoftDeleteTableName, ids);
    if (storedRows.length < ids.length) {
      throw new RangeError(`${ids.length - storedRows.length} rows of ${tableName} were purged`);
    }
    await writeRows(connection, {
      [tableName]: storedRows.map((row) => ({ ...row, deletedAt: null })),
    });
  }
}

export function createDeletionRepository({ database }: VaultContext): DeletionRepository {
  function deleteRows(
    selectTargets: (connection: Connection) => Promise<DeletableRows>,
  ): Promise<Deletion> {
    return database.commitChange(async (connection) => {
      const rows = await selectTargets(connection);
      await writeRows(connection, setDeletedAt(rows, new Date().toISOString()));
      return {
        undoDeletion: () => database.commitChange((connection) => undeleteRows(connection, rows)),
      };
    });
  }

  return {
    deleteProfile(profileId) {
      return deleteRows(async (connection) => ({
        profiles: [await requireLiveRow(connection, 'profiles', profileId)],
        records: await selectLiveRows(connection, 'records', 'profileId', profileId),
        documents: await selectLiveRows(connection, 'documents', 'profileId', profileId),
        historyEvents: await selectLiveRows(connection, 'historyEvents', 'profileId', profileId),
      }));
    },

    deleteRecord(recordId) {
      return deleteRows(async (connection) => ({
        records: [await requireLiveRow(connection, 'records', recordId)],
        documents: await selectLiveRows(connection, 'documents', 'recordId', recordId),
      }));
    },

    deleteEvent(eventId) {
      return deleteRows(async (connection) => {
        const event = await requireLiveRow(connection, 'historyEvents', eventId);
        return { historyEvents: [event], documents: await selectEventDocuments(connection, event) };
      });
    },

    deleteDocument(documentId) {
      return deleteRows(async (connection) => ({
        documents: [await requireLiveRow(connection, 'documents', documentId)],
      }));
    },
  };
}
