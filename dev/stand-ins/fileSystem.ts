import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DeviceError, type FileSystem } from '@hearthfile/device';

import { resolveWithin } from './resolveWithin';

function rethrowAsDeviceError(error: NodeJS.ErrnoException): never {
  if (error.code === 'ENOENT') throw new DeviceError('notFound', error.message);
  if (error.code === 'ENOSPC') throw new DeviceError('diskFull', error.message);
  throw error;
}

/** The file system of a phone whose app container is `rootDirectory`. */
export function createFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string): string => resolveWithin(rootDirectory, path);

  return {
    async getDirectories() {
      const dataDirectory = join(rootDirectory, 'data');
      const cacheDirectory = join(rootDirectory, 'cache');
      await mkdir(dataDirectory, { recursive: true });
      await mkdir(cacheDirectory, { recursive: true });
      return { dataDirectory, cacheDirectory };
    },

    async pathExists(path) {
      return existsSync(resolvePath(path));
    },

    async getFileSize(path) {
      const { size } = await stat(resolvePath(path)).catch(rethrowAsDeviceError);
      return size;
    },

    async readFile(path) {
      const buffer = await readFile(resolvePath(path)).catch(rethrowAsDeviceError);
      return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
    },

    async writeFile(path, bytes) {
      await writeFile(resolvePath(path), bytes).catch(rethrowAsDeviceError);
    },

    async movePath(sourcePath, destinationPath) {
      // Node would overwrite the destination; iOS fails.
      if (existsSync(resolvePath(destinationPath))) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      await rename(resolvePath(sourcePath), resolvePath(destinationPath)).catch(
        rethrowAsDeviceError,
      );
    },

    async deletePath(path) {
      await rm(resolvePath(path), { recursive: true, force: true });
    },

    async createDirectory(path) {
      await mkdir(resolvePath(path), { recursive: true });
    },

    async listDirectory(path) {
      return readdir(resolvePath(path)).catch(rethrowAsDeviceError);
    },
  };
}
