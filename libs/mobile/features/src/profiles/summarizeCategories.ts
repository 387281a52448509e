import {
  CATEGORIES,
  type CategoryCode,
  listCategories,
  type ProfileKind,
  RECORD_TYPES,
  toMidSentenceCase,
} from '@hearthfile/domain';
import type { RecordTypeCount } from '@hearthfile/vault';
import { sumBy } from 'es-toolkit';

/** About one line of a row. */
const MAX_DESCRIPTION_LENGTH = 28;

interface CategorySummary {
  category: CategoryCode;
  label: string;
  description: string;
  recordCount: number;
}

/** "Allergies, medications and 3 more" */
function describeTypes([firstLabel, ...otherLabels]: readonly string[]): string {
  if (!firstLabel) return 'Nothing yet';
  let description = firstLabel;
  for (const [index, label] of otherLabels.entries()) {
    if (description.length + label.length > MAX_DESCRIPTION_LENGTH) {
      return `${description} and ${otherLabels.length - index} more`;
    }
    description += `, ${toMidSentenceCase(label)}`;
  }
  return description;
}

/** The rows of a profile: each visible category, with the types that it holds. */
export function summarizeCategories(
  kind: ProfileKind,
  hiddenCategories: readonly CategoryCode[],
  typeCounts: readonly RecordTypeCount[],
): CategorySummary[] {
  const countsByType = new Map(typeCounts.map((count) => [count.typeCode, count.recordCount]));
  return listCategories(kind, hiddenCategories).map((category) => {
    const types = RECORD_TYPES.filter(
      (type) => type.category === category && countsByType.has(type.code),
    );
    return {
      category,
      label: CATEGORIES[category].label,
      description: describeTypes(
        types.map((type) => (countsByType.get(type.code) === 1 ? type.label : type.pluralLabel)),
      ),
      recordCount: sumBy(types, (type) => countsByType.get(type.code) ?? 0),
    };
  });
}
