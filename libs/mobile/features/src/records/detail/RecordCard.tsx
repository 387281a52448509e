import { onGradientColor, tints } from '@hearthfile/design-tokens';
import {
  CATEGORIES,
  type FilledField,
  formatDate,
  formatFieldValue,
  getRecordSubtitle,
  getRecordTitle,
} from '@hearthfile/domain';
import { Badge, createStyles, Gradient, Icon, Text } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../app/useToday';
import { CATALOG_ICONS } from '../../common/catalogIcons';
import { getRecordBadge } from '../getRecordBadge';
import { Revealable } from '../Revealable';
import type { LoadedRecord } from '../useRecord';

/** Longer text is set one step smaller. */
const MAX_HEADLINE_LENGTH = 14;

interface RecordCardProps extends LoadedRecord {
  /** The number that the card shows instead of the record's subtitle. */
  identifier: FilledField | undefined;
}

export function RecordCard({
  record,
  recordType,
  profile,
  reminder,
  identifier,
}: RecordCardProps): ReactNode {
  const styles = useStyles();
  const badge = getRecordBadge(record, useToday(), reminder?.state);
  const icon = CATALOG_ICONS[recordType.icon];
  const title = getRecordTitle(record);
  const [headline, caption] = [title, getRecordSubtitle(record)].filter(
    (text) => text !== '' && text !== recordType.label,
  );

  return (
    <View style={styles.card}>
      <Gradient colors={tints[CATEGORIES[recordType.category].tint].gradient} />
      <View style={styles.watermark}>
        <Icon icon={icon} size={190} color={onGradientColor} />
      </View>
      <View style={styles.row}>
        <View style={styles.type}>
          <Icon icon={icon} size={22} color={onGradientColor} />
          <Text role="heading" variant="title" style={styles.text}>
            {recordType.label}
          </Text>
        </View>
        {badge && <Badge tone={badge.tone} label={badge.label} />}
      </View>
      {identifier ? (
        <Identifier {...identifier} />
      ) : (
        <View>
          {headline !== undefined && <Headline text={headline} />}
          {caption !== undefined && (
            <Text variant="secondary" numberOfLines={2} style={styles.text}>
              {caption}
            </Text>
          )}
        </View>
      )}
      <View style={styles.row}>
        <Text variant="secondary" weight="medium" style={styles.text}>
          {profile.name}
        </Text>
        {record.expiresOn !== null && (
          <Text variant="secondary" weight="medium" style={styles.text}>
            {formatDate(record.expiresOn)}
          </Text>
        )}
      </View>
    </View>
  );
}

function Headline({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      selectable
      variant={text.length > MAX_HEADLINE_LENGTH ? 'title' : 'heading'}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

function Identifier({ field, value }: FilledField): ReactNode {
  const styles = useStyles();
  return (
    <Revealable label={field.label} buttonColor={onGradientColor}>
      {(isRevealed, button) => (
        <>
          <Text variant="overline" style={styles.text}>
            {field.label}
          </Text>
          <View style={styles.identifier}>
            <Headline text={formatFieldValue(field, value, { isRevealed })} />
            {button}
          </View>
        </>
      )}
    </Revealable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  card: {
    minHeight: sizes.recordCardHeight,
    justifyContent: 'space-between',
    gap: spacing.lg,
    overflow: 'hidden',
    padding: 18,
    borderRadius: radii.sheet,
  },
  watermark: { position: 'absolute', right: -spacing.xl, bottom: -spacing.xl, opacity: 0.09 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  type: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identifier: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, color: onGradientColor },
}));
