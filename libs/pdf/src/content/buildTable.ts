import { getRecordType, joinDetails, type VaultRecord } from '@hearthfile/domain';
import { compact, keyBy } from 'es-toolkit';

import { listRecordDetails } from './listRecordDetails';
import type { Heading, Row, TableBlock } from './Printout';
import type { FormatOptions } from './ProfileContent';
import { type CellPart, type TableLayout, TITLED_TEXT_TABLE } from './tableLayouts';

/** Every value of `record` appears once: in the title, in a cell or among the details. */
export function buildRow(record: VaultRecord, layout: TableLayout, options: FormatOptions): Row {
  const recordType = getRecordType(record.typeCode);
  const { titleKeys, cells } = layout.rowLayouts[record.typeCode] ?? {
    titleKeys: recordType.titleKeys,
    cells: [],
  };
  const details = listRecordDetails(record, options);
  const detailsByKey = keyBy(details, ({ key }) => key);
  const assignedKeys = [...titleKeys, ...cells.flat()];

  function formatPart(part: CellPart): string | undefined {
    if (typeof part !== 'string') return part.text;
    const detail = detailsByKey[part];
    // "Has a key" is meaningful without a column label, whereas "Yes" is not.
    const isFlag = !layout.columns.labels && record.values[part] === 'yes';
    return isFlag ? detail?.label : detail?.text;
  }

  const phoneField = recordType.fields.find(
    ({ key, format }) => format === 'phone' && assignedKeys.includes(key),
  );
  return {
    sourceId: record.id,
    title: compact(titleKeys.map(formatPart)).join(' ') || recordType.label,
    cells: cells.map((parts) => joinDetails(parts.map(formatPart))),
    details: details
      .filter(({ key }) => !assignedKeys.includes(key))
      .map(({ label, text }) => ({ label, text })),
    phoneNumber: phoneField && formatPart(phoneField.key),
  };
}

/** One row per record. Returns no block when `records` is empty. */
export function buildTable(
  heading: Heading,
  layout: TableLayout,
  records: readonly VaultRecord[],
  options: FormatOptions,
): TableBlock[] {
  const rows = records.map((record) => buildRow(record, layout, options));
  return rows.length > 0 ? [{ kind: 'table', heading, columns: layout.columns, rows }] : [];
}

/** One row per field. Returns no block when `record` has no value. */
export function buildFieldTable(record: VaultRecord, options: FormatOptions): TableBlock[] {
  const rows = listRecordDetails(record, options).map(({ label, text }) => ({
    sourceId: record.id,
    title: label,
    cells: [text],
    details: [],
  }));
  const heading = getTypeHeading(record.typeCode);
  return rows.length > 0
    ? [{ kind: 'table', heading, columns: TITLED_TEXT_TABLE.columns, rows }]
    : [];
}

export function getTypeHeading(typeCode: string): Heading {
  const { pluralLabel, icon } = getRecordType(typeCode);
  return { text: pluralLabel, icon };
}
