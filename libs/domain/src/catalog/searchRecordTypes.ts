import { difference, memoize, orderBy, sum, uniq } from 'es-toolkit';

import type { ProfileKind } from '../entities/profile';
import { foldText } from '../text/foldText';
import { CATEGORIES, listCategories } from './categories';
import { RECORD_TYPES } from './recordTypes';
import { CATEGORY_CODES, type CategoryCode, type RecordType } from './types';

interface RecordTypeQuery {
  /** Null matches the record types of every profile kind. */
  kind: ProfileKind | null;
  hiddenCategories: readonly CategoryCode[];
  query: string;
}

interface RecordTypeGroup {
  category: CategoryCode;
  recordTypes: RecordType[];
}

const MATCH_SCORES = { labelToken: 3, otherToken: 2, prefix: 1, none: 0 };

/** Drops apostrophes, periods and a plural "s", so "Driver’s", "drivers" and "driver" are equal. */
function tokenizeText(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['‘’ʼ`.]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
}

const getSearchTokens = memoize(({ label, pluralLabel, category, keywords = [] }: RecordType) => {
  const text = [label, pluralLabel, CATEGORIES[category].label, ...keywords].join(' ');
  return {
    labelTokens: tokenizeText(label),
    // "Wi-Fi" is indexed as "wi", "fi" and "wifi".
    allTokens: uniq([...tokenizeText(text), ...tokenizeText(text.replace(/-/g, ''))]),
  };
});

function scoreToken(recordType: RecordType, queryToken: string): number {
  const { labelTokens, allTokens } = getSearchTokens(recordType);
  if (labelTokens.includes(queryToken)) return MATCH_SCORES.labelToken;
  if (allTokens.includes(queryToken)) return MATCH_SCORES.otherToken;
  if (allTokens.some((token) => token.startsWith(queryToken))) return MATCH_SCORES.prefix;
  return MATCH_SCORES.none;
}

function rankMatches(recordTypes: readonly RecordType[], query: string): RecordType[] {
  const queryTokens = tokenizeText(query);
  const matches = recordTypes.flatMap((recordType, index) => {
    const scores = queryTokens.map((queryToken) => scoreToken(recordType, queryToken));
    return scores.includes(MATCH_SCORES.none) ? [] : [{ recordType, index, score: sum(scores) }];
  });
  return orderBy(matches, ['score', 'index'], ['desc', 'asc']).map(({ recordType }) => recordType);
}

/** The types that match every word of `query`, best first. An empty `query` matches all. */
export function searchRecordTypes({
  kind,
  hiddenCategories,
  query,
}: RecordTypeQuery): RecordTypeGroup[] {
  const categories = kind
    ? listCategories(kind, hiddenCategories)
    : difference(CATEGORY_CODES, hiddenCategories);
  const applicableTypes = RECORD_TYPES.filter(({ appliesTo }) => !kind || appliesTo.includes(kind));
  const candidates = categories.flatMap((category) => filterByCategory(applicableTypes, category));
  const matches = rankMatches(candidates, query);

  return uniq(matches.map(({ category }) => category)).map((category) => ({
    category,
    recordTypes: filterByCategory(matches, category),
  }));
}

function filterByCategory(
  recordTypes: readonly RecordType[],
  category: CategoryCode,
): RecordType[] {
  return recordTypes.filter((recordType) => recordType.category === category);
}
