import type { SqlRow, SqlStatement, SqlValue } from '@hearthfile/device';
import {
  documentSchema,
  historyEventSchema,
  profileSchema,
  recordRevisionSchema,
  recordSchema,
  reminderSchema,
} from '@hearthfile/domain';
import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

/** The entity tables. A table comes after those that it references. */
export const TABLE_SCHEMAS = {
  profiles: profileSchema,
  records: recordSchema,
  recordRevisions: recordRevisionSchema,
  documents: documentSchema,
  historyEvents: historyEventSchema,
  reminders: reminderSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Entity<Name extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Name]>;
export type VaultRows = { [Name in TableName]: Entity<Name>[] };

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

const JSON_COLUMNS = ['values', 'documentIds'];
const BOOLEAN_COLUMNS = ['onTimeline'];

const COLUMNS_BY_TABLE = mapValues(TABLE_SCHEMAS, (schema) => Object.keys(schema.shape));

function encodeValue(column: string, value: unknown): SqlValue {
  if (JSON_COLUMNS.includes(column)) return JSON.stringify(value);
  // SQLite leaves a NUL inside text undefined, and a reader may stop at it.
  if (typeof value === 'string') return value.replaceAll('\0', ' ');
  return BOOLEAN_COLUMNS.includes(column) ? Number(value) : (value as SqlValue);
}

export function buildUpsertStatement(
  tableName: TableName,
  entities: readonly Record<string, unknown>[],
): SqlStatement {
  const columns = COLUMNS_BY_TABLE[tableName];
  const names = columns.map((column) => `"${column}"`);
  const placeholders = `(${columns.map(() => '?').join()})`;
  return {
    sql: `INSERT INTO ${tableName} (${names.join()}) VALUES ${entities.map(() => placeholders).join()}
      ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join()}`,
    parameters: entities.flatMap((entity) =>
      columns.map((column) => encodeValue(column, entity[column])),
    ),
  };
}

/** Restores the JSON and boolean columns that `row` has. */
export function decodeRow<Result>(row: SqlRow): Result {
  const decoded: Record<string, unknown> = { ...row };
  for (const column of JSON_COLUMNS) {
    const json = row[column];
    if (typeof json === 'string') decoded[column] = JSON.parse(json);
  }
  for (const column of BOOLEAN_COLUMNS) {
    if (column in row) decoded[column] = row[column] === 1;
  }
  return decoded as Result;
}
