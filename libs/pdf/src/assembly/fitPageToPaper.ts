import {
  clip,
  endPath,
  PDFAnnotation,
  PDFDict,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import type { PageLayout } from '@hearthfile/device';

import {
  type Box,
  getCenter,
  intersectBoxes,
  movePoint,
  rotateSize,
  swapDimensions,
} from './pageGeometry';

/** The entries that describe the original page size, and the actions that run when the page opens. */
const REMOVED_ENTRY_NAMES = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'UserUnit', 'AA'];

/** Content outside the original crop box would otherwise show in the new margins. */
function clipContent(page: PDFPage, { x, y, width, height }: Box): void {
  const { context } = page.doc;
  const start = context.contentStream([
    pushGraphicsState(),
    rectangle(x, y, width, height),
    clip(),
    endPath(),
  ]);
  const end = context.contentStream([popGraphicsState()]);
  page.node.normalize();
  page.node.wrapContentStreams(context.register(start), context.register(end));
}

function clipAnnotations(page: PDFPage, visibleBox: Box): void {
  const { context } = page.doc;
  const visibleAnnotations = page.node
    .normalizedEntries()
    .Annots.asArray()
    .filter((entry) => {
      const dictionary = context.lookup(entry);
      return (
        dictionary instanceof PDFDict &&
        intersectBoxes(PDFAnnotation.fromDict(dictionary).getRectangle(), visibleBox) !== null
      );
    });
  page.node.set(PDFName.Annots, context.obj(visibleAnnotations));
}

/**
 * Centers a page of an attached PDF on the paper, above the footer, and keeps its orientation.
 * The page is scaled rather than redrawn, which preserves annotations such as filled form fields.
 */
export function fitPageToPaper(page: PDFPage, layout: PageLayout): void {
  const visibleBox = intersectBoxes(page.getCropBox(), page.getMediaBox()) ?? page.getMediaBox();
  const displayedSize = rotateSize(page, visibleBox);
  const paperSize = displayedSize.width > displayedSize.height ? swapDimensions(layout) : layout;
  const footerHeight = layout.margins.bottom;
  const scale = Math.min(
    1,
    paperSize.width / displayedSize.width,
    (paperSize.height - footerHeight) / displayedSize.height,
  );

  clipContent(page, visibleBox);
  clipAnnotations(page, visibleBox);
  page.scaleContent(scale, scale);
  page.scaleAnnotations(scale, scale);
  // Starts a new content stream, so that the footer is neither scaled nor clipped.
  page.resetPosition();

  const { x, y } = getCenter(visibleBox);
  const paperCenter = movePoint(
    page,
    { x: x * scale, y: y * scale },
    { x: 0, y: -footerHeight / 2 },
  );
  const { width, height } = rotateSize(page, paperSize);
  page.setMediaBox(
    Math.round(paperCenter.x - width / 2),
    Math.round(paperCenter.y - height / 2),
    width,
    height,
  );
  for (const name of REMOVED_ENTRY_NAMES) page.node.delete(PDFName.of(name));
}
