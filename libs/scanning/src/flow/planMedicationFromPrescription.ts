import type { FieldValues, VaultRecord } from '@hearthfile/domain';

import { compareField } from './compareField';

const AS_NEEDED_PATTERN = /\b(as|when|if) (needed|required)\b|\bprn\b/i;

export interface MedicationPlan {
  /** The medication to update, or null to add one. */
  existingRecord: VaultRecord | null;
  /** All of the medication's values after the change. */
  values: FieldValues;
}

/** Plans the medication record that a saved prescription implies, given the profile's records. */
export function planMedicationFromPrescription(
  prescriptionValues: FieldValues,
  existingRecords: readonly VaultRecord[],
): MedicationPlan {
  const { medicationName, strength, directions, fillDate } = prescriptionValues;
  const sameMedications = existingRecords.filter(
    ({ typeCode, values }) =>
      typeCode === 'medication' &&
      compareField(values, prescriptionValues, 'medicationName') === 'equal',
  );
  const existingRecord =
    sameMedications.find(({ values }) => values.status !== 'stopped') ?? sameMedications[0] ?? null;

  // An earlier course's end date would keep the medication out of guides.
  const { endDate, ...values } = existingRecord?.values ?? {};
  const isNewCourse = !existingRecord || values.status === 'stopped' || endDate !== undefined;
  const isAsNeeded = directions
    ? AS_NEEDED_PATTERN.test(String(directions))
    : values.status === 'asNeeded';
  // A dose such as "2 tablets" is wrong beside another strength or other directions.
  if ((strength && strength !== values.strength) || (directions && directions !== values.schedule))
    delete values.dose;

  values.status = isAsNeeded ? 'asNeeded' : 'current';
  if (medicationName) values.medicationName ??= medicationName;
  if (strength) values.strength = strength;
  if (directions) values.schedule = directions;
  if (fillDate && isNewCourse) values.startDate = fillDate;
  return { existingRecord, values };
}
