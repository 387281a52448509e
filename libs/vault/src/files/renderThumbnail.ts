import { type DeviceServices, isDeviceError } from '@hearthfile/device';
import type { DocumentMime } from '@hearthfile/domain';

import { createCacheFile } from './cacheFiles';

const THUMBNAIL_OPTIONS = { maxEdgeLength: 720, jpegQuality: 70 };

type ThumbnailServices = Pick<
  DeviceServices,
  'crypto' | 'fileSystem' | 'imageResizer' | 'pdfPageRenderer'
>;

/** Resolves a small JPEG of an image or of a PDF's first page, or null if it cannot be decoded. */
export async function renderThumbnail(
  services: ThumbnailServices,
  mime: DocumentMime,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  const { fileSystem, imageResizer, pdfPageRenderer } = services;
  const isPdf = mime === 'application/pdf';
  const original = await createCacheFile(services, isPdf ? 'original.pdf' : 'original.jpg', bytes);
  const temporaryPaths: string[] = [];
  try {
    const image = isPdf ? await pdfPageRenderer.renderPage(original.path, 0) : original;
    temporaryPaths.push(image.path);
    const thumbnail = await imageResizer.resizeImage(image.path, THUMBNAIL_OPTIONS);
    temporaryPaths.push(thumbnail.path);
    return await fileSystem.readFile(thumbnail.path);
  } catch (error) {
    if (isDeviceError(error, 'unsupportedFile')) return null;
    throw error;
  } finally {
    await Promise.all(temporaryPaths.map((path) => fileSystem.deletePath(path)));
    await original.deleteFile();
  }
}
