import type { HistoryEvent, Profile, VaultDocument, VaultRecord } from '@hearthfile/domain';

import type { SnapshotRows } from './snapshotRows';

/** A row that the user can delete. A document's parent is its record or history event. */
export type VaultItem = { parentId: string | null } & (
  | { kind: 'profile'; row: Profile }
  | { kind: 'record'; row: VaultRecord }
  | { kind: 'historyEvent'; row: HistoryEvent }
  | { kind: 'document'; row: VaultDocument }
);

/** By id, with each parent before its children. A profile photo has no parent. */
export function buildItemTree({
  profiles,
  records,
  historyEvents,
  documents,
}: SnapshotRows): Map<string, VaultItem> {
  const eventIdsByDocumentId = new Map(
    historyEvents.flatMap((event) => event.documentIds.map((documentId) => [documentId, event.id])),
  );
  const items = [
    ...profiles.map((row): VaultItem => ({ kind: 'profile', row, parentId: null })),
    ...records.map((row): VaultItem => ({ kind: 'record', row, parentId: row.profileId })),
    ...historyEvents.map((row): VaultItem => ({
      kind: 'historyEvent',
      row,
      parentId: row.profileId,
    })),
    ...documents.map((row): VaultItem => {
      const parentId = row.recordId ?? eventIdsByDocumentId.get(row.id) ?? null;
      return { kind: 'document', row, parentId };
    }),
  ];
  return new Map(items.map((item) => [item.row.id, item]));
}

export function findParent(
  tree: ReadonlyMap<string, VaultItem>,
  item: VaultItem,
): VaultItem | undefined {
  return item.parentId ? tree.get(item.parentId) : undefined;
}
