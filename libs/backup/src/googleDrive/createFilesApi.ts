import { DeviceError } from '@hearthfile/device';
import type { AxiosResponse } from 'axios';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import type { RequestSender } from './createRequestSender';
import { encodeMultipartBody, MULTIPART_CONTENT_TYPE } from './encodeMultipartBody';

const FILES_URL = '/drive/v3/files';
const UPLOAD_URL = '/upload/drive/v3/files';
const APP_DATA_FOLDER = 'appDataFolder';
const FILE_FIELDS = 'id,name,size,createdTime';
const MAX_PAGE_SIZE = 1_000;
const ID_BATCH_SIZE = 100;

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  // Drive sends an int64 as a string, and omits the size of a directory.
  size: z.coerce.number().default(0),
  createdTime: z.coerce.date(),
});
const pageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });
const generatedIdsSchema = z.object({ ids: z.tuple([z.string()], z.string()) });

export type DriveFile = z.infer<typeof fileSchema>;

/** The `files` resource of Drive v3, limited to the app's own hidden space. */
interface FilesApi {
  /** Returns every file, or those with `name`, newest first. Names are not unique. */
  listFiles(name?: string): Promise<DriveFile[]>;
  generateIds(): Promise<[string, ...string[]]>;
  /** `id` comes from `generateIds`, which makes a retry of the request idempotent. */
  createFile(id: string, name: string, bytes: Uint8Array): Promise<DriveFile>;
  /** Resolves null when no file has `id`. */
  downloadFile(id: string): Promise<Uint8Array | null>;
  /** Resolves false when no file has `id`. */
  deleteFile(id: string): Promise<boolean>;
}

function parseBody<Body>(schema: z.ZodType<Body>, response: AxiosResponse): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new DeviceError(
      'unavailable',
      `response body of ${response.config.url} is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

function buildNameQuery(name: string): string {
  return `name = '${name.replace(/['\\]/g, '\\$&')}'`;
}

export function createFilesApi(sendRequest: RequestSender): FilesApi {
  async function getFile(id: string): Promise<DriveFile> {
    const response = await sendRequest({
      method: 'GET',
      url: `${FILES_URL}/${id}`,
      params: { fields: FILE_FIELDS },
    });
    return parseBody(fileSchema, response);
  }

  return {
    async listFiles(name) {
      const files: DriveFile[] = [];
      let pageToken: string | undefined;
      do {
        const response = await sendRequest({
          method: 'GET',
          url: FILES_URL,
          params: {
            spaces: APP_DATA_FOLDER,
            q: name === undefined ? undefined : buildNameQuery(name),
            fields: `nextPageToken,files(${FILE_FIELDS})`,
            pageSize: MAX_PAGE_SIZE,
            pageToken,
          },
        });
        const page = parseBody(pageSchema, response);
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return orderBy(files, ['createdTime'], ['desc']);
    },

    async generateIds() {
      const response = await sendRequest({
        method: 'GET',
        url: `${FILES_URL}/generateIds`,
        params: { space: APP_DATA_FOLDER, count: ID_BATCH_SIZE },
      });
      return parseBody(generatedIdsSchema, response).ids;
    },

    async createFile(id, name, bytes) {
      // One request carries the name and the content, so an interruption leaves no empty file.
      const response = await sendRequest(
        {
          method: 'POST',
          url: UPLOAD_URL,
          params: { uploadType: 'multipart', fields: FILE_FIELDS },
          headers: { 'Content-Type': MULTIPART_CONTENT_TYPE },
          data: encodeMultipartBody({ id, name, parents: [APP_DATA_FOLDER] }, bytes),
        },
        [200, 409],
      );
      // Status 409 means that an earlier attempt created the file, and its response was lost.
      return response.status === 409 ? getFile(id) : parseBody(fileSchema, response);
    },

    async downloadFile(id) {
      const response = await sendRequest(
        {
          method: 'GET',
          url: `${FILES_URL}/${id}`,
          params: { alt: 'media' },
          responseType: 'arraybuffer',
        },
        [200, 404],
      );
      return response.status === 404 ? null : new Uint8Array(response.data);
    },

    async deleteFile(id) {
      const response = await sendRequest(
        { method: 'DELETE', url: `${FILES_URL}/${id}` },
        [200, 204, 404],
      );
      return response.status !== 404;
    },
  };
}
