import {
  getRecordStatus,
  getRecordSubtitle,
  getRecordTitle,
  getRecordType,
  type IsoDate,
} from '@hearthfile/domain';
import { Badge, Icon, Row, useTheme } from '@hearthfile/ui';
import type { RecordSummary } from '@hearthfile/vault';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { RecordTypeTile } from '../common/CatalogTile';
import { useAppNavigation } from '../navigation/routes';
import { getRecordBadge } from './getRecordBadge';

interface RecordRowProps {
  record: RecordSummary;
  today: IsoDate;
}

export function RecordRow({ record, today }: RecordRowProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const badge = getRecordBadge(record, today, record.reminderState);
  const isInactive = getRecordStatus(record, today)?.isInactive;
  return (
    <Row
      leading={
        <RecordTypeTile
          recordType={getRecordType(record.typeCode)}
          palette={isInactive ? 'neutral' : undefined}
        />
      }
      title={getRecordTitle(record)}
      titleColor={isInactive ? 'textMuted' : 'text'}
      subtitle={getRecordSubtitle(record)}
      maxSubtitleLineCount={2}
      badge={badge?.shortLabel ? <Badge tone={badge.tone} label={badge.shortLabel} /> : null}
      trailing={
        record.documentCount > 0 && <Icon icon={Paperclip} size={16} color={colors.textMuted} />
      }
      onPress={() => navigation.navigate('Record', { recordId: record.id })}
    />
  );
}
