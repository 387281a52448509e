import {
  isCurrentMedication,
  type IsoDate,
  isPausedMedication,
  type VaultRecord,
} from '@hearthfile/domain';
import { partition } from 'es-toolkit';

import type { Heading } from './Printout';
import { filterByType, omitFields } from './selectRecords';
import {
  CURRENT_MEDICATION_TABLE,
  PAUSED_MEDICATION_TABLE,
  STOPPED_MEDICATION_TABLE,
  type TableLayout,
} from './tableLayouts';

export const MEDICATION_TYPE_CODES = ['medication', 'rescueMedication', 'supplement'] as const;

/** Records that are printed under one heading. */
interface RecordGroup {
  heading: Heading;
  layout: TableLayout;
  records: VaultRecord[];
}

/** The heading of each group replaces the stored status, which is stale once `endDate` has passed. */
function omitStatus(record: VaultRecord): VaultRecord {
  return omitFields(record, ['status']);
}

export function groupMedications(
  records: readonly VaultRecord[],
  today: IsoDate,
): Record<'current' | 'paused' | 'stopped', RecordGroup> {
  const medications = filterByType(records, MEDICATION_TYPE_CODES);
  const [current, inactive] = partition(medications, (record) =>
    isCurrentMedication(record, today),
  );
  const [paused, stopped] = partition(inactive, (record) => isPausedMedication(record, today));

  return {
    current: {
      heading: { text: 'Current medications', icon: 'pill' },
      layout: CURRENT_MEDICATION_TABLE,
      records: current.map((record) =>
        record.values.status === 'asNeeded' ? record : omitStatus(record),
      ),
    },
    paused: {
      heading: { text: 'Paused medications', icon: 'circle-pause' },
      layout: PAUSED_MEDICATION_TABLE,
      records: paused.map(omitStatus),
    },
    stopped: {
      heading: { text: 'Stopped medications', icon: 'circle-slash' },
      layout: STOPPED_MEDICATION_TABLE,
      records: stopped.map(omitStatus),
    },
  };
}
