import Resizer from '@bam.tech/react-native-image-resizer';
import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);

const OPTIONS = { maxEdgeLength: 2400, jpegQuality: 80 };

beforeEach(() => {
  Resizer.createResizedImage.mockResolvedValue({
    path: '/app/Library/Caches/2.jpg',
    uri: 'file:///app/Library/Caches/2.jpg',
    name: '2.jpg',
    size: 412_000,
    width: 2400,
    height: 1800,
  });
});

it('resolves the image in the cache directory', async () => {
  expect(await imageResizer.resizeImage('/cache/1.heic', OPTIONS)).toEqual({
    path: '/app/Library/Caches/Hearthfile/2.jpg',
    width: 2400,
    height: 1800,
  });
});

it('requests a JPEG without metadata that is never enlarged', async () => {
  await imageResizer.resizeImage('/cache/1.heic', OPTIONS);

  expect(Resizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/1.heic',
    2400,
    2400,
    'JPEG',
    80,
    0,
    undefined,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('rejects an undecodable image with unsupportedFile', async () => {
  Resizer.createResizedImage.mockRejectedValue(
    createNativeError('EUNSPECIFIED', 'Unable to load source image from path'),
  );

  await expect(imageResizer.resizeImage('/cache/1.jpg', OPTIONS)).rejects.toMatchObject({
    code: 'unsupportedFile',
  });
});
