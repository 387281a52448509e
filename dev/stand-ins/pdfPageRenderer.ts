import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { DeviceError, type PdfPageRenderer } from '@hearthfile/device';

import { resolveWithin } from './resolveWithin';
import { writeCacheImage } from './writeCacheImage';

const WORKER_PATH = join(__dirname, 'pdfPageWorker.mjs');

export function createPdfPageRenderer(rootDirectory: string): PdfPageRenderer {
  return {
    async renderPage(pdfPath, pageIndex) {
      const workerData = { pdfPath: resolveWithin(rootDirectory, pdfPath), pageIndex };
      const worker = new Worker(WORKER_PATH, { workerData, execArgv: [] });
      const [{ jpegBytes, width, height }] = await once(worker, 'message').catch(
        (cause: unknown) => {
          const message = `Cannot render pageIndex ${pageIndex} of pdfPath ${pdfPath}`;
          throw new DeviceError('unsupportedFile', message, { cause });
        },
      );
      return { path: await writeCacheImage(rootDirectory, jpegBytes), width, height };
    },
  };
}
