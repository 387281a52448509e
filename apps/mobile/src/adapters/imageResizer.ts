import Resizer from '@bam.tech/react-native-image-resizer';
import { DeviceError, type ImageResizer } from '@hearthfile/device';

import { moveIntoCache } from './directories';
import { toFileUri } from './paths';

/** In addition to the EXIF orientation, which the library always applies. */
const ROTATION_DEGREES = 0;
/** iOS would resolve any other output directory inside Documents. */
const DEFAULT_OUTPUT_DIRECTORY = undefined;
const SHOULD_KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(imagePath, { maxEdgeLength, jpegQuality }) {
    const { path, width, height } = await Resizer.createResizedImage(
      // Given a plain path, Android ignores the EXIF orientation.
      toFileUri(imagePath),
      maxEdgeLength,
      maxEdgeLength,
      'JPEG',
      jpegQuality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch((cause: unknown) => {
      throw new DeviceError('unsupportedFile', `Cannot resize imagePath ${imagePath}`, { cause });
    });
    return { path: await moveIntoCache(path), width, height };
  },
};
