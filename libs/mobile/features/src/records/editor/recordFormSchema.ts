import {
  type Attachment,
  createFieldValuesSchema,
  type FieldInputs,
  getRecordType,
  MAX_TEXT_LENGTH,
  TEXT_LENGTH_MESSAGE,
  toFieldInputs,
} from '@hearthfile/domain';
import type { RecordInput } from '@hearthfile/vault';
import { z } from 'zod';

/** An empty date is ''. */
export interface RecordFormInputs {
  values: FieldInputs;
  expiresOn: string;
  reminderDays: number;
  onTimeline: boolean;
  timelineDate: string;
  notes: string;
  attachments: readonly Attachment[];
}

export function toRecordFormInputs(record: RecordInput): RecordFormInputs {
  return {
    values: toFieldInputs(getRecordType(record.typeCode), record.values),
    expiresOn: record.expiresOn ?? '',
    reminderDays: record.reminderDays,
    onTimeline: record.onTimeline,
    timelineDate: record.timelineDate ?? '',
    notes: record.notes,
    attachments: record.attachments,
  };
}

/** Parses the form into an edited copy of `record`. */
export function createRecordFormSchema(
  record: RecordInput,
): z.ZodType<RecordInput, RecordFormInputs> {
  return z
    .object({
      values: createFieldValuesSchema(getRecordType(record.typeCode)),
      expiresOn: z.string(),
      reminderDays: z.number(),
      onTimeline: z.boolean(),
      timelineDate: z.string(),
      notes: z.string().trim().max(MAX_TEXT_LENGTH, TEXT_LENGTH_MESSAGE),
      attachments: z.custom<readonly Attachment[]>(),
    })
    .refine(({ onTimeline, timelineDate }) => !onTimeline || timelineDate !== '', {
      path: ['timelineDate'],
      message: 'Choose a date',
    })
    .transform((inputs) => ({
      ...record,
      ...inputs,
      expiresOn: inputs.expiresOn || null,
      timelineDate: inputs.onTimeline ? inputs.timelineDate : null,
    }));
}
