import { isDeviceError, type ResizeOptions } from '@hearthfile/device';
import type { VaultDocument } from '@hearthfile/domain';
import type { Vault } from '@hearthfile/vault';

import type { AttachmentBlock } from '../content/Printout';
import type { Markup } from '../html/markup';
import {
  type EmbeddedImage,
  renderAppendedNote,
  renderImage,
  renderOmissionNote,
} from '../html/renderAttachment';
import { copyAttachedPages } from './copyAttachedPages';
import { embedImage } from './embedImage';
import type { Appendix } from './finishJob';
import type { PdfJob } from './PdfJob';

/** About 220 dpi at the largest size at which an image is printed. */
const IMAGE_OPTIONS: ResizeOptions = { maxEdgeLength: 1400, jpegQuality: 72 };
const AVATAR_OPTIONS: ResizeOptions = { maxEdgeLength: 400, jpegQuality: 80 };

/** pdf-lib holds every appended PDF in memory until the output is saved. */
const MAX_APPENDED_BYTE_COUNT = 100 * 1024 * 1024;

const DAMAGE_ERROR_CODES = ['notFound', 'decryptionFailed', 'unsupportedFile'] as const;

const OMISSION_REASONS = {
  passwordProtected: 'needs a password',
  damaged: 'is damaged or can’t be read',
  tooLarge: 'would take this PDF over 100 MB',
};

/** Any other failure, such as a full disk, is transient and fails the whole job. */
function ignoreDamageError(error: unknown): null {
  if (DAMAGE_ERROR_CODES.some((code) => isDeviceError(error, code))) return null;
  throw error;
}

/** Reads the attachments of one job from the vault, and tracks those it appends or omits. */
export class AttachmentLoader {
  private readonly appendicesBySha256 = new Map<string, Appendix>();
  private readonly omissionsBySha256 = new Map<string, string>();
  private appendedByteCount = 0;
  private readonly job: PdfJob;
  private readonly vault: Vault;

  constructor(job: PdfJob, vault: Vault) {
    this.job = job;
    this.vault = vault;
  }

  listAppendices(): Appendix[] {
    return [...this.appendicesBySha256.values()];
  }

  listOmissions(): string[] {
    return [...this.omissionsBySha256.values()];
  }

  /** Resolves null for a damaged photo. */
  async loadAvatarUri(photo: VaultDocument): Promise<string | null> {
    const image = await this.loadImage(photo, AVATAR_OPTIONS);
    return image?.dataUri ?? null;
  }

  /** Resolves the image, or a note that the file is appended or omitted. */
  async renderAttachment(block: AttachmentBlock): Promise<Markup> {
    if (block.document.mime === 'application/pdf') return this.appendPdf(block);
    const image = await this.loadImage(block.document, IMAGE_OPTIONS);
    return image ? renderImage(block, image) : this.omitDocument(block.document, 'damaged');
  }

  private loadImage(
    document: VaultDocument,
    options: ResizeOptions,
  ): Promise<EmbeddedImage | null> {
    return this.vault.documents
      .readOriginal(document)
      .then((bytes) => embedImage(this.job.services, bytes, options))
      .catch(ignoreDamageError);
  }

  private async appendPdf(block: AttachmentBlock): Promise<Markup> {
    const { document, ownerTitle } = block;
    const { fileName, pageCount, sha256, sizeBytes } = document;
    if (pageCount === null) return this.omitDocument(document, 'passwordProtected');
    if (this.appendicesBySha256.has(sha256)) return renderAppendedNote(block, pageCount);
    if (this.appendedByteCount + sizeBytes > MAX_APPENDED_BYTE_COUNT)
      return this.omitDocument(document, 'tooLarge');

    const bytes = await this.vault.documents.readOriginal(document).catch(ignoreDamageError);
    const pages = bytes && (await copyAttachedPages(this.job, bytes));
    if (!pages) return this.omitDocument(document, 'damaged');

    this.appendedByteCount += sizeBytes;
    this.appendicesBySha256.set(sha256, { label: `Attached to ${ownerTitle}: ${fileName}`, pages });
    return renderAppendedNote(block, pages.length);
  }

  private omitDocument(
    { fileName, sha256 }: VaultDocument,
    reason: keyof typeof OMISSION_REASONS,
  ): Markup {
    const description = `${fileName} ${OMISSION_REASONS[reason]}.`;
    this.omissionsBySha256.set(sha256, description);
    return renderOmissionNote(description);
  }
}
