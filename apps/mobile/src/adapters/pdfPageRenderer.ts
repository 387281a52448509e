import { DeviceError, type PdfPageRenderer } from '@hearthfile/device';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import { moveIntoCache } from './directories';
import { toFileUri, toPath } from './paths';

const JPEG_QUALITY = 90;

/** The library has no size option. Its patch sets the 2,400 px. */
export const pdfPageRenderer: PdfPageRenderer = {
  async renderPage(pdfPath, pageIndex) {
    const page = await PdfThumbnail.generate(toFileUri(pdfPath), pageIndex, JPEG_QUALITY).catch(
      (cause: unknown) => {
        const message = `Cannot render pageIndex ${pageIndex} of ${pdfPath}`;
        throw new DeviceError('unsupportedFile', message, { cause });
      },
    );
    return { path: await moveIntoCache(toPath(page.uri)), width: page.width, height: page.height };
  },
};
