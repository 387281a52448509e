import { CATEGORIES, type CategoryCode, type RecordType } from '@hearthfile/domain';
import { IconTile } from '@hearthfile/ui';
import type { ComponentProps, ReactNode } from 'react';

import { CATALOG_ICONS } from './catalogIcons';

type TileOverrides = Omit<ComponentProps<typeof IconTile>, 'icon'>;

export function CategoryTile({
  category,
  ...overrides
}: TileOverrides & { category: CategoryCode }): ReactNode {
  const { icon, tint } = CATEGORIES[category];
  return <IconTile icon={CATALOG_ICONS[icon]} palette={tint} {...overrides} />;
}

export function RecordTypeTile({
  recordType,
  palette = CATEGORIES[recordType.category].tint,
  ...overrides
}: TileOverrides & { recordType: RecordType }): ReactNode {
  return <IconTile icon={CATALOG_ICONS[recordType.icon]} palette={palette} {...overrides} />;
}
