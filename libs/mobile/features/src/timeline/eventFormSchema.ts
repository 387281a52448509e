import {
  type Attachment,
  formatDate,
  formatInteger,
  getToday,
  HISTORY_EVENT_KINDS,
  MAX_EVENT_NOTES_LENGTH,
} from '@hearthfile/domain';
import type { HistoryEventDetail } from '@hearthfile/vault';
import { z } from 'zod';

export const eventFormSchema = z
  .object({
    // Not an enum here: its failure would skip the check of the date range below.
    kind: z.string().min(1, 'Choose what happened'),
    startDate: z.iso.date('Choose a date'),
    endDate: z.string(),
    notes: z
      .string()
      .trim()
      .max(
        MAX_EVENT_NOTES_LENGTH,
        `Use ${formatInteger(MAX_EVENT_NOTES_LENGTH)} characters or fewer`,
      ),
    attachments: z.custom<Attachment[]>(),
  })
  .superRefine(({ startDate, endDate }, context) => {
    if (endDate === '' || endDate >= startDate) return;
    context.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: `Choose ${formatDate(startDate)} or later`,
    });
  })
  .transform((inputs) => ({
    ...inputs,
    kind: z.enum(HISTORY_EVENT_KINDS).parse(inputs.kind),
    endDate: inputs.endDate || null,
  }));

/** A new event, whose `detail` is null, starts today. */
export function toEventFormInputs(
  detail: HistoryEventDetail | null,
  defaultKind: string,
): z.input<typeof eventFormSchema> {
  return {
    kind: detail?.event.kind ?? defaultKind,
    startDate: detail?.event.startDate ?? getToday(),
    endDate: detail?.event.endDate ?? '',
    notes: detail?.event.notes ?? '',
    attachments: detail?.documents ?? [],
  };
}
