import { appendHtml } from './assembly/convertHtml';
import { finishJob, type PdfFile } from './assembly/finishJob';
import { type PdfServices, startJob } from './assembly/PdfJob';
import { renderBlock } from './html/renderBlock';
import { renderDocument } from './html/renderDocument';
import { renderHeader } from './html/renderHeader';
import { renderStyles } from './html/renderStyles';

interface Notice {
  title: string;
  /** Printed large, above the paragraphs. It wraps at spaces, hyphens and line breaks. */
  code: string;
  paragraphs: readonly string[];
}

export async function createNoticePdf(
  services: PdfServices,
  { title, code, paragraphs }: Notice,
): Promise<PdfFile> {
  const job = await startJob(services);
  const header = { title, profile: null, subtitle: '' };
  const body = [
    renderHeader(header, null),
    renderBlock({ kind: 'code', code }),
    ...paragraphs.map((text) => renderBlock({ kind: 'text', text })),
  ];
  await appendHtml(job, renderDocument(job.layout, renderStyles({ isCompact: false }), body));
  return finishJob(job, header, []);
}
