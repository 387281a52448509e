import type { Reading, Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import type { DateContext } from '../values/parseDate';

/** Returns undefined when `text` is not a value of this kind. */
export type ValueParser = (text: string, context: DateContext) => Reading | undefined;

export interface FieldRule {
  /** Comma-separated. "No.", "ID", "name" or "date" may follow any of them on the document. */
  labels?: string;
  /** Defaults to the parser for the catalog field's type. */
  parseValue?: ValueParser;
  isMultiline?: boolean;
  /** Runs when no label or code gave a value. `readings` has those, and earlier rules' inferences. */
  inferValue?(scan: ScannedDocument, readings: Readings): Reading | undefined;
}

/** By catalog field key, `expiresOn`, `holderName`, or a key that only other rules use. */
export type FieldRules = Record<string, FieldRule>;

/** What a kind of document adds to the rules that the catalog gives every record type. */
export interface DocumentKind {
  rules: FieldRules;
  /** Comma-separated labels of fields that are not read, so that their values are not misassigned. */
  otherLabels?: string;
  /** The key of the rule that fills a catalog field, where the two differ. */
  ruleKeysByField?: Record<string, string>;
  /** A license barcode or a machine-readable zone describes this document. */
  hasIdentityCodes?: boolean;
  /** For a document that lists several doses or drugs. `readings` are those of the whole document. */
  splitRecords?(scan: ScannedDocument, readings: Readings, rules: FieldRules): Readings[];
}
