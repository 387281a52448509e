import type { IconName, VaultDocument } from '@hearthfile/domain';
import type { ProfileSummary } from '@hearthfile/vault';

export type PrintIconName =
  IconName | 'bird' | 'cat' | 'dog' | 'rabbit' | 'circle-pause' | 'circle-slash' | 'paperclip';

export interface Heading {
  text: string;
  icon?: PrintIconName;
}

export interface Detail {
  label: string;
  text: string;
}

export interface Row {
  /** The id of the record or history event. */
  sourceId: string;
  title: string;
  /** One for each column after the title. */
  cells: string[];
  /** Every value that has no column. */
  details: Detail[];
  phoneNumber?: string;
}

export interface Columns {
  /** The first is the width of the title column. */
  widthPercentages: readonly number[];
  /** Omitted for a table without a header row. */
  labels?: readonly string[];
}

export interface TableBlock {
  kind: 'table';
  /** The label of the category that starts with this table. */
  categoryLabel?: string;
  heading: Heading;
  note?: string;
  /** Set for allergies and medications, whose tables are never split by an attachment. */
  isSafetyCritical?: boolean;
  columns: Columns;
  rows: Row[];
}

export interface AlertBlock {
  kind: 'alert';
  rows: Row[];
}

export interface TextBlock {
  kind: 'text';
  heading?: Heading;
  text: string;
}

interface CodeBlock {
  kind: 'code';
  code: string;
}

export interface AttachmentBlock {
  kind: 'attachment';
  document: VaultDocument;
  /** The title of the record or history event that `document` is attached to. */
  ownerTitle: string;
}

/** The blocks of a guide or emergency summary. */
export type CareBlock = TableBlock | AlertBlock | TextBlock;

export type Block = CareBlock | CodeBlock | AttachmentBlock;

export interface PrintoutHeader {
  title: string;
  /** Null for a notice, which has no profile. */
  profile: ProfileSummary | null;
  subtitle: string;
}

/** The content of a PDF as display text: labeled, formatted and masked, but not yet escaped. */
export interface Printout extends PrintoutHeader {
  blocks: Block[];
  /** Reduces type sizes and spacing, so that more fits on one page. */
  isCompact?: boolean;
}
