import { getDefaultTimelineDate, getToday } from '@hearthfile/domain';
import { Card, CheckboxRow, DateField } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormField } from '../../common/useFormField';
import type { RecordFormInputs } from './recordFormSchema';

export function TimelineField({ typeCode }: { typeCode: string }): ReactNode {
  const { getValues } = useFormContext<RecordFormInputs>();
  const { value: isOnTimeline, onChange: setIsOnTimeline } = useFormField<boolean>('onTimeline');
  const dateField = useFormField('timelineDate');

  function toggleTimeline(isChecked: boolean): void {
    setIsOnTimeline(isChecked);
    if (isChecked)
      dateField.onChange(
        getDefaultTimelineDate({ typeCode, values: getValues('values') }) ?? getToday(),
      );
  }

  return (
    <>
      <Card>
        <CheckboxRow title="Add to timeline" checked={isOnTimeline} onChange={toggleTimeline} />
      </Card>
      {isOnTimeline && <DateField {...dateField} label="Date on the timeline" />}
    </>
  );
}
