import {
  formatRelativeDate,
  getRecordTitle,
  getRecordType,
  getReminderUrgency,
  type IsoDate,
} from '@hearthfile/domain';
import { type Action, Badge, Row, TextButton, useIsLargeText } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { RecordTypeTile } from '../common/CatalogTile';
import { useAppNavigation } from '../navigation/routes';
import { URGENCY_TONES } from '../records/urgencyTones';
import { getReminderSubtitle } from './describeReminders';
import type { ListedReminder } from './useReminders';

interface ReminderRowProps {
  reminder: ListedReminder;
  today: IsoDate;
  /** A button in place of the badge. */
  action?: Action;
}

export function ReminderRow({ reminder, today, action }: ReminderRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { recordId, typeCode, expiresOn, state } = reminder;
  const title = getRecordTitle(reminder);
  const urgency = getReminderUrgency(reminder, today);

  return (
    <Row
      leading={!isLargeText && <RecordTypeTile recordType={getRecordType(typeCode)} />}
      title={title}
      titleColor={urgency === 'overdue' && state !== 'dismissed' ? 'danger' : 'text'}
      subtitle={getReminderSubtitle(reminder)}
      badge={
        !action && (
          <Badge label={formatRelativeDate(expiresOn, today)} tone={URGENCY_TONES[urgency]} />
        )
      }
      action={
        action && (
          <TextButton
            {...action}
            variant="secondary"
            accessibilityLabel={`${action.label} ${title}`}
          />
        )
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Record', { recordId })}
    />
  );
}
