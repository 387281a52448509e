import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

/** Every record that has an expiry has exactly one reminder. */
export const reminderSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  fireAt: timestampSchema,
  /** Set while the system holds a pending notification for this reminder. */
  notificationId: z.string().nullable(),
  /** `invalid` means that `fireAt` had already passed when the record was saved. */
  state: z.enum(['scheduled', 'delivered', 'dismissed', 'invalid']),
});

export type Reminder = z.infer<typeof reminderSchema>;
