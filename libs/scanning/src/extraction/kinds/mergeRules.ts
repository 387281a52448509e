import { compact } from 'es-toolkit';

import type { FieldRules } from './DocumentKind';

/**
 * Labels accumulate. Any other property of a later rule replaces the earlier one.
 * A rule with an inference moves to the end, so that inferences run in the order they were given.
 */
export function mergeRules(...ruleSets: FieldRules[]): FieldRules {
  const mergedRules: FieldRules = {};
  for (const [key, rule] of ruleSets.flatMap((rules) => Object.entries(rules))) {
    const earlierRule = mergedRules[key];
    if (rule.inferValue) delete mergedRules[key];
    mergedRules[key] = {
      ...earlierRule,
      ...rule,
      labels: compact([earlierRule?.labels, rule.labels]).join(','),
    };
  }
  return mergedRules;
}
