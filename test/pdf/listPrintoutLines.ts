import type { Printout, PrintoutRow } from '@hearthfile/pdf';

type Block = Printout['blocks'][number];

function formatRow({ title, cells, details }: PrintoutRow): string {
  const detailTexts = details.map(({ label, text }) => `${label}: ${text}`);
  return [title, ...cells, ...detailTexts].filter(Boolean).join(' | ');
}

function listBlockLines(block: Block): (string | undefined)[] {
  switch (block.kind) {
    case 'table':
      return [`# ${block.heading.text}`, block.note, ...block.rows.map(formatRow)];
    case 'text':
      return [block.heading && `# ${block.heading.text}`, block.text];
    case 'alert':
      return block.rows.map((row) => `! ${formatRow(row)}`);
    case 'attachment':
      return [`@ ${block.document.fileName}`];
    case 'code':
      return [block.code];
  }
}

/** One line per row. The prefix `#` marks a heading, `!` an alert and `@` an attachment. */
export function listPrintoutLines({ blocks }: Printout): string[] {
  return blocks.flatMap(listBlockLines).filter((line) => line !== undefined);
}
