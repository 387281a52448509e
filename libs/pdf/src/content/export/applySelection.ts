import { uniqBy } from 'es-toolkit';

import type { ProfileContent } from '../ProfileContent';

export interface ExportSelection {
  /** The ids of the chosen records and history events, or null for the whole profile. */
  itemIds: readonly string[] | null;
  shouldIncludeAttachments: boolean;
  isRevealed: boolean;
}

/** The chosen records and history events, with their attachments and no others. */
export function applySelection(
  content: ProfileContent,
  itemIds: ExportSelection['itemIds'],
): ProfileContent {
  if (itemIds === null) return content;

  const selectedIds = new Set(itemIds);
  const events = content.events.filter(({ id }) => selectedIds.has(id));
  const eventDocumentIds = new Set(events.flatMap(({ documentIds }) => documentIds));
  return {
    profile: content.profile,
    records: content.records.filter(({ id }) => selectedIds.has(id)),
    events,
    documents: content.documents.filter(({ id, recordId }) =>
      recordId ? selectedIds.has(recordId) : eventDocumentIds.has(id),
    ),
  };
}

/** A file that is attached to several records counts once. */
export function countAttachedFiles({ documents }: ProfileContent): number {
  return uniqBy(documents, ({ sha256 }) => sha256).length;
}
