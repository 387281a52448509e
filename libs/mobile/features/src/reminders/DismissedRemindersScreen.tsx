import { CardList, EmptyState, ScreenTitle } from '@hearthfile/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useToday } from '../app/useToday';
import { FallbackPage, Page } from '../common/Page';
import { ReminderRow } from './ReminderRow';
import { useReminderDismissal } from './useReminderDismissal';
import { useReminders } from './useReminders';

export function DismissedRemindersScreen(): ReactNode {
  const today = useToday();
  const { restoreReminder } = useReminderDismissal();
  const query = useReminders();
  if (!query.data) return <FallbackPage query={query} />;

  const { dismissedReminders } = query.data;
  const section = {
    key: 'dismissed',
    title: 'Reminders',
    count: dismissedReminders.length,
    data: dismissedReminders,
  };

  return (
    <Page name="Dismissed">
      <CardList
        header={
          <ScreenTitle
            title="Dismissed"
            subtitle="A reminder comes back by itself when its record gets a new date."
          />
        }
        sections={section.count > 0 ? [section] : []}
        getKey={(reminder) => reminder.id}
        renderRow={(reminder) => (
          <ReminderRow
            reminder={reminder}
            today={today}
            action={{ label: 'Turn on', onPress: () => restoreReminder(reminder.recordId) }}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing dismissed"
            message="All of your reminders are on."
          />
        }
      />
    </Page>
  );
}
