import type { FieldDefinition, RecordType } from '@hearthfile/domain';
import { lowerCase, pick } from 'es-toolkit';

import { parseDate } from '../values/parseDate';
import { parseIdentifier } from '../values/parseIdentifier';
import { parseChoice, parseEmail, parseNumber, parsePhone, parseText } from '../values/parseText';
import { SHARED_FIELD_RULES, UNIVERSAL_RULES } from './commonRules';
import type { DocumentKind, FieldRule, FieldRules, ValueParser } from './DocumentKind';
import { mergeRules } from './mergeRules';

const IDENTIFIER_KEY_PATTERN = /(Number|Id|^identifier|^imei)$/;

function getDefaultParser({ key, type, format, options }: FieldDefinition): ValueParser {
  if (options) return (text) => parseChoice(text, options);
  if (type === 'date') return parseDate;
  if (type === 'number') return parseNumber;
  if (format) return format === 'phone' ? parsePhone : parseEmail;
  return IDENTIFIER_KEY_PATTERN.test(key) ? parseIdentifier : parseText;
}

function buildCatalogRule(field: FieldDefinition): FieldRule {
  return {
    labels: `${field.label.replaceAll(',', '')}, ${lowerCase(field.key)}`,
    parseValue: getDefaultParser(field),
    isMultiline: field.type === 'multiline',
  };
}

/** Every catalog field is found by its own label and key. The kind's rules refine that. */
export function buildRules({ fields, expiry }: RecordType, kind: DocumentKind): FieldRules {
  const catalogRules = fields.map((field): FieldRules => {
    const rule = buildCatalogRule(field);
    const ruleKey = kind.ruleKeysByField?.[field.key];
    return ruleKey ? { [ruleKey]: { labels: rule.labels } } : { [field.key]: rule };
  });
  const sharedRules = pick(
    SHARED_FIELD_RULES,
    fields.map(({ key }) => key),
  );
  return mergeRules(
    ...catalogRules,
    { expiresOn: { labels: expiry?.label } },
    UNIVERSAL_RULES,
    sharedRules,
    kind.rules,
  );
}
