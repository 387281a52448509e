import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { attachRpcEndpoint } from '@hearthfile/dev/rpc/attachRpcEndpoint';
import type { RpcCall } from '@hearthfile/dev/rpc/protocol';
import { createSimulator, type Simulator } from '@hearthfile/dev/server/createSimulator';
import { listenOnLoopback } from '@hearthfile/dev/server/listenOnLoopback';
import sirv from 'sirv';

/** Runs before each call. It delays the call by staying pending, and fails it by rejecting. */
export type RpcInterceptor = (call: RpcCall) => Promise<void>;

export interface TestServer {
  origin: string;
  simulator: Simulator;
  interceptors: Set<RpcInterceptor>;
  close(): Promise<void>;
}

/** The dev server, over the build of `buildApp`, with its own port and data directory. */
export async function startTestServer(): Promise<TestServer> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'hearthfile-e2e-'));
  const simulator = createSimulator(dataDirectory);
  const interceptors = new Set<RpcInterceptor>();
  const httpServer = createServer(sirv(process.env.HEARTHFILE_BUILD_DIRECTORY));
  attachRpcEndpoint(httpServer, async (call) => {
    for (const interceptCall of [...interceptors]) await interceptCall(call);
    return simulator.handleCall(call);
  });

  return {
    origin: await listenOnLoopback(httpServer, 0),
    simulator,
    interceptors,

    async close() {
      httpServer.close();
      await simulator.close();
      // The last calls of the closed page can still be writing files.
      await rm(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
