import { groupBy } from 'es-toolkit';

import type { Connection } from '../database/Database';
import type { VaultContext } from '../repositories/VaultContext';
import { buildSearchResult, type SearchResult } from './buildSearchResult';
import { createMasker, type Masker } from './createMasker';
import { parseQuery } from './parseQuery';
import { rankEntities } from './rankEntities';
import { selectSearchItems } from './selectSearchItems';
import { selectSensitiveValues } from './sensitiveValues';

/** About three screens. Building the snippets is most of the cost of a search. */
export const DEFAULT_SEARCH_LIMIT = 20;

export interface SearchResults {
  /** Each group is ordered by rank, and the groups by the rank of their first result. */
  groups: { profileId: string; results: SearchResult[] }[];
  /** True when more than `limit` entities match. */
  isTruncated: boolean;
}

export interface SearchRepository {
  /** Finds the entities that have every word of `query`, which is plain text. */
  searchVault(query: string, limit?: number): Promise<SearchResults>;
}

export function createSearchRepository({ database }: VaultContext): SearchRepository {
  let cachedMasker: Masker | null = null;
  database.subscribeToChanges(() => {
    cachedMasker = null;
  });

  async function loadMasker(connection: Connection): Promise<Masker> {
    cachedMasker ??= createMasker(await selectSensitiveValues(connection));
    return cachedMasker;
  }

  return {
    async searchVault(query, limit = DEFAULT_SEARCH_LIMIT) {
      const terms = parseQuery(query);
      if (terms.length === 0) return { groups: [], isTruncated: false };

      return database.runRead(async (connection) => {
        const entityIds = await rankEntities(connection, terms, limit + 1);
        const items = await selectSearchItems(connection, entityIds.slice(0, limit));
        const masker = await loadMasker(connection);
        const rankedResults = items.map((item) => buildSearchResult(item, terms, masker));
        const resultsByProfileId = groupBy(rankedResults, ({ profileId }) => profileId);
        return {
          groups: Object.entries(resultsByProfileId).map(([profileId, results]) => ({
            profileId,
            results,
          })),
          isTruncated: entityIds.length > limit,
        };
      });
    },
  };
}
