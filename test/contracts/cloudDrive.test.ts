import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCloudDrive } from '@hearthfile/dev/stand-ins/cloudDrive';
import { setUpGoogleDrive } from '@hearthfile/test/fakes/setUpGoogleDrive';

async function setUpStandInBackend() {
  const directory = await mkdtemp(join(tmpdir(), 'hearthfile-drive-'));
  let mode = 'normal';
  return {
    createDrive: () => createCloudDrive(directory, () => mode),
    signOut: () => (mode = 'signedOut'),
    exhaustQuota: () => (mode = 'full'),
    tearDown: () => rm(directory, { recursive: true }),
  };
}

async function setUpGoogleBackend() {
  const { server, createDrive, signOut } = await setUpGoogleDrive();
  return {
    createDrive,
    signOut,
    exhaustQuota: () => (server.state.quotaByteCount = 0),
    tearDown: () => server.close(),
  };
}

describe.each([
  ['the stand-in drive', setUpStandInBackend],
  ['the Google Drive client', setUpGoogleBackend],
])('%s', (_title, setUpBackend) => {
  let backend;
  let drive;

  beforeEach(async () => {
    backend = await setUpBackend();
    drive = backend.createDrive();
  });

  afterEach(() => backend.tearDown());

  it('lists no entries when empty', async () => {
    expect(await drive.list()).toEqual([]);
  });

  it('lists a file with its size, as uploaded', async () => {
    await drive.put('a.chunk', Uint8Array.of(1, 2, 3));

    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 3, isUploaded: true }]);
  });

  it.each([
    ['no bytes', new Uint8Array()],
    ['every byte value', Uint8Array.from({ length: 256 }, (_, index) => index)],
    ['line breaks and hyphens', Uint8Array.of(13, 10, 13, 10, 45, 45, 13, 10)],
    ['JSON text', Uint8Array.of(123, 125)],
  ])('round-trips %s', async (_description, bytes) => {
    await drive.put('a.chunk', bytes);

    expect(await drive.get('a.chunk')).toEqual(bytes);
  });

  it('round-trips a file of the maximum chunk size', async () => {
    const bytes = randomBytes(1024 * 1024 + 28);
    await drive.put('a.chunk', bytes);

    expect(bytes.equals(await drive.get('a.chunk'))).toBe(true);
  });

  it('stores only the range of a view, not its underlying buffer', async () => {
    await drive.put('a.chunk', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(2, 3));
  });

  it('replaces a file of the same name', async () => {
    await drive.put('a.chunk', Uint8Array.of(1, 2));
    await drive.put('a.chunk', Uint8Array.of(3));

    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: true }]);
    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(3));
  });

  it('stores every file of concurrent puts', async () => {
    await Promise.all(['a', 'b', 'c', 'd'].map((name) => drive.put(name, Uint8Array.of(1))));

    expect((await drive.list()).map(({ name }) => name).sort()).toEqual(['a', 'b', 'c', 'd']);
  });

  it('lists one entry after concurrent puts of one name', async () => {
    await Promise.all([1, 2, 3].map((byte) => drive.put('a.chunk', Uint8Array.of(byte))));

    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: true }]);
  });

  it('rejects get of a missing file with notFound', async () => {
    await expect(drive.get('a.chunk')).rejects.toMatchObject({ code: 'notFound' });
  });

  it('deletes only the named file', async () => {
    await drive.put('a.chunk', Uint8Array.of(1));
    await drive.put('b.chunk', Uint8Array.of(2));

    await drive.delete('a.chunk');

    expect(await drive.list()).toEqual([{ name: 'b.chunk', byteSize: 1, isUploaded: true }]);
  });

  it('resolves delete of a missing file', async () => {
    await expect(drive.delete('a.chunk')).resolves.toBeUndefined();
  });

  it.each(['list', 'put', 'get', 'delete'])(
    'rejects %s with unavailable when signed out',
    async (method) => {
      await drive.put('a.chunk', Uint8Array.of(1));
      backend.signOut();

      await expect(drive[method]('a.chunk', Uint8Array.of(2))).rejects.toMatchObject({
        code: 'unavailable',
      });
    },
  );

  describe('when full', () => {
    beforeEach(async () => {
      await drive.put('a.chunk', Uint8Array.of(1));
      backend.exhaustQuota();
    });

    it('rejects put with driveFull', async () => {
      await expect(drive.put('b.chunk', Uint8Array.of(2))).rejects.toMatchObject({
        code: 'driveFull',
      });
    });

    it('keeps the file that a rejected put would have replaced', async () => {
      await Promise.allSettled([drive.put('a.chunk', Uint8Array.of(2))]);

      expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(1));
    });

    it('still deletes', async () => {
      await drive.delete('a.chunk');

      expect(await drive.list()).toEqual([]);
    });
  });

  describe('when another instance changes the drive after the last listing', () => {
    let otherDrive;

    beforeEach(async () => {
      otherDrive = backend.createDrive();
      await drive.put('a.chunk', Uint8Array.of(1));
      await drive.list();
    });

    it.each(['b.chunk', "Zoë's \\ b+c & d.chunk"])('gets the added file %s', async (name) => {
      await otherDrive.put(name, Uint8Array.of(2));

      expect(await drive.get(name)).toEqual(Uint8Array.of(2));
    });

    it('gets the new content of a replaced file', async () => {
      await otherDrive.put('a.chunk', Uint8Array.of(2, 3));

      expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(2, 3));
    });

    it('rejects get of a deleted file with notFound', async () => {
      await otherDrive.delete('a.chunk');

      await expect(drive.get('a.chunk')).rejects.toMatchObject({ code: 'notFound' });
    });

    it('puts a deleted file again', async () => {
      await otherDrive.delete('a.chunk');

      await drive.put('a.chunk', Uint8Array.of(2));

      expect(await otherDrive.get('a.chunk')).toEqual(Uint8Array.of(2));
    });

    it('deletes an added file', async () => {
      await otherDrive.put('b.chunk', Uint8Array.of(2));

      await drive.delete('b.chunk');

      expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: true }]);
    });

    it('deletes a replaced file', async () => {
      await otherDrive.put('a.chunk', Uint8Array.of(2));

      await drive.delete('a.chunk');

      expect(await drive.list()).toEqual([]);
    });
  });
});
