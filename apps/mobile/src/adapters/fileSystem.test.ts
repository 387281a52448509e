import * as fs from '@dr.pogodin/react-native-fs';
import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';

import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);

it('decodes the base64 of a file', async () => {
  fs.readFile.mockResolvedValue('AP8Q');

  expect(await fileSystem.readFile('/data/a')).toEqual(new Uint8Array([0, 255, 16]));
});

it('writes bytes as base64', async () => {
  await fileSystem.writeFile('/data/a', new Uint8Array([0, 255, 16]));

  expect(fs.writeFile).toHaveBeenLastCalledWith('/data/a', 'AP8Q', 'base64');
});

it('rejects a read of a missing file with notFound', async () => {
  fs.readFile.mockRejectedValueOnce(createNativeError('ENOENT'));

  await expect(fileSystem.readFile('/data/a')).rejects.toMatchObject({ code: 'notFound' });
});

it.each(['ENOENT', 'NSCocoaErrorDomain:260'])(
  'maps the stat error %s to notFound',
  async (code) => {
    fs.stat.mockRejectedValueOnce(createNativeError(code));

    await expect(fileSystem.getFileSize('/data/a')).rejects.toMatchObject({ code: 'notFound' });
  },
);

it('maps ENOSPC on Android to diskFull', async () => {
  fs.writeFile.mockRejectedValueOnce(
    createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)'),
  );

  await expect(fileSystem.writeFile('/data/a', new Uint8Array(1))).rejects.toMatchObject({
    code: 'diskFull',
  });
});

it('maps a failed write in an existing directory on iOS to diskFull', async () => {
  fs.writeFile.mockRejectedValueOnce(createNativeError('ENOENT'));
  fs.exists.mockImplementation(async (path) => path === '/data');

  await expect(fileSystem.writeFile('/data/a', new Uint8Array(1))).rejects.toMatchObject({
    code: 'diskFull',
  });
});

it('rethrows a failed write in a missing directory', async () => {
  fs.writeFile.mockRejectedValueOnce(createNativeError('ENOENT'));
  fs.exists.mockResolvedValue(false);

  await expect(fileSystem.writeFile('/data/a', new Uint8Array(1))).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

it('ignores the deletion of a missing path', async () => {
  fs.unlink.mockRejectedValueOnce(createNativeError('RNFS', 'File does not exist'));
  fs.exists.mockResolvedValue(false);

  await expect(fileSystem.deletePath('/data/a')).resolves.toBeUndefined();
});

it('rejects a deletion that leaves the path in place', async () => {
  fs.unlink.mockRejectedValueOnce(createNativeError('NSCocoaErrorDomain:513', 'No permission'));
  fs.exists.mockResolvedValue(true);

  await expect(fileSystem.deletePath('/data/a')).rejects.toThrow('No permission');
});
