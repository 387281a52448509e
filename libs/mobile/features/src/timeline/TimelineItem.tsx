import {
  describeTimelineEntry,
  formatCount,
  getRecordType,
  joinDetails,
  type TimelineEntry,
} from '@hearthfile/domain';
import { createStyles, IconTile, Text, TouchableCard } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RecordTypeTile } from '../common/CatalogTile';
import { useAppNavigation } from '../navigation/routes';
import { EVENT_TILES } from './eventTiles';

const MARKER_PROPS = { size: 36, isRound: true };

interface TimelineItemProps {
  entry: TimelineEntry;
  /** The last entry of a year has no line below its marker. */
  isLast: boolean;
}

export function TimelineItem({ entry, isLast }: TimelineItemProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { dateLabel, qualifier, title, description } = describeTimelineEntry(entry);
  const { id, documentCount } = entry;

  function openEntry(): void {
    if (entry.kind === 'record') navigation.navigate('Record', { recordId: id });
    else navigation.navigate('EventEditor', { profileId: entry.event.profileId, eventId: id });
  }

  return (
    <View style={styles.item}>
      <View style={styles.axis}>
        {entry.kind === 'record' ? (
          <RecordTypeTile recordType={getRecordType(entry.record.typeCode)} {...MARKER_PROPS} />
        ) : (
          <IconTile {...EVENT_TILES[entry.event.kind]} {...MARKER_PROPS} />
        )}
        {!isLast && <View style={styles.line} />}
      </View>
      <TouchableCard onPress={openEntry} style={styles.card}>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            dateLabel,
            qualifier,
            documentCount > 0 && formatCount(documentCount, 'document'),
          ])}
        </Text>
        <Text weight="semibold">{title}</Text>
        {description !== '' && (
          <Text variant="secondary" color="textMuted" numberOfLines={4}>
            {description}
          </Text>
        )}
      </TouchableCard>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  axis: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  card: {
    flex: 1,
    marginBottom: sizes.gridGap,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: sizes.gridGap,
  },
}));
