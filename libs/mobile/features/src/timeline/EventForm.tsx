import {
  formatInteger,
  HISTORY_EVENT_KINDS,
  HISTORY_EVENT_LABELS,
  MAX_EVENT_NOTES_LENGTH,
  type Profile,
} from '@hearthfile/domain';
import { ChoiceField, DateField, TextField, useShowToast } from '@hearthfile/ui';
import type { HistoryEventDetail } from '@hearthfile/vault';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../common/FormScreen';
import { useFormField } from '../common/useFormField';
import { AttachmentsField } from '../documents/AttachmentsField';
import { useAppNavigation } from '../navigation/routes';
import { DeleteEventRow } from './DeleteEventRow';
import { eventFormSchema, toEventFormInputs } from './eventFormSchema';

const KIND_OPTIONS = HISTORY_EVENT_KINDS.map((kind) => ({
  value: kind,
  label: HISTORY_EVENT_LABELS[kind].label,
}));

interface EventFormProps {
  title: string;
  profile: Profile;
  /** Null for a new event. */
  detail: HistoryEventDetail | null;
}

export function EventForm({ title, profile, detail }: EventFormProps): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  // The other kinds are medical, so they do not apply to a home.
  const hasKindField = profile.kind !== 'home';
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: toEventFormInputs(detail, hasKindField ? '' : 'other'),
  });

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(vault, values) =>
        vault.events.saveEvent({ ...values, profileId: profile.id, id: detail?.event.id })
      }
      onSaved={() => {
        showToast({ message: 'Event saved' });
        navigation.goBack();
      }}
    >
      <EventFields hasKindField={hasKindField} />
      <AttachmentsField />
      {detail && <DeleteEventRow {...detail} />}
    </FormScreen>
  );
}

function EventFields({ hasKindField }: { hasKindField: boolean }): ReactNode {
  const kindField = useFormField('kind');
  const startDateField = useFormField('startDate');
  const endDateField = useFormField('endDate');
  const notesField = useFormField('notes');
  const notesHint = `${formatInteger(notesField.value.length)} of ${formatInteger(MAX_EVENT_NOTES_LENGTH)}`;

  return (
    <>
      {hasKindField && <ChoiceField {...kindField} label="What happened" options={KIND_OPTIONS} />}
      <DateField {...startDateField} label="Started" />
      <DateField {...endDateField} label="Ended" />
      <TextField {...notesField} label="Notes" kind="multiline" hint={notesHint} />
    </>
  );
}
