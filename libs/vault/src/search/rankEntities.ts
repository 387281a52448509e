import type { SqlStatement } from '@hearthfile/device';
import { partition, union } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { listMatchingTerms } from './findMatches';
import type { SearchTerm } from './parseQuery';

interface WordTier {
  columns: string;
  isWholeWord?: boolean;
}

/**
 * Best first; matches inside a word follow them. Unlike bm25, which scores every match, a tier
 * stops at the limit. These use `wordIndex`, since ranking on trigrams is ten times slower.
 */
const WORD_TIERS: readonly WordTier[] = [
  { columns: 'title', isWholeWord: true },
  { columns: 'title' },
  { columns: 'title keywords' },
  { columns: 'title keywords details' },
  { columns: 'title keywords details recognizedText' },
];

/** A longer query is a sentence, whose few matches need only `SENTENCE_TIER`. */
const MAX_RANKED_TERM_COUNT = 4;
const SENTENCE_TIER: WordTier = {
  columns: 'title keywords details recognizedText',
  isWholeWord: true,
};

const SELECT_PROFILE_NAMES = 'SELECT name FROM profiles WHERE deletedAt IS NULL';

// An entity gets a new entryId on each save, so the most recently saved comes first.
const SELECT_WORD_MATCHES = `
  SELECT entityId FROM wordIndex(?) JOIN searchEntries ON entryId = wordIndex.rowid
  ORDER BY wordIndex.rowid DESC LIMIT ?`;

// The unary plus keeps SQLite from running the trigram query once for each row of the subquery.
const SELECT_SUBSTRING_MATCHES = `
  SELECT entityId FROM trigramIndex(?1) JOIN searchEntries ON entryId = trigramIndex.rowid
  WHERE ?2 = '' OR +trigramIndex.rowid IN (SELECT rowid FROM wordIndex(?2))
  ORDER BY trigramIndex.rowid DESC LIMIT ?3`;

function isSentence(terms: readonly SearchTerm[]): boolean {
  return terms.length > MAX_RANKED_TERM_COUNT;
}

function buildWordExpression(terms: readonly SearchTerm[], isWholeWord = false): string {
  const termExpressions = terms.map(({ tokens, isShort }) => {
    // A short compound is too unspecific: "0.5" would find every "05".
    const phrases =
      isShort || tokens.length === 1 ? [tokens.join(' ')] : [tokens.join(' '), tokens.join('')];
    return `(${phrases.map((phrase) => `"${phrase}"${isWholeWord ? '' : '*'}`).join(' OR ')})`;
  });
  return termExpressions.join(' AND ');
}

/** SQLite runs the parts of a UNION ALL in order, and starts no other once it has `limit` rows. */
function buildWordStatement(
  terms: readonly SearchTerm[],
  tiers: readonly WordTier[],
  limit: number,
): SqlStatement {
  const tierQueries = tiers.map(() => `SELECT * FROM (${SELECT_WORD_MATCHES})`);
  const tierParameters = tiers.flatMap(({ columns, isWholeWord }) => [
    `{${columns}}: (${buildWordExpression(terms, isWholeWord)})`,
    limit,
  ]);
  return {
    sql: `SELECT DISTINCT entityId FROM (${tierQueries.join(' UNION ALL ')}) LIMIT ?`,
    parameters: [...tierParameters, limit],
  };
}

function buildSubstringStatements(terms: readonly SearchTerm[], limit: number): SqlStatement[] {
  const [shortTerms, longTerms] = partition(terms, ({ isShort }) => isShort);
  if (longTerms.length === 0) return [];
  const trigramExpression = longTerms.map(({ tokens }) => `"${tokens.join('')}"`).join(' AND ');
  return [
    {
      sql: SELECT_SUBSTRING_MATCHES,
      parameters: [trigramExpression, buildWordExpression(shortTerms), limit],
    },
  ];
}

/**
 * A profile's name narrows a query, as in "maya passport". A name alone matches everything of
 * that profile, which then ranks below the entities that mention it.
 */
async function listWordTiers(
  connection: Connection,
  terms: readonly SearchTerm[],
): Promise<WordTier[]> {
  const profiles = await selectRows<{ name: string }>(connection, SELECT_PROFILE_NAMES);
  const isName = profiles.some(
    ({ name }) => listMatchingTerms(name, terms).length === terms.length,
  );
  if (isName) return [...WORD_TIERS, { columns: 'profileName' }];
  const tiers = isSentence(terms) ? [SENTENCE_TIER] : WORD_TIERS;
  return tiers.map((tier) => ({ ...tier, columns: `profileName ${tier.columns}` }));
}

/** Resolves the ids of the best `limit` entities that match all `terms`. */
export async function rankEntities(
  connection: Connection,
  terms: readonly SearchTerm[],
  limit: number,
): Promise<string[]> {
  const wordTiers = await listWordTiers(connection, terms);
  const statements = [
    buildWordStatement(terms, wordTiers, limit),
    ...buildSubstringStatements(terms, limit),
  ];

  // The trigram query of a sentence is slow, so it runs only if no entity has the whole words.
  const sufficientCount = isSentence(terms) ? 1 : limit;
  let entityIds: string[] = [];
  for (const statement of statements) {
    const rows = await connection.execute(statement);
    entityIds = union(
      entityIds,
      rows.map((row) => String(row.entityId)),
    );
    if (entityIds.length >= sufficientCount) break;
  }
  return entityIds.slice(0, limit);
}
