import { isDeviceError } from '@hearthfile/device';
import type { VaultDocument } from '@hearthfile/domain';
import { buildItemTree, findParent, type SnapshotRows, type StagingArea } from '@hearthfile/vault';
import { countBy, uniqBy } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { CorruptFileError } from '../format/CorruptFileError';
import { downloadContent } from './downloadContent';
import { markPointCorrupt } from './markPointCorrupt';
import type { OpenedPoint } from './openPoint';
import {
  RestoreError,
  type UnavailabilityReason,
  type UnavailableDocument,
} from './RestoreFailure';
import { reportProgressOrCancel, type RestoreOptions } from './RestoreOptions';

/** Resolves null on success. Rejects for a failure that is not particular to this document. */
async function stageDocument(
  context: BackupContext,
  point: OpenedPoint,
  stagingArea: StagingArea,
  { sha256, sizeBytes }: VaultDocument,
): Promise<UnavailabilityReason | null> {
  if (await stagingArea.hasIntactFile(sha256)) return null;
  try {
    const bytes = await downloadContent(context, point.cipher, { sha256, byteSize: sizeBytes });
    await stagingArea.stageFile(sha256, bytes);
    return null;
  } catch (error) {
    if (error instanceof CorruptFileError) {
      await markPointCorrupt(context, point.id, error);
      return 'corrupt';
    }
    if (!isDeviceError(error, 'notFound')) throw error;
    return point.skippedSha256s.includes(sha256) ? 'skipped' : 'notSynced';
  }
}

function describeUnavailableDocuments(
  rows: SnapshotRows,
  documents: readonly VaultDocument[],
  reasonsBySha256: ReadonlyMap<string, UnavailabilityReason>,
): UnavailableDocument[] {
  const tree = buildItemTree(rows);
  return documents.flatMap(({ id, profileId, fileName, sha256 }) => {
    const reason = reasonsBySha256.get(sha256);
    if (!reason) return [];
    const item = tree.get(id);
    const parent = (item && findParent(tree, item)) ?? null;
    const profileName = rows.profiles.find((profile) => profile.id === profileId)?.name ?? '';
    return [{ id, fileName, profileName, parent, reason }];
  });
}

/** The documents that a point's `documentCount` includes, so the progress total equals it. */
function listVisibleDocuments(
  { profiles }: SnapshotRows,
  documents: readonly VaultDocument[],
): VaultDocument[] {
  const photoIds = new Set(profiles.map((profile) => profile.photoId));
  const attachments = documents.filter(({ id, deletedAt }) => !deletedAt && !photoIds.has(id));
  return uniqBy(attachments, ({ profileId, sha256 }) => `${profileId} ${sha256}`);
}

/**
 * Downloads and verifies the files of `documents`, and resolves the SHA-256 of each that is
 * unavailable. Rejects if one of those is not soft-deleted, unless `options` allows skipping it.
 */
export async function stageDocuments(
  context: BackupContext,
  point: OpenedPoint,
  documents: readonly VaultDocument[],
  options: RestoreOptions,
): Promise<Set<string>> {
  const stagingArea = await context.vault.restores.openStagingArea();

  const distinctDocuments = uniqBy(documents, (document) => document.sha256);
  const visibleDocuments = listVisibleDocuments(point.rows, documents);
  const visibleCountsBySha256 = countBy(visibleDocuments, (document) => document.sha256);
  const totalCount = visibleDocuments.length;
  const reasonsBySha256 = new Map<string, UnavailabilityReason>();
  let completedCount = 0;
  reportProgressOrCancel(options, { step: 'downloadingDocuments', completedCount, totalCount });
  await context.drive.runTransfers(distinctDocuments, async (document) => {
    const reason = await stageDocument(context, point, stagingArea, document);
    if (reason) reasonsBySha256.set(document.sha256, reason);
    completedCount += visibleCountsBySha256[document.sha256] ?? 0;
    reportProgressOrCancel(options, { step: 'downloadingDocuments', completedCount, totalCount });
  });

  const liveDocuments = documents.filter((document) => !document.deletedAt);
  const unavailableDocuments = describeUnavailableDocuments(
    point.rows,
    liveDocuments,
    reasonsBySha256,
  );
  if (unavailableDocuments.length > 0 && !options.shouldSkipUnavailableDocuments) {
    throw new RestoreError({ code: 'documentsUnavailable', documents: unavailableDocuments });
  }
  return new Set(reasonsBySha256.keys());
}
