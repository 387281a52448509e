import {
  DEFAULT_SEARCH_LIMIT,
  type ProfileSummary,
  type SearchResult,
  type Vault,
} from '@hearthfile/vault';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';

import { useVaultQuery } from '../app/vaultQueries';
import { attachProfiles } from '../profiles/attachProfiles';

const LIMIT_INCREMENT = 80;

interface SearchData {
  /** Lags behind the field while the next search runs. */
  searchedText: string;
  groups: { profile: ProfileSummary; results: SearchResult[] }[];
  resultCount: number;
  isTruncated: boolean;
}

export interface SearchState {
  text: string;
  query: UseQueryResult<SearchData>;
  setText: (text: string) => void;
  increaseLimit: () => void;
}

async function readSearchData(
  vault: Vault,
  searchedText: string,
  limit: number,
): Promise<SearchData> {
  const { groups, isTruncated } = await vault.search.searchVault(searchedText, limit);
  return {
    searchedText,
    groups: attachProfiles(groups, await vault.profiles.listProfiles()),
    resultCount: sumBy(groups, ({ results }) => results.length),
    isTruncated,
  };
}

export function useSearch(): SearchState {
  const [{ text, limit }, setRequest] = useState({ text: '', limit: DEFAULT_SEARCH_LIMIT });
  const searchedText = text.trim();
  const query = useVaultQuery(
    ['search', searchedText, limit],
    (vault) => readSearchData(vault, searchedText, limit),
    { placeholderData: keepPreviousData },
  );

  return {
    text,
    query,
    setText: (nextText) => setRequest({ text: nextText, limit: DEFAULT_SEARCH_LIMIT }),
    increaseLimit: () => setRequest({ text, limit: limit + LIMIT_INCREMENT }),
  };
}
