import type { PickedFile, ResizeOptions } from '@hearthfile/device';
import type { DocumentDraft } from '@hearthfile/domain';

import { consumeFile, createImageDraft, type ImageServices, resizeImage } from './imageFiles';

const PHOTO_OPTIONS: ResizeOptions = { maxEdgeLength: 512, jpegQuality: 85 };

/** Imports a profile photo, without recognition, and deletes `pickedFile`. */
export function importPhoto(
  services: ImageServices,
  pickedFile: PickedFile,
): Promise<DocumentDraft> {
  return consumeFile(services.fileSystem, pickedFile.path, async () => {
    const { path } = await resizeImage(services, pickedFile.path, PHOTO_OPTIONS);
    return consumeFile(services.fileSystem, path, () =>
      createImageDraft(services, pickedFile.fileName, path),
    );
  });
}
