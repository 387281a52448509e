import { encodeUtf8 } from '@hearthfile/device';

import { concatenateBytes } from '../concatenateBytes';

/** Its 128 random bits do not occur in a file by chance. */
const BOUNDARY = 'hearthfile-7c1f4be09a3d46d2b85e60f1c9a7d358';

export const MULTIPART_CONTENT_TYPE = `multipart/related; boundary=${BOUNDARY}`;

/** Encodes an RFC 2387 body. React Native's FormData and Blob cannot hold a typed array. */
export function encodeMultipartBody(metadata: object, bytes: Uint8Array): ArrayBuffer {
  const prefix = encodeUtf8(
    `--${BOUNDARY}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
      `${JSON.stringify(metadata)}\r\n` +
      `--${BOUNDARY}\r\nContent-Type: application/octet-stream\r\n\r\n`,
  );
  const suffix = encodeUtf8(`\r\n--${BOUNDARY}--`);

  return concatenateBytes([prefix, bytes, suffix]).buffer as ArrayBuffer;
}
