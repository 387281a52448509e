import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { loadSharp } from '@hearthfile/dev/stand-ins/lazyPackages';
import type { DocumentDraft } from '@hearthfile/domain';

import { buildDocument } from '../builders';

export async function toPdfAttachment(pdf: PDFDocument, fileName: string): Promise<DocumentDraft> {
  const bytes = await pdf.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
  return buildDocument(bytes, { mime: 'application/pdf', fileName, pageCount: pdf.getPageCount() });
}

/** One page for each of `rotationDegrees`, with the text "Attached sheet 1" and so on. */
export async function buildPdfAttachment(
  fileName: string,
  rotationDegrees: readonly number[],
): Promise<DocumentDraft> {
  const pdf = await PDFDocument.create();
  for (const [pageIndex, angle] of rotationDegrees.entries()) {
    const page = pdf.addPage([612, 792]);
    page.setRotation(degrees(angle));
    page.drawText(`Attached sheet ${pageIndex + 1}`, { x: 72, y: 700 });
  }
  return toPdfAttachment(pdf, fileName);
}

export async function buildPhotoAttachment(
  fileName: string,
  width: number,
  height: number,
): Promise<DocumentDraft> {
  const sharp = loadSharp();
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return buildDocument(new Uint8Array(bytes), { fileName });
}
