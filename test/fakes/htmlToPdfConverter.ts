import { PDFDocument } from '@cantoo/pdf-lib';
import type { HtmlToPdfConverter, PageLayout } from '@hearthfile/device';

interface Conversion {
  html: string;
  layout: PageLayout;
}

export interface FakeHtmlToPdfConverter extends HtmlToPdfConverter {
  readonly conversions: Conversion[];
}

/** Records the HTML without rendering it. The PDF has one page per `<footer>`, and at least one. */
export function createFakeHtmlToPdfConverter(): FakeHtmlToPdfConverter {
  const conversions: Conversion[] = [];

  return {
    conversions,

    async convertHtml(html, layout) {
      conversions.push({ html, layout });
      const pdf = await PDFDocument.create();
      const pageCount = html.match(/<footer>/g)?.length ?? 1;
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        pdf.addPage([layout.width, layout.height]).drawText(`Page ${pageNumber}`);
      }
      // By default, pdf-lib yields with setTimeout, which never fires under fake timers.
      return pdf.save({ objectsPerTick: Infinity });
    },
  };
}
