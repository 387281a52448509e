import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import pLimit from 'p-limit';

import { assertNotAborted, type PdfJob } from './PdfJob';

/** The native converter has one web view, and the conversion of a canceled job still runs in it. */
const runExclusive = pLimit(1);

/** The empty password opens a PDF that has only an owner password. */
export function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, {
    password: '',
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
  });
}

export async function convertHtml(job: PdfJob, html: string): Promise<PDFDocument> {
  const bytes = await runExclusive(() => {
    assertNotAborted(job);
    return job.services.htmlToPdfConverter.convertHtml(html, job.layout);
  });
  return parsePdf(bytes);
}

/** Converts `html` and adds its pages to the end of `job.output`. */
export async function appendHtml(job: PdfJob, html: string): Promise<void> {
  const source = await convertHtml(job, html);
  const pages = await job.output.copyPages(source, source.getPageIndices());
  for (const page of pages) job.output.addPage(page);
}
