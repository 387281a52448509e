import { formatCount, getReminderUrgency } from '@hearthfile/domain';
import { IconTile, Row } from '@hearthfile/ui';
import type { ReminderSummary } from '@hearthfile/vault';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useToday } from '../app/useToday';
import { useAppNavigation } from '../navigation/routes';
import { URGENCY_TONES } from '../records/urgencyTones';
import { describeDueReminder } from './describeReminders';

interface DueRemindersRowProps {
  dueCount: number;
  earliestReminder: ReminderSummary;
}

export function DueRemindersRow({ dueCount, earliestReminder }: DueRemindersRowProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const tone = URGENCY_TONES[getReminderUrgency(earliestReminder, today)];

  return (
    <Row
      leading={<IconTile icon={BellRing} palette={tone} />}
      title={`${formatCount(dueCount, 'thing needs', 'things need')} attention`}
      subtitle={describeDueReminder(earliestReminder, today)}
      onPress={() => navigation.navigate('RemindersTab', { screen: 'TabRoot', pop: true })}
    />
  );
}
