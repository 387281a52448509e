import {
  PDFBool,
  type PDFDocument,
  PDFDropdown,
  PDFName,
  type PDFPage,
  PDFTextField,
} from '@cantoo/pdf-lib';

import { parsePdf } from './convertHtml';
import { fitPageToPaper } from './fitPageToPaper';
import type { PdfJob } from './PdfJob';

/** A form can leave drawing its values to the viewer, but a copied page is no longer part of a form. */
function drawFormValues(source: PDFDocument): void {
  const needAppearances = source.catalog.AcroForm()?.lookup(PDFName.of('NeedAppearances'));
  if (needAppearances !== PDFBool.True) return;

  const form = source.getForm();
  const font = form.getDefaultFont();
  const supportedCharacters = String.fromCodePoint(...font.getCharacterSet());
  for (const field of form.getFields()) {
    if (!(field instanceof PDFTextField || field instanceof PDFDropdown)) continue;
    const text =
      field instanceof PDFTextField ? (field.getText() ?? '') : field.getSelected().join('');
    // pdf-lib draws "?" for any other character, so such a field keeps its stored appearance.
    const isSupported = Array.from(text.replace(/\s/g, '')).every((character) =>
      supportedCharacters.includes(character),
    );
    if (isSupported) field.defaultUpdateAppearances(font);
  }
}

/**
 * Copies every page of an attached PDF into `job.output`, without adding it to the page list.
 * Resolves null for a malformed PDF, for which pdf-lib has no common error type.
 */
export async function copyAttachedPages(
  { output, layout }: PdfJob,
  bytes: Uint8Array,
): Promise<PDFPage[] | null> {
  try {
    const source = await parsePdf(bytes);
    drawFormValues(source);
    const pages = await output.copyPages(source, source.getPageIndices());
    for (const page of pages) fitPageToPaper(page, layout);
    return pages;
  } catch {
    return null;
  }
}
