import { type DocumentDraft, listFilledFields, type VaultRecord } from '@hearthfile/domain';
import { type ExtractedRecord, isAlreadySaved } from '@hearthfile/scanning';
import type { RecordInput } from '@hearthfile/vault';

import type { FieldWarnings } from '../records/editor/FieldInput';
import { createRecordFormSchema, toRecordFormInputs } from '../records/editor/recordFormSchema';

/** A record as a scan proposes it, with the values that the user should check. */
interface ScannedRecord {
  record: RecordInput;
  warnings: FieldWarnings;
}

export interface ChecklistEntry extends ScannedRecord {
  isSelected: boolean;
  isAlreadySaved: boolean;
  /** False while a required value is missing. */
  isComplete: boolean;
}

/** A renewal changes numbers and dates, so one that the scan did not replace may be out of date. */
function listRetainedKeys(base: RecordInput, extracted: ExtractedRecord | undefined): string[] {
  const fieldKeys = listFilledFields(base)
    .filter(({ field }) => field.isSensitive || field.type === 'date')
    .map(({ field }) => field.key)
    .filter((key) => extracted?.values[key] === undefined);
  return base.expiresOn && !extracted?.expiresOn ? [...fieldKeys, 'expiresOn'] : fieldKeys;
}

function buildWarnings(base: RecordInput, extracted: ExtractedRecord | undefined): FieldWarnings {
  const warnings: FieldWarnings = {};
  for (const key of listRetainedKeys(base, extracted)) {
    warnings[key] = { message: 'Kept from before. Check that it’s still right' };
  }
  for (const key of extracted?.lowConfidenceKeys ?? []) {
    warnings[key] = { message: 'Check this against the original' };
  }
  for (const [key, { printedText, readings }] of Object.entries(extracted?.ambiguousDates ?? {})) {
    warnings[key] = { message: `“${printedText}” can be read two ways`, readings };
  }
  return warnings;
}

/** Merges `extracted` into `base`, which is an empty record or the one being updated. */
export function applyExtraction(
  base: RecordInput,
  extracted: ExtractedRecord | undefined,
  drafts: readonly DocumentDraft[],
): ScannedRecord {
  return {
    record: {
      ...base,
      values: { ...base.values, ...extracted?.values },
      expiresOn: extracted?.expiresOn ?? base.expiresOn,
      attachments: [...base.attachments, ...drafts],
    },
    warnings: buildWarnings(base, extracted),
  };
}

export function buildChecklistEntry(
  base: RecordInput,
  extracted: ExtractedRecord,
  drafts: readonly DocumentDraft[],
  existingRecords: readonly VaultRecord[],
): ChecklistEntry {
  const scanned = applyExtraction(base, extracted, drafts);
  const isSaved = isAlreadySaved(existingRecords, extracted);
  const isComplete = createRecordFormSchema(base).safeParse(
    toRecordFormInputs(scanned.record),
  ).success;
  return { ...scanned, isAlreadySaved: isSaved, isComplete, isSelected: isComplete && !isSaved };
}
