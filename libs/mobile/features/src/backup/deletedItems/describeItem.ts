import {
  formatCount,
  formatDate,
  getRecordSubtitle,
  getRecordTitle,
  getRecordType,
  HISTORY_EVENT_LABELS,
  joinDetails,
} from '@hearthfile/domain';
import type { RecoverableItem, VaultItem } from '@hearthfile/vault';

export function getItemTitle({ kind, row }: VaultItem): string {
  switch (kind) {
    case 'profile':
      return row.name;
    case 'record':
      return getRecordTitle(row);
    case 'historyEvent':
      return HISTORY_EVENT_LABELS[row.kind].label;
    case 'document':
      return row.fileName;
  }
}

/** `childCount` is the number of direct children that are recovered with the item. */
export function getItemSubtitle(
  { kind, row, parent }: RecoverableItem,
  childCount: number,
): string {
  const documentCountText = childCount > 0 && formatCount(childCount, 'document');
  switch (kind) {
    case 'profile':
      return joinDetails(['Whole profile', childCount > 0 && formatCount(childCount, 'item')]);
    case 'record': {
      const { label } = getRecordType(row.typeCode);
      return joinDetails([
        label === getRecordTitle(row) ? getRecordSubtitle(row) : label,
        documentCountText,
      ]);
    }
    case 'historyEvent':
      return joinDetails([formatDate(row.startDate), documentCountText]);
    case 'document':
      return joinDetails(['Document', parent && getItemTitle(parent)]);
  }
}
