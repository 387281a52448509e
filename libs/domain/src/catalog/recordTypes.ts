import { DAILY_CARE_TYPES } from './definitions/dailyCareTypes';
import { HOME_TYPES } from './definitions/homeTypes';
import { ID_TYPES } from './definitions/idTypes';
import { INSURANCE_TYPES } from './definitions/insuranceTypes';
import { LEGAL_TYPES } from './definitions/legalTypes';
import { MEDICAL_BASICS_TYPES } from './definitions/medicalBasicsTypes';
import { MEDICAL_HISTORY_TYPES } from './definitions/medicalHistoryTypes';
import { PET_CARE_TYPES } from './definitions/petCareTypes';
import { SCHOOL_TYPES } from './definitions/schoolTypes';
import { TRAVEL_TYPES } from './definitions/travelTypes';
import { VEHICLE_TYPES } from './definitions/vehicleTypes';
import type { FieldDefinition, RecordType } from './types';

export const RECORD_TYPES: readonly RecordType[] = [
  ...MEDICAL_BASICS_TYPES,
  ...MEDICAL_HISTORY_TYPES,
  ...DAILY_CARE_TYPES,
  ...INSURANCE_TYPES,
  ...ID_TYPES,
  ...SCHOOL_TYPES,
  ...TRAVEL_TYPES,
  ...LEGAL_TYPES,
  ...VEHICLE_TYPES,
  ...PET_CARE_TYPES,
  ...HOME_TYPES,
];

const RECORD_TYPES_BY_CODE = new Map(
  RECORD_TYPES.map((recordType) => [recordType.code, recordType]),
);

export function isRecordTypeCode(code: string): boolean {
  return RECORD_TYPES_BY_CODE.has(code);
}

export function getRecordType(code: string): RecordType {
  const recordType = RECORD_TYPES_BY_CODE.get(code);
  if (!recordType) throw new RangeError(`code "${code}" is not in RECORD_TYPES`);
  return recordType;
}

export function getField(recordType: RecordType, key: string): FieldDefinition {
  const field = recordType.fields.find((candidate) => candidate.key === key);
  if (!field)
    throw new RangeError(`key "${key}" is not a field of recordType "${recordType.code}"`);
  return field;
}
