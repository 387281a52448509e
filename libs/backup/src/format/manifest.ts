import { type Crypto, encodeUtf8 } from '@hearthfile/device';
import { isoDateSchema, settingsSchema, timestampSchema } from '@hearthfile/domain';
import { type PointHeader, SNAPSHOT_SCHEMA_VERSION } from '@hearthfile/vault';
import { z } from 'zod';

import { concatenateBytes } from '../concatenateBytes';
import type { BackupCipher } from './BackupCipher';
import { CorruptFileError } from './CorruptFileError';

export const FORMAT_VERSION = 1;

const LINE_FEED = 0x0a;

const versionsSchema = z.object({
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

const headerSchema = versionsSchema.extend({
  keyId: z.hex(),
  createdAt: timestampSchema,
  localDate: isoDateSchema,
  profileCount: z.int().nonnegative(),
  documentCount: z.int().nonnegative(),
  byteSize: z.int().nonnegative(),
});

const bodySchema = z.object({
  shards: z.array(
    z.object({ prefix: z.string(), sha256: z.hash('sha256'), byteSize: z.int().positive() }),
  ),
  hiddenCategories: settingsSchema.shape.hiddenCategories,
  skippedSha256s: z.array(z.hash('sha256')),
});

export type ManifestBody = z.infer<typeof bodySchema>;

export interface ParsedManifest {
  fileName: string;
  header: PointHeader;
  /** The header as it is stored, which is the associated data of the body. */
  headerJson: string;
  encryptedBody: Uint8Array;
}

export class NewerVersionError extends Error {
  override name = 'NewerVersionError';
}

export async function encodeManifest(
  cipher: BackupCipher,
  header: PointHeader,
  body: ManifestBody,
): Promise<Uint8Array> {
  const headerJson = JSON.stringify(headerSchema.parse(header));
  const headerLine = encodeUtf8(`${headerJson}\n`);
  const encryptedBody = await cipher.encryptBytes(
    encodeUtf8(JSON.stringify(bodySchema.parse(body))),
    headerJson,
  );
  return concatenateBytes([headerLine, encryptedBody]);
}

/** The versions are checked first, because a later version may change the other fields. */
function parseHeader(headerJson: string): PointHeader {
  const header: unknown = JSON.parse(headerJson);
  const { formatVersion, schemaVersion } = versionsSchema.parse(header);
  if (formatVersion > FORMAT_VERSION || schemaVersion > SNAPSHOT_SCHEMA_VERSION) {
    throw new NewerVersionError(
      `formatVersion ${formatVersion} or schemaVersion ${schemaVersion} is not supported`,
    );
  }
  return headerSchema.parse(header);
}

/** Needs no key and authenticates nothing. Rejects with `NewerVersionError` or `CorruptFileError`. */
export async function parseManifest(
  crypto: Crypto,
  fileName: string,
  bytes: Uint8Array,
): Promise<ParsedManifest> {
  const headerLength = bytes.indexOf(LINE_FEED);
  if (headerLength === -1) throw new CorruptFileError([fileName]);

  const headerJson = await crypto.decodeUtf8(bytes.subarray(0, headerLength));
  const encryptedBody = bytes.subarray(headerLength + 1);
  try {
    return { fileName, header: parseHeader(headerJson), headerJson, encryptedBody };
  } catch (cause) {
    throw cause instanceof NewerVersionError ? cause : new CorruptFileError([fileName], { cause });
  }
}

/** Authenticates the header too. Rejects with `CorruptFileError`. */
export async function decryptManifestBody(
  crypto: Crypto,
  cipher: BackupCipher,
  { fileName, headerJson, encryptedBody }: ParsedManifest,
): Promise<ManifestBody> {
  const json = await crypto.decodeUtf8(
    await cipher.decryptBytes(encryptedBody, headerJson, fileName),
  );
  try {
    return bodySchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new CorruptFileError([fileName], { cause });
  }
}
