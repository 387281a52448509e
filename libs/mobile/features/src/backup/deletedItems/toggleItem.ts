import type { RecoverableItem } from '@hearthfile/vault';
import { difference, union } from 'es-toolkit';

/**
 * Returns the new selection among the listed `items`. Toggling a parent toggles its children,
 * and deselecting a child deselects its parent.
 */
export function toggleItem(
  items: readonly RecoverableItem[],
  selectedIds: readonly string[],
  { row, parentId, isRecoveredWithParent }: RecoverableItem,
): string[] {
  const children = items.filter((item) => item.isRecoveredWithParent && item.parentId === row.id);
  const ids = [row.id, ...children.map((child) => child.row.id)];
  if (!selectedIds.includes(row.id)) return union(selectedIds, ids);
  return difference(selectedIds, isRecoveredWithParent && parentId ? [...ids, parentId] : ids);
}
