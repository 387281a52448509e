import { DeviceError } from '@hearthfile/device';
import { decode } from '@msgpack/msgpack';
import { mapValues } from 'es-toolkit';

import type { RemoteServices } from '../server/createSimulator';
import { encodeMessage, RPC_PATH, type RpcResponse } from './protocol';

/** Runs in the browser. Resolves RPC proxies of the services on the dev server. */
export async function connectToPhone(phoneName: string): Promise<RemoteServices> {
  const webSocket = new WebSocket(`ws://${location.host}${RPC_PATH}`);
  const responseHandlers = new Map<number, (response: RpcResponse) => void>();
  let nextRequestId = 0;

  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('message', (event: MessageEvent<ArrayBuffer>) => {
    const response = decode(event.data) as RpcResponse;
    responseHandlers.get(response.requestId)?.(response);
    responseHandlers.delete(response.requestId);
  });
  await new Promise((resolve) => webSocket.addEventListener('open', resolve));

  function createMethod(
    serviceName: string,
    methodName: string,
  ): (...parameters: unknown[]) => Promise<unknown> {
    return async (...parameters) => {
      const requestId = nextRequestId++;
      const { result, error } = await new Promise<RpcResponse>((resolve) => {
        responseHandlers.set(requestId, resolve);
        webSocket.send(
          encodeMessage({ requestId, phoneName, serviceName, methodName, parameters }),
        );
      });
      if (!error) return result;
      throw error.code ? new DeviceError(error.code, error.message) : new Error(error.message);
    };
  }

  const listMethodNames = createMethod('simulator', 'listMethodNames');
  const methodNamesByService = (await listMethodNames()) as Record<string, string[]>;
  const services: unknown = mapValues(methodNamesByService, (methodNames, serviceName) =>
    Object.fromEntries(methodNames.map((name) => [name, createMethod(serviceName, name)])),
  );
  return services as RemoteServices;
}
