import type { RecognizedLine } from '@hearthfile/device';
import type { FieldValues, IsoDate } from '@hearthfile/domain';

export interface RecognizedPage {
  lines: RecognizedLine[];
  /** The raw payload of each barcode. */
  barcodes: string[];
}

export interface AmbiguousDate {
  printedText: string;
  /** The first is the one that was filled in. */
  readings: [IsoDate, IsoDate];
}

/** The keys of `lowConfidenceKeys` and `ambiguousDates` are field keys or `expiresOn`. */
export interface ExtractedRecord {
  typeCode: string;
  values: FieldValues;
  expiresOn: IsoDate | null;
  lowConfidenceKeys: string[];
  ambiguousDates: Record<string, AmbiguousDate>;
}

export interface Extraction {
  /** The person or pet that the document is about. */
  holderName: string | null;
  holderBirthDate: IsoDate | null;
  /** Empty when nothing was read. One entry for each dose or drug. */
  records: ExtractedRecord[];
}
