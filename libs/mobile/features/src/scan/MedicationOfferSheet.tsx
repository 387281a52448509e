import {
  formatList,
  getPossessiveName,
  getRecordTitle,
  type Profile,
  type VaultRecord,
} from '@hearthfile/domain';
import { planMedicationFromPrescription } from '@hearthfile/scanning';
import { Button, Sheet } from '@hearthfile/ui';
import type { RecordInput, Vault } from '@hearthfile/vault';
import type { ReactNode } from 'react';

import { useVaultMutation, useVaultQuery } from '../app/vaultQueries';
import { createEmptyRecord, toRecordInput } from '../records/recordInputs';

async function planMedication(
  vault: Vault,
  { profileId, values }: VaultRecord,
): Promise<RecordInput> {
  const plan = planMedicationFromPrescription(
    values,
    await vault.records.listRecords(profileId, ['medication']),
  );
  const stored =
    plan.existingRecord && (await vault.records.getRecordDetail(plan.existingRecord.id));
  const base = stored ? toRecordInput(stored) : createEmptyRecord(profileId, 'medication');
  return { ...base, values: plan.values };
}

interface MedicationOfferSheetProps {
  profile: Profile;
  prescriptions: readonly VaultRecord[];
  onClose: () => void;
}

export function MedicationOfferSheet({
  profile,
  prescriptions,
  onClose,
}: MedicationOfferSheetProps): ReactNode {
  const planMedications = (vault: Vault): Promise<RecordInput[]> =>
    Promise.all(prescriptions.map((prescription) => planMedication(vault, prescription)));
  const { data: medications } = useVaultQuery(['medicationPlans', prescriptions], planMedications);
  const { mutate: saveMedications, isPending } = useVaultMutation(
    async (vault) => vault.records.saveRecords(await planMedications(vault)),
    onClose,
  );

  const isUpdate = medications?.some((medication) => medication.id);
  const drugNames = formatList(prescriptions.map(getRecordTitle));
  const possessiveName = getPossessiveName(profile);
  return (
    <Sheet
      title={
        isUpdate
          ? `Update ${drugNames} in ${possessiveName} medications?`
          : `Add ${drugNames} to ${possessiveName} medications?`
      }
      message="The prescription is saved. Guides and the emergency summary list only what’s in Medications."
      onClose={onClose}
    >
      <Button
        label={isUpdate ? 'Update Medications' : 'Add to Medications'}
        isBusy={isPending}
        onPress={saveMedications}
      />
      <Button variant="plain" label="Not now" onPress={onClose} />
    </Sheet>
  );
}
