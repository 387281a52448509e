import { PDFDocument } from '@cantoo/pdf-lib';
import type { HtmlToPdfConverter, PageLayout } from '@hearthfile/device';

interface Conversion {
  html: string;
  layout: PageLayout;
}

export interface FakeHtmlToPdfConverter extends HtmlToPdfConverter {
  readonly conversions: Conversion[];
}

/** Records the HTML without rendering it, and resolves a valid PDF of one page. */
export function createFakeHtmlToPdfConverter(): FakeHtmlToPdfConverter {
  const conversions: Conversion[] = [];

  return {
    conversions,

    async convertHtml(html, layout) {
      conversions.push({ html, layout });
      const pdf = await PDFDocument.create();
      pdf.addPage([layout.width, layout.height]).drawText(`Conversion ${conversions.length}`);
      // By default, pdf-lib yields with setTimeout, which never fires under fake timers.
      return pdf.save({ objectsPerTick: Infinity });
    },
  };
}
