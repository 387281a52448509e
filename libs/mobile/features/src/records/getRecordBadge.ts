import {
  describeExpiry,
  getRecordStatus,
  getRecordType,
  getReminderUrgency,
  type IsoDate,
  type Reminder,
  type VaultRecord,
} from '@hearthfile/domain';
import type { Tone } from '@hearthfile/ui';

import { URGENCY_TONES } from './urgencyTones';

interface RecordBadge {
  tone: Tone;
  label: string;
  /** The label in a list row. Null when the row shows no badge. */
  shortLabel: string | null;
}

const SHORT_URGENCY_LABELS = { overdue: 'Overdue', dueNow: 'Due', upcoming: null };

/** A due date takes precedence over the status, unless that is inactive or has the danger tone. */
export function getRecordBadge(
  record: VaultRecord,
  today: IsoDate,
  reminderState?: Reminder['state'] | null,
): RecordBadge | null {
  const { expiresOn, reminderDays, typeCode } = record;
  const status = getRecordStatus(record, today);
  const statusBadge = status && {
    tone: status.tone,
    label: status.label,
    shortLabel: status.label,
  };
  if (!expiresOn || status?.isInactive || status?.tone === 'danger') return statusBadge;

  // The expiry of a dismissed reminder gets the neutral tone of `upcoming`.
  const urgency =
    reminderState === 'dismissed'
      ? 'upcoming'
      : getReminderUrgency({ expiresOn, reminderDays }, today);
  if (statusBadge && urgency === 'upcoming') return statusBadge;
  return {
    tone: URGENCY_TONES[urgency],
    label: describeExpiry(getRecordType(typeCode), expiresOn, today),
    shortLabel: SHORT_URGENCY_LABELS[urgency],
  };
}
