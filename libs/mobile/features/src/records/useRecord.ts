import { getRecordType, type RecordType } from '@hearthfile/domain';
import type { ProfileSummary, RecordDetail } from '@hearthfile/vault';
import type { UseQueryResult } from '@tanstack/react-query';

import { useVaultQuery } from '../app/vaultQueries';

export interface LoadedRecord extends RecordDetail {
  recordType: RecordType;
  profile: ProfileSummary;
}

/** The result is null once the record is deleted. */
export function useRecord(recordId: string): UseQueryResult<LoadedRecord | null> {
  return useVaultQuery(['record', recordId], async (vault) => {
    const detail = await vault.records.getRecordDetail(recordId);
    if (!detail) return null;
    const profile = await vault.profiles.getProfile(detail.record.profileId);
    return profile && { ...detail, profile, recordType: getRecordType(detail.record.typeCode) };
  });
}
