import type { PDFPageProxy } from 'pdfjs-dist';

type Pdfjs = typeof import('pdfjs-dist/legacy/build/pdf.mjs');

/** The bottom margin of a page. */
const FOOTER_HEIGHT_POINTS = 56;

/** A page as displayed, so after its rotation. Lengths are in points, from the top left corner. */
interface PdfPage {
  width: number;
  height: number;
  bodyText: string;
  /** The upright text within the bottom margin. */
  footerText: string;
  imageBounds: { top: number; bottom: number }[];
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

async function readText(
  { Util }: Pdfjs,
  page: PDFPageProxy,
): Promise<Pick<PdfPage, 'bodyText' | 'footerText'>> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  let bodyText = '';
  let footerText = '';
  for (const item of items.filter((candidate) => 'str' in candidate)) {
    const [scaleX, , , , , y] = Util.transform(viewport.transform, item.transform);
    const text = item.hasEOL ? `${item.str} ` : item.str;
    if (scaleX > 1 && y > viewport.height - FOOTER_HEIGHT_POINTS) footerText += text;
    else bodyText += text;
  }
  return { bodyText: collapseWhitespace(bodyText), footerText: collapseWhitespace(footerText) };
}

/** An image fills the unit square under the current transformation matrix. */
async function readImageBounds(
  { OPS, Util }: Pdfjs,
  page: PDFPageProxy,
): Promise<PdfPage['imageBounds']> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const imageBounds: PdfPage['imageBounds'] = [];
  const savedMatrices: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator === OPS.paintImageXObject) {
      const [, , , scaleY = 0, , bottom = 0] = matrix;
      imageBounds.push({ top: bottom + scaleY, bottom });
    }
  }
  return imageBounds;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await pdfjs.getDocument({
    data: new Uint8Array(bytes),
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    pages.push({
      width,
      height,
      ...(await readText(pdfjs, page)),
      imageBounds: await readImageBounds(pdfjs, page),
    });
  }
  await pdf.destroy();
  return pages;
}
