import { addFile, buildErrorResponse } from '@hearthfile/test/fakes/googleDriveApi';
import { setUpGoogleDrive } from '@hearthfile/test/fakes/setUpGoogleDrive';
import { countBy, identity, range } from 'es-toolkit';

let server;
let drive;

beforeEach(async () => {
  const fixture = await setUpGoogleDrive();
  server = fixture.server;
  drive = fixture.createDrive();
});

afterEach(() => server.close());

function getStoredContents() {
  return server.state.files.map(({ bytes }) => [...bytes]);
}

function dropResponse(request, forwardRequest) {
  forwardRequest(request);
  return 'disconnect';
}

function removeLastContentByte(request) {
  const endIndex = request.body.lastIndexOf('\r\n--');
  const parts = [request.body.subarray(0, endIndex - 1), request.body.subarray(endIndex)];
  return { ...request, body: Buffer.concat(parts) };
}

describe('paging', () => {
  it('lists every file of a drive larger than the maximum page', async () => {
    for (const index of range(2_500)) addFile(server.state, `${index}.chunk`, Uint8Array.of(1));

    expect(await drive.list()).toHaveLength(2_500);
    expect(server.operations).toEqual(['list', 'list', 'list']);
  });

  it('follows the token of a page that is shorter than requested', async () => {
    server.state.maxPageSize = 2;
    for (const name of ['a', 'b', 'c']) addFile(server.state, name, Uint8Array.of(1));

    expect(await drive.list()).toHaveLength(3);
  });

  it('rejects instead of returning a partial listing when a later page fails', async () => {
    server.state.maxPageSize = 1;
    for (const name of ['a', 'b']) addFile(server.state, name, Uint8Array.of(1));
    const rejectPageToken = (request, forwardRequest) =>
      request.query.has('pageToken') ? buildErrorResponse(400, 'invalid') : forwardRequest(request);
    server.interceptRequests('list', rejectPageToken, Infinity);

    await expect(drive.list()).rejects.toMatchObject({ code: 'refused' });
  });

  it('rejects instead of returning an empty listing when the body is not a page', async () => {
    server.interceptRequests('list', () => ({ status: 200, body: Buffer.from('<html>') }));

    await expect(drive.list()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('duplicate names', () => {
  beforeEach(() => {
    addFile(server.state, 'a.chunk', Uint8Array.of(1));
    addFile(server.state, 'a.chunk', Uint8Array.of(2, 3));
  });

  it('lists only the newest file', async () => {
    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 2, isUploaded: true }]);
  });

  it('gets the newest file', async () => {
    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(2, 3));
  });

  it('replaces every duplicate', async () => {
    await drive.put('a.chunk', Uint8Array.of(4));

    expect(getStoredContents()).toEqual([[4]]);
  });

  it('deletes every duplicate', async () => {
    await drive.delete('a.chunk');

    expect(getStoredContents()).toEqual([]);
  });

  it('keeps the newest file when a delete is interrupted', async () => {
    const rejectLastDelete = (request, forwardRequest) =>
      server.state.files.length === 1 ? 'disconnect' : forwardRequest(request);
    server.interceptRequests('delete', rejectLastDelete, Infinity);

    await Promise.allSettled([drive.delete('a.chunk')]);

    expect(getStoredContents()).toEqual([[2, 3]]);
  });
});

describe('interrupted transfers', () => {
  it('creates one file when the upload is retried after a lost response', async () => {
    server.interceptRequests('create', dropResponse);

    await drive.put('a.chunk', Uint8Array.of(1, 2));

    expect(getStoredContents()).toEqual([[1, 2]]);
  });

  it('replaces the file that an earlier rejected put created', async () => {
    server.interceptRequests('create', dropResponse, 2);
    await expect(drive.put('a.chunk', Uint8Array.of(1))).rejects.toMatchObject({
      code: 'unavailable',
    });

    await drive.put('a.chunk', Uint8Array.of(2));

    expect(getStoredContents()).toEqual([[2]]);
  });

  it('rejects a truncated upload and keeps only the previous file', async () => {
    await drive.put('a.chunk', Uint8Array.of(1));
    server.interceptRequests('create', (request, forwardRequest) =>
      forwardRequest(removeLastContentByte(request)),
    );

    await expect(drive.put('a.chunk', Uint8Array.of(2, 3))).rejects.toMatchObject({
      code: 'unavailable',
      message: 'upload of a.chunk stored 1 of 2 bytes',
    });
    expect(getStoredContents()).toEqual([[1]]);
  });

  it('removes the empty file of an upload whose response was lost', async () => {
    server.interceptRequests('create', (request, forwardRequest) =>
      dropResponse(removeLastContentByte(request), forwardRequest),
    );

    await expect(drive.put('a.chunk', Uint8Array.of(1))).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(getStoredContents()).toEqual([]);
  });

  it('rejects a truncated download', async () => {
    await drive.put('a.chunk', Uint8Array.of(1, 2));
    server.interceptRequests('download', () => ({ status: 200, body: Uint8Array.of(1) }));

    await expect(drive.get('a.chunk')).rejects.toMatchObject({
      code: 'unavailable',
      message: 'download of a.chunk returned 1 of 2 bytes',
    });
  });
});

describe('the file index', () => {
  it('needs one request for each put, get and delete', async () => {
    const names = range(20).map((index) => `${index}.chunk`);

    await Promise.all(names.map((name) => drive.put(name, Uint8Array.of(1))));
    await Promise.all(names.map((name) => drive.get(name)));
    await Promise.all(names.map((name) => drive.delete(name)));

    expect(countBy(server.operations, identity)).toEqual({
      list: 1,
      generateIds: 1,
      create: 20,
      download: 20,
      delete: 20,
    });
  });

  it('looks up a stale name only once', async () => {
    addFile(server.state, 'a.chunk', Uint8Array.of(1));
    await drive.list();
    server.state.files[0].id = 'changed-id';

    await drive.get('a.chunk');
    await drive.get('a.chunk');

    expect(server.operations).toEqual(['list', 'download', 'list', 'download', 'download']);
  });

  it('does not cache a failed listing', async () => {
    server.interceptRequests('list', () => buildErrorResponse(403, 'domainPolicy'));
    await Promise.allSettled([drive.list()]);

    await drive.put('a.chunk', Uint8Array.of(1));

    expect(getStoredContents()).toEqual([[1]]);
  });

  it('uses no id generated for the previous account after a listing', async () => {
    await drive.put('a.chunk', Uint8Array.of(1));
    server.state.files = [];
    server.state.generatedIds.clear();

    await drive.list();
    await drive.put('b.chunk', Uint8Array.of(2));

    expect(getStoredContents()).toEqual([[2]]);
  });
});
