import { getRecordStatus, type IsoDate, RECORD_TYPES } from '@hearthfile/domain';
import type { CardListSection } from '@hearthfile/ui';
import type { RecordSummary } from '@hearthfile/vault';
import { groupBy, partition } from 'es-toolkit';

/** One section per type, in catalog order. Stopped and resolved records come last in theirs. */
export function groupRecordsByType(
  records: readonly RecordSummary[],
  today: IsoDate,
): CardListSection<RecordSummary>[] {
  const recordsByType = groupBy(records, (record) => record.typeCode);
  return RECORD_TYPES.flatMap(({ code, pluralLabel }) => {
    const typeRecords = recordsByType[code];
    if (!typeRecords) return [];
    const data = partition(
      typeRecords,
      (record) => !getRecordStatus(record, today)?.isInactive,
    ).flat();
    return { key: code, title: pluralLabel, count: data.length, data };
  });
}
