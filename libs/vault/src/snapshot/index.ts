export type { BackupFile, LocalPoint, PointHeader, SavedShard } from './backupPointRepository';
export type { BackupFailure, BackupState } from './backupStateRepository';
export { buildItemTree, findParent, type VaultItem } from './itemTree';
export type { RecoverableItem } from './recoverableItems';
export type { ContentDigest, ShardDigest, Snapshot, VaultCounts } from './snapshotRepository';
export {
  mergeShards,
  parseShard,
  SNAPSHOT_SCHEMA_VERSION,
  type SnapshotRows,
} from './snapshotRows';
