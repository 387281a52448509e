import type { FieldProps } from '@hearthfile/ui';
import { useController } from 'react-hook-form';

interface FormFieldProps<Value> extends Pick<FieldProps, 'ref' | 'error'> {
  value: Value;
  onChange: (value: Value) => void;
}

/** The props that bind a field to `name` in the enclosing `FormScreen`. */
export function useFormField<Value = string>(name: string): FormFieldProps<Value> {
  const { field, fieldState } = useController({ name });
  return {
    ref: field.ref,
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
