import { getPossessiveName, getShortName } from '@hearthfile/domain';
import { EmptyState, ScreenScrollView } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FallbackTaskScreen, TaskScreen } from '../common/TaskScreen';
import type { ScreenProps } from '../navigation/routes';
import { ExportForm } from './ExportForm';
import { useProfileContent } from './useProfileContent';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactNode {
  const { profileId } = route.params;
  const query = useProfileContent(profileId);
  if (!query.data) return <FallbackTaskScreen title="Share records" query={query} />;

  const { profile, records, events } = query.data;
  const title = `Share ${getPossessiveName(profile)} records`;
  if (records.length + events.length > 0) return <ExportForm title={title} content={query.data} />;

  return (
    <TaskScreen title={title}>
      <ScreenScrollView>
        <EmptyState
          icon={Share}
          title="Nothing to share yet"
          message={`Add a record for ${getShortName(profile)}, and you can send it as a PDF.`}
          action={{
            label: 'Add record',
            icon: Plus,
            onPress: () => navigation.replace('RecordTypePicker', { profileId }),
          }}
        />
      </ScreenScrollView>
    </TaskScreen>
  );
}
