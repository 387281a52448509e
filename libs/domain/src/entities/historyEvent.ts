import { z } from 'zod';

import { idSchema, isoDateSchema, timestampSchema } from './primitives';

export const HISTORY_EVENT_KINDS = ['hospitalStay', 'fall', 'cognitiveChange', 'other'] as const;
export const MAX_EVENT_NOTES_LENGTH = 2000;

export const historyEventSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  kind: z.enum(HISTORY_EVENT_KINDS),
  startDate: isoDateSchema,
  endDate: isoDateSchema.nullable(),
  notes: z.string().max(MAX_EVENT_NOTES_LENGTH),
  documentIds: z.array(idSchema),
  deletedAt: timestampSchema.nullable(),
});

export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type HistoryEventKind = HistoryEvent['kind'];

export const HISTORY_EVENT_LABELS = {
  hospitalStay: { label: 'Hospital stay', pluralLabel: 'Hospital stays' },
  fall: { label: 'Fall', pluralLabel: 'Falls' },
  cognitiveChange: { label: 'Cognitive change', pluralLabel: 'Cognitive changes' },
  other: { label: 'Other', pluralLabel: 'Other events' },
} satisfies Record<HistoryEventKind, { label: string; pluralLabel: string }>;
