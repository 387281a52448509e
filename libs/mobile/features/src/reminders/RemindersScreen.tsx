import { formatInteger } from '@hearthfile/domain';
import {
  type Action,
  Card,
  CardList,
  EmptyState,
  Row,
  ScreenTitle,
  TextButton,
} from '@hearthfile/ui';
import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { useToday } from '../app/useToday';
import { FallbackPage, Page } from '../common/Page';
import { useAppNavigation } from '../navigation/routes';
import { groupByUrgency } from './describeReminders';
import { PermissionBanner } from './PermissionBanner';
import { ReminderRow } from './ReminderRow';
import { useReminderDismissal } from './useReminderDismissal';
import { useReminders } from './useReminders';

export function RemindersScreen(): ReactNode {
  const today = useToday();
  const { dismissReminder } = useReminderDismissal();
  const [isEditing, setIsEditing] = useState(false);
  useFocusEffect(useCallback(() => setIsEditing(false), []));
  const query = useReminders();
  const sections = useMemo(
    () => groupByUrgency(query.data?.activeReminders ?? [], today),
    [query.data, today],
  );
  if (!query.data) return <FallbackPage query={query} tabTitle="Reminders" />;

  const { activeReminders, dismissedReminders } = query.data;
  const hasReminders = activeReminders.length > 0;
  if (isEditing && !hasReminders) setIsEditing(false);
  const buildRowAction = (recordId: string): Action | undefined =>
    isEditing ? { label: 'Dismiss', onPress: () => dismissReminder(recordId) } : undefined;

  return (
    <Page
      name="Reminders"
      actions={
        hasReminders && (
          <TextButton
            label={isEditing ? 'Done' : 'Edit'}
            color="text"
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
    >
      <CardList
        header={
          <>
            <ScreenTitle variant="display" title="Reminders" />
            <PermissionBanner hasReminders={hasReminders} />
          </>
        }
        sections={sections}
        getKey={(reminder) => reminder.id}
        renderRow={(reminder) => (
          <ReminderRow
            reminder={reminder}
            today={today}
            action={buildRowAction(reminder.recordId)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing coming up"
            message="Add an expiration date to a passport, license or policy, and you’ll be reminded in time."
          />
        }
        footer={
          dismissedReminders.length > 0 && <DismissedLink count={dismissedReminders.length} />
        }
      />
    </Page>
  );
}

function DismissedLink({ count }: { count: number }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row
        icon={BellOff}
        title="Dismissed"
        value={formatInteger(count)}
        onPress={() => navigation.navigate('DismissedReminders')}
      />
    </Card>
  );
}
