import { getRecordTitle, HISTORY_EVENT_LABELS, type VaultDocument } from '@hearthfile/domain';
import { groupBy } from 'es-toolkit';

import type { AttachmentBlock, Block, Row, TableBlock } from '../Printout';
import type { ProfileContent } from '../ProfileContent';

/** By the id of the record or history event. */
type AttachmentIndex = ReadonlyMap<string, AttachmentBlock[]>;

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

/** A file that several rows share, such as a vaccination card, belongs to the last of those rows. */
function assignAttachments(
  rows: readonly Row[],
  index: AttachmentIndex,
): Map<Row, AttachmentBlock[]> {
  const listAttachments = (row: Row): AttachmentBlock[] => index.get(row.sourceId) ?? [];
  const lastRowBySha256 = new Map<string, Row>();
  for (const row of rows) {
    for (const { document } of listAttachments(row)) lastRowBySha256.set(document.sha256, row);
  }
  return new Map(
    rows.map((row) => [
      row,
      listAttachments(row).filter(({ document }) => lastRowBySha256.get(document.sha256) === row),
    ]),
  );
}

/** Splits `table` after each row that has an image, unless it is safety-critical. */
export function insertAttachments(table: TableBlock, index: AttachmentIndex): Block[] {
  const { columns, heading, isSafetyCritical } = table;
  const continuedHeading = { ...heading, text: `${heading.text} (continued)` };
  const blocks: Block[] = [];
  let segment: TableBlock = { ...table, rows: [] };

  for (const [row, attachments] of assignAttachments(table.rows, index)) {
    if (segment.rows.length === 0) blocks.push(segment);
    segment.rows.push(row);
    blocks.push(...attachments);

    const hasImage = attachments.some(({ document }) => document.mime === 'image/jpeg');
    if (hasImage && !isSafetyCritical)
      segment = { kind: 'table', heading: continuedHeading, columns, rows: [] };
  }
  return blocks;
}
