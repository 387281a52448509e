import type { TintName } from '@hearthfile/design-tokens';
import { difference, uniq } from 'es-toolkit';

import type { ProfileKind } from '../entities/profile';
import type { IconName } from './IconName';
import { RECORD_TYPES } from './recordTypes';
import type { CategoryCode } from './types';

export const CATEGORIES: Record<CategoryCode, { label: string; icon: IconName; tint: TintName }> = {
  medical: { label: 'Medical', icon: 'heart-pulse', tint: 'rose' },
  insurance: { label: 'Insurance', icon: 'shield', tint: 'blue' },
  id: { label: 'IDs', icon: 'id-card', tint: 'indigo' },
  school: { label: 'School', icon: 'graduation-cap', tint: 'yellow' },
  travel: { label: 'Travel', icon: 'plane', tint: 'cyan' },
  legal: { label: 'Legal', icon: 'scale', tint: 'fuchsia' },
  vehicle: { label: 'Vehicle', icon: 'car', tint: 'orange' },
  petCare: { label: 'Pet care', icon: 'paw-print', tint: 'lime' },
  home: { label: 'Home', icon: 'house', tint: 'teal' },
};

const FIRST_CATEGORIES = { person: 'medical', pet: 'petCare', home: 'home' } satisfies Record<
  ProfileKind,
  CategoryCode
>;

/** The visible categories that have a record type for `kind`, in display order. */
export function listCategories(
  kind: ProfileKind,
  hiddenCategories: readonly CategoryCode[],
): CategoryCode[] {
  const recordTypes = RECORD_TYPES.filter(({ appliesTo }) => appliesTo.includes(kind));
  const categories = uniq([FIRST_CATEGORIES[kind], ...recordTypes.map(({ category }) => category)]);
  return difference(categories, hiddenCategories);
}
