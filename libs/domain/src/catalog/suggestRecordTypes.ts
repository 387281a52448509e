import { differenceInYears } from 'date-fns';
import { partition } from 'es-toolkit';

import { toLocalNoon } from '../dates/calendar';
import type { IsoDate } from '../entities/primitives';
import type { Profile } from '../entities/profile';
import { getRecordType } from './recordTypes';
import { type Suggestion, SUGGESTIONS } from './suggestions';
import type { CategoryCode, RecordType } from './types';

const MAX_SUGGESTION_COUNT = 3;

interface SuggestionQuery {
  profile: Pick<Profile, 'kind' | 'birthDate'>;
  existingTypeCodes: Iterable<string>;
  hiddenCategories: readonly CategoryCode[];
  today: IsoDate;
  category?: CategoryCode;
}

function hasAgeLimit({ minAgeYears, maxAgeYears }: Suggestion): boolean {
  return minAgeYears !== undefined || maxAgeYears !== undefined;
}

/** Without a `birthDate`, the suggestions that suit every age come first. */
function listSuggestions(
  { kind, birthDate }: SuggestionQuery['profile'],
  today: IsoDate,
): Suggestion[] {
  if (!birthDate) {
    const [ageLimited, unlimited] = partition(SUGGESTIONS[kind], hasAgeLimit);
    return [...unlimited, ...ageLimited];
  }
  const ageYears = differenceInYears(toLocalNoon(today), toLocalNoon(birthDate));
  return SUGGESTIONS[kind].filter(
    ({ minAgeYears = -Infinity, maxAgeYears = Infinity }) =>
      ageYears >= minAgeYears && ageYears <= maxAgeYears,
  );
}

/** The highest-priority record types of which `profile` has no record yet. */
export function suggestRecordTypes({
  profile,
  existingTypeCodes,
  hiddenCategories,
  today,
  category,
}: SuggestionQuery): RecordType[] {
  const excludedCodes = new Set(existingTypeCodes);
  return listSuggestions(profile, today)
    .filter(({ typeCode }) => !excludedCodes.has(typeCode))
    .map(({ typeCode }) => getRecordType(typeCode))
    .filter((recordType) => !hiddenCategories.includes(recordType.category))
    .filter((recordType) => !category || recordType.category === category)
    .slice(0, MAX_SUGGESTION_COUNT);
}
