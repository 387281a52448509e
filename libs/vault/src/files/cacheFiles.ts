import type { FileServices } from './EncryptedDirectory';

/** At 4 UTF-8 bytes per character, this stays within the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}"#%*/:<>?\\|]|^\.+/gu;

/** A plaintext copy, for a native library that needs a path. */
export interface CacheFile {
  path: string;
  deleteFile(): Promise<void>;
}

/** Truncates a long `fileName` in the middle, which keeps the extension. */
export function toSafeFileName(fileName: string): string {
  const characters = Array.from(fileName.replace(UNSAFE_CHARACTER_PATTERN, '-'));
  const excessLength = characters.length - MAX_FILE_NAME_LENGTH;
  if (excessLength > 0) characters.splice(MAX_FILE_NAME_LENGTH / 3, excessLength + 1, '…');
  return characters.join('');
}

/** Each copy has its own directory, so it can carry the name that a recipient will see. */
export async function createCacheFile(
  { crypto, fileSystem }: FileServices,
  fileName: string,
  bytes: Uint8Array,
): Promise<CacheFile> {
  const { cacheDirectory } = await fileSystem.getDirectories();
  const directory = `${cacheDirectory}/${await crypto.generateUuid()}`;
  const path = `${directory}/${toSafeFileName(fileName)}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(path, bytes);
  return { path, deleteFile: () => fileSystem.deletePath(directory) };
}

/** Removes the copies that were shared, or left behind when the app was killed. */
export async function clearCache({ fileSystem }: FileServices): Promise<void> {
  const { cacheDirectory } = await fileSystem.getDirectories();
  for (const name of await fileSystem.listDirectory(cacheDirectory)) {
    await fileSystem.deletePath(`${cacheDirectory}/${name}`);
  }
}
