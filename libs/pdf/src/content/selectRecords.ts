import type { VaultRecord } from '@hearthfile/domain';
import { omit, sortBy } from 'es-toolkit';

/** The result is ordered by `typeCodes`. */
export function filterByType(
  records: readonly VaultRecord[],
  typeCodes: readonly string[],
): VaultRecord[] {
  return typeCodes.flatMap((typeCode) => records.filter((record) => record.typeCode === typeCode));
}

export function findLastUpdated(
  records: readonly VaultRecord[],
  typeCodes: readonly string[],
): VaultRecord | undefined {
  return sortBy(filterByType(records, typeCodes), ['updatedAt']).at(-1);
}

export function omitFields<Entity extends VaultRecord>(
  record: Entity,
  keys: readonly string[],
): Entity {
  return { ...record, values: omit(record.values, keys) };
}
