import type { FileSystem, PickedFile } from '@hearthfile/device';

import { ImportError } from './ImportError';

const MAX_FILE_SIZE_MB = 25;
const BYTES_PER_MB = 1024 * 1024;

/** PDF viewers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTE_COUNT = 1024;
const PDF_NAME_PATTERN = /\.pdf$/i;
const IMAGE_NAME_PATTERN = /\.(jpe?g|png|hei[cf]|gif|webp)$/i;

function checkFileSize(byteCount: number): void {
  if (byteCount === 0) throw new ImportError('byteCount is 0', 'This file is empty.');
  // Rounded up, so that a file just over the limit does not appear to equal it.
  const sizeMb = Math.ceil((10 * byteCount) / BYTES_PER_MB) / 10;
  if (sizeMb > MAX_FILE_SIZE_MB) {
    throw new ImportError(
      `sizeMb ${sizeMb} exceeds MAX_FILE_SIZE_MB ${MAX_FILE_SIZE_MB}`,
      `This file is ${sizeMb} MB. The limit is ${MAX_FILE_SIZE_MB} MB.`,
    );
  }
}

function checkExtension(fileName: string, isPdf: boolean): void {
  if (!isPdf && PDF_NAME_PATTERN.test(fileName)) {
    throw new ImportError(
      'fileName ends in .pdf, but the content has no PDF signature',
      'This file is named like a PDF, but it isn’t one.',
    );
  }
  if (isPdf && IMAGE_NAME_PATTERN.test(fileName)) {
    throw new ImportError(
      'fileName has an image extension, but the content is a PDF',
      'This file is named like a photo, but it’s a PDF. Rename it to end in .pdf.',
    );
  }
}

/** Rejects with `ImportError` for a file that is empty, too large or misnamed. */
export async function readPickedFile(
  fileSystem: FileSystem,
  { path, fileName }: PickedFile,
): Promise<{ bytes: Uint8Array; isPdf: boolean }> {
  checkFileSize(await fileSystem.getFileSize(path));
  const bytes = await fileSystem.readFile(path);
  const isPdf = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTE_COUNT)).includes('%PDF-');
  checkExtension(fileName, isPdf);
  return { bytes, isPdf };
}
