import {
  type FieldValue,
  type FieldValues,
  foldText,
  getToday,
  type VaultRecord,
} from '@hearthfile/domain';
import { omit } from 'es-toolkit';

import { STRENGTH_PATTERN } from '../extraction/kinds/splitDrugs';
import { isSameDrug } from './isSameDrug';

const AS_NEEDED_PATTERN = /\b(as|when|if) (needed|required)\b|\bprn\b/i;

export interface MedicationPlan {
  /** The medication to update, or null to add one. */
  existingRecord: VaultRecord | null;
  /** All of the medication's values after the change. */
  values: FieldValues;
}

/** Ignores case and spacing, but not punctuation: "2.5 mg" is not "25 mg". */
export function isSameDosageText(first: FieldValue = '', second: FieldValue = ''): boolean {
  const normalizeValue = (value: FieldValue): string => foldText(String(value)).replace(/\s/g, '');
  return normalizeValue(first) === normalizeValue(second);
}

function findMedication(
  prescriptionValues: FieldValues,
  existingRecords: readonly VaultRecord[],
): VaultRecord | undefined {
  const medications = existingRecords.filter(
    ({ typeCode, values }) => typeCode === 'medication' && isSameDrug(values, prescriptionValues),
  );
  const unstoppedMedications = medications.filter(({ values }) => values.status !== 'stopped');
  const sameStrengthMedication = unstoppedMedications.find(({ values }) =>
    isSameDosageText(values.strength, prescriptionValues.strength),
  );
  return sameStrengthMedication ?? unstoppedMedications[0] ?? medications[0];
}

/** Strength, dose and schedule are one instruction: a previous part beside a new one is a wrong dose. */
function omitReplacedDosage(
  values: FieldValues,
  { strength, directions }: FieldValues,
): FieldValues {
  const isReplaced =
    (strength && !isSameDosageText(strength, values.strength)) ||
    (directions && !isSameDosageText(directions, values.schedule));
  if (!isReplaced) return { ...values };
  return {
    ...omit(values, ['strength', 'dose', 'schedule']),
    medicationName: String(values.medicationName).replace(STRENGTH_PATTERN, '').trim(),
  };
}

/** Plans the medication record that a saved prescription implies, given the profile's records. */
export function planMedicationFromPrescription(
  prescriptionValues: FieldValues,
  existingRecords: readonly VaultRecord[],
): MedicationPlan {
  const { medicationName, strength, directions, fillDate } = prescriptionValues;
  const existingRecord = findMedication(prescriptionValues, existingRecords) ?? null;
  const values = existingRecord
    ? omitReplacedDosage(existingRecord.values, prescriptionValues)
    : {};

  const hasEndedBeforeFill =
    values.endDate !== undefined && values.endDate < (fillDate ?? getToday());
  const isNewCourse = !existingRecord || values.status === 'stopped' || hasEndedBeforeFill;
  // An earlier course's end date would keep the medication out of guides.
  if (isNewCourse) delete values.endDate;
  if (isNewCourse && fillDate) values.startDate = fillDate;

  const isAsNeeded = directions
    ? AS_NEEDED_PATTERN.test(String(directions))
    : values.status === 'asNeeded';
  // A refill is no evidence that a pause has ended.
  if (isNewCourse || values.status !== 'paused')
    values.status = isAsNeeded ? 'asNeeded' : 'current';

  if (medicationName) values.medicationName ||= medicationName;
  if (strength) values.strength = strength;
  if (directions) values.schedule = directions;
  return { existingRecord, values };
}
