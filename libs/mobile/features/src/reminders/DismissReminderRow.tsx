import { Row } from '@hearthfile/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useReminderDismissal } from './useReminderDismissal';

export function DismissReminderRow({ recordId }: { recordId: string }): ReactNode {
  const { dismissReminder } = useReminderDismissal();
  return (
    <Row
      icon={BellOff}
      title="Dismiss reminder"
      hasChevron={false}
      onPress={() => dismissReminder(recordId)}
    />
  );
}
