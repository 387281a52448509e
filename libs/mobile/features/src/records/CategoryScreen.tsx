import { CATEGORIES, getShortName, RECORD_TYPES } from '@hearthfile/domain';
import { CardList, EmptyState, IconButton, ScreenTitle } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useToday } from '../app/useToday';
import { CATALOG_ICONS } from '../common/catalogIcons';
import { CategoryTile } from '../common/CatalogTile';
import { FallbackPage, Page } from '../common/Page';
import type { ScreenProps } from '../navigation/routes';
import { useProfileQuery } from '../profiles/useProfiles';
import { groupRecordsByType } from './groupRecordsByType';
import { RecordRow } from './RecordRow';
import { SuggestedTypesSection } from './SuggestedTypesSection';

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>): ReactNode {
  const { profileId, category } = route.params;
  const today = useToday();
  const query = useProfileQuery(profileId, ['category', category], async (vault) => {
    const typeCodes = RECORD_TYPES.filter((type) => type.category === category).map(
      (type) => type.code,
    );
    return { records: await vault.records.listRecords(profileId, typeCodes) };
  });
  if (!query.data) return <FallbackPage query={query} />;

  const { profile, records } = query.data;
  const { label, icon, tint } = CATEGORIES[category];
  const addAction = {
    label: 'Add record',
    icon: Plus,
    onPress: () => navigation.navigate('RecordTypePicker', { profileId, category }),
  };
  return (
    <Page name={label} actions={records.length > 0 && <IconButton {...addAction} />}>
      <CardList
        header={
          <ScreenTitle leading={<CategoryTile category={category} size={44} />} title={label} />
        }
        sections={groupRecordsByType(records, today)}
        getKey={(record) => record.id}
        renderRow={(record) => <RecordRow record={record} today={today} />}
        emptyState={
          <EmptyState
            icon={CATALOG_ICONS[icon]}
            palette={tint}
            title="Nothing here yet"
            message={`Add a record for ${getShortName(profile)}, or scan a document.`}
            action={addAction}
          />
        }
        footer={
          <SuggestedTypesSection
            title="Worth adding"
            profile={profile}
            existingRecords={records}
            category={category}
          />
        }
      />
    </Page>
  );
}
