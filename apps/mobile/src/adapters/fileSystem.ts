import * as fs from '@dr.pogodin/react-native-fs';
import { DeviceError, type FileSystem } from '@hearthfile/device';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { getDirectories } from './directories';
import { getErrorCode } from './getErrorCode';
import { getParentDirectory } from './paths';

/** On iOS, `stat` passes NSFileReadNoSuchFileError through. */
const NOT_FOUND_CODES = ['ENOENT', 'NSCocoaErrorDomain:260'];

function translateReadError(error: unknown, path: string): unknown {
  if (!NOT_FOUND_CODES.includes(getErrorCode(error))) return error;
  return new DeviceError('notFound', `path ${path} does not exist`, { cause: error });
}

async function isDiskFull(writeError: unknown, path: string): Promise<boolean> {
  if (String(writeError).includes('ENOSPC')) return true;
  // iOS reports every failed write as ENOENT. In an existing directory, the cause is lack of space.
  return getErrorCode(writeError) === 'ENOENT' && fs.exists(getParentDirectory(path));
}

export const fileSystem: FileSystem = {
  getDirectories,
  pathExists: fs.exists,
  movePath: fs.moveFile,
  createDirectory: fs.mkdir,
  listDirectory: fs.readdir,

  async getFileSize(path) {
    try {
      const { size } = await fs.stat(path);
      return size;
    } catch (error) {
      throw translateReadError(error, path);
    }
  },

  async readFile(path) {
    try {
      return toByteArray(await fs.readFile(path, 'base64'));
    } catch (error) {
      throw translateReadError(error, path);
    }
  },

  async writeFile(path, bytes) {
    try {
      await fs.writeFile(path, fromByteArray(bytes), 'base64');
    } catch (cause) {
      if (!(await isDiskFull(cause, path))) throw cause;
      throw new DeviceError('diskFull', `No space for ${bytes.length} bytes at ${path}`, { cause });
    }
  },

  async deletePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      // Android has no error code for a missing path.
      if (await fs.exists(path)) throw error;
    }
  },
};
