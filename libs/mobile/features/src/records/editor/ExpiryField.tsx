import type { RecordType } from '@hearthfile/domain';
import { Card } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormField } from '../../common/useFormField';
import { LeadTimeRow } from '../LeadTimeRow';
import { FieldInput, type FieldWarning } from './FieldInput';
import type { RecordFormInputs } from './recordFormSchema';

interface ExpiryFieldProps {
  recordType: RecordType;
  warning?: FieldWarning;
}

export function ExpiryField({ recordType, warning }: ExpiryFieldProps): ReactNode {
  const expiresOn = useWatch<RecordFormInputs>({ name: 'expiresOn' });
  const { value: reminderDays, onChange: setReminderDays } = useFormField<number>('reminderDays');
  if (!recordType.expiry) return null;

  return (
    <>
      <FieldInput
        name="expiresOn"
        field={{ label: recordType.expiry.label, type: 'date' }}
        warning={warning}
      />
      {expiresOn !== '' && (
        <Card>
          <LeadTimeRow recordType={recordType} value={reminderDays} onChange={setReminderDays} />
        </Card>
      )}
    </>
  );
}
