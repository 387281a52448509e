import { DEFAULT_REMINDER_DAYS, formatCount, type RecordType } from '@hearthfile/domain';
import { Button, ChipGroup, Row, Sheet, TextField } from '@hearthfile/ui';
import { union } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { describeLeadTime, LEAD_TIME_ERROR, parseLeadTime } from './leadTime';

const COMMON_LEAD_DAYS = [0, 7, 14, 30, 60, 90];

interface LeadTimeProps {
  recordType: RecordType;
  value: number;
  onChange: (reminderDays: number) => void;
}

export function LeadTimeRow(props: LeadTimeProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={Bell}
        title="Remind me"
        value={describeLeadTime(props.value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LeadTimeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function LeadTimeSheet({
  recordType,
  value,
  onChange,
  onClose,
}: LeadTimeProps & { onClose: () => void }): ReactNode {
  const [text, setText] = useState(String(value));
  const typedDays = parseLeadTime(text);
  const suggestedDays = recordType.expiry?.suggestedReminderDays ?? DEFAULT_REMINDER_DAYS;
  const options = union(COMMON_LEAD_DAYS, [suggestedDays])
    .sort((first, second) => first - second)
    .map((days) => {
      const label = days === 0 ? describeLeadTime(0) : formatCount(days, 'day');
      return { value: days, label: days === suggestedDays ? `${label} (suggested)` : label };
    });

  function confirmDays(days: number | null): void {
    if (days === null) return;
    onClose();
    onChange(days);
  }

  return (
    <Sheet
      title="Remind me"
      message="Choose how far ahead. The notification comes at 9 AM."
      onClose={onClose}
    >
      <ChipGroup
        label="Common choices"
        options={options}
        value={typedDays}
        onChange={confirmDays}
      />
      <TextField
        label="Days before"
        kind="integer"
        value={text}
        error={text !== '' && typedDays === null ? LEAD_TIME_ERROR : undefined}
        onChange={setText}
      />
      <Button label="Done" isDisabled={typedDays === null} onPress={() => confirmDays(typedDays)} />
    </Sheet>
  );
}
