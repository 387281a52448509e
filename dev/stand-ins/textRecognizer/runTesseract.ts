import { dirname, join } from 'node:path';
import type { Worker as WorkerThread } from 'node:worker_threads';

import { Semaphore } from 'es-toolkit';
import type { Line, PSM, Worker } from 'tesseract.js';

import { loadTesseract } from '../lazyPackages';

const MAX_WORKER_COUNT = 2;

/** The type declarations of tesseract.js omit the thread. */
type TesseractWorker = Worker & { worker: WorkerThread };

export type SegmentationMode = keyof typeof PSM;

const semaphore = new Semaphore(MAX_WORKER_COUNT);
const idleWorkers: TesseractWorker[] = [];

async function startWorker(): Promise<TesseractWorker> {
  const { createWorker, OEM } = loadTesseract();
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job already rejects. Without a handler it is also an uncaught exception.
    errorHandler: () => {},
  });
  await worker.setParameters({ debug_file: '/dev/null', user_defined_dpi: '300' });
  return worker as TesseractWorker;
}

async function recognizeLines(
  worker: TesseractWorker,
  imageBytes: Buffer,
  segmentationMode: SegmentationMode,
): Promise<Line[]> {
  worker.worker.ref();
  try {
    await worker.setParameters({ tessedit_pageseg_mode: loadTesseract().PSM[segmentationMode] });
    const { data } = await worker.recognize(imageBytes, {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines);
  } finally {
    // An idle worker must not keep the process alive.
    worker.worker.unref();
    idleWorkers.push(worker);
  }
}

/** Recognizes an encoded image on one of the process's shared workers. */
export async function runTesseract(
  imageBytes: Buffer,
  segmentationMode: SegmentationMode,
): Promise<Line[]> {
  await semaphore.acquire();
  try {
    return await recognizeLines(
      idleWorkers.pop() ?? (await startWorker()),
      imageBytes,
      segmentationMode,
    );
  } finally {
    semaphore.release();
  }
}
