import { dirname, join } from 'node:path';
import type { Worker as WorkerThread } from 'node:worker_threads';

import { Semaphore } from 'es-toolkit';
import type { Word, Worker } from 'tesseract.js';

import { loadTesseract } from '../lazyPackages';
import { encodePgm, type GrayImage } from './GrayImage';

const MAX_WORKER_COUNT = 2;

/** The type declarations of tesseract.js omit the thread. */
type TesseractWorker = Worker & { worker: WorkerThread };

const semaphore = new Semaphore(MAX_WORKER_COUNT);
const idleWorkers: TesseractWorker[] = [];

async function startWorker(): Promise<TesseractWorker> {
  const { createWorker, OEM, PSM } = loadTesseract();
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job already rejects. Without a handler it is also an uncaught exception.
    errorHandler: () => {},
  });
  await worker.setParameters({
    debug_file: '/dev/null',
    user_defined_dpi: '300',
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
  });
  return worker as TesseractWorker;
}

async function recognizeWords(
  worker: TesseractWorker,
  image: GrayImage,
  allowedCharacters: string,
): Promise<Word[]> {
  worker.worker.ref();
  try {
    await worker.setParameters({ tessedit_char_whitelist: allowedCharacters });
    const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words);
  } finally {
    // An idle worker must not keep the process alive.
    worker.worker.unref();
    idleWorkers.push(worker);
  }
}

/** Reads an image of one line on a shared worker. An empty `allowedCharacters` allows all. */
export async function runTesseract(image: GrayImage, allowedCharacters = ''): Promise<Word[]> {
  await semaphore.acquire();
  try {
    return await recognizeWords(
      idleWorkers.pop() ?? (await startWorker()),
      image,
      allowedCharacters,
    );
  } finally {
    semaphore.release();
  }
}
