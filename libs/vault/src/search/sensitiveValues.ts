import { listFilledFields, maskValue, type TypedValues } from '@hearthfile/domain';

import type { Connection } from '../database/Database';
import { selectJson } from '../database/selectJson';
import { selectRows } from '../database/selectRows';
import type { VaultRows } from '../database/tables';
import { normalizeText } from './normalizeText';

export const MIN_VAULT_SCOPE_LENGTH = 6;
const MIN_VAULT_SCOPE_LENGTH_WITHOUT_DIGITS = 12;

/** The letters that text recognition confuses with a digit. */
const CONFUSABLE_DIGITS: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  b: '8',
};
const CONFUSABLE_PATTERN = new RegExp(`[${Object.keys(CONFUSABLE_DIGITS).join('')}]`, 'g');

export interface SensitiveValue {
  recordId: string;
  canonicalText: string;
  mask: string;
  /**
   * Where the value is masked. One that can occur by coincidence, such as "2026" or "Garage", is
   * masked only in its own record and documents: a mask elsewhere would disclose it.
   */
  scope: 'record' | 'vault';
}

type RecordValues = TypedValues & { id: string };

const SELECT_REVISION_VALUES = `
  SELECT records.id, typeCode, recordRevisions."values"
  FROM recordRevisions JOIN records ON records.id = recordId
  WHERE recordRevisions.id IN (SELECT value FROM json_each(?))`;

const SELECT_VALUES = `
  SELECT json_group_array(json_object(
    'recordId', recordId, 'canonicalText', canonicalText, 'mask', mask, 'scope', scope
  )) AS json
  FROM sensitiveValues`;

const INSERT_VALUES = `
  INSERT OR IGNORE INTO sensitiveValues (recordId, canonicalText, mask, scope)
  SELECT value ->> 'recordId', value ->> 'canonicalText', value ->> 'mask', value ->> 'scope'
  FROM json_each(?)`;

/** Equal for texts that differ only in case, spacing, punctuation or confusable characters. */
export function toCanonicalText(text: string): string {
  return normalizeText(text)
    .replace(/[-\s]/g, '')
    .replace(CONFUSABLE_PATTERN, (letter) => CONFUSABLE_DIGITS[letter] ?? letter);
}

export function listSensitiveValues(record: RecordValues): SensitiveValue[] {
  return listFilledFields(record).flatMap(({ field, value }) => {
    const text = String(value);
    const canonicalText = field.isSensitive ? toCanonicalText(text) : '';
    if (!canonicalText) return [];

    const minLength = /\d/.test(text)
      ? MIN_VAULT_SCOPE_LENGTH
      : MIN_VAULT_SCOPE_LENGTH_WITHOUT_DIGITS;
    const scope = canonicalText.length >= minLength ? 'vault' : 'record';
    return [{ recordId: record.id, canonicalText, mask: maskValue(field, text), scope }];
  });
}

export async function storeSensitiveValues(
  connection: Connection,
  { records = [], recordRevisions = [] }: Partial<VaultRows>,
): Promise<void> {
  if (records.length === 0 && recordRevisions.length === 0) return;
  const revisionIds = JSON.stringify(recordRevisions.map(({ id }) => id));
  const revisions = await selectRows<RecordValues>(connection, SELECT_REVISION_VALUES, [
    revisionIds,
  ]);
  const values = [...records, ...revisions].flatMap(listSensitiveValues);
  await connection.execute({ sql: INSERT_VALUES, parameters: [JSON.stringify(values)] });
}

export function selectSensitiveValues(connection: Connection): Promise<SensitiveValue[]> {
  return selectJson(connection, SELECT_VALUES);
}
