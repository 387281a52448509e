import type { ReminderUrgency } from '@hearthfile/domain';
import type { Tone } from '@hearthfile/ui';

export const URGENCY_TONES = {
  overdue: 'danger',
  dueNow: 'warning',
  upcoming: 'neutral',
} as const satisfies Record<ReminderUrgency, Tone>;
