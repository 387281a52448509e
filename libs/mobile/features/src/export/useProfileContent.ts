import { loadProfileContent, type ProfileContent } from '@hearthfile/pdf';
import type { UseQueryResult } from '@tanstack/react-query';

import { useVaultQuery } from '../app/vaultQueries';

/** The result is null once the profile is deleted. */
export function useProfileContent(profileId: string): UseQueryResult<ProfileContent | null> {
  return useVaultQuery(['profileContent', profileId], (vault) =>
    loadProfileContent(vault, profileId),
  );
}
