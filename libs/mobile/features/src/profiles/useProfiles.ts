import type { ProfileSummary, RecordTypeCount, Vault } from '@hearthfile/vault';
import type { UseQueryResult } from '@tanstack/react-query';

import { useVaultQuery } from '../app/vaultQueries';

export function useProfiles(): UseQueryResult<ProfileSummary[]> {
  return useVaultQuery(['profiles'], (vault) => vault.profiles.listProfiles());
}

/** Reads a profile together with a screen's own data. The result is null once it is deleted. */
export function useProfileQuery<Data extends object>(
  profileId: string,
  key: readonly unknown[],
  readData: (vault: Vault) => Promise<Data>,
): UseQueryResult<(Data & { profile: ProfileSummary }) | null> {
  return useVaultQuery(['profile', profileId, ...key], async (vault) => {
    const [profile, data] = await Promise.all([
      vault.profiles.getProfile(profileId),
      readData(vault),
    ]);
    return profile && { ...data, profile };
  });
}

export function useProfileTypeCounts(
  profileId: string,
): UseQueryResult<{ profile: ProfileSummary; typeCounts: RecordTypeCount[] } | null> {
  return useProfileQuery(profileId, ['typeCounts'], async (vault) => ({
    typeCounts: await vault.records.countRecordsByType(profileId),
  }));
}
