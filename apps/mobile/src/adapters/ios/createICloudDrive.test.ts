import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { NativeModules } from 'react-native';

import { createICloudDrive } from './createICloudDrive';

jest.mock('react-native', () => ({
  NativeModules: {
    ICloudModule: {
      queryFiles: jest.fn(),
      listLocalFiles: jest.fn(),
      readFile: jest.fn(),
      writeFile: jest.fn(),
      deleteFile: jest.fn(),
      evictFiles: jest.fn(),
    },
  },
}));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);

const { ICloudModule } = NativeModules;
const UPLOADED_FILE = { name: 'a.chunk', byteSize: 500_000, isUploaded: true, isDownloaded: true };
const OVER_QUOTA_FILE = {
  ...UPLOADED_FILE,
  isUploaded: false,
  uploadErrorCode: 'NSCocoaErrorDomain:4354',
};
const NOT_AUTHENTICATED_FILE = {
  ...OVER_QUOTA_FILE,
  uploadErrorCode: 'NSFileProviderErrorDomain:-1000',
};

beforeEach(() => {
  jest.useFakeTimers();
  ICloudModule.queryFiles.mockResolvedValue([]);
  ICloudModule.listLocalFiles.mockResolvedValue([]);
});

it('lists a file once, with the upload state of the metadata query', async () => {
  ICloudModule.queryFiles.mockResolvedValue([UPLOADED_FILE]);
  ICloudModule.listLocalFiles.mockResolvedValue([{ name: 'a.chunk', byteSize: 500_000 }]);

  expect(await createICloudDrive().list()).toEqual([
    { name: 'a.chunk', byteSize: 500_000, isUploaded: true },
  ]);
});

it('lists a local file that the metadata query lacks as not uploaded', async () => {
  ICloudModule.listLocalFiles.mockResolvedValue([{ name: 'b.chunk', byteSize: 40 }]);

  expect(await createICloudDrive().list()).toEqual([
    { name: 'b.chunk', byteSize: 40, isUploaded: false },
  ]);
});

it('evicts only large local files that are uploaded', async () => {
  ICloudModule.queryFiles.mockResolvedValue([
    UPLOADED_FILE,
    { ...UPLOADED_FILE, name: 'waiting.chunk', isUploaded: false },
    { ...UPLOADED_FILE, name: 'evicted.chunk', isDownloaded: false },
    { ...UPLOADED_FILE, name: 'small.manifest', byteSize: 20_000 },
  ]);

  await createICloudDrive().list();

  expect(ICloudModule.evictFiles).toHaveBeenLastCalledWith(['a.chunk']);
});

it('omits a file with a quota error from the listing, although its local copy exists', async () => {
  ICloudModule.queryFiles.mockResolvedValue([OVER_QUOTA_FILE]);
  ICloudModule.listLocalFiles.mockResolvedValue([{ name: 'a.chunk', byteSize: 500_000 }]);

  expect(await createICloudDrive().list()).toEqual([]);
});

it('rejects a put with driveFull after a listing shows a quota error', async () => {
  const drive = createICloudDrive();
  ICloudModule.queryFiles.mockResolvedValue([OVER_QUOTA_FILE]);
  await drive.list();

  await expect(drive.put('b.chunk', new Uint8Array(1))).rejects.toMatchObject({
    code: 'driveFull',
  });
});

it('writes again once the quota error is gone', async () => {
  const drive = createICloudDrive();
  ICloudModule.queryFiles.mockResolvedValueOnce([OVER_QUOTA_FILE]);
  await drive.list();
  await drive.list();

  await drive.put('b.chunk', new Uint8Array([0, 255, 16]));

  expect(ICloudModule.writeFile).toHaveBeenLastCalledWith('b.chunk', 'AP8Q');
});

it('omits a file with an authentication error from the listing', async () => {
  ICloudModule.queryFiles.mockResolvedValue([NOT_AUTHENTICATED_FILE]);

  expect(await createICloudDrive().list()).toEqual([]);
});

it('rejects a put with unavailable after a listing shows an authentication error', async () => {
  const drive = createICloudDrive();
  ICloudModule.queryFiles.mockResolvedValue([NOT_AUTHENTICATED_FILE]);
  await drive.list();

  await expect(drive.put('b.chunk', new Uint8Array(1))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('lists an uploaded file despite a stale upload error', async () => {
  ICloudModule.queryFiles.mockResolvedValue([{ ...NOT_AUTHENTICATED_FILE, isUploaded: true }]);

  expect(await createICloudDrive().list()).toEqual([
    { name: 'a.chunk', byteSize: 500_000, isUploaded: true },
  ]);
});

it.each(['NSCocoaErrorDomain:4355', 'NSFileProviderErrorDomain:-1004', 'NSURLErrorDomain:-1009'])(
  'lists a file with the network error %s as not uploaded',
  async (uploadErrorCode) => {
    ICloudModule.queryFiles.mockResolvedValue([
      { ...UPLOADED_FILE, isUploaded: false, uploadErrorCode },
    ]);

    expect(await createICloudDrive().list()).toEqual([
      { name: 'a.chunk', byteSize: 500_000, isUploaded: false },
    ]);
  },
);

it('decodes the base64 of a file', async () => {
  ICloudModule.readFile.mockResolvedValue('AP8Q');

  expect(await createICloudDrive().get('a.chunk')).toEqual(new Uint8Array([0, 255, 16]));
});

it.each([
  ['noContainer', 'unavailable'],
  ['NSCocoaErrorDomain:260', 'notFound'],
  ['NSCocoaErrorDomain:4353', 'notFound'],
  ['NSCocoaErrorDomain:4355', 'unavailable'],
  ['NSCocoaErrorDomain:640', 'diskFull'],
  ['NSPOSIXErrorDomain:28', 'diskFull'],
  ['NSCocoaErrorDomain:257', 'refused'],
])('maps the error %s to %s', async (nativeCode, expectedCode) => {
  ICloudModule.readFile.mockRejectedValue(createNativeError(nativeCode));

  await expect(createICloudDrive().get('a.chunk')).rejects.toMatchObject({ code: expectedCode });
});

it('rejects with timeout when a download takes 30 s', async () => {
  ICloudModule.readFile.mockReturnValue(new Promise(() => {}));

  const download = createICloudDrive().get('a.chunk');
  jest.advanceTimersByTime(30_000);

  await expect(download).rejects.toMatchObject({ code: 'timeout' });
});

it('ignores the deletion of a missing file', async () => {
  ICloudModule.deleteFile.mockRejectedValue(createNativeError('NSCocoaErrorDomain:4'));

  await expect(createICloudDrive().delete('a.chunk')).resolves.toBeUndefined();
});
