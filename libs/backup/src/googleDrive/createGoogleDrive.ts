import { type CloudDrive, DeviceError } from '@hearthfile/device';
import pLimit from 'p-limit';

import { createFilesApi, type DriveFile } from './createFilesApi';
import { createRequestSender, type GoogleDriveOptions } from './createRequestSender';

/** The files of each name, newest first. */
type FileIndex = Map<string, DriveFile[]>;

function buildFileIndex(files: readonly DriveFile[]): FileIndex {
  const index: FileIndex = new Map();
  for (const file of files) index.set(file.name, [...(index.get(file.name) ?? []), file]);
  return index;
}

/**
 * Drive addresses files by id and allows duplicate names. A name here refers to its newest file.
 * Ids come from the last listing; a name is looked up only when that proves stale.
 */
export function createGoogleDrive(options: GoogleDriveOptions): CloudDrive {
  const api = createFilesApi(createRequestSender(options));
  const runExclusive = pLimit(1);
  let cachedIndex: Promise<FileIndex> | null = null;
  let unusedIds: string[] = [];

  function invalidateIndexAndRethrow(error: unknown): never {
    cachedIndex = null;
    throw error;
  }

  function reloadIndex(): Promise<FileIndex> {
    // Generated ids are valid for one account, and the user can switch accounts.
    unusedIds = [];
    cachedIndex = api.listFiles().then(buildFileIndex, invalidateIndexAndRethrow);
    return cachedIndex;
  }

  function getIndex(): Promise<FileIndex> {
    return cachedIndex ?? reloadIndex();
  }

  async function allocateFileId(): Promise<string> {
    const unusedId = unusedIds.pop();
    if (unusedId) return unusedId;

    const [firstId, ...remainingIds] = await api.generateIds();
    unusedIds = remainingIds;
    return firstId;
  }

  async function uploadFile(name: string, bytes: Uint8Array): Promise<DriveFile> {
    const file = await api.createFile(await runExclusive(allocateFileId), name, bytes);
    if (file.size !== bytes.length) {
      await api.deleteFile(file.id);
      throw new DeviceError(
        'unavailable',
        `upload of ${name} stored ${file.size} of ${bytes.length} bytes`,
      );
    }
    return file;
  }

  /** Resolves null when `files` is empty or stale. */
  async function downloadNewestFile([file]: readonly DriveFile[]): Promise<Uint8Array | null> {
    if (!file) return null;

    const bytes = await api.downloadFile(file.id);
    if (bytes && bytes.length !== file.size) {
      throw new DeviceError(
        'unavailable',
        `download of ${file.name} returned ${bytes.length} of ${file.size} bytes`,
      );
    }
    return bytes;
  }

  /** Resolves false when `files` is empty or stale. */
  async function deleteFiles(files: readonly DriveFile[]): Promise<boolean> {
    let isCurrent = files.length > 0;
    // Oldest first, so an interruption never exposes replaced content.
    for (const file of files.toReversed()) {
      if (!(await api.deleteFile(file.id))) isCurrent = false;
    }
    return isCurrent;
  }

  async function replaceFile(name: string, bytes: Uint8Array): Promise<void> {
    const index = await getIndex();
    const previousFiles = index.get(name) ?? [];
    index.set(name, [await uploadFile(name, bytes)]);
    await deleteFiles(previousFiles);
  }

  return {
    async list() {
      const index = await reloadIndex();
      const newestFiles = [...index.values()].flatMap((files) => files.slice(0, 1));
      return newestFiles.map(({ name, size }) => ({ name, byteSize: size, isUploaded: true }));
    },

    async put(name, bytes) {
      // A failed request may still have created a file, which the index would lack.
      await replaceFile(name, bytes).catch(invalidateIndexAndRethrow);
    },

    async get(name) {
      const index = await getIndex();
      let bytes = await downloadNewestFile(index.get(name) ?? []);
      if (!bytes) {
        const currentFiles = await api.listFiles(name);
        index.set(name, currentFiles);
        bytes = await downloadNewestFile(currentFiles);
      }
      if (!bytes) throw new DeviceError('notFound', `name ${name} is not on the drive`);
      return bytes;
    },

    async delete(name) {
      const index = await getIndex();
      const isIndexCurrent = await deleteFiles(index.get(name) ?? []);
      if (!isIndexCurrent) await deleteFiles(await api.listFiles(name));
      index.delete(name);
    },
  };
}
