import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createCloudDrive } from './cloudDrive';

let directory;
let mode;
let drive;
let otherDrive;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'hearthfile-drive-'));
  mode = 'normal';
  drive = createCloudDrive(join(directory, 'drive'), () => mode);
  otherDrive = createCloudDrive(join(directory, 'drive'), () => 'normal');
});

afterEach(async () => {
  jest.useRealTimers();
  await rm(directory, { recursive: true });
});

it('never lists a partially written file on another instance', async () => {
  const upload = drive.put('a.chunk', new Uint8Array(8_000_000));

  let entries = [];
  while (entries.length === 0) {
    await setImmediate();
    entries = await otherDrive.list();
  }
  await upload;

  expect(entries).toEqual([{ name: 'a.chunk', byteSize: 8_000_000, isUploaded: true }]);
});

it('rejects a name outside its directory', async () => {
  await expect(drive.put('../a.chunk', Uint8Array.of(1))).rejects.toThrow('is outside');
});

it('rejects with refused in refuse mode', async () => {
  mode = 'refuse';

  await expect(drive.list()).rejects.toMatchObject({ code: 'refused' });
});

it('rejects with timeout after 30 s in slow mode', async () => {
  jest.useFakeTimers({ now: 0 });
  mode = 'slow';

  const [result] = await Promise.allSettled([drive.list(), jest.runAllTimersAsync()]);

  expect(result.reason.code).toBe('timeout');
  expect(Date.now()).toBe(30_000);
});

describe('a file put in uploadPending mode', () => {
  beforeEach(async () => {
    mode = 'uploadPending';
    await drive.put('a.chunk', Uint8Array.of(1));
  });

  it('is listed as not uploaded', async () => {
    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: false }]);
  });

  it('is listed in place of an uploaded file of the same name', async () => {
    await otherDrive.put('a.chunk', Uint8Array.of(2, 3));

    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: false }]);
  });

  it('is readable on its own instance', async () => {
    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(1));
  });

  it('is absent on another instance', async () => {
    expect(await otherDrive.list()).toEqual([]);
    await expect(otherDrive.get('a.chunk')).rejects.toMatchObject({ code: 'notFound' });
  });

  it('is uploaded once the mode is normal', async () => {
    mode = 'normal';

    expect(await drive.list()).toEqual([{ name: 'a.chunk', byteSize: 1, isUploaded: true }]);
    expect(await otherDrive.get('a.chunk')).toEqual(Uint8Array.of(1));
  });

  it('is not uploaded after its deletion', async () => {
    await drive.delete('a.chunk');
    mode = 'normal';

    expect(await drive.list()).toEqual([]);
  });
});
