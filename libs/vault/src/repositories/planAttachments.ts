import type { Crypto } from '@hearthfile/device';
import { type Attachment, isDraft, type VaultDocument } from '@hearthfile/domain';
import { differenceBy, sortBy, uniqBy } from 'es-toolkit';

type DocumentOwner = Pick<VaultDocument, 'profileId' | 'recordId'>;

interface AttachmentPlan {
  addedDocuments: VaultDocument[];
  removedDocuments: VaultDocument[];
}

function getSha256(attachment: Attachment): string {
  return attachment.sha256;
}

/** Returns the document rows to write so that `storedDocuments` becomes `attachments`. */
export async function planAttachments(
  crypto: Crypto,
  owner: DocumentOwner,
  storedDocuments: readonly VaultDocument[],
  attachments: readonly Attachment[],
): Promise<AttachmentPlan> {
  const now = new Date();
  const newAttachments = differenceBy(uniqBy(attachments, getSha256), storedDocuments, getSha256);
  const addedDocuments = await Promise.all(
    newAttachments.filter(isDraft).map(async ({ bytes, ...draft }, index) => ({
      ...draft,
      ...owner,
      id: await crypto.generateUuid(),
      sizeBytes: bytes.length,
      // Distinct times keep a card's front before its back.
      createdAt: new Date(now.getTime() + index).toISOString(),
      deletedAt: null,
    })),
  );
  const removedDocuments = differenceBy(storedDocuments, attachments, getSha256).map(
    (document) => ({ ...document, deletedAt: now.toISOString() }),
  );
  return { addedDocuments, removedDocuments };
}

export function sortByCreation(documents: readonly VaultDocument[]): VaultDocument[] {
  return sortBy(documents, ['createdAt']);
}
