import { type FieldDefinition, formatDate, type IsoDate } from '@hearthfile/domain';
import { ChipGroup, ChoiceField, DateField, TextField, type TextFieldKind } from '@hearthfile/ui';
import { type ReactNode, useState } from 'react';

import { useFormField } from '../../common/useFormField';

/** Why the user should check a value that was filled in for them. */
export interface FieldWarning {
  message: string;
  /** The readings of an ambiguous date. */
  readings?: readonly IsoDate[];
}

/** By field key, or `expiresOn`. */
export type FieldWarnings = Partial<Record<string, FieldWarning>>;

type InputDefinition = Omit<FieldDefinition, 'key'>;

interface FieldInputProps {
  /** The path of the value in the form. */
  name: string;
  field: InputDefinition;
  /** Highlighted until the user changes the value. */
  warning?: FieldWarning;
}

function getTextFieldKind({ type, format, isSensitive }: InputDefinition): TextFieldKind {
  if (type === 'multiline') return 'multiline';
  if (type === 'number') return 'decimal';
  return format ?? (isSensitive ? 'identifier' : 'text');
}

export function FieldInput({ name, field, warning }: FieldInputProps): ReactNode {
  const formField = useFormField(name);
  const { value, onChange } = formField;
  const [initialValue] = useState(value);
  const props = {
    ...formField,
    label: field.label,
    isRequired: field.isRequired,
    warning: value === initialValue ? warning?.message : undefined,
  };

  if (field.options) {
    const options = field.options.map(({ code, label }) => ({ value: code, label }));
    return (
      <ChoiceField
        {...props}
        options={options}
        onChange={(code) => onChange(code === value ? '' : code)}
      />
    );
  }
  if (field.type === 'date') {
    const readings = warning?.readings?.map((date) => ({ value: date, label: formatDate(date) }));
    return (
      <>
        <DateField {...props} />
        {readings && (
          <ChipGroup
            label={`Ways to read ${field.label}`}
            options={readings}
            value={value}
            onChange={onChange}
          />
        )}
      </>
    );
  }
  return <TextField {...props} kind={getTextFieldKind(field)} />;
}
