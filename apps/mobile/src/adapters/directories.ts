import * as fs from '@dr.pogodin/react-native-fs';
import type { AppDirectories } from '@hearthfile/device';
import { once, uniq } from 'es-toolkit';

import { getFileName } from './paths';

/** What the pickers, the resizer and the PDF libraries write outside `cacheDirectory`. */
const LIBRARY_OUTPUT_PATTERN = /^rn_image_picker|-Inbox$|\.(gif|jpe?g|pdf|png)$/i;

// Android has no Library directory. Its DocumentDirectoryPath is the private files directory.
const dataDirectory = `${fs.LibraryDirectoryPath ?? fs.DocumentDirectoryPath}/Hearthfile`;
const cacheDirectory = `${fs.CachesDirectoryPath}/Hearthfile`;

/** Output is orphaned when the process ends before `moveIntoCache`, as it can behind the camera. */
const deleteOrphanedOutput = once(async () => {
  const systemDirectories = uniq([fs.CachesDirectoryPath, fs.TemporaryDirectoryPath]);
  // A failure must not keep the vault from opening. The next launch tries again.
  await Promise.allSettled(systemDirectories.map(deleteLibraryOutput));
});

async function deleteLibraryOutput(directory: string): Promise<void> {
  const entries = await fs.readDir(directory);
  const outputEntries = entries.filter(({ name }) => LIBRARY_OUTPUT_PATTERN.test(name));
  await Promise.all(outputEntries.map(({ path }) => fs.unlink(path)));
}

export async function getDirectories(): Promise<AppDirectories> {
  // Runs on every call, because the system can delete the cache directory at any time.
  await Promise.all([
    fs.mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true }),
    fs.mkdir(cacheDirectory),
    deleteOrphanedOutput(),
  ]);
  return { dataDirectory, cacheDirectory };
}

export async function getCachePath(fileName: string): Promise<string> {
  const directories = await getDirectories();
  return `${directories.cacheDirectory}/${fileName}`;
}

/** Returns the new path. The file name of `sourcePath` must be unique. */
export async function moveIntoCache(sourcePath: string): Promise<string> {
  const cachePath = await getCachePath(getFileName(sourcePath));
  await fs.moveFile(sourcePath, cachePath);
  return cachePath;
}
