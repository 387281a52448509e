import {
  CATEGORIES,
  type CategoryCode,
  listCategories,
  type ProfileKind,
  RECORD_TYPES,
  type RecordType,
  toMidSentenceCase,
} from '@hearthfile/domain';
import type { RecordTypeCount } from '@hearthfile/vault';
import { orderBy, partition, sumBy } from 'es-toolkit';

/** About one line of a row. */
const MAX_DESCRIPTION_LENGTH = 34;

interface CategorySummary {
  category: CategoryCode;
  label: string;
  description: string;
  recordCount: number;
}

/** "Medications, allergies and more": as many labels as fit. */
function describeTypes([firstLabel, ...otherLabels]: readonly string[]): string {
  if (!firstLabel) return 'Nothing yet';
  const labels = [firstLabel, ...otherLabels.map(toMidSentenceCase)];
  const descriptions = labels.map(
    (_label, index) =>
      labels.slice(0, index + 1).join(', ') + (index < otherLabels.length ? ' and more' : ''),
  );
  return descriptions.findLast((text) => text.length <= MAX_DESCRIPTION_LENGTH) ?? firstLabel;
}

/** The visible categories, empty ones last, each with its most frequent types. */
export function summarizeCategories(
  kind: ProfileKind,
  hiddenCategories: readonly CategoryCode[],
  typeCounts: readonly RecordTypeCount[],
): CategorySummary[] {
  const countsByType = new Map(typeCounts.map((count) => [count.typeCode, count.recordCount]));
  const getCount = (type: RecordType): number => countsByType.get(type.code) ?? 0;
  const storedTypes = orderBy(
    RECORD_TYPES.filter((type) => getCount(type) > 0),
    [getCount],
    ['desc'],
  );

  const summaries = listCategories(kind, hiddenCategories).map((category) => {
    const types = storedTypes.filter((type) => type.category === category);
    const typeLabels = types.map((type) => (getCount(type) === 1 ? type.label : type.pluralLabel));
    return {
      category,
      label: CATEGORIES[category].label,
      description: describeTypes(typeLabels),
      recordCount: sumBy(types, getCount),
    };
  });
  return partition(summaries, (summary) => summary.recordCount > 0).flat();
}
