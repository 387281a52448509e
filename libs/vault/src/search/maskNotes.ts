import type { VaultRecord } from '@hearthfile/domain';

import { mergeMaskedRanges } from './buildSegments';
import { createMasker } from './createMasker';
import { listSensitiveValues } from './sensitiveValues';

/** The notes of `record`, with a mask wherever they repeat one of its sensitive values. */
export function maskNotes(record: VaultRecord): string {
  const masker = createMasker(listSensitiveValues(record));
  const ranges = mergeMaskedRanges(masker.findSensitiveRanges(record.notes, record.id));
  return ranges.reduceRight(
    (notes, { start, end, mask }) => notes.slice(0, start) + mask + notes.slice(end),
    record.notes,
  );
}
