import { ParseSpeeds, type PDFPage } from '@cantoo/pdf-lib';
import { getToday } from '@hearthfile/domain';
import { type CacheFile, createCacheFile } from '@hearthfile/vault';

import type { PrintoutHeader } from '../content/Printout';
import { assertNotAborted, type PdfJob } from './PdfJob';
import { stampFooters } from './stampFooters';

/** The pages of an attached PDF, already copied into the output but not yet added to it. */
export interface Appendix {
  label: string;
  pages: PDFPage[];
}

/** A plaintext file in the cache directory, which the caller deletes. */
export interface PdfFile extends CacheFile {
  /** The file name without its extension: "Sample Child - Records - 2027-01-09". */
  name: string;
  pageCount: number;
}

/** Adds `appendices`, stamps every page's footer and writes the file. */
export async function finishJob(
  job: PdfJob,
  { title, profile }: PrintoutHeader,
  appendices: readonly Appendix[],
): Promise<PdfFile> {
  const { output, services } = job;
  const attachmentLabels: (string | null)[] = output.getPages().map(() => null);
  for (const { label, pages } of appendices) {
    for (const page of pages) {
      output.addPage(page);
      attachmentLabels.push(label);
    }
  }

  const today = getToday();
  await stampFooters(job, { name: profile?.name ?? title, printedOn: today, attachmentLabels });

  const name = profile ? `${profile.name} - ${title} - ${today}` : `${title} - ${today}`;
  output.setTitle(name);
  // Object streams would be compressed in JavaScript, for little gain beside images and fonts.
  const bytes = await output.save({ useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast });
  assertNotAborted(job);
  return {
    ...(await createCacheFile(services, `${name}.pdf`, bytes)),
    name,
    pageCount: output.getPageCount(),
  };
}
