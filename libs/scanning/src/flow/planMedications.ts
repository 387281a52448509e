import type { FieldValue, FieldValues, TypedValues, VaultRecord } from '@hearthfile/domain';
import { partition } from 'es-toolkit';

import { isSameDrug } from './isSameDrug';
import {
  isSameDosageText,
  type MedicationPlan,
  planMedicationFromPrescription,
} from './planMedicationFromPrescription';

/** The day on which a prescription was filled, or a medication was started or stopped. */
function getEffectiveDate({ typeCode, values }: TypedValues): FieldValue | undefined {
  if (typeCode === 'prescription') return values.fillDate;
  return values.status === 'stopped' ? (values.endDate ?? values.startDate) : values.startDate;
}

/** An old label must not bring back an old dose, or a drug that was stopped since. */
function isSuperseded(prescription: FieldValues, existingRecords: readonly VaultRecord[]): boolean {
  const { fillDate } = prescription;
  if (!fillDate) return false;
  return existingRecords.some(
    (record) =>
      isSameDrug(record.values, prescription) && (getEffectiveDate(record) ?? '') > fillDate,
  );
}

function isRefill(prescription: FieldValues, existingRecords: readonly VaultRecord[]): boolean {
  const { existingRecord } = planMedicationFromPrescription(prescription, existingRecords);
  return isSameDosageText(existingRecord?.values.strength, prescription.strength);
}

/** Plans the prescriptions of one scan, given the profile's medications and prescriptions. */
export function planMedications(
  prescriptions: readonly FieldValues[],
  existingRecords: readonly VaultRecord[],
): MedicationPlan[] {
  const [refills, changes] = partition(
    prescriptions.filter((prescription) => !isSuperseded(prescription, existingRecords)),
    (prescription) => isRefill(prescription, existingRecords),
  );

  // One sheet can have two strengths of a drug, so each medication is updated at most once.
  const plans: MedicationPlan[] = [];
  for (const prescription of [...refills, ...changes]) {
    const unplannedRecords = existingRecords.filter((record) =>
      plans.every((plan) => plan.existingRecord !== record),
    );
    plans.push(planMedicationFromPrescription(prescription, unplannedRecords));
  }
  return plans;
}
