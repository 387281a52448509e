import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const documentSchema = z.object({
  id: idSchema,
  /** Null for a profile photo or an attachment of a history event. */
  recordId: idSchema.nullable(),
  profileId: idSchema,
  mime: z.enum(['image/jpeg', 'application/pdf']),
  fileName: z.string(),
  sizeBytes: z.int().nonnegative(),
  /** 1 for an image. Null for a PDF that needs a password. */
  pageCount: z.int().positive().nullable(),
  ocrText: z.string().nullable(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type VaultDocument = z.infer<typeof documentSchema>;
export type DocumentMime = VaultDocument['mime'];

/** An imported file that is held in memory until its record is saved. */
export interface DocumentDraft extends Pick<
  VaultDocument,
  'mime' | 'fileName' | 'pageCount' | 'ocrText' | 'sha256'
> {
  bytes: Uint8Array;
}

/** A file in a form, either stored or not yet saved. */
export type Attachment = VaultDocument | DocumentDraft;

export function isDraft(attachment: Attachment): attachment is DocumentDraft {
  return 'bytes' in attachment;
}

export function isPasswordProtected({ pageCount }: Pick<VaultDocument, 'pageCount'>): boolean {
  return pageCount === null;
}
