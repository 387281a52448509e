import type { FieldValues, VaultRecord } from '@hearthfile/domain';

import { findLastUpdated } from './selectRecords';

/** Records override these fields, so they are printed only through the functions of this module. */
export const STATUS_KEYS = ['allergyStatus', 'medicationStatus'];

const STATUS_TYPE_CODES = ['healthSummary', 'petDetails'];
const NOT_RECORDED = 'Not recorded';

export function getStatusValues(records: readonly VaultRecord[]): FieldValues {
  return findLastUpdated(records, STATUS_TYPE_CODES)?.values ?? {};
}

/** The text for a profile without allergy records. Only an explicit status is printed as "none". */
export function describeAbsentAllergies(records: readonly VaultRecord[]): string {
  const status = getStatusValues(records).allergyStatus;
  if (status === 'noneKnown') return 'No known allergies';
  return status === 'hasAllergies'
    ? 'Has allergies, but the details are not recorded'
    : NOT_RECORDED;
}

/** The text for a profile without current medications. Only an explicit status is printed as "none". */
export function describeAbsentMedications(records: readonly VaultRecord[]): string {
  const status = getStatusValues(records).medicationStatus;
  if (status === 'none') return 'Takes no medication';
  return status === 'takesMedication'
    ? 'Takes medication, but the details are not recorded'
    : NOT_RECORDED;
}
