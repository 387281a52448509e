import type { DeviceServices, PickedFile, ResizeOptions } from '@hearthfile/device';
import type { DocumentDraft } from '@hearthfile/domain';

import type { RecognizedPage } from '../extraction/types';
import { countPdfPages } from './countPdfPages';
import {
  consumeFile,
  createImageDraft,
  type ImageServices,
  readResizedImage,
  resizeImage,
} from './imageFiles';
import { readPickedFile } from './readPickedFile';

const MAX_RECOGNIZED_PAGE_COUNT = 3;
const STORED_IMAGE_OPTIONS: ResizeOptions = { maxEdgeLength: 2400, jpegQuality: 85 };
const PREVIEW_OPTIONS: ResizeOptions = { maxEdgeLength: 1000, jpegQuality: 80 };

export type ImportServices = ImageServices &
  Pick<DeviceServices, 'barcodeReader' | 'pdfPageRenderer' | 'textRecognizer'>;

export interface ImportOptions {
  /** After an abort, the import finishes its current step and rejects with an `AbortError`. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ImportedFile {
  draft: DocumentDraft;
  pages: RecognizedPage[];
  /** A JPEG of the image or of the first page. */
  previewBytes: Uint8Array | null;
  unreadReason: 'passwordProtected' | 'recognitionFailed' | null;
}

interface PageResult {
  /** Null when text recognition failed and no barcode was read. */
  page: RecognizedPage | null;
  previewBytes: Uint8Array | null;
}

const FAILED_PAGE_RESULT: PageResult = { page: null, previewBytes: null };

function completeStep({ signal, onProgress }: ImportOptions, fraction: number): void {
  if (signal?.aborted) throw Object.assign(new Error('signal is aborted'), { name: 'AbortError' });
  onProgress?.(fraction);
}

/** No failure here stops the import: the user can still attach the file and type its details. */
async function readPage(
  services: ImportServices,
  imagePath: string,
  pageIndex: number,
): Promise<PageResult> {
  const [lines, barcodes, previewBytes] = await Promise.all([
    services.textRecognizer.recognizeText(imagePath).catch(() => null),
    services.barcodeReader.readBarcodes(imagePath).catch(() => []),
    pageIndex === 0
      ? readResizedImage(services, imagePath, PREVIEW_OPTIONS).catch(() => null)
      : null,
  ]);
  const hasFailed = lines === null && barcodes.length === 0;
  return { page: hasFailed ? null : { lines: lines ?? [], barcodes }, previewBytes };
}

function combineResults(draft: DocumentDraft, pageResults: PageResult[]): ImportedFile {
  const pages = pageResults.flatMap(({ page }) => page ?? []);
  const ocrText = pages.flatMap(({ lines }) => lines.map((line) => line.text)).join('\n');
  return {
    draft: { ...draft, ocrText: ocrText || null },
    pages,
    previewBytes: pageResults[0]?.previewBytes ?? null,
    unreadReason: pages.length === 0 ? 'recognitionFailed' : null,
  };
}

async function importImage(
  services: ImportServices,
  pickedFile: PickedFile,
  options: ImportOptions,
): Promise<ImportedFile> {
  const { fileSystem } = services;
  const { path } = await resizeImage(services, pickedFile.path, STORED_IMAGE_OPTIONS);
  return consumeFile(fileSystem, path, async () => {
    const draft = await createImageDraft(
      services,
      pickedFile.fileName,
      await fileSystem.readFile(path),
    );
    completeStep(options, 0.5);
    const pageResult = await readPage(services, path, 0);
    completeStep(options, 1);
    return combineResults(draft, [pageResult]);
  });
}

async function readPdfPage(
  services: ImportServices,
  pdfPath: string,
  pageIndex: number,
): Promise<PageResult> {
  const image = await services.pdfPageRenderer.renderPage(pdfPath, pageIndex).catch(() => null);
  if (!image) return FAILED_PAGE_RESULT;
  return consumeFile(services.fileSystem, image.path, () =>
    readPage(services, image.path, pageIndex),
  );
}

async function importPdf(
  services: ImportServices,
  { path, fileName }: PickedFile,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportedFile> {
  const pageCount = await countPdfPages(bytes);
  const sha256 = await services.crypto.computeSha256(bytes);
  const draft: DocumentDraft = {
    bytes,
    mime: 'application/pdf',
    fileName,
    pageCount,
    ocrText: null,
    sha256,
  };
  const recognizedPageCount = Math.min(pageCount ?? 0, MAX_RECOGNIZED_PAGE_COUNT);
  const stepCount = recognizedPageCount + 1;
  completeStep(options, 1 / stepCount);
  if (pageCount === null)
    return { draft, pages: [], previewBytes: null, unreadReason: 'passwordProtected' };

  const pageResults: PageResult[] = [];
  for (let pageIndex = 0; pageIndex < recognizedPageCount; pageIndex++) {
    pageResults.push(await readPdfPage(services, path, pageIndex));
    completeStep(options, (pageResults.length + 1) / stepCount);
  }
  return combineResults(draft, pageResults);
}

/**
 * Turns a picked photo or PDF into an attachment with its recognized text.
 * Always deletes `pickedFile`. Rejects with `ImportError` when the file is refused.
 */
export function importFile(
  services: ImportServices,
  pickedFile: PickedFile,
  options: ImportOptions = {},
): Promise<ImportedFile> {
  return consumeFile(services.fileSystem, pickedFile.path, async () => {
    completeStep(options, 0);
    const { bytes, isPdf } = await readPickedFile(services.fileSystem, pickedFile);
    return isPdf
      ? importPdf(services, pickedFile, bytes, options)
      : importImage(services, pickedFile, options);
  });
}
