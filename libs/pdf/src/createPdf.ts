import type { Vault } from '@hearthfile/vault';
import { sumBy } from 'es-toolkit';

import { AttachmentLoader } from './assembly/AttachmentLoader';
import { appendHtml } from './assembly/convertHtml';
import { finishJob, type PdfFile } from './assembly/finishJob';
import { assertNotAborted, type PdfServices, startJob } from './assembly/PdfJob';
import type { Printout } from './content/Printout';
import type { Markup } from './html/markup';
import { renderBlock } from './html/renderBlock';
import { renderDocument } from './html/renderDocument';
import { renderHeader } from './html/renderHeader';
import { renderStyles } from './html/renderStyles';

/**
 * Longer HTML is converted in batches, each starting a new page. That bounds the web view's memory,
 * and the duration of one conversion, which Android limits to 30 seconds.
 */
const MAX_BATCH_CHARACTER_COUNT = 4_000_000;

interface CreatePdfOptions {
  signal?: AbortSignal;
  /** `fraction` increases from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface CreatedPdf extends PdfFile {
  /** One sentence for each attachment that was left out: "Lease.pdf needs a password." */
  omissions: string[];
}

function isBatchFull(batch: readonly Markup[]): boolean {
  return sumBy(batch, (fragment) => fragment.toString().length) > MAX_BATCH_CHARACTER_COUNT;
}

/** Rejects without writing a file when `signal` is aborted. */
export async function createPdf(
  services: PdfServices,
  vault: Vault,
  printout: Printout,
  { signal, onProgress }: CreatePdfOptions = {},
): Promise<CreatedPdf> {
  const { blocks, profile, isCompact = false } = printout;
  const job = await startJob(services, signal);
  const loader = new AttachmentLoader(job, vault);
  const styles = renderStyles({ isCompact });

  // The steps are each attachment, the conversion of the last batch, and finishing.
  const stepCount = blocks.filter(({ kind }) => kind === 'attachment').length + 2;
  let completedStepCount = 0;
  function completeStep(): void {
    completedStepCount += 1;
    onProgress?.(completedStepCount / stepCount);
  }

  const avatarUri = profile?.photo ? await loader.loadAvatarUri(profile.photo) : null;
  let batch = [renderHeader(printout, avatarUri)];
  for (const block of blocks) {
    assertNotAborted(job);
    if (isBatchFull(batch)) {
      await appendHtml(job, renderDocument(job.layout, styles, batch));
      batch = [];
    }
    if (block.kind === 'attachment') {
      batch.push(await loader.renderAttachment(block));
      completeStep();
    } else {
      batch.push(renderBlock(block));
    }
  }
  await appendHtml(job, renderDocument(job.layout, styles, batch));
  completeStep();

  const file = await finishJob(job, printout, loader.listAppendices());
  completeStep();
  return { ...file, omissions: loader.listOmissions() };
}
