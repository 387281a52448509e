import { once } from 'node:events';
import { createServer } from 'node:http';

import { DeviceError } from '@hearthfile/device';
import { decode, encode } from '@msgpack/msgpack';
import { WebSocket } from 'ws';

import { listenOnLoopback } from '../server/listenOnLoopback';
import { attachRpcEndpoint } from './attachRpcEndpoint';

const httpServer = createServer();
let origin;

beforeAll(async () => {
  attachRpcEndpoint(httpServer, () =>
    Promise.reject(new DeviceError('notFound', 'path is absent')),
  );
  origin = await listenOnLoopback(httpServer, 0);
});

afterAll(() => once(httpServer.close(), 'close'));

it('refuses a page of another origin', async () => {
  const webSocket = new WebSocket(`${origin}/rpc`, { origin: 'https://other.example' });

  await expect(once(webSocket, 'open')).rejects.toThrow('Unexpected server response: 403');
});

it('responds with the code of a DeviceError', async () => {
  const webSocket = new WebSocket(`${origin}/rpc`, { origin });
  await once(webSocket, 'open');

  webSocket.send(encode({ requestId: 7 }));
  const [message] = await once(webSocket, 'message');
  webSocket.close();

  expect(decode(message)).toEqual({
    requestId: 7,
    error: { code: 'notFound', message: 'path is absent' },
  });
});
