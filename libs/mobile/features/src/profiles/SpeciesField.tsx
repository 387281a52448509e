import { ChoiceField, TextField } from '@hearthfile/ui';
import { type ReactNode, useState } from 'react';

import { useFormField } from '../common/useFormField';
import { COMMON_SPECIES } from './species';

const OTHER = 'Other';
const COMMON_LABELS = COMMON_SPECIES.map(({ label }) => label);
const OPTIONS = [...COMMON_LABELS, OTHER].map((label) => ({ value: label, label }));

export function SpeciesField(): ReactNode {
  const field = useFormField('species');
  const [isOther, setIsOther] = useState(
    field.value !== '' && !COMMON_LABELS.includes(field.value),
  );

  function selectOption(value: string): void {
    setIsOther(value === OTHER);
    if (value !== OTHER) field.onChange(value);
    else if (!isOther) field.onChange('');
  }

  return (
    <>
      <ChoiceField
        label="Species"
        options={OPTIONS}
        value={isOther ? OTHER : field.value}
        onChange={selectOption}
      />
      {isOther && <TextField {...field} label="What kind of animal?" />}
    </>
  );
}
