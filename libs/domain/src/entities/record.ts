import { z } from 'zod';

import { idSchema, isoDateSchema, timestampSchema } from './primitives';

export const DEFAULT_REMINDER_DAYS = 30;
export const MAX_REMINDER_DAYS = 365;

/** By field key. A number field holds a number, any other a string. An empty field is absent. */
const fieldValuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));

export const recordSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  typeCode: z.string(),
  values: fieldValuesSchema,
  notes: z.string(),
  expiresOn: isoDateSchema.nullable(),
  reminderDays: z.int().min(0).max(MAX_REMINDER_DAYS),
  onTimeline: z.boolean(),
  timelineDate: isoDateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

/** The content that a record had until `changedAt`. */
export const recordRevisionSchema = recordSchema
  .pick({ id: true, values: true, notes: true, expiresOn: true })
  .extend({ recordId: idSchema, changedAt: timestampSchema });

export type FieldValues = z.infer<typeof fieldValuesSchema>;
export type FieldValue = FieldValues[string];
export type VaultRecord = z.infer<typeof recordSchema>;
export type RecordRevision = z.infer<typeof recordRevisionSchema>;
