import { PDFDocument } from '@cantoo/pdf-lib';
import type { DeviceServices, PageLayout } from '@hearthfile/device';

import { getPageLayout } from './getPageLayout';

export type PdfServices = Pick<
  DeviceServices,
  'crypto' | 'fileSystem' | 'htmlToPdfConverter' | 'imageResizer' | 'systemSettings'
>;

/** The state that the steps of assembling one PDF share. */
export interface PdfJob {
  services: PdfServices;
  layout: PageLayout;
  output: PDFDocument;
  signal?: AbortSignal;
}

export async function startJob(services: PdfServices, signal?: AbortSignal): Promise<PdfJob> {
  const layout = getPageLayout(await services.systemSettings.getRegionCode());
  return { services, layout, output: await PDFDocument.create({ updateMetadata: false }), signal };
}

export function assertNotAborted({ signal }: PdfJob): void {
  if (signal?.aborted) throw new Error('signal was aborted before the PDF was complete');
}
