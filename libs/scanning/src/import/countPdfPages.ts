import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { formatCount } from '@hearthfile/domain';

import { ImportError } from './ImportError';

const MAX_PDF_PAGE_COUNT = 50;
const DAMAGED_PDF_MESSAGE = 'This PDF is damaged and can’t be opened.';

/** pdf-lib has no error class for a missing password. */
function isPasswordError(error: unknown): boolean {
  return error instanceof Error && /password/i.test(error.message);
}

async function parsePageCount(pdfBytes: Uint8Array): Promise<number | null> {
  try {
    // The empty password opens a PDF that has only an owner password.
    const pdf = await PDFDocument.load(pdfBytes, {
      password: '',
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
      preserveXFA: true,
    });
    return pdf.getPageCount();
  } catch (cause) {
    if (isPasswordError(cause)) return null;
    throw new ImportError('pdfBytes cannot be parsed', DAMAGED_PDF_MESSAGE, { cause });
  }
}

/**
 * Resolves null for a PDF that needs a password.
 * Rejects with `ImportError` for one that is damaged or has too many pages.
 */
export async function countPdfPages(pdfBytes: Uint8Array): Promise<number | null> {
  const pageCount = await parsePageCount(pdfBytes);
  if (pageCount === 0) throw new ImportError('pageCount is 0', DAMAGED_PDF_MESSAGE);
  if (pageCount !== null && pageCount > MAX_PDF_PAGE_COUNT) {
    throw new ImportError(
      `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`,
      `This PDF has ${formatCount(pageCount, 'page')}. The limit is ${MAX_PDF_PAGE_COUNT}.`,
    );
  }
  return pageCount;
}
