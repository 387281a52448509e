import {
  type DeviceServices,
  type FileSystem,
  type ImageFile,
  isDeviceError,
  type ResizeOptions,
} from '@hearthfile/device';
import type { DocumentDraft } from '@hearthfile/domain';

import { ImportError } from './ImportError';

export type ImageServices = Pick<DeviceServices, 'crypto' | 'fileSystem' | 'imageResizer'>;

/** Deletes the plaintext file at `path` once `readFile` has settled. */
export async function consumeFile<Result>(
  fileSystem: FileSystem,
  path: string,
  readFile: () => Promise<Result>,
): Promise<Result> {
  try {
    return await readFile();
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Rejects with `ImportError` when the file is not an image that the phone can decode. */
export async function resizeImage(
  { imageResizer }: ImageServices,
  imagePath: string,
  options: ResizeOptions,
): Promise<ImageFile> {
  try {
    return await imageResizer.resizeImage(imagePath, options);
  } catch (cause) {
    if (!isDeviceError(cause, 'unsupportedFile')) throw cause;
    throw new ImportError(
      `imagePath ${imagePath} cannot be decoded`,
      'This file is damaged, or isn’t a kind of photo or PDF that this phone can open.',
      { cause },
    );
  }
}

export async function createImageDraft(
  { crypto, fileSystem }: ImageServices,
  pickedFileName: string,
  jpegPath: string,
): Promise<DocumentDraft> {
  const jpegBytes = await fileSystem.readFile(jpegPath);
  return {
    bytes: jpegBytes,
    mime: 'image/jpeg',
    fileName: `${pickedFileName.replace(/\.[a-z]{3,4}$/i, '')}.jpg`,
    pageCount: 1,
    ocrText: null,
    sha256: await crypto.computeSha256(jpegBytes),
  };
}
