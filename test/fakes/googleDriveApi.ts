import { randomUUID } from 'node:crypto';

import { pickBy, sumBy } from 'es-toolkit';

const APP_DATA_FOLDER = 'appDataFolder';
const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';
const DEFAULT_PAGE_SIZE = 100;
const DEFAULT_ID_COUNT = 10;

export type Operation = 'list' | 'generateIds' | 'create' | 'getMetadata' | 'download' | 'delete';

interface StoredFile {
  id: string;
  name: string;
  bytes: Uint8Array;
  createdTime: string;
}

export interface DriveState {
  /** Oldest first. */
  files: StoredFile[];
  generatedIds: Set<string>;
  validToken: string;
  quotaByteCount: number;
  /** Drive may return fewer files than the requested pageSize. */
  maxPageSize: number;
}

export interface ApiRequest {
  operation: Operation;
  fileId: string;
  query: URLSearchParams;
  authorization: string;
  contentType: string;
  body: Buffer;
}

export interface ApiResponse {
  status: number;
  body: Uint8Array;
}

function buildJsonResponse(body: object, status = 200): ApiResponse {
  return { status, body: Buffer.from(JSON.stringify(body)) };
}

export function buildErrorResponse(status: number, reason: string): ApiResponse {
  const errors = [{ domain: 'global', reason, message: reason }];
  return buildJsonResponse({ error: { code: status, message: reason, errors } }, status);
}

/** `createdTime` is one second after that of the previous file, independent of the test's clock. */
export function addFile(
  state: DriveState,
  name: string,
  bytes: Uint8Array,
  id: string = randomUUID(),
): StoredFile {
  const previousTime = state.files.at(-1)?.createdTime ?? '2027-01-01T00:00:00.000Z';
  const createdTime = new Date(Date.parse(previousTime) + 1_000).toISOString();
  const file = { id, name, bytes, createdTime };
  state.files.push(file);
  return file;
}

function selectFields({ bytes, ...file }: StoredFile, fields?: string | null): object {
  const fieldNames = (fields ?? DEFAULT_FILE_FIELDS).split(',');
  const resource = {
    ...file,
    kind: 'drive#file',
    mimeType: 'application/octet-stream',
    size: String(bytes.length),
  };
  return pickBy(resource, (_value, fieldName) => fieldNames.includes(fieldName));
}

/** Returns the content of each part, or no parts when the body is malformed. */
function parseMultipartBody({ contentType, body }: ApiRequest): Buffer[] {
  const boundary = /^multipart\/related; boundary=(.{1,70})$/.exec(contentType)?.[1];
  // latin1 maps each byte to one character and back.
  const sections = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (sections.at(-1)?.trimEnd() !== '--') return [];
  return sections
    .slice(1, -1)
    .map((section) => Buffer.from(section.replace(/^.*?\r\n\r\n/s, ''), 'latin1'));
}

function listFiles(state: DriveState, { query }: ApiRequest): ApiResponse {
  if (query.get('spaces') !== APP_DATA_FOLDER) return buildErrorResponse(403, 'insufficientScopes');

  const escapedName = /^name = '((?:[^'\\]|\\.)*)'$/.exec(query.get('q') ?? '')?.[1];
  if (query.has('q') && escapedName === undefined) return buildErrorResponse(400, 'invalid');
  const name = escapedName?.replace(/\\(.)/g, '$1');
  const files = state.files.filter((file) => name === undefined || file.name === name);

  const fields = query.get('fields') ?? 'nextPageToken,files';
  const fileFields = /files\((.*)\)/.exec(fields)?.[1];
  const startIndex = Number(query.get('pageToken') ?? 0);
  const pageSize = Math.min(Number(query.get('pageSize') ?? DEFAULT_PAGE_SIZE), state.maxPageSize);
  const endIndex = startIndex + pageSize;
  const hasPageToken = endIndex < files.length && fields.includes('nextPageToken');
  return buildJsonResponse({
    nextPageToken: hasPageToken ? String(endIndex) : undefined,
    files: files.slice(startIndex, endIndex).map((file) => selectFields(file, fileFields)),
  });
}

function generateIds(state: DriveState, { query }: ApiRequest): ApiResponse {
  if (query.get('space') !== APP_DATA_FOLDER) return buildErrorResponse(403, 'insufficientScopes');

  const idCount = Number(query.get('count') ?? DEFAULT_ID_COUNT);
  const ids = Array.from({ length: idCount }, () => randomUUID());
  for (const id of ids) state.generatedIds.add(id);
  return buildJsonResponse({ kind: 'drive#generatedIds', space: APP_DATA_FOLDER, ids });
}

function createFile(state: DriveState, request: ApiRequest): ApiResponse {
  const [metadata, content] = parseMultipartBody(request);
  if (request.query.get('uploadType') !== 'multipart' || !metadata || !content) {
    return buildErrorResponse(400, 'badContent');
  }
  const { id, name, parents } = JSON.parse(metadata.toString());
  if (parents?.[0] !== APP_DATA_FOLDER) return buildErrorResponse(403, 'insufficientScopes');
  if (id && !state.generatedIds.has(id)) return buildErrorResponse(400, 'fileIdNotUsable');
  if (state.files.some((file) => file.id === id)) return buildErrorResponse(409, 'fileIdInUse');
  if (sumBy(state.files, (file) => file.bytes.length) + content.length > state.quotaByteCount) {
    return buildErrorResponse(403, 'storageQuotaExceeded');
  }
  const file = addFile(state, name, new Uint8Array(content), id);
  return buildJsonResponse(selectFields(file, request.query.get('fields')));
}

/** Drive v3 as documented, for a token with only the `drive.appdata` scope. */
export function handleApiRequest(state: DriveState, request: ApiRequest): ApiResponse {
  if (request.authorization !== `Bearer ${state.validToken}`) {
    return buildErrorResponse(401, 'authError');
  }
  if (request.operation === 'list') return listFiles(state, request);
  if (request.operation === 'generateIds') return generateIds(state, request);
  if (request.operation === 'create') return createFile(state, request);

  const file = state.files.find(({ id }) => id === request.fileId);
  if (!file) return buildErrorResponse(404, 'notFound');
  switch (request.operation) {
    case 'getMetadata':
      return buildJsonResponse(selectFields(file, request.query.get('fields')));
    case 'download':
      return { status: 200, body: file.bytes };
    case 'delete':
      state.files = state.files.filter(({ id }) => id !== file.id);
      return { status: 204, body: new Uint8Array() };
  }
}
