import type { ProfileKind } from '../entities/profile';
import type { IconName } from './IconName';

export const CATEGORY_CODES = [
  'medical',
  'insurance',
  'id',
  'school',
  'travel',
  'legal',
  'vehicle',
  'petCare',
  'home',
] as const;

export type CategoryCode = (typeof CATEGORY_CODES)[number];

export type FieldType = 'text' | 'multiline' | 'date' | 'number' | 'choice';

export interface FieldOption {
  code: string;
  label: string;
}

export interface FieldDefinition {
  key: string;
  label: string;
  type: FieldType;
  isRequired?: boolean;
  /** Replaces the validation message that is derived from `label`. */
  requiredMessage?: string;
  /** Masked until the user asks to see it, and never shown in a notification. */
  isSensitive?: boolean;
  /** A sensitive value whose mask shows none of its characters. */
  isSecret?: boolean;
  format?: 'phone' | 'email';
  options?: readonly FieldOption[];
  /** Precedes the value in a title or subtitle: "Until" in "Until Oct 7, 2026". */
  summaryPrefix?: string;
  /** The key of the field that holds this value's unit. */
  unitKey?: string;
  /** The key of the field that follows this value after a slash: "120/80". */
  denominatorKey?: string;
}

export interface ExpiryDefinition {
  label: string;
  suggestedReminderDays: number;
  /** "Expires" in "Expires in 20 days". */
  futurePrefix: string;
  /** "Expired" in "Expired 6 days ago". */
  pastPrefix: string;
}

/** Type codes, field keys and option codes are stored in backups, so they are never renamed. */
export interface RecordType {
  code: string;
  label: string;
  pluralLabel: string;
  category: CategoryCode;
  icon: IconName;
  appliesTo: readonly ProfileKind[];
  /** Search terms that the labels do not contain. */
  keywords?: readonly string[];
  fields: readonly FieldDefinition[];
  /** Keys of non-sensitive fields. When none has a value, `label` is the title. */
  titleKeys: readonly string[];
  /** Keys of non-sensitive fields. */
  subtitleKeys: readonly string[];
  /** Present when records of this type can expire. */
  expiry?: ExpiryDefinition;
  isTimelineEligible?: boolean;
}
