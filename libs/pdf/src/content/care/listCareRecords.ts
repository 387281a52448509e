import {
  getRecordStatus,
  type IsoDate,
  isPausedMedication,
  type VaultRecord,
} from '@hearthfile/domain';
import { sortBy } from 'es-toolkit';

import { filterByType, omitFields } from '../selectRecords';

/** Fields that a caregiver does not act on. An export still prints them. */
const ADMINISTRATIVE_KEYS = ['allergenType', 'callOrder', 'confirmedBy', 'lotNumber'];
/** Printed only when the answer is yes. */
const CONTACT_FLAG_KEYS = ['hasKey', 'isDecisionMaker'];

/** A paused medication is included, because a caregiver must know not to give it. */
function isActiveOrPaused(record: VaultRecord, today: IsoDate): boolean {
  return !getRecordStatus(record, today)?.isInactive || isPausedMedication(record, today);
}

function listRedundantKeys({ values }: VaultRecord, today: IsoDate): string[] {
  const keys = [...ADMINISTRATIVE_KEYS, ...CONTACT_FLAG_KEYS.filter((key) => values[key] === 'no')];
  if (typeof values.startDate === 'string' && values.startDate <= today) keys.push('startDate');
  if (values.status === 'active') keys.push('status');
  return keys;
}

/**
 * The records for a guide or emergency summary, with contacts in calling order.
 * Stopped medications, resolved conditions and superseded weights are excluded.
 */
export function listCareRecords(records: readonly VaultRecord[], today: IsoDate): VaultRecord[] {
  const weights = sortBy(filterByType(records, ['petWeight']), [
    ({ values }) => values.measurementDate,
  ]);
  const supersededWeights = weights.slice(0, -1);

  return sortBy(records, [({ values }) => values.callOrder ?? Infinity])
    .filter((record) => isActiveOrPaused(record, today) && !supersededWeights.includes(record))
    .map((record) => omitFields(record, listRedundantKeys(record, today)));
}
