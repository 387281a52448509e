import type { VaultRecord } from '@hearthfile/domain';
import { useShowToast } from '@hearthfile/ui';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useOpenPage } from '../navigation/useOpenPage';
import { MedicationOfferSheet } from './MedicationOfferSheet';
import { useAssignedScanSession } from './ScanSession';

/** Navigates to the saved `records`. For a prescription, it first offers to add a medication. */
export function ScanCompletion({ records }: { records: VaultRecord[] }): ReactNode {
  const { recordType, profile } = useAssignedScanSession();
  const openPage = useOpenPage();
  const showToast = useShowToast();
  const [isOfferOpen, setIsOfferOpen] = useState(recordType.code === 'prescription');

  const openSavedRecords = useEffectEvent(() => {
    const onlyRecord = records.length === 1 ? records[0] : undefined;
    showToast({ message: `${onlyRecord ? recordType.label : recordType.pluralLabel} saved` });
    if (onlyRecord) openPage('Record', { recordId: onlyRecord.id });
    else openPage('Category', { profileId: profile.id, category: recordType.category });
  });
  useEffect(() => {
    if (!isOfferOpen) openSavedRecords();
  }, [isOfferOpen]);

  return (
    isOfferOpen && (
      <MedicationOfferSheet
        profile={profile}
        prescriptions={records}
        onClose={() => setIsOfferOpen(false)}
      />
    )
  );
}
