import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Resolves the server's origin. A `port` of 0 selects a free port. */
export async function listenOnLoopback(httpServer: Server, port: number): Promise<string> {
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}
