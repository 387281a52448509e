import {
  formatList,
  getPossessiveName,
  getRecordTitle,
  type Profile,
  type VaultRecord,
} from '@hearthfile/domain';
import { type MedicationPlan, planMedications } from '@hearthfile/scanning';
import { Button, Sheet } from '@hearthfile/ui';
import type { RecordInput, Vault } from '@hearthfile/vault';
import { type ReactNode, useEffect } from 'react';

import { useVaultMutation, useVaultQuery } from '../app/vaultQueries';
import { createEmptyRecord, toRecordInput } from '../records/recordInputs';

async function loadMedicationInput(
  vault: Vault,
  profileId: string,
  plan: MedicationPlan,
): Promise<RecordInput> {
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
  async function listMedicationInputs(vault: Vault): Promise<RecordInput[]> {
    const plans = planMedications(
      prescriptions.map(({ values }) => values),
      await vault.records.listRecords(profile.id, ['medication', 'prescription']),
    );
    return Promise.all(plans.map((plan) => loadMedicationInput(vault, profile.id, plan)));
  }

  const { data: medications, isLoading } = useVaultQuery(
    ['medicationPlans', prescriptions],
    listMedicationInputs,
  );
  const { mutate: saveMedications, isPending } = useVaultMutation(
    async (vault) => vault.records.saveRecords(await listMedicationInputs(vault)),
    onClose,
  );

  const hasNothingToOffer = medications?.length === 0;
  useEffect(() => {
    if (hasNothingToOffer) onClose();
  }, [hasNothingToOffer, onClose]);
  if (isLoading || hasNothingToOffer) return null;

  const isUpdate = medications?.some((medication) => medication.id);
  const drugNames = formatList((medications ?? prescriptions).map(getRecordTitle));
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
