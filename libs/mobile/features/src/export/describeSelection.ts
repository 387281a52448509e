import { type CategoryCode, formatCount, formatList } from '@hearthfile/domain';
import {
  countAttachedFiles,
  type ExportCategory,
  listExportCategories,
  type ProfileContent,
} from '@hearthfile/pdf';
import { compact } from 'es-toolkit';

export function isCategoryHidden(
  { code }: ExportCategory,
  hiddenCategories: readonly CategoryCode[],
): boolean {
  return code !== 'history' && hiddenCategories.includes(code);
}

/** "Includes 5 records and 1 attachment.", then the hidden categories among them. */
export function describeSelection(
  selected: ProfileContent,
  shouldIncludeAttachments: boolean,
  hiddenCategories: readonly CategoryCode[],
): string {
  const { records, events } = selected;
  const attachmentCount = shouldIncludeAttachments ? countAttachedFiles(selected) : 0;
  const counts = compact([
    records.length > 0 && formatCount(records.length, 'record'),
    events.length > 0 && formatCount(events.length, 'event'),
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ]);
  if (counts.length === 0) return 'Choose at least one record.';

  const summary = `Includes ${formatList(counts)}.`;
  const hiddenLabels = listExportCategories(selected)
    .filter((category) => isCategoryHidden(category, hiddenCategories))
    .map(({ label }) => label);
  return hiddenLabels.length > 0
    ? `${summary} Hidden sections are included: ${formatList(hiddenLabels)}.`
    : summary;
}
