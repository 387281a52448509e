import { union } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import type { SearchTerm } from './parseQuery';
import { TOKEN_SEPARATOR } from './toIndexedText';

interface RankTier {
  columns: string;
  extent: 'token' | 'prefix' | 'substring';
}

/** Best first. Unlike bm25, which scores every match, tiers stop as soon as the limit is reached. */
const RANK_TIERS: readonly RankTier[] = [
  { columns: 'title', extent: 'token' },
  { columns: 'title', extent: 'prefix' },
  { columns: 'title keywords', extent: 'prefix' },
  { columns: 'title keywords details', extent: 'prefix' },
  { columns: 'title keywords details recognizedText', extent: 'prefix' },
  { columns: 'title keywords details', extent: 'substring' },
  { columns: 'title keywords details recognizedText profileName', extent: 'substring' },
];

// An entity gets a new entryId on each save, so the most recently saved comes first.
const SELECT_MATCHES = `
  SELECT entityId FROM searchIndex JOIN searchEntries ON entryId = searchIndex.rowid
  WHERE searchIndex MATCH ? ORDER BY searchIndex.rowid DESC LIMIT ?`;

function buildTermExpression(
  { indexedForms, isShort }: SearchTerm,
  extent: RankTier['extent'],
): string {
  const start = extent === 'substring' && !isShort ? '' : TOKEN_SEPARATOR;
  const end = extent === 'token' ? ' ' : '';
  return `(${indexedForms.map((form) => `"${start}${form}${end}"`).join(' OR ')})`;
}

/** At least one term is in `columns`. Each other term is there or in the profile's name. */
function buildMatchExpression(terms: readonly SearchTerm[], { columns, extent }: RankTier): string {
  const expressions = terms.map((term) => buildTermExpression(term, extent));
  const anyTerm = `{${columns}}: (${expressions.join(' OR ')})`;
  const allTerms = `{${columns} profileName}: (${expressions.join(' AND ')})`;
  return terms.length === 1 ? anyTerm : `${allTerms} AND ${anyTerm}`;
}

/** Resolves the ids of the best `limit` entities that match all `terms`. */
export async function rankEntities(
  connection: Connection,
  terms: readonly SearchTerm[],
  limit: number,
): Promise<string[]> {
  let entityIds: string[] = [];
  for (const tier of RANK_TIERS) {
    const rows = await selectRows<{ entityId: string }>(connection, SELECT_MATCHES, [
      buildMatchExpression(terms, tier),
      limit,
    ]);
    entityIds = union(
      entityIds,
      rows.map((row) => row.entityId),
    );
    if (entityIds.length >= limit) break;
  }
  return entityIds.slice(0, limit);
}
