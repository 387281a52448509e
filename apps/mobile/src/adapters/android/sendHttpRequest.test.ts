import '@hearthfile/test/native-mocks/setUpAndroidXhr';

import { randomBytes } from 'node:crypto';

import { createGoogleDrive } from '@hearthfile/backup';
import { addFile, buildErrorResponse } from '@hearthfile/test/fakes/googleDriveApi';
import { startGoogleDriveServer } from '@hearthfile/test/fakes/googleDriveServer';
import { blobsById, fileReaderModule } from '@hearthfile/test/native-mocks/androidNetworking';

import { sendHttpRequest } from './sendHttpRequest';

jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);

const BYTE_COUNTS = [0, 1, 2, 3, 1024 * 1024];

let server;
let drive;

beforeEach(async () => {
  blobsById.clear();
  server = await startGoogleDriveServer();
  drive = createGoogleDrive({
    adapter: sendHttpRequest,
    baseUrl: server.baseUrl,
    getAccessToken: async () => server.state.validToken,
  });
});

afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

it.each(BYTE_COUNTS)('uploads %i bytes unchanged', async (byteCount) => {
  const bytes = randomBytes(byteCount);

  await drive.put('a.chunk', bytes);

  expect(bytes.equals(server.state.files[0].bytes)).toBe(true);
});

it.each(BYTE_COUNTS)('downloads %i bytes unchanged', async (byteCount) => {
  const bytes = randomBytes(byteCount);
  addFile(server.state, 'a.chunk', bytes);

  expect(bytes.equals(await drive.get('a.chunk'))).toBe(true);
});

it('resends the whole body after a disconnection', async () => {
  server.interceptRequests('create', () => 'disconnect');

  await drive.put('a.chunk', Uint8Array.of(0, 255, 16));

  expect([...server.state.files[0].bytes]).toEqual([0, 255, 16]);
});

it('preserves the error body of an upload', async () => {
  server.state.quotaByteCount = 0;

  await expect(drive.put('a.chunk', Uint8Array.of(1))).rejects.toMatchObject({ code: 'driveFull' });
});

describe('a download', () => {
  beforeEach(() => {
    addFile(server.state, 'a.chunk', Uint8Array.of(1));
  });

  it('preserves its error body', async () => {
    server.interceptRequests('download', () => buildErrorResponse(403, 'domainPolicy'));

    await expect(drive.get('a.chunk')).rejects.toThrow('status 403, reason domainPolicy');
  });

  it('rejects with unavailable when the connection fails', async () => {
    server.interceptRequests('download', () => 'disconnect', Infinity);

    await expect(drive.get('a.chunk')).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('completes while JavaScript timers are stopped', async () => {
    jest.useFakeTimers();

    expect([...(await drive.get('a.chunk'))]).toEqual([1]);
  });

  it('releases its blob', async () => {
    await drive.get('a.chunk');

    expect(blobsById.size).toBe(0);
  });

  it('releases a blob that cannot be read', async () => {
    jest.spyOn(fileReaderModule, 'readAsDataURL').mockRejectedValueOnce(new Error('Read failed'));

    await expect(drive.get('a.chunk')).rejects.toThrow('Read failed');

    expect(blobsById.size).toBe(0);
  });
});
