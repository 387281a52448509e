import type { PDFEmbeddedPage, PDFPage } from '@cantoo/pdf-lib';

import { type Footers, renderFooters } from '../html/renderFooters';
import { convertHtml } from './convertHtml';
import { getCenter, movePoint, rotateSize } from './pageGeometry';
import type { PdfJob } from './PdfJob';

/** Holds three lines: a name that wraps, and the label of an attachment. */
const FOOTER_HEIGHT_POINTS = 38;
const FOOTER_BOTTOM_POINTS = 8;

function drawFooter(page: PDFPage, footer: PDFEmbeddedPage): void {
  const mediaBox = page.getMediaBox();
  const offset = {
    x: -footer.width / 2,
    y: FOOTER_BOTTOM_POINTS - rotateSize(page, mediaBox).height / 2,
  };
  page.drawPage(footer, {
    ...movePoint(page, getCenter(mediaBox), offset),
    rotate: page.getRotation(),
  });
}

/**
 * The web view typesets the footers, because pdf-lib's fonts cover only Latin script and WebKit has
 * no page margin boxes. Each footer is then drawn on its page of `job.output`.
 */
export async function stampFooters(job: PdfJob, footers: Footers): Promise<void> {
  const { width, height, margins } = job.layout;
  const layout = { width, height, margins: { ...margins, top: 0 } };
  const source = await convertHtml({ ...job, layout }, renderFooters(layout, footers));

  // iOS fills each page with an opaque color, so only the footer's own area is embedded.
  const boundingBox = { left: 0, right: width, top: height, bottom: height - FOOTER_HEIGHT_POINTS };
  const sourcePages = source.getPages();
  const embeddedFooters = await job.output.embedPages(
    sourcePages,
    sourcePages.map(() => boundingBox),
  );

  for (const [pageIndex, page] of job.output.getPages().entries()) {
    const footer = embeddedFooters[pageIndex];
    if (!footer)
      throw new RangeError(
        `pageIndex ${pageIndex} exceeds the footer count ${embeddedFooters.length}`,
      );
    drawFooter(page, footer);
  }
}
