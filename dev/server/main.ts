import { createServer } from 'node:http';
import { join, resolve } from 'node:path';

import { attachRpcEndpoint } from '../rpc/attachRpcEndpoint';
import { createSimulator } from './createSimulator';
import { listenOnLoopback } from './listenOnLoopback';

const { PORT = '5173', HEARTHFILE_DATA_DIRECTORY = '.output/dev' } = process.env;

async function startDevServer(): Promise<void> {
  const dataDirectory = resolve(HEARTHFILE_DATA_DIRECTORY);
  const simulator = createSimulator(dataDirectory);
  if (!simulator.hasData()) await simulator.phones.first.services.simulator.installSampleFamily();

  const httpServer = createServer();
  const vite = await import('vite');
  const viteServer = await vite.createServer({
    configFile: join(__dirname, '../vite.config.mjs'),
    cacheDir: join(dataDirectory, 'node_modules/.vite'),
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  httpServer.on('request', viteServer.middlewares);
  attachRpcEndpoint(httpServer, simulator.handleCall);

  const origin = await listenOnLoopback(httpServer, Number(PORT));
  console.log(`Hearthfile:     ${origin}/`);
  console.log(`The app alone:  ${origin}/app/`);
  console.log(`Data directory: ${dataDirectory}`);
}

void startDevServer();
