import type { DocumentSummary } from '@hearthfile/vault';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useVault, VAULT_QUERY_KEY } from '../app/vaultQueries';

const PAGE_SIZE = 60;

/** The documents of one profile, or of all when `profileId` is null, a page at a time. */
export function useDocuments(profileId: string | null): UseInfiniteQueryResult<DocumentSummary[]> {
  const { documents } = useVault();
  return useInfiniteQuery({
    queryKey: [VAULT_QUERY_KEY, 'documents', profileId],
    queryFn: ({ pageParam: offset }) =>
      documents.listDocuments(profileId, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
