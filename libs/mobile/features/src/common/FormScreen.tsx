import { FormScrollView, TextButton } from '@hearthfile/ui';
import type { Vault } from '@hearthfile/vault';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useVaultMutation } from '../app/vaultQueries';
import { DiscardGuard } from './DiscardGuard';
import { TaskScreen } from './TaskScreen';

export interface FormScreenProps<Inputs extends FieldValues, Values, Result> {
  title: string;
  form: UseFormReturn<Inputs, unknown, Values>;
  cancelLabel?: string;
  saveLabel?: string;
  /** A rejection shows a message and keeps the form as it is. */
  onSave: (vault: Vault, values: Values) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
  children: ReactNode;
}

/** An editor: it validates, saves once, and asks before changes are discarded. */
export function FormScreen<Inputs extends FieldValues, Values, Result>({
  title,
  form,
  cancelLabel,
  saveLabel = 'Save',
  onSave,
  onSaved,
  children,
}: FormScreenProps<Inputs, Values, Result>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { mutate, data: result, isPending, isSuccess } = useVaultMutation(onSave);
  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    mutate(values);
  });

  // The effect runs after the render that deactivates DiscardGuard, so `onSaved` can navigate.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSuccess) handleSaved(result);
  }, [isSuccess, result]);

  const saveButton = (
    <TextButton
      label={saveLabel}
      isDisabled={isSubmitting || isPending || isSuccess}
      onPress={() => void submitForm()}
    />
  );
  return (
    <TaskScreen title={title} cancelLabel={cancelLabel} action={saveButton}>
      <FormProvider {...form}>
        <FormScrollView>{children}</FormScrollView>
      </FormProvider>
      <DiscardGuard
        isActive={isDirty && !isSuccess}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
      />
    </TaskScreen>
  );
}
