import { getRecordType } from '@hearthfile/domain';
import type { RecordInput } from '@hearthfile/vault';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen, type FormScreenProps } from '../../common/FormScreen';
import { AttachmentsField } from '../../documents/AttachmentsField';
import { ExpiryField } from './ExpiryField';
import { FieldInput, type FieldWarnings } from './FieldInput';
import {
  createRecordFormSchema,
  type RecordFormInputs,
  toRecordFormInputs,
} from './recordFormSchema';
import { TimelineField } from './TimelineField';

interface RecordFormProps<Result> extends Omit<
  FormScreenProps<RecordFormInputs, RecordInput, Result>,
  'title' | 'form' | 'children'
> {
  record: RecordInput;
  warnings?: FieldWarnings;
  /** Shown above the fields. */
  header?: ReactNode;
}

/** The editor of every record type, generated from the catalog. */
export function RecordForm<Result>({
  record,
  warnings = {},
  header,
  ...screenProps
}: RecordFormProps<Result>): ReactNode {
  const form = useForm({
    resolver: zodResolver(createRecordFormSchema(record)),
    defaultValues: toRecordFormInputs(record),
  });
  const recordType = getRecordType(record.typeCode);
  const inputs = recordType.fields.map((field) => (
    <FieldInput
      key={field.key}
      name={`values.${field.key}`}
      field={field}
      warning={warnings[field.key]}
    />
  ));
  // The expiry follows the first sensitive field, which is the document's number, or comes last.
  const identifierIndex = recordType.fields.findIndex((field) => field.isSensitive);
  const expiryIndex = identifierIndex === -1 ? inputs.length : identifierIndex + 1;

  return (
    <FormScreen title={recordType.label} form={form} {...screenProps}>
      {header}
      {inputs.slice(0, expiryIndex)}
      <ExpiryField recordType={recordType} warning={warnings.expiresOn} />
      {inputs.slice(expiryIndex)}
      {recordType.isTimelineEligible && <TimelineField typeCode={recordType.code} />}
      <FieldInput name="notes" field={{ label: 'Notes', type: 'multiline' }} />
      <AttachmentsField />
    </FormScreen>
  );
}
