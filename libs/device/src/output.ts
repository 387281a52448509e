/** All lengths are in points. */
export interface PageLayout {
  width: number;
  height: number;
  /** The HTML must repeat these in `@page`: Android reads them there, and iOS here. */
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface HtmlToPdfConverter {
  /** Resolves the PDF's bytes and deletes its temporary file. Run one conversion at a time. */
  convertHtml(html: string, layout: PageLayout): Promise<Uint8Array>;
}

export interface ShareSheet {
  /**
   * The recipient sees the file name of `path`, and may read the file after this resolves.
   * A cancellation resolves too.
   */
  shareFile(path: string, mime: string): Promise<void>;
}

export interface Printer {
  /** A cancellation resolves too. */
  printPdf(path: string, jobName: string): Promise<void>;
}
