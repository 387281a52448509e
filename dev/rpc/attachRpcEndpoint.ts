import type { Server } from 'node:http';

import { DeviceError } from '@hearthfile/device';
import { decode } from '@msgpack/msgpack';
import { WebSocketServer } from 'ws';

import {
  encodeMessage,
  RPC_PATH,
  type RpcCall,
  type RpcRequest,
  type RpcResponse,
} from './protocol';

type RpcHandler = (call: RpcCall) => Promise<unknown>;

async function buildResponse(request: RpcRequest, handleCall: RpcHandler): Promise<RpcResponse> {
  const { requestId } = request;
  try {
    return { requestId, result: await handleCall(request) };
  } catch (error) {
    const code = error instanceof DeviceError ? error.code : undefined;
    return { requestId, error: { message: (error as Error).message, code } };
  }
}

/** Serves RPC over a WebSocket, only to pages that `httpServer` itself served. */
export function attachRpcEndpoint(httpServer: Server, handleCall: RpcHandler): void {
  const webSocketServer = new WebSocketServer({ noServer: true });

  httpServer.on('upgrade', (request, socket, head) => {
    // Vite's own listener handles the upgrade for hot reloading.
    if (request.url !== RPC_PATH) return;

    const port = request.socket.localPort;
    const ownOrigins = [`http://127.0.0.1:${port}`, `http://localhost:${port}`];
    if (!ownOrigins.includes(request.headers.origin ?? '')) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }

    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      async function sendResponse(message: Buffer): Promise<void> {
        webSocket.send(
          encodeMessage(await buildResponse(decode(message) as RpcRequest, handleCall)),
        );
      }
      webSocket.on('message', (message: Buffer) => void sendResponse(message).catch(console.error));
      webSocket.on('error', console.error);
    });
  });
}
