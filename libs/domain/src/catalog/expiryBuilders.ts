import type { ExpiryDefinition } from './types';

/** The last date on which a document is valid. */
export function defineExpiry(suggestedReminderDays: number, label = 'Expires'): ExpiryDefinition {
  return { label, suggestedReminderDays, futurePrefix: 'Expires', pastPrefix: 'Expired' };
}

/** The deadline of an action, such as a refill or a payment. */
export function defineDueDate(suggestedReminderDays: number, label: string): ExpiryDefinition {
  return { label, suggestedReminderDays, futurePrefix: 'Due', pastPrefix: 'Due' };
}

/** The last date of a contract or warranty. */
export function defineEndDate(
  suggestedReminderDays: number,
  label: string,
  pastPrefix: string,
): ExpiryDefinition {
  return { label, suggestedReminderDays, futurePrefix: label, pastPrefix };
}
