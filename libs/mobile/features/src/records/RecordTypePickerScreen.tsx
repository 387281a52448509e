import { getShortName } from '@hearthfile/domain';
import type { ReactNode } from 'react';

import { FallbackTaskScreen, TaskScreen } from '../common/TaskScreen';
import { type ScreenProps, useAppNavigation } from '../navigation/routes';
import { useProfileTypeCounts } from '../profiles/useProfiles';
import { RecordTypeList } from './RecordTypeList';
import { type SuggestionContext, useSuggestedTypes } from './useSuggestedTypes';

const TITLE = 'Add a record';

export function RecordTypePickerScreen({ route }: ScreenProps<'RecordTypePicker'>): ReactNode {
  const { profileId, category } = route.params;
  const query = useProfileTypeCounts(profileId);
  if (!query.data) return <FallbackTaskScreen title={TITLE} query={query} />;

  return (
    <RecordTypePicker
      profile={query.data.profile}
      existingRecords={query.data.typeCounts}
      category={category}
    />
  );
}

function RecordTypePicker(context: SuggestionContext): ReactNode {
  const { profile, category } = context;
  const navigation = useAppNavigation();
  const suggestedTypes = useSuggestedTypes(context);
  return (
    <TaskScreen title={TITLE}>
      <RecordTypeList
        kind={profile.kind}
        firstCategory={category}
        suggestions={{
          key: 'suggestions',
          title: `Suggested for ${getShortName(profile)}`,
          data: suggestedTypes,
        }}
        onSelect={(typeCode) =>
          navigation.replace('NewRecord', { profileId: profile.id, typeCode })
        }
      />
    </TaskScreen>
  );
}
