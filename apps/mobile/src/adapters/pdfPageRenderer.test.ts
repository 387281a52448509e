import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import { pdfPageRenderer } from './pdfPageRenderer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));

it('resolves the page in the cache directory', async () => {
  PdfThumbnail.generate.mockResolvedValue({
    uri: 'file:///app/Library/Caches/1-pdf-thumbnail-0-42.jpg',
    width: 1855,
    height: 2400,
  });

  expect(await pdfPageRenderer.renderPage('/cache/1.pdf', 0)).toEqual({
    path: '/app/Library/Caches/Hearthfile/1-pdf-thumbnail-0-42.jpg',
    width: 1855,
    height: 2400,
  });
});

it.each(['FILE_NOT_FOUND', 'INTERNAL_ERROR'])(
  'maps the error %s to unsupportedFile',
  async (code) => {
    PdfThumbnail.generate.mockRejectedValue(createNativeError(code));

    await expect(pdfPageRenderer.renderPage('/cache/1.pdf', 0)).rejects.toMatchObject({
      code: 'unsupportedFile',
    });
  },
);
