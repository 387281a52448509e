import { toIsoDate } from '@hearthfile/domain';
import { type PointHeader, SNAPSHOT_SCHEMA_VERSION } from '@hearthfile/vault';
import { sortBy, sumBy } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import type { BackupCipher } from '../format/BackupCipher';
import { formatManifestName } from '../format/fileNames';
import { encodeManifest, FORMAT_VERSION } from '../format/manifest';
import type { UploadedSnapshot } from './uploadSnapshot';

interface PointReservation {
  manifestName: string;
  sequence: number;
  createdAt: Date;
}

/** A `sequence` is never reused, because the manifest of an interrupted backup may still arrive. */
export async function reservePoint({ vault }: BackupContext): Promise<PointReservation> {
  const { installationId, lastSequence: sequence } = await vault.backupState.updateState(
    (state) => ({
      lastSequence: state.lastSequence + 1,
    }),
  );
  return {
    manifestName: formatManifestName(installationId, sequence),
    sequence,
    createdAt: new Date(),
  };
}

/** Writes the manifest, and only then records the point, which ends the pending state. */
export async function writePoint(
  { vault, settings, drive }: BackupContext,
  cipher: BackupCipher,
  { manifestName, sequence, createdAt }: PointReservation,
  { snapshot, savedShards, chunks, skippedSha256s }: UploadedSnapshot,
): Promise<void> {
  const shards = sortBy([...snapshot.reusedShards, ...savedShards], ['prefix']);
  const hiddenCategories = settings.getHiddenCategories();
  const header: PointHeader = {
    formatVersion: FORMAT_VERSION,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    keyId: cipher.keyId,
    createdAt: createdAt.toISOString(),
    localDate: toIsoDate(createdAt),
    profileCount: snapshot.profileCount,
    documentCount: snapshot.documentCount,
    byteSize: sumBy([...shards, ...snapshot.files], (content) => content.byteSize),
  };

  const manifest = await encodeManifest(cipher, header, {
    shards,
    hiddenCategories,
    skippedSha256s,
  });
  await drive.putFile(manifestName, manifest);

  await vault.backupPoints.addPoint(
    { sequence, header, hiddenCategories, skippedSha256s, isUploaded: false, isPreRestore: false },
    [...chunks, { name: manifestName, byteSize: manifest.length }],
    savedShards,
  );
}
