import { partition } from 'es-toolkit';

import { getInstallationId, parseManifestName } from '../format/fileNames';
import type { DriveClient } from './DriveClient';
import type { Listing } from './listing';

/** Deletes manifests first, so an interruption never leaves a listed point without its chunks. */
export async function deleteInstallationFiles(
  drive: DriveClient,
  listing: Listing,
  installationId: string,
  keptNames: ReadonlySet<string>,
): Promise<void> {
  const names = [...listing.keys()].filter(
    (name) => getInstallationId(name) === installationId && !keptNames.has(name),
  );
  const [manifestNames, chunkNames] = partition(names, (name) => parseManifestName(name) !== null);
  await drive.runTransfers(manifestNames, (name) => drive.deleteFile(name));
  await drive.runTransfers(chunkNames, (name) => drive.deleteFile(name));
}
