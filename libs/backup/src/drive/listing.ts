import type { DriveEntry } from '@hearthfile/device';
import type { BackupFile } from '@hearthfile/vault';

/** The entries of `CloudDrive.list()`, by name. */
export type Listing = ReadonlyMap<string, DriveEntry>;

/** Whether the drive has the file at the expected `byteSize`, possibly as a local copy only. */
export function isFileStored(listing: Listing, { name, byteSize }: BackupFile): boolean {
  return listing.get(name)?.byteSize === byteSize;
}

export function isFileUploaded(listing: Listing, file: BackupFile): boolean {
  return isFileStored(listing, file) && listing.get(file.name)?.isUploaded === true;
}

export function omitEntries(listing: Listing, names: readonly string[]): Listing {
  const remainingEntries = new Map(listing);
  for (const name of names) remainingEntries.delete(name);
  return remainingEntries;
}
