import type { ResizeOptions } from '@hearthfile/device';
import { createCacheFile } from '@hearthfile/vault';

import type { EmbeddedImage } from '../html/renderAttachment';
import type { PdfServices } from './PdfJob';

/** Resizes a JPEG and encodes it as a data URI. Deletes its temporary files. */
export async function embedImage(
  services: PdfServices,
  bytes: Uint8Array,
  options: ResizeOptions,
): Promise<EmbeddedImage> {
  const { crypto, fileSystem, imageResizer } = services;
  const original = await createCacheFile(services, 'original.jpg', bytes);
  const resized = await imageResizer
    .resizeImage(original.path, options)
    .finally(original.deleteFile);
  try {
    const base64 = await crypto.encodeBase64(await fileSystem.readFile(resized.path));
    return {
      dataUri: `data:image/jpeg;base64,${base64}`,
      aspectRatio: resized.width / resized.height,
    };
  } finally {
    await fileSystem.deletePath(resized.path);
  }
}
