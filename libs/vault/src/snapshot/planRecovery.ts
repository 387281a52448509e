import type { HistoryEvent, VaultDocument } from '@hearthfile/domain';
import { difference } from 'es-toolkit';

import { buildItemTree, findParent, type VaultItem } from './itemTree';
import { listRecoverableItems, type RecoverableItem } from './recoverableItems';
import type { SnapshotRows } from './snapshotRows';

type ItemTree = ReadonlyMap<string, VaultItem>;

/** `itemIds`, and the children that are recovered with them. */
function expandSelection(
  items: readonly RecoverableItem[],
  itemIds: Iterable<string>,
): Set<string> {
  const selectedIds = new Set(itemIds);
  for (const { row, parentId, isRecoveredWithParent } of items) {
    if (isRecoveredWithParent && parentId && selectedIds.has(parentId)) selectedIds.add(row.id);
  }
  return selectedIds;
}

/** The selected items, their ancestors and their profiles' photos, unless they are live in the vault. */
function collectMissingItems(
  tree: ItemTree,
  storedTree: ItemTree,
  selectedIds: ReadonlySet<string>,
): VaultItem[] {
  const missingItems = new Set<VaultItem>();

  function addItem(id: string | null): void {
    const item = id ? tree.get(id) : undefined;
    if (!item || storedTree.get(item.row.id)?.row.deletedAt === null) return;
    missingItems.add(item);
    addItem(item.kind === 'profile' ? item.row.photoId : item.parentId);
  }

  selectedIds.forEach(addItem);
  return [...missingItems];
}

/** A document follows its record, which may have moved to another profile since the point. */
function planDocuments(tree: ItemTree, items: readonly VaultItem[]): VaultDocument[] {
  return items
    .filter((item) => item.kind === 'document')
    .map((item) => {
      const parent = findParent(tree, item);
      const { profileId } = parent?.kind === 'record' ? parent.row : item.row;
      return { ...item.row, profileId, deletedAt: null };
    });
}

/** The recovered events, and each live event that lacks the id of a recovered document. */
function planEvents(tree: ItemTree, items: readonly VaultItem[]): HistoryEvent[] {
  return [...tree.values()]
    .filter((item) => item.kind === 'historyEvent')
    .flatMap((event) => {
      const childIds = items
        .filter((item) => item.parentId === event.row.id)
        .map(({ row }) => row.id);
      const addedIds = difference(childIds, event.row.documentIds);
      if (!items.includes(event) && addedIds.length === 0) return [];
      return [
        { ...event.row, documentIds: [...event.row.documentIds, ...addedIds], deletedAt: null },
      ];
    });
}

/** Returns the rows to write so that the vault shows the items with `itemIds` again. */
export function planRecovery(
  pointRows: SnapshotRows,
  storedRows: SnapshotRows,
  itemIds: readonly string[],
): SnapshotRows {
  const storedTree = buildItemTree(storedRows);
  // A soft-deleted row of the vault takes precedence: it may hold edits that no point has.
  const tree = new Map([...buildItemTree(pointRows), ...storedTree]);
  const recoverableItems = [
    ...listRecoverableItems(pointRows, storedRows),
    // Children that were added after the point, and soft-deleted with their parent.
    ...listRecoverableItems(storedRows, storedRows),
  ];
  const selectedIds = expandSelection(recoverableItems, itemIds);
  const items = collectMissingItems(tree, storedTree, selectedIds);

  // A record that was not purged still has its revisions and reminder.
  const purgedIds = new Set(items.map(({ row }) => row.id).filter((id) => !storedTree.has(id)));
  return {
    profiles: items
      .filter((item) => item.kind === 'profile')
      .map(({ row }) => ({ ...row, deletedAt: null })),
    records: items
      .filter((item) => item.kind === 'record')
      .map(({ row }) => ({ ...row, deletedAt: null })),
    recordRevisions: pointRows.recordRevisions.filter(({ recordId }) => purgedIds.has(recordId)),
    documents: planDocuments(tree, items),
    historyEvents: planEvents(tree, items),
    reminders: pointRows.reminders.filter(({ recordId }) => purgedIds.has(recordId)),
  };
}
