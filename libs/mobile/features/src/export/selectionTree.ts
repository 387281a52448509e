import type { ExportCategory, ExportSection } from '@hearthfile/pdf';
import { difference, intersection, union } from 'es-toolkit';

/** A category, a section or a single record in the list of parts to choose from. */
export interface TreeNode {
  key: string;
  depth: 0 | 1 | 2;
  title: string;
  subtitle?: string;
  /** The records and history events that the node's checkbox selects. */
  itemIds: string[];
  children: TreeNode[];
  /** Set at depth 0. */
  category?: ExportCategory;
}

function buildSectionNode({ code, label, items }: ExportSection): TreeNode {
  return {
    key: `section:${code}`,
    depth: 1,
    title: label,
    itemIds: items.map(({ id }) => id),
    children: items.map(({ id, title, subtitle }) => ({
      key: id,
      depth: 2,
      title,
      subtitle,
      itemIds: [id],
      children: [],
    })),
  };
}

export function buildSelectionTree(categories: readonly ExportCategory[]): TreeNode[] {
  return categories.map((category) => {
    const children = category.sections.map(buildSectionNode);
    return {
      key: `category:${category.code}`,
      depth: 0,
      title: category.label,
      itemIds: children.flatMap(({ itemIds }) => itemIds),
      children,
      category,
    };
  });
}

/** `nodes` in display order, each followed by its children when its key is in `expandedKeys`. */
export function listVisibleNodes(
  nodes: readonly TreeNode[],
  expandedKeys: readonly string[],
): TreeNode[] {
  return nodes.flatMap((node) =>
    expandedKeys.includes(node.key)
      ? [node, ...listVisibleNodes(node.children, expandedKeys)]
      : [node],
  );
}

export function getNodeSelection(
  { itemIds }: TreeNode,
  selectedIds: readonly string[],
): { checked: boolean | 'mixed'; countLabel: string } {
  const selectedCount = intersection(itemIds, selectedIds).length;
  const isPartial = selectedCount > 0 && selectedCount < itemIds.length;
  return isPartial
    ? { checked: 'mixed', countLabel: `${selectedCount} of ${itemIds.length}` }
    : { checked: selectedCount > 0, countLabel: String(itemIds.length) };
}

export function setNodeChecked(
  { itemIds }: TreeNode,
  isChecked: boolean,
  selectedIds: readonly string[],
): string[] {
  return isChecked ? union(selectedIds, itemIds) : difference(selectedIds, itemIds);
}
