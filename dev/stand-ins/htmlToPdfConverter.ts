import type { HtmlToPdfConverter } from '@hearthfile/device';
import { type Browser, chromium } from 'playwright-core';

import { findChromiumPath } from './findChromiumPath';

const POINTS_PER_INCH = 72;

interface ChromiumHtmlToPdfConverter extends HtmlToPdfConverter {
  /** Stops Chromium, which otherwise keeps the process alive. */
  close(): Promise<void>;
}

/** Starts Chromium on the first conversion. Margins come from the HTML's `@page` rule. */
export function createHtmlToPdfConverter(): ChromiumHtmlToPdfConverter {
  let browserPromise: Promise<Browser> | null = null;

  return {
    async convertHtml(html, { width, height }) {
      // Playwright's own SIGTERM handler closes the browser but leaves this process running.
      browserPromise ??= chromium.launch({
        executablePath: findChromiumPath(),
        handleSIGHUP: false,
        handleSIGTERM: false,
      });
      const browser = await browserPromise;
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        const pdfBytes = await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
        return new Uint8Array(pdfBytes);
      } finally {
        await page.close();
      }
    },

    async close() {
      const browser = await browserPromise;
      browserPromise = null;
      await browser?.close();
    },
  };
}
