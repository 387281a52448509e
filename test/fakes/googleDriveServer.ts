import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import {
  type ApiRequest,
  type ApiResponse,
  buildErrorResponse,
  type DriveState,
  handleApiRequest,
  type Operation,
} from './googleDriveApi';

const HOST = '127.0.0.1';

/**
 * Handles one request in the API's place. `forwardRequest` runs the API's own handler.
 * Returning `disconnect` closes the connection with no response.
 */
export type Interceptor = (
  request: ApiRequest,
  forwardRequest: (request: ApiRequest) => ApiResponse,
) => ApiResponse | 'disconnect';

export interface GoogleDriveServer {
  baseUrl: string;
  state: DriveState;
  /** The operation of each request received, in order. */
  operations: Operation[];
  /** Applies `interceptor` to the next `requestCount` requests of `operation`. */
  interceptRequests(operation: Operation, interceptor: Interceptor, requestCount?: number): void;
  close(): Promise<void>;
}

function findOperation(method: string | undefined, url: URL): Operation | null {
  const route = `${method} ${url.pathname}`;
  if (route === 'GET /drive/v3/files') return 'list';
  if (route === 'GET /drive/v3/files/generateIds') return 'generateIds';
  if (route === 'POST /upload/drive/v3/files') return 'create';
  if (route.startsWith('DELETE /drive/v3/files/')) return 'delete';
  if (route.startsWith('GET /drive/v3/files/')) {
    return url.searchParams.get('alt') === 'media' ? 'download' : 'getMetadata';
  }
  return null;
}

/** Serves an empty in-memory drive on a free loopback port. */
export async function startGoogleDriveServer(): Promise<GoogleDriveServer> {
  const state: DriveState = {
    files: [],
    generatedIds: new Set(),
    validToken: 'initial-token',
    quotaByteCount: Infinity,
    maxPageSize: 1_000,
  };
  const operations: Operation[] = [];
  const interceptions = new Map<Operation, { interceptor: Interceptor; requestCount: number }>();

  async function computeResponse(message: IncomingMessage): Promise<ApiResponse | 'disconnect'> {
    const url = new URL(message.url ?? '', `http://${HOST}`);
    const operation = findOperation(message.method, url);
    if (!operation) return buildErrorResponse(400, 'badRequest');
    operations.push(operation);

    const request: ApiRequest = {
      operation,
      fileId: url.pathname.split('/').at(-1) ?? '',
      query: url.searchParams,
      authorization: message.headers.authorization ?? '',
      contentType: message.headers['content-type'] ?? '',
      body: await buffer(message),
    };
    const interception = interceptions.get(operation);
    if (!interception?.requestCount) return handleApiRequest(state, request);

    interception.requestCount -= 1;
    return interception.interceptor(request, (forwarded) => handleApiRequest(state, forwarded));
  }

  async function handleMessage(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const result = await computeResponse(message);
    if (result === 'disconnect') response.destroy();
    else response.writeHead(result.status).end(result.body);
  }

  const server = createServer((message, response) => {
    handleMessage(message, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    baseUrl: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    state,
    operations,

    interceptRequests(operation, interceptor, requestCount = 1) {
      interceptions.set(operation, { interceptor, requestCount });
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
