import { getRecordType, type RecordType } from '@hearthfile/domain';
import { compact } from 'es-toolkit';

import { getStatusValues } from '../describeAbsence';
import { MEDICATION_TYPE_CODES } from '../groupMedications';
import type { ProfileContent } from '../ProfileContent';
import { filterByType } from '../selectRecords';

/** The types that an emergency summary needs, and that the profile neither has nor rules out. */
export function listMissingEmergencyTypes({ records }: ProfileContent): RecordType[] {
  const { allergyStatus, medicationStatus } = getStatusValues(records);
  const isAbsent = (typeCodes: readonly string[]): boolean =>
    filterByType(records, typeCodes).length === 0;
  return compact([
    isAbsent(['emergencyContact']) && 'emergencyContact',
    isAbsent(['allergy']) && allergyStatus !== 'noneKnown' && 'allergy',
    isAbsent(MEDICATION_TYPE_CODES) && medicationStatus !== 'none' && 'medication',
  ]).map(getRecordType);
}
