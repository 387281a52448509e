import type { ReactNode } from 'react';

import { ChipGroup } from '../controls/ChipGroup';
import type { ChoiceProps } from '../controls/ChoiceProps';
import { Field, type FieldProps } from './Field';

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
