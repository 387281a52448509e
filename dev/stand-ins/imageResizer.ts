import { DeviceError, type ImageResizer } from '@hearthfile/device';

import { loadSharp } from './lazyPackages';
import { resolveWithin } from './resolveWithin';
import { writeCacheImage } from './writeCacheImage';

/** Unlike a phone, it cannot decode HEIC. */
export function createImageResizer(rootDirectory: string): ImageResizer {
  return {
    async resizeImage(imagePath, { maxEdgeLength, jpegQuality }) {
      const sharp = loadSharp();
      const { data, info } = await sharp(resolveWithin(rootDirectory, imagePath), {
        failOn: 'error',
      })
        .autoOrient()
        .resize(maxEdgeLength, maxEdgeLength, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: jpegQuality })
        .toBuffer({ resolveWithObject: true })
        .catch((cause: unknown) => {
          throw new DeviceError('unsupportedFile', `Cannot decode imagePath ${imagePath}`, {
            cause,
          });
        });
      const path = await writeCacheImage(rootDirectory, data);
      return { path, width: info.width, height: info.height };
    },
  };
}
