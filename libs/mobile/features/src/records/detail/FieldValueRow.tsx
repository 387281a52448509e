import { type FilledField, formatFieldValue } from '@hearthfile/domain';
import type { ReactNode } from 'react';

import { CallButton } from '../../common/CallButton';
import { LabeledValue } from '../LabeledValue';
import { Revealable } from '../Revealable';

export function FieldValueRow({ field, value }: FilledField): ReactNode {
  if (field.isSensitive) {
    return (
      <Revealable label={field.label}>
        {(isRevealed, button) => (
          <LabeledValue label={field.label} action={button}>
            {formatFieldValue(field, value, { isRevealed })}
          </LabeledValue>
        )}
      </Revealable>
    );
  }

  const text = formatFieldValue(field, value);
  return (
    <LabeledValue
      label={field.label}
      action={field.format === 'phone' && <CallButton phoneText={text} calleeName={text} />}
    >
      {text}
    </LabeledValue>
  );
}
