import type { FieldDefinition } from './types';

export const YES_NO = { yes: 'Yes', no: 'No' };
export const YES_NO_UNKNOWN = { ...YES_NO, unknown: 'Not known' };

export function defineText(key: string, label: string): FieldDefinition {
  return { key, label, type: 'text' };
}

export function defineMultiline(key: string, label: string): FieldDefinition {
  return { key, label, type: 'multiline' };
}

export function defineDate(key: string, label: string): FieldDefinition {
  return { key, label, type: 'date' };
}

export function defineNumber(key: string, label: string): FieldDefinition {
  return { key, label, type: 'number' };
}

export function definePhone(key: string, label: string): FieldDefinition {
  return { key, label, type: 'text', format: 'phone' };
}

/** A sensitive identifier. It is text, so that letters and leading zeros are kept. */
export function defineIdentifier(key: string, label: string): FieldDefinition {
  return { key, label, type: 'text', isSensitive: true };
}

/** A password, code, location or name, of which even the last characters disclose too much. */
export function defineSecret(key: string, label: string): FieldDefinition {
  return { key, label, type: 'text', isSensitive: true, isSecret: true };
}

export function defineChoice(
  key: string,
  label: string,
  labelsByCode: Record<string, string>,
): FieldDefinition {
  const options = Object.entries(labelsByCode).map(([code, optionLabel]) => ({
    code,
    label: optionLabel,
  }));
  return { key, label, type: 'choice', options };
}

export function requireField(field: FieldDefinition, requiredMessage?: string): FieldDefinition {
  return { ...field, isRequired: true, requiredMessage };
}
