import { getRecordTitle, HISTORY_EVENT_LABELS, type VaultDocument } from '@hearthfile/domain';
import { groupBy } from 'es-toolkit';

import type { AttachmentBlock, Block, Row, TableBlock } from '../Printout';
import type { ProfileContent } from '../ProfileContent';

/** By the id of the record or history event. */
export type AttachmentIndex = ReadonlyMap<string, AttachmentBlock[]>;

function toBlocks(ownerTitle: string, documents: readonly VaultDocument[] = []): AttachmentBlock[] {
  return documents.map((document) => ({ kind: 'attachment', document, ownerTitle }));
}

export function indexAttachments({ records, events, documents }: ProfileContent): AttachmentIndex {
  const documentsByRecordId = groupBy(documents, ({ recordId }) => recordId ?? '');
  const index = new Map<string, AttachmentBlock[]>();
  for (const record of records) {
    index.set(record.id, toBlocks(getRecordTitle(record), documentsByRecordId[record.id]));
  }
  for (const event of events) {
    const eventDocuments = documents.filter(({ id }) => event.documentIds.includes(id));
    index.set(event.id, toBlocks(HISTORY_EVENT_LABELS[event.kind].label, eventDocuments));
  }
  return index;
}

/**
 * Splits `table` so that attachments directly follow their record. A file that several rows share,
 * such as a vaccination card, appears once, after the last of those rows.
 */
export function insertAttachments(table: TableBlock, index: AttachmentIndex): Block[] {
  const listAttachments = (row: Row): AttachmentBlock[] => index.get(row.sourceId) ?? [];
  const lastRowBySha256 = new Map<string, Row>();
  for (const row of table.rows) {
    for (const { document } of listAttachments(row)) lastRowBySha256.set(document.sha256, row);
  }

  const blocks: Block[] = [];
  let segment: TableBlock = { ...table, rows: [] };
  for (const row of table.rows) {
    segment.rows.push(row);
    const attachments = listAttachments(row).filter(
      ({ document }) => lastRowBySha256.get(document.sha256) === row,
    );
    if (attachments.length > 0) {
      blocks.push(segment, ...attachments);
      const heading = table.heading && {
        ...table.heading,
        text: `${table.heading.text} (continued)`,
      };
      segment = { kind: 'table', heading, columns: table.columns, rows: [] };
    }
  }
  return segment.rows.length > 0 ? [...blocks, segment] : blocks;
}
