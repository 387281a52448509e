import type { ProfileKind } from '../entities/profile';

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
  /** Masked until the user asks to see it, and never shown in a notification. */
  isSensitive?: boolean;
  format?: 'phone' | 'email';
  options?: readonly FieldOption[];
}

/** Type codes, field keys and option codes are stored in backups, so they are never renamed. */
export interface RecordType {
  code: string;
  label: string;
  pluralLabel: string;
  category: CategoryCode;
  appliesTo: readonly ProfileKind[];
  fields: readonly FieldDefinition[];
  /** Present when records of this type can expire. */
  expiry?: { label: string; suggestedReminderDays: number };
  isTimelineEligible?: boolean;
}
