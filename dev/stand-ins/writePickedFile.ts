import type { DeviceServices, PickedFile } from '@hearthfile/device';

export interface FileContent {
  fileName: string;
  bytes: Uint8Array;
}

/** Writes a copy into the cache directory, as the phone's pickers do. */
export async function writePickedFile(
  { crypto, fileSystem }: Pick<DeviceServices, 'crypto' | 'fileSystem'>,
  { fileName, bytes }: FileContent,
): Promise<PickedFile> {
  const { cacheDirectory } = await fileSystem.getDirectories();
  const path = `${cacheDirectory}/${await crypto.generateUuid()}`;
  await fileSystem.writeFile(path, bytes);
  return { path, fileName };
}
