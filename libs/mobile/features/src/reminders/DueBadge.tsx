import { Badge } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useToday } from '../app/useToday';
import { getDueBadge } from './describeReminders';
import { useDueReminders } from './useReminders';

export function DueBadge({ profileId }: { profileId: string }): ReactNode {
  const dueReminders = useDueReminders().filter((reminder) => reminder.profileId === profileId);
  const badge = getDueBadge(dueReminders, useToday());
  return badge && <Badge {...badge} />;
}
