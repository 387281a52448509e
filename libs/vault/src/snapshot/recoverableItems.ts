import type { Profile } from '@hearthfile/domain';

import { buildItemTree, findParent, type VaultItem } from './itemTree';
import type { SnapshotRows } from './snapshotRows';

export type RecoverableItem = VaultItem & {
  profile: Profile;
  /** The profile, record or history event that the item belongs to. */
  parent: VaultItem | null;
  /** True when the parent is recoverable too, and the item was not deleted separately. */
  isRecoveredWithParent: boolean;
};

/** The items of `pointRows` that are not live in `storedRows`. A parent precedes its children. */
export function listRecoverableItems(
  pointRows: SnapshotRows,
  storedRows: SnapshotRows,
): RecoverableItem[] {
  const pointTree = buildItemTree(pointRows);
  const storedTree = buildItemTree(storedRows);
  const isLive = ({ row }: VaultItem): boolean => storedTree.get(row.id)?.row.deletedAt === null;

  return [...pointTree.values()].flatMap((item) => {
    const profileId = item.kind === 'profile' ? item.row.id : item.row.profileId;
    const profile = pointRows.profiles.find(({ id }) => id === profileId);
    const parent = findParent(pointTree, item) ?? null;
    const isProfilePhoto = item.kind === 'document' && !parent;
    if (!profile || isProfilePhoto || isLive(item)) return [];

    const isRecoveredWithParent =
      parent !== null && !isLive(parent) && parent.row.deletedAt === item.row.deletedAt;
    return [{ ...item, profile, parent, isRecoveredWithParent }];
  });
}
