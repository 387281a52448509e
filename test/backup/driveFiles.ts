import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ENCRYPTION_OVERHEAD_BYTE_COUNT } from '@hearthfile/device';
import type { DocumentDraft } from '@hearthfile/domain';

import type { TestPhone } from '../createTestPhone';
import { PASSPORT_SCAN } from './createFamilyPhone';

export function listDriveFiles({ driveDirectory }: TestPhone): string[] {
  return readdirSync(driveDirectory).sort();
}

export function getDrivePath({ driveDirectory }: TestPhone, name: string): string {
  return join(driveDirectory, name);
}

function findChunkPath(
  phone: TestPhone,
  matchesSize: (contentByteSize: number) => boolean,
): string {
  const paths = listDriveFiles(phone)
    .filter((name) => name.endsWith('.chunk'))
    .map((name) => getDrivePath(phone, name));
  const chunkPath = paths.find((path) =>
    matchesSize(statSync(path).size - ENCRYPTION_OVERHEAD_BYTE_COUNT),
  );
  if (!chunkPath) throw new Error(`none of ${paths.length} chunks has the expected size`);
  return chunkPath;
}

export function findDocumentChunkPath(
  phone: TestPhone,
  document: DocumentDraft = PASSPORT_SCAN,
): string {
  return findChunkPath(phone, (byteSize) => byteSize === document.bytes.length);
}

/** For a drive whose only document is `PASSPORT_SCAN`. */
export function findShardChunkPath(phone: TestPhone): string {
  return findChunkPath(phone, (byteSize) => byteSize !== PASSPORT_SCAN.bytes.length);
}

export function getOriginalPath(
  { rootDirectory }: TestPhone,
  { sha256 }: DocumentDraft = PASSPORT_SCAN,
): string {
  return join(rootDirectory, 'data/vault/originals', sha256);
}

/** Keeps the file's size. A second call reverts the first. */
export function flipLastBit(path: string): void {
  const bytes = readFileSync(path);
  bytes.writeUInt8(bytes.readUInt8(bytes.length - 1) ^ 1, bytes.length - 1);
  writeFileSync(path, bytes);
}

/** Edits a manifest's plaintext header and keeps its encrypted body. */
export function replaceInHeader(
  manifestPath: string,
  searchText: string,
  replacement: string,
): void {
  writeFileSync(
    manifestPath,
    readFileSync(manifestPath, 'latin1').replace(searchText, replacement),
    'latin1',
  );
}
