import { mergeShards, parseShard, type SnapshotRows } from '@hearthfile/vault';

import type { BackupContext } from '../BackupContext';
import { type BackupCipher, createBackupCipher } from '../format/BackupCipher';
import { CorruptFileError } from '../format/CorruptFileError';
import { getInstallationId } from '../format/fileNames';
import {
  decryptManifestBody,
  type ManifestBody,
  type ParsedManifest,
  parseManifest,
} from '../format/manifest';
import { downloadContent } from './downloadContent';
import { RestoreError } from './RestoreFailure';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';

/** A point whose manifest and rows are verified. Its documents are not downloaded. */
export interface OpenedPoint extends ManifestBody {
  id: string;
  cipher: BackupCipher;
  rows: SnapshotRows;
}

function validateShard(json: string, { fileName, header }: ParsedManifest): SnapshotRows {
  try {
    return parseShard(json, header.schemaVersion);
  } catch (cause) {
    throw new CorruptFileError([fileName], { cause });
  }
}

export async function openPoint(
  context: BackupContext,
  pointId: string,
  options: RestoreOptions,
): Promise<OpenedPoint> {
  const { crypto, keyStore } = context.services;
  reportProgressOrCancel(options, { step: 'downloadingRows', completedCount: 0, totalCount: 0 });
  const manifest = await parseManifest(crypto, pointId, await context.drive.getFile(pointId));

  const { keyId } = manifest.header;
  const key = await keyStore.get(keyId);
  if (!key) throw new RestoreError({ code: 'keyMissing', keyId });
  const cipher = await createBackupCipher(crypto, key, getInstallationId(pointId));
  const body = await decryptManifestBody(crypto, cipher, manifest);

  const shards: SnapshotRows[] = [];
  await context.drive.runTransfers(body.shards, async (digest) => {
    const json = await crypto.decodeUtf8(await downloadContent(context, cipher, digest));
    shards.push(validateShard(json, manifest));
    reportProgressOrCancel(options, {
      step: 'downloadingRows',
      completedCount: shards.length,
      totalCount: body.shards.length,
    });
  });
  return { ...body, id: pointId, cipher, rows: mergeShards(shards) };
}
