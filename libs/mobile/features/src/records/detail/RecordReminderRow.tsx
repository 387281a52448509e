import { Row, TextButton } from '@hearthfile/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { useReminderDismissal } from '../../reminders/useReminderDismissal';
import { LeadTimeRow } from '../LeadTimeRow';
import type { LoadedRecord } from '../useRecord';

export function RecordReminderRow({
  record,
  recordType,
  documents,
  reminder,
}: LoadedRecord): ReactNode {
  const { mutate: saveLeadTime } = useVaultMutation((vault, reminderDays: number) =>
    vault.records.saveRecord({ ...record, reminderDays, attachments: documents }),
  );
  const { restoreReminder } = useReminderDismissal();

  if (reminder?.state === 'dismissed') {
    return (
      <Row
        icon={BellOff}
        title="Reminder dismissed"
        action={
          <TextButton
            label="Turn on"
            variant="secondary"
            onPress={() => restoreReminder(record.id)}
          />
        }
      />
    );
  }
  return (
    <LeadTimeRow recordType={recordType} value={record.reminderDays} onChange={saveLeadTime} />
  );
}
