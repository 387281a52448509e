import type { CardListSection } from '@hearthfile/ui';
import type { RecoverableItem } from '@hearthfile/vault';
import { countBy, sortBy, uniqBy } from 'es-toolkit';

import { getItemSubtitle, getItemTitle } from './describeItem';

const KIND_ORDER: readonly RecoverableItem['kind'][] = [
  'profile',
  'record',
  'historyEvent',
  'document',
];

interface DeletedItemChoice {
  item: RecoverableItem;
  title: string;
  subtitle: string;
}

/** One section per profile. A document that is recovered with its parent has no row. */
export function groupDeletedItems(
  items: readonly RecoverableItem[],
): CardListSection<DeletedItemChoice>[] {
  const childCounts = countBy(
    items.filter((item) => item.isRecoveredWithParent),
    (item) => String(item.parentId),
  );
  const choices = items
    .filter((item) => item.kind !== 'document' || !item.isRecoveredWithParent)
    .map((item) => ({
      item,
      title: getItemTitle(item),
      subtitle: getItemSubtitle(item, childCounts[item.row.id] ?? 0),
    }));
  const sortedChoices = sortBy(choices, [({ item }) => KIND_ORDER.indexOf(item.kind), 'title']);

  const profiles = uniqBy(
    items.map((item) => item.profile),
    (profile) => profile.id,
  );
  return sortBy(profiles, ['createdAt']).map(({ id, name }) => ({
    key: id,
    title: name,
    data: sortedChoices.filter(({ item }) => item.profile.id === id),
  }));
}
