import type { DeviceServices, PickedFile, ResizeOptions } from '@hearthfile/device';
import type { DocumentDraft } from '@hearthfile/domain';

import type { RecognizedPage } from '../extraction/types';
import { countPdfPages } from './countPdfPages';
import { consumeFile, createImageDraft, type ImageServices, resizeImage } from './imageFiles';
import { readPickedFile } from './readPickedFile';

const MAX_RECOGNIZED_PAGE_COUNT = 3;
const STORED_IMAGE_OPTIONS: ResizeOptions = { maxEdgeLength: 2400, jpegQuality: 85 };

export type ImportServices = ImageServices &
  Pick<DeviceServices, 'barcodeReader' | 'pdfPageRenderer' | 'textRecognizer'>;

interface ImportOptions {
  /** After an abort, the import finishes its current step and rejects with an `AbortError`. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ImportedFile {
  draft: DocumentDraft;
  /** Empty for a PDF that needs a password. */
  pages: RecognizedPage[];
}

function completeStep({ signal, onProgress }: ImportOptions, fraction: number): void {
  if (signal?.aborted) throw Object.assign(new Error('signal is aborted'), { name: 'AbortError' });
  onProgress?.(fraction);
}

/** No failure here stops the import: the user can still attach the file and type its details. */
async function recognizeImage(
  services: ImportServices,
  imagePath: string,
): Promise<RecognizedPage> {
  const [lines, barcodes] = await Promise.all([
    services.textRecognizer.recognizeText(imagePath).catch(() => []),
    services.barcodeReader.readBarcodes(imagePath).catch(() => []),
  ]);
  return { lines, barcodes };
}

async function recognizePdfPage(
  services: ImportServices,
  pdfPath: string,
  pageIndex: number,
): Promise<RecognizedPage> {
  const image = await services.pdfPageRenderer.renderPage(pdfPath, pageIndex).catch(() => null);
  if (!image) return { lines: [], barcodes: [] };
  return consumeFile(services.fileSystem, image.path, () => recognizeImage(services, image.path));
}

async function importImage(
  services: ImportServices,
  pickedFile: PickedFile,
  options: ImportOptions,
): Promise<ImportedFile> {
  const { path } = await resizeImage(services, pickedFile.path, STORED_IMAGE_OPTIONS);
  return consumeFile(services.fileSystem, path, async () => {
    const draft = await createImageDraft(services, pickedFile.fileName, path);
    completeStep(options, 0.5);
    const page = await recognizeImage(services, path);
    completeStep(options, 1);
    return { draft, pages: [page] };
  });
}

async function importPdf(
  services: ImportServices,
  { path, fileName }: PickedFile,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportedFile> {
  const pageCount = await countPdfPages(bytes);
  const sha256 = await services.crypto.computeSha256(bytes);
  const recognizedPageCount = Math.min(pageCount ?? 0, MAX_RECOGNIZED_PAGE_COUNT);
  const stepCount = recognizedPageCount + 1;
  completeStep(options, 1 / stepCount);

  const pages: RecognizedPage[] = [];
  for (let pageIndex = 0; pageIndex < recognizedPageCount; pageIndex++) {
    pages.push(await recognizePdfPage(services, path, pageIndex));
    completeStep(options, (pages.length + 1) / stepCount);
  }
  return {
    draft: { bytes, mime: 'application/pdf', fileName, pageCount, ocrText: null, sha256 },
    pages,
  };
}

/**
 * Turns a picked photo or PDF into an attachment with its recognized text.
 * Always deletes `pickedFile`. Rejects with `ImportError` when the file is refused.
 */
export async function importFile(
  services: ImportServices,
  pickedFile: PickedFile,
  options: ImportOptions = {},
): Promise<ImportedFile> {
  const { draft, pages } = await consumeFile(services.fileSystem, pickedFile.path, async () => {
    completeStep(options, 0);
    const { bytes, isPdf } = await readPickedFile(services.fileSystem, pickedFile);
    return isPdf
      ? importPdf(services, pickedFile, bytes, options)
      : importImage(services, pickedFile, options);
  });
  const ocrText = pages.flatMap(({ lines }) => lines.map((line) => line.text)).join('\n');
  return { draft: { ...draft, ocrText: ocrText || null }, pages };
}
