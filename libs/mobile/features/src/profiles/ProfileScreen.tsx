import { describeProfile, getShortName } from '@hearthfile/domain';
import { Button, Card, Row, ScreenScrollView, ScreenTitle, Section } from '@hearthfile/ui';
import { sumBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useSetting } from '../app/AppRuntime';
import { useToday } from '../app/useToday';
import { CategoryTile } from '../common/CatalogTile';
import { FallbackPage, Page } from '../common/Page';
import type { ScreenProps } from '../navigation/routes';
import { SuggestedTypesSection } from '../records/SuggestedTypesSection';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfileMenu } from './ProfileMenu';
import { ProfileShortcuts } from './ProfileShortcuts';
import { summarizeCategories } from './summarizeCategories';
import { useProfileTypeCounts } from './useProfiles';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactNode {
  const { profileId } = route.params;
  const today = useToday();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const query = useProfileTypeCounts(profileId);
  if (!query.data) return <FallbackPage query={query} />;

  const { profile, typeCounts } = query.data;
  const summaries = summarizeCategories(profile.kind, hiddenCategories, typeCounts);
  return (
    <Page
      name={getShortName(profile)}
      actions={<ProfileMenu profile={profile} />}
      footer={
        <Button
          icon={Plus}
          label="Add record"
          onPress={() => navigation.navigate('RecordTypePicker', { profileId })}
        />
      }
    >
      <ScreenScrollView>
        <ScreenTitle
          leading={<ProfileAvatar profile={profile} size="profile" />}
          title={profile.name}
          subtitle={describeProfile(profile, today)}
        />
        <ProfileShortcuts profile={profile} />
        {profile.recordCount === 0 && (
          <SuggestedTypesSection
            title="Start with"
            profile={profile}
            existingRecords={typeCounts}
          />
        )}
        <Section title="Records" count={sumBy(summaries, (summary) => summary.recordCount)}>
          <Card>
            {summaries.map(({ category, label, description, recordCount }) => (
              <Row
                key={category}
                leading={<CategoryTile category={category} />}
                title={label}
                subtitle={description}
                value={recordCount > 0 ? String(recordCount) : undefined}
                onPress={() => navigation.navigate('Category', { profileId, category })}
              />
            ))}
          </Card>
        </Section>
      </ScreenScrollView>
    </Page>
  );
}
