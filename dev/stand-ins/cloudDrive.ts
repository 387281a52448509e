import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type CloudDrive, DeviceError, type DriveEntry } from '@hearthfile/device';

import { resolveWithin } from './resolveWithin';

export type CloudMode =
  | 'normal'
  /** Every call rejects with `timeout` after TIMEOUT_MS. */
  | 'slow'
  /** Every call rejects with `unavailable`. */
  | 'signedOut'
  /** Every call rejects with `refused`. */
  | 'refuse'
  /** `put` rejects with `driveFull`. */
  | 'full'
  /** `put` resolves, but the file stays in this instance until its next call in `normal` mode. */
  | 'uploadPending';

const TIMEOUT_MS = 30_000;
/** A file is written under this suffix and then renamed, so no instance reads a partial file. */
const TEMPORARY_SUFFIX = '.partial';

/** Synchronous, because thousands of `stat` promises take several times as long. */
function listUploadedFiles(directory: string): DriveEntry[] {
  return readdirSync(directory)
    .filter((name) => !name.endsWith(TEMPORARY_SUFFIX))
    .flatMap((name) => {
      // Another instance can delete the file after `readdirSync`.
      const stats = statSync(join(directory, name), { throwIfNoEntry: false });
      return stats ? [{ name, byteSize: stats.size, isUploaded: true }] : [];
    });
}

/** One phone's view of the drive stored in `directory`. Two phones are two instances. */
export function createCloudDrive(directory: string, getMode: () => CloudMode): CloudDrive {
  const pendingFiles = new Map<string, Uint8Array>();

  function createTemporaryPath(): string {
    return join(directory, randomUUID() + TEMPORARY_SUFFIX);
  }

  /** Synchronous, so that a concurrent call finds each file either pending or uploaded. */
  function uploadPendingFiles(): void {
    for (const [name, bytes] of pendingFiles) {
      const temporaryPath = createTemporaryPath();
      writeFileSync(temporaryPath, bytes);
      renameSync(temporaryPath, resolveWithin(directory, name));
    }
    pendingFiles.clear();
  }

  /** Applies the effects that the mode has on every method, and returns the mode. */
  async function applyMode(): Promise<CloudMode> {
    const mode = getMode();
    if (mode === 'signedOut') throw new DeviceError('unavailable', 'mode is signedOut');
    if (mode === 'refuse') throw new DeviceError('refused', 'mode is refuse');
    if (mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      throw new DeviceError('timeout', `mode is slow: no response in TIMEOUT_MS ${TIMEOUT_MS}`);
    }
    mkdirSync(directory, { recursive: true });
    if (mode === 'normal') uploadPendingFiles();
    return mode;
  }

  return {
    async list() {
      await applyMode();
      const uploadedEntries = listUploadedFiles(directory).filter(
        ({ name }) => !pendingFiles.has(name),
      );
      const pendingEntries = [...pendingFiles].map(([name, bytes]) => ({
        name,
        byteSize: bytes.length,
        isUploaded: false,
      }));
      return [...uploadedEntries, ...pendingEntries];
    },

    async put(name, bytes) {
      const path = resolveWithin(directory, name);
      const mode = await applyMode();
      if (mode === 'full') throw new DeviceError('driveFull', 'mode is full');
      if (mode === 'uploadPending') {
        pendingFiles.set(name, new Uint8Array(bytes));
        return;
      }
      const temporaryPath = createTemporaryPath();
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, path);
    },

    async get(name) {
      const path = resolveWithin(directory, name);
      await applyMode();
      const pendingBytes = pendingFiles.get(name);
      if (pendingBytes) return new Uint8Array(pendingBytes);

      const buffer = await readFile(path).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT'
          ? new DeviceError('notFound', `name ${name} is not on the drive`)
          : error;
      });
      return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
    },

    async delete(name) {
      const path = resolveWithin(directory, name);
      await applyMode();
      pendingFiles.delete(name);
      await rm(path, { force: true });
    },
  };
}
