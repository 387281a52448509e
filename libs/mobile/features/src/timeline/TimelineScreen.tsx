import { buildTimeline } from '@hearthfile/domain';
import {
  Button,
  ChipGroup,
  createStyles,
  EmptyState,
  IconButton,
  ScreenTitle,
  SCROLL_PROPS,
  SectionHeader,
  useContentStyles,
} from '@hearthfile/ui';
import Activity from 'lucide-react-native/icons/activity';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { SectionList, View } from 'react-native';

import { FallbackPage, Page } from '../common/Page';
import type { ScreenProps } from '../navigation/routes';
import { useProfileQuery } from '../profiles/useProfiles';
import { buildTimelineView } from './buildTimelineView';
import { TimelineItem } from './TimelineItem';

export function TimelineScreen({ route, navigation }: ScreenProps<'Timeline'>): ReactNode {
  const { profileId } = route.params;
  const styles = useStyles();
  const contentStyles = useContentStyles();
  const [selectedTypeKey, setSelectedTypeKey] = useState<string | null>(null);
  const query = useProfileQuery(profileId, ['timeline'], async ({ records, events }) => ({
    entries: buildTimeline(
      await records.listTimelineRecords(profileId),
      await events.listEvents(profileId),
    ),
  }));
  if (!query.data) return <FallbackPage query={query} />;

  const { filterOptions, typeKey, sections } = buildTimelineView(
    query.data.entries,
    selectedTypeKey,
  );
  const exportTimeline = (): void =>
    navigation.navigate('PdfPreview', { profileId, request: { kind: 'timeline', typeKey } });
  const eventExamples =
    query.data.profile.kind === 'home'
      ? 'a leak, a storm or a move'
      : 'a hospital stay, a fall or a change you noticed';
  const header = (
    <View style={styles.header}>
      <ScreenTitle title="Timeline" />
      {sections.length > 0 && (
        <ChipGroup
          isScrollable
          label="What to show"
          options={filterOptions}
          value={typeKey}
          onChange={setSelectedTypeKey}
        />
      )}
    </View>
  );

  return (
    <Page
      name="Timeline"
      actions={
        sections.length > 0 && (
          <IconButton label="Export timeline" icon={Share} onPress={exportTimeline} />
        )
      }
      footer={
        <Button
          label="Add event"
          icon={Plus}
          onPress={() => navigation.navigate('EventEditor', { profileId })}
        />
      }
    >
      <SectionList
        {...SCROLL_PROPS}
        contentContainerStyle={contentStyles.padding}
        sections={sections}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Activity}
            title="No history yet"
            message={`Add ${eventExamples}. Records marked “Add to timeline” appear here too.`}
          />
        }
        renderSectionHeader={({ section }) => <SectionHeader title={section.key} />}
        renderItem={({ item, index, section }) => (
          <TimelineItem entry={item} isLast={index === section.data.length - 1} />
        )}
      />
    </Page>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  header: { gap: sizes.gridGap, paddingBottom: sizes.gridGap },
}));
